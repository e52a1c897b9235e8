import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { findRuleViolations } from './findRuleViolations'
import { summarizeViolations } from './summarizeViolations'

test('every allergy gets its own line, before one line for the diets', () => {
  const recipe = parseTestRecipe({ ingredients: ['butter', 'bacon', 'walnuts', 'burger buns'] })
  const rules = [
    { kind: 'diet', subject: 'vegan', member: 'Sam' },
    { kind: 'diet', subject: 'no pork' },
    { kind: 'allergy', subject: 'sesame' },
    { kind: 'allergy', subject: 'tree nuts', member: 'Maya' },
  ]

  expect(summarizeViolations(findRuleViolations(recipe, rules)).map(line => line.text)).toEqual([
    'Contains tree nuts: walnuts · Tree nut allergy (Maya)',
    'Check the label for sesame: burger buns · Sesame allergy',
    'Contains milk: butter · Vegan (Sam) · 3 more',
  ])
})
