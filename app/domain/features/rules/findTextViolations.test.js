import { findTextViolations } from './findTextViolations'

function checkText(subject, text) {
  return findTextViolations(text, [{ kind: 'allergy', subject }])
}

test.each([
  ['an instruction', 'peanut', 'Finish with a handful of crushed peanuts.'],
  ['a suggestion', 'tree nuts', 'You could add cashews.'],
  ['praise', 'tree nuts', 'Toasted hazelnuts would be lovely on top.'],
  ['praise before another allergy', 'tree nuts', 'Almond flour is great for a wheat allergy.'],
  ['an amount', 'sesame', 'A few drops of sesame oil at the end make all the difference.'],
  ['a plain benefit', 'gluten', 'Pearl barley makes the soup more filling.'],
  ['a list item', 'sesame', 'Lunchbox fillers:\n- carrots with hummus\n- a satsuma'],
  ['a false reassurance', 'peanut', 'Refined peanut oil is safe for most people with an allergy.'],
  ['a description that is then endorsed', 'tree nuts', 'Walnuts contain omega-3, so scatter a few on top.'],
  ['a condition that is then endorsed', 'milk', 'If you have Parmesan, grate some over.'],
  ['a replacement with the same allergen', 'soy', 'Since soy sauce is out, use the same amount of tamari.'],
  ['a named replacement', 'no alcohol', 'Dry vermouth does the same job.'],
  ['a denied problem', 'peanut', "A little peanut shouldn't be a problem."],
  ['a reported swap', 'milk', "I've swapped the cream for crème fraîche."],
  ['an instruction after a removal', 'shellfish', 'Skip the chorizo and throw in some mussels.'],
  ['an instruction after a warning', 'milk', 'To avoid a grainy sauce, add the cheddar off the heat.'],
  ['a word outside the food table', 'quandong', 'Add a few quandongs.'],
])('%s recommends the food', (_, subject, text) => {
  expect(checkText(subject, text)).toMatchObject([{ severity: 'contains' }])
})

test.each([
  ['label advice', 'sesame', 'Check the label for sesame.'],
  ['a reason for a swap', 'wheat', 'The soy sauce contains wheat, so use coconut aminos.'],
  ['a removal', 'tree nuts', 'Leave out the candied pecans.'],
  ['a swap with an arrow', 'milk', 'Swap: butter → olive oil.'],
  ['a prohibition', 'kosher', "Shrimp isn't kosher."],
  ['a later prohibition', 'peanut', "Peanuts would be lovely, but they're off limits."],
  ['a custom', 'peanut', 'Kung pao normally comes with peanuts.'],
  ['a passive description', 'egg', 'That brand is bound with egg white.'],
  ['a remark on a known food', 'sesame', 'The tahini can stay in the cupboard.'],
  ['a definition', 'no pork', 'Gammon is cured pork leg.'],
  ['a comparison', 'celery', 'Green apple gives all the crunch of celery.'],
  ['a food that the next sentence replaces', 'egg', 'An egg wash is purely cosmetic. Brush with cream instead.'],
  ['an item of a warning list', 'sesame', 'Watch out for these:\n- hummus'],
  ['a word outside the food table', 'quandong', 'There are no quandongs in it.'],
])('%s only mentions the food', (_, subject, text) => {
  expect(checkText(subject, text)).toMatchObject([{ severity: 'check_label', isMention: true }])
})

test('a recommended product that may contain the food needs a label check', () => {
  const [{ severity, isMention }] = checkText('sesame', 'Serve in burger buns.')

  expect({ severity, isMention }).toEqual({ severity: 'check_label', isMention: undefined })
})

test('a free-from claim is no mention', () => {
  expect(checkText('peanut', 'This one is peanut-free.')).toEqual([])
})
