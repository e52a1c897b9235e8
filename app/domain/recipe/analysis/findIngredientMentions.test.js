import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { findIngredientMentions } from './findIngredientMentions'

/** Returns each mention's text followed by the indexes of its lines. */
function listMentions(ingredients, stepText, steps = [], stepIndex = 0) {
  return findIngredientMentions(parseTestRecipe({ ingredients, steps }), 0, stepText, stepIndex).map(mention => [
    stepText.slice(mention.start, mention.end),
    ...mention.locations.map(location => location.lineIndex),
  ])
}

test('gives character ranges in the text passed in, and line locations', () => {
  const recipe = parseTestRecipe({ ingredients: ['# Base', '4 tbsp butter'], steps: ['Melt 1 tbsp butter.'] })
  expect(findIngredientMentions(recipe, 0, 'Melt 1 1/2 tbsp butter.')).toEqual([
    { start: 16, end: 22, locations: [{ partIndex: 0, field: 'ingredients', lineIndex: 1 }] },
  ])
})

test.each([
  [['2 tbsp olive oil', '1 tsp sesame oil'], 'Add the sesame oil.', [['sesame oil', 1]]],
  [['1 cup sugar', '1 cup brown sugar'], 'Add the sugar.', [['sugar', 0]]],
  [['1 cup sugar', '1 cup brown sugar'], 'Add both sugars.', [['sugars', 0, 1]]],
  [['1 cup chicken stock', '4 chicken thighs'], 'Brown the chicken.', [['chicken', 1]]],
  [['1 cup oat milk'], 'Warm the milk.', [['milk', 0]]],
  [['1 cup cream', '1 cup butter'], 'Cream the butter.', [['butter', 1]]],
  [['2 bell peppers', '1 tsp black pepper'], 'Slice the peppers.', [['peppers', 0]]],
  [['2 bell peppers', '1 tsp black pepper'], 'Season with pepper.', [['pepper', 1]]],
  [['1 tbsp honey (or sugar)', '1 cup sugar'], 'Add the sugar.', [['sugar', 1]]],
  [['2 tbsp Zorblax Quux'], 'Add the Zorblax Quux.', [['Zorblax Quux', 0]]],
])('resolves %j in "%s"', (ingredients, step, expected) => {
  expect(listMentions(ingredients, step)).toEqual(expected)
})

test.each([
  ['2 tbsp soy sauce', 'Simmer until the sauce thickens.'],
  ['2 cups cake flour', 'Cool the cake.'],
  ['2 cups flour', 'Fold in the flour mixture.'],
  ['4 tbsp butter', 'Loosen with a butter knife.'],
  ['2 tbsp lime juice', 'Cook until the juices run clear.'],
  ['1 cup peas', 'Rub to lumps the size of peas.'],
  ['2 tbsp oil, to coat the dough', 'Knead the dough.'],
  ['1 onion finely chopped', 'Add the chopped stems.'],
  ['2 bell peppers', 'Rub in some salt and pepper.'],
])('finds no mention of "%s" in "%s"', (ingredient, step) => {
  expect(listMentions([ingredient], step)).toEqual([])
})

test('prefers the line under the same heading as the step', () => {
  const ingredients = ['# Cake', '1 cup butter', '# Frosting', '4 tbsp butter']
  const steps = ['# Make the cake', 'Melt the butter.', '# Make the frosting', 'Beat the butter.']
  expect(listMentions(ingredients, steps[3], steps, 3)).toEqual([['butter', 3]])
})
