import { parseRecipe } from '../../recipe/parseRecipe'
import { suggestStyle } from './suggestStyle'

function getStyle({ title = 'Dinner', kind = 'food', leadTimeMinutes = 0, ingredients = [], steps = [] }) {
  const parts = [{ name: '', leadTimeMinutes, ingredients, steps }]
  return suggestStyle(parseRecipe({ title, kind, servings: 4, parts }))
}

test.each([
  ['Garlic chicken', '1 lb chicken', 'Fry 10 minutes.', 'weeknight'],
  ['Pot roast', '3 lb chuck', 'Simmer 3 hours.', 'sunday_supper'],
  ['Burgers', '1 lb ground beef', 'Cook over charcoal for 8 minutes.', 'backyard_fire'],
  ['Patty melt', '1 lb ground beef', 'Grill the sandwich in a skillet.', 'diner'],
  ['Leeks vinaigrette', '4 leeks', 'Simmer 15 minutes.', 'bistro'],
  ['Scallop crudo', '6 scallops', 'Slice thinly.', 'chefs_table'],
  ['Garlic chicken', '1 lb chicken', 'Simmer 1 hour.', null],
  ['Burger sauce', '1 cup mayonnaise', 'Stir.', null],
  ['Sugar cookies', '1 cup sugar', 'Bake 10 minutes.', null],
])('"%s" with %s and "%s" has the register %s', (title, ingredient, step, expected) => {
  expect(getStyle({ title, ingredients: [ingredient], steps: [step] }).register).toBe(expected)
})

test('does not read a register from a cocktail’s name', () => {
  expect(getStyle({ title: 'Sunday sour', kind: 'drink', steps: ['Shake.'] }).register).toBeNull()
})

test.each([
  ['quick', { steps: ['Simmer 20 minutes.'] }],
  ['quick', { steps: ['Simmer 5 minutes. It keeps 3 days.'] }],
  ['standard', { steps: ['Simmer 30 minutes.', 'Rest 30 minutes.'] }],
  ['standard', { steps: ['Soak overnight.'] }],
  ['standard', { steps: ['Leave in the slow cooker for 8 hours.'] }],
  ['project', { steps: ['Cook in the smoker for 6 hours.'] }],
  ['multi_day', { steps: ['Cure for 3 days.'] }],
  ['multi_day', { leadTimeMinutes: 72 * 60, steps: ['Cure.'] }],
  [null, { steps: [] }],
])('the effort is %s for %j', (expected, recipe) => {
  expect(getStyle(recipe).effort).toBe(expected)
})
