import { listLeftovers } from './listLeftovers'

const TODAY = '2026-03-10'

function createDinner(title, date) {
  return { recipeId: title, title, date }
}

test.each([
  ['2026-03-11', ['today']],
  ['2026-03-10', ['today']],
  ['2026-03-09', ['yesterday']],
  ['2026-03-06', ['4 days ago']],
  ['2026-03-05', []],
])('a dinner on %s is offered as %j', (date, expected) => {
  expect(listLeftovers([createDinner('Stew', date)], TODAY).map(leftover => leftover.ageLabel)).toEqual(expected)
})

test('offers each recipe once, newest first', () => {
  const dinners = [createDinner('Stew', '2026-03-07'), createDinner('Pie', '2026-03-08'), createDinner('Stew', TODAY)]

  expect(listLeftovers(dinners, TODAY).map(leftover => leftover.title)).toEqual(['Stew', 'Pie'])
})
