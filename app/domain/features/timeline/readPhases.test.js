import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { readPhases } from './readPhases'

/** Leaves out `prep` phases. */
function describePhases(steps, fields) {
  return [...readPhases(parseTestRecipe({ steps, ...fields })).values()]
    .flat()
    .filter(({ type }) => type !== 'prep')
    .map(({ type, minutes, ovenSetting }) => [type, minutes, ovenSetting?.celsius].filter(Boolean).join(' '))
}

test.each([
  ['Knead for 12 minutes.', ['attended 12']],
  ['Sear for 3 minutes per side.', ['attended 6']],
  ['Simmer for 20–25 minutes, stirring every 5 minutes.', ['unattended 25']],
  ['Cook for 20 minutes, stirring constantly.', ['attended 20']],
  ['Marinate for 2 to 24 hours.', ['rest 120']],
  ['Chill overnight.', ['rest 480']],
  ['Bake at 200°C for 30 minutes, then cool for 10 minutes.', ['oven 30 200', 'rest 10']],
  ['Bake at 220°C for 15 minutes. Reduce the oven to 180°C and bake for 40 minutes.', ['oven 15 220', 'oven 40 180']],
  ['Heat the oven to 160°C. Put it in the oven. Cook for 2 hours.', ['oven 120 160']],
  ['Cook in a Dutch oven for 2 hours.', ['unattended 120']],
  ['Heat the air fryer to 200°C. Bake for 15 minutes.', ['unattended 15']],
  ['Bake at 180°C for 1 hour. Slice the tri tip roast.', ['oven 60 180']],
  ['After 3 hours, shape the dough.', []],
  ['If frozen, thaw for 12 hours.', []],
  ['Note: soak the skewers. Grill until charred.', []],
])('%j has the phases %j', (step, expected) => {
  expect(describePhases([step])).toEqual(expected)
})

test("an untimed roast takes the rest of the author's cook time", () => {
  const steps = [
    'Preheat the oven to 165°C.',
    'Put the turkey in the oven.',
    'Simmer the gravy in a pot for 10 minutes.',
  ]

  expect(describePhases(steps, { cookMinutes: 190 })).toEqual(['oven 180 165', 'unattended 10'])
})
