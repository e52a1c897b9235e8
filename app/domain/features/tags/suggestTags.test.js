import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { suggestTags } from './suggestTags'

function listTags(title, ingredients, step, kind = 'food') {
  return suggestTags(parseTestRecipe({ title, kind, ingredients, steps: [step] }))
}

test.each([
  ['Patty melt on rye', ['1 lb ground chuck'], 'Cook on a griddle.', ['beef', 'sandwich', 'griddle']],
  ['Shrimp linguine', ['1 lb shrimp', '1 lb linguine'], 'Toss.', ['seafood', 'pasta', 'main']],
  ['Slow cooker tikka masala', ['2 lb chicken thighs'], 'Cook.', ['chicken', 'curry', 'slow cooker', 'indian']],
  ['Potato soup', ['2 slices bacon', '4 potatoes', '4 cups chicken stock'], 'Simmer.', ['potato', 'soup']],
  ['Salmon with dill sauce', ['1 lb salmon'], 'Roast for 12 minutes at 400°F.', ['fish', 'main', 'roast']],
  ['Chili garlic noodles', ['8 oz udon', '2 garlic cloves'], 'Toss.', ['noodles', 'main']],
  ['Apple pie', ['6 apples', '1 cup sugar'], 'Bake at 375°F.', ['apple', 'dessert', 'bake']],
  ['Chicken pie', ['1 chicken'], 'Bake at 375°F.', ['chicken', 'main', 'bake']],
  ['Honey carrots', ['1 lb carrots', '2 tbsp honey', '1 tbsp butter'], 'Simmer.', ['carrot']],
  ['French toast', ['4 slices bread', '2 eggs'], 'Fry.', ['breakfast']],
  ['Leek gratin', ['4 leeks'], 'Heat the grill. Brown it under the grill.', ['leek', 'side', 'broil']],
  ['Bean stew', ['4 vegan sausages', '2 cans black beans'], 'Simmer.', ['beans', 'stew']],
  ['Untitled', [], 'Mix.', []],
])('tags the dish "%s"', (title, ingredients, step, expected) => {
  expect(listTags(title, ingredients, step)).toEqual(expected)
})

test.each([
  ['Manhattan', ['1 oz sweet vermouth', '2 oz bourbon'], ['whiskey', 'cocktail']],
  ['Adonis', ['2 dashes orange bitters', '2 oz sherry'], ['sherry', 'cocktail']],
  ['Irish coffee', ['4 oz coffee', '1 oz Irish whiskey'], ['whiskey', 'cocktail']],
  ['Garden fizz', ['1 oz lime juice', '4 oz ginger beer'], ['mocktail']],
  ['Mango smoothie', ['1 mango'], ['mango', 'smoothie']],
  ['Honey syrup', ['1 cup honey'], ['syrup']],
])('tags the drink "%s"', (title, ingredients, expected) => {
  expect(listTags(title, ingredients, 'Stir.', 'drink')).toEqual(expected)
})

test('never repeats a claim of freedom from an allergen', () => {
  const ingredients = ['1 cup gluten-free flour', '1 cup sugar']
  expect(listTags('Vegan nut-free gluten-free cookies', ingredients, 'Bake at 350°F.')).toEqual(['dessert', 'bake'])
})
