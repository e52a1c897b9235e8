import { parseTestRecipe } from '../../../test/parseTestRecipe'
import { buildDisplayRecipe } from './buildDisplayRecipe'

const DOUBLED = { servings: 8, units: 'imperial' }

test('splits an ingredient line into amount, text and note segments', () => {
  const recipe = parseTestRecipe({ ingredients: ['1 cup spelt, plus 1 tbsp for dusting'] })
  expect(buildDisplayRecipe(recipe, DOUBLED).parts[0].ingredients[0].segments).toEqual([
    { type: 'amount', text: '2 cups' },
    { type: 'text', text: ' spelt' },
    { type: 'note', text: ', plus 2 tbsp for dusting' },
  ])
})

test('displays a heading without its marker', () => {
  const [part] = buildDisplayRecipe(parseTestRecipe({ ingredients: ['# Brine'], steps: ['# Day 2'] }), DOUBLED).parts
  expect([...part.ingredients, ...part.steps]).toMatchObject([
    { text: 'Brine', isHeading: true },
    { text: 'Day 2', isHeading: true },
  ])
})

test.each([
  [1, 100, '200 cups whey'],
  [100, 1, '1 tsp whey'],
  [1, 0.5, '1 cup whey'],
  [4, 4 / 3, '2/3 cup whey'],
  [48, 144, '6 cups whey'],
])('scales from %d to %d servings', (baseServings, servings, expected) => {
  const recipe = parseTestRecipe({ baseServings, ingredients: ['2 cups whey'] })
  expect(buildDisplayRecipe(recipe, { servings, units: 'imperial' }).parts[0].ingredients[0].text).toBe(expected)
})

test.each([0, 1001, NaN, null])('rejects %s servings', servings => {
  expect(() => buildDisplayRecipe(parseTestRecipe({}), { servings, units: 'metric' })).toThrow(RangeError)
})

test.each([0, 101, NaN, null])('rejects a recipe that has %s servings', servings => {
  expect(() => buildDisplayRecipe(parseTestRecipe({ baseServings: servings }), DOUBLED)).toThrow(RangeError)
})

test.each([
  ['ingredients', '１／２ cup milk', '1 cup milk'],
  ['ingredients', '１．５ cups milk', '3 cups milk'],
  ['steps', 'Bake at １８０°C.', 'Bake at 355°F.'],
])('reads full-width digits in %s: "%s"', (field, text, expected) => {
  expect(buildDisplayRecipe(parseTestRecipe({ [field]: [text] }), DOUBLED).parts[0][field][0].text).toBe(expected)
})
