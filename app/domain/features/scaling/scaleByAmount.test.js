import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { buildDisplayRecipe } from '../../recipe/buildDisplayRecipe'
import { parseYield } from '../../recipe/recipeYield'
import { scaleByAmount, scaleByServings } from './scaleByAmount'

/** Scales a recipe for 4 by its one line. */
function scaleByLine(text, input, units = 'original') {
  const recipe = parseTestRecipe({ ingredients: [text] })
  return scaleByAmount(recipe, recipe.parts[0].ingredients[0], input, { servings: 4, units })
}

test.each([
  ['500 g flour, sifted', '340 g', 2.72, '340 g flour'],
  ['500 g flour', '340', 2.72, '340 g flour'],
  ['500 g flour', '1,5 kg', 12, '1,5 kg flour'],
  ['500 g flour', '250g flour', 2, '250g flour'],
  ['2 cups flour', '375 g', 6, '375 g flour'],
  ['2 cups (280 g) flour', '420 g', 6, '420 g flour'],
  ['1/2 cup plus 2 tbsp milk', '300 ml', 8, '300 ml milk'],
  ['1 cup milk', '4 oz', 2, '4 oz milk'],
  ['1 lb ground beef', '24 oz', 6, '24 oz ground beef'],
  ['4 eggs, beaten', '1', 1, '1 egg'],
  ['4 eggs', '3 eggs', 3, '3 eggs'],
  ['2 garlic cloves', '5', 10, '5 garlic cloves'],
  ['2 bananas', '354 g', 6, '354 g bananas'],
  ['2 (400 g) cans tomatoes', '3', 6, '3 (400 g) cans tomatoes'],
  ['2 (400 g) cans tomatoes', '600 g', 3, '600 g tomatoes'],
])('%j with %j entered makes %d servings for %j', (text, input, servings, scaleTarget) => {
  expect(scaleByLine(text, input)).toEqual({ servings: expect.closeTo(servings), scaleTarget })
})

test('a bare number is in the unit of the view', () => {
  expect(scaleByLine('2 cups flour', '500', 'weight').servings).toBe(8)
})

test('the line shows the typed amount afterwards', () => {
  const recipe = parseTestRecipe({ baseServings: 7, ingredients: ['525 g flour'] })
  const viewOptions = { servings: 7, units: 'metric' }

  const { servings } = scaleByAmount(recipe, recipe.parts[0].ingredients[0], '343 g', viewOptions)

  expect(buildDisplayRecipe(recipe, { ...viewOptions, servings }).parts[0].ingredients[0].text).toBe('343 g flour')
})

test.each([
  ['', /Enter an amount/],
  ['0', /Enter an amount/],
  ['-2 cups', /Enter an amount/],
  ['plenty', /Enter an amount/],
  ['200 g', /can’t compare/],
  ['3 buckets', /can’t compare/],
  ['9000 cups', /more than 1000 servings/],
  ['1/8 tsp', /too little/],
])('%j is refused for a food without figures', (input, expected) => {
  expect(scaleByLine('2 cups samphire', input)).toEqual({ error: expect.stringMatching(expected) })
})

test.each([
  ['Makes 24 cookies', '36', 6, '36 cookies'],
  ['about 2 cups', '720 ml', 6, '720 ml'],
  ['2 dozen cookies', '3', 6, '3 dozen cookies'],
  ['2 dozen cookies', '12 cookies', 2, '1 dozen cookies'],
])('the yield %j with %j entered makes %d servings', (yieldText, input, servings, scaleTarget) => {
  const recipe = parseTestRecipe({ yieldText })
  const scale = scaleByAmount(recipe, parseYield(recipe), input, { servings: 4, units: 'original' })
  expect(scale).toEqual({ servings, scaleTarget })
})

test.each([
  ['6', 6],
  ['2,5', 2.5],
  ['lots', undefined],
  ['0', undefined],
])('%j typed as servings gives %s', (input, expected) => {
  expect(scaleByServings(input).servings).toBe(expected)
})
