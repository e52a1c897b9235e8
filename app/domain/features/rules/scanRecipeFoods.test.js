import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { parseRecipe } from '../../recipe/parseRecipe'
import { findRuleViolations } from './findRuleViolations'
import { buildFoodIndex } from './foodIndex'
import { summarizeViolation } from './ruleText'
import { scanRecipeFoods } from './scanRecipeFoods'

const PEANUT_RULE = { kind: 'allergy', subject: 'peanut' }

function listWarnings(fields) {
  return findRuleViolations(parseTestRecipe({ ingredients: ['1 cup rice'], ...fields }), [PEANUT_RULE]).map(
    summarizeViolation,
  )
}

test.each([
  ['a note', { authorNotes: 'Keeps 3 days.\nGood with peanuts.' }, ['Mentions peanut']],
  ['a description', { description: 'We top it with satay sauce.' }, ['Mentions peanut']],
  ['a note that negates the food', { authorNotes: 'There are no peanuts in it.' }, []],
  ['a note on a listed food', { ingredients: ['peanuts'], authorNotes: 'Salted peanuts work.' }, ['Contains peanut']],
  ['a heading with an amount', { ingredients: ['# 1 cup peanuts', '1 cup rice'] }, ['Contains peanut']],
  ['a heading with no lines', { ingredients: ['1 cup rice', 'Peanuts, to serve:'] }, ['Contains peanut']],
  ['a heading above other foods', { ingredients: ['Crushed peanuts:', '1 lime'] }, ['Mentions peanut']],
  ['a heading among the steps', { steps: ['# Add the peanuts', 'Stir.'] }, ['Mentions peanut']],
])('scans %s', (_, fields, expectedWarnings) => {
  expect(listWarnings(fields)).toEqual(expectedWarnings)
})

test('a part name is scanned', () => {
  const parts = [{ name: 'Peanut crumble', ingredients: ['1 cup oats'], steps: [] }]

  expect(findRuleViolations(parseRecipe({ title: 'Sundae', kind: 'food', parts }), [PEANUT_RULE])).toMatchObject([
    { severity: 'check_label', lineText: 'Peanut crumble' },
  ])
})

test('a note does not hide the recipe from the Library', () => {
  const buildIndex = fields =>
    buildFoodIndex(scanRecipeFoods(parseTestRecipe({ ingredients: ['1 cup rice'], ...fields })))

  expect(buildIndex({ authorNotes: 'Good with peanuts.' })).toEqual(buildIndex({}))
})

test.each([
  ['tree nuts', 'Add the rice, which takes the place of the usual cashews.', 0],
  ['alcohol', 'Add vinegar for the tartness red wine normally would.', 0],
  ['milk', 'Blend until as smooth as cream cheese.', 0],
  ['milk', "Beat well; you won't miss the butter.", 0],
  ['egg', 'Whip it just like egg whites.', 0],
  ['milk', 'Top with something salty like Parmesan.', 1],
  ['peanut', 'Top with lime as well as peanuts.', 1],
  ['peanut', 'Some peanuts would be good on top.', 1],
])('for %s, the step "%s" has %i violations', (subject, step, expectedCount) => {
  const recipe = parseTestRecipe({ ingredients: ['1 cup rice'], steps: [step] })

  expect(findRuleViolations(recipe, [{ kind: 'allergy', subject }])).toHaveLength(expectedCount)
})

test.each([
  ['check_label', { steps: ['Skip the usual peanuts.'] }],
  ['check_label', { steps: ['Do not garnish with peanuts.'] }],
  ['check_label', { ingredients: ['1 cup rice (check the label for peanuts)'] }],
  ['contains', { steps: ['If nobody has an allergy, top with peanuts.'] }],
  ['contains', { ingredients: ['2 tbsp oil (or use peanut oil)'] }],
  ['contains', { ingredients: ['1 cup peanuts (check the label)'] }],
])('the severity is %s for %j', (severity, fields) => {
  expect(findRuleViolations(parseTestRecipe({ ingredients: ['1 cup rice'], ...fields }), [PEANUT_RULE])).toMatchObject([
    { severity },
  ])
})
