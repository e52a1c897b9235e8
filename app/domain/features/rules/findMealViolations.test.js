import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { findMealViolations } from './findMealViolations'
import { summarizeViolation } from './ruleText'
import { scanRecipeFoods } from './scanRecipeFoods'

function createRecipeDish(...ingredients) {
  return { name: 'Dish', recipe: { foodScan: scanRecipeFoods(parseTestRecipe({ ingredients })) } }
}

function listKosherWarnings(...dishes) {
  const violationLists = findMealViolations(dishes, [{ kind: 'diet', subject: 'kosher' }])
  return violationLists.map(violations => violations.map(summarizeViolation))
}

test('flags a dairy recipe that is served with a meat title', () => {
  const warnings = listKosherWarnings({ name: 'Roast chicken', recipe: null }, createRecipeDish('4 tbsp butter'))
  expect(warnings).toEqual([[], ['Contains dairy with meat']])
})

test('flags a dairy title that is served with a meat recipe', () => {
  const warnings = listKosherWarnings(createRecipeDish('3 lb brisket'), { name: 'Feta salad', recipe: null })
  expect(warnings).toEqual([[], ['Contains dairy with meat']])
})

test('allows dairy beside fish', () => {
  expect(listKosherWarnings(createRecipeDish('1 lb salmon'), createRecipeDish('1 cup cream'))).toEqual([[], []])
})

test('flags a dish that has both meat and dairy once', () => {
  const warnings = listKosherWarnings(createRecipeDish('1 lb beef', '1 cup cream'), createRecipeDish('1 chicken'))
  expect(warnings).toEqual([['Contains dairy with meat'], []])
})
