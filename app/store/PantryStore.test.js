import { createTestStores, saveRecipe } from '../../test/testStores'

const RECIPES = [
  { title: 'Pilaf', ingredients: ['1 cup basmati rice', '2 cups water', '1 tbsp olive oil', 'Salt and pepper'] },
  {
    title: 'Chicken and rice',
    ingredients: ['4 chicken thighs', '1 cup rice', '2 leeks', '2 tbsp unsalted butter', 'Parsley (optional)'],
  },
  { title: 'Chicken broth', ingredients: ['1 whole chicken', '2 carrots', '1 onion'] },
  { title: 'Toast', ingredients: ['2 slices bread'] },
]

let stores
let pantryStore
let recipeIds

beforeEach(async () => {
  stores = await createTestStores()
  pantryStore = stores.pantryStore
  recipeIds = []
  for (const fields of RECIPES) recipeIds.push((await saveRecipe(stores, { ...fields, steps: ['Cook.'] })).id)
  pantryStore.addFoods('chicken, rice, spinach, feta, lemons')
})

afterEach(() => jest.useRealTimers())

async function listMatches() {
  await pantryStore.reloadRecipes()
  return pantryStore.recipes.map(({ title, missingNames }) => [title, missingNames])
}

function listItemsToBuy() {
  return stores.shoppingStore.list.itemsToBuy.map(item => item.product.food.id).sort()
}

test('recipes are ranked by what is missing, then by what they use', async () => {
  expect(await listMatches()).toEqual([
    ['Pilaf', []],
    ['Chicken and rice', ['leek', 'unsalted butter']],
    ['Chicken broth', ['carrot', 'onion']],
  ])
})

test('a staple of the shopping list is not missing', async () => {
  await stores.shoppingStore.editItem({ product: { key: 'butter' } }, { stock: 'staple' })

  expect(await listMatches()).toContainEqual(['Chicken and rice', ['leek']])
})

test('a default staple that the cook buys is missing', async () => {
  await stores.shoppingStore.editItem({ product: { key: 'olive oil' } }, { stock: 'bought' })

  expect(await listMatches()).toContainEqual(['Pilaf', ['olive oil']])
})

test('a deleted recipe is not offered', async () => {
  jest.useFakeTimers()

  await stores.deletionStore.deleteRecipes(recipeIds.slice(1))

  expect(await listMatches()).toEqual([['Pilaf', []]])
})

test('only what is missing goes on the shopping list', async () => {
  await pantryStore.addMissingToList(recipeIds[1])

  expect(listItemsToBuy()).toEqual(['leek', 'unsalted butter'])
})

test('an owned food stays on the list for a recipe that was added whole', async () => {
  const { id } = await saveRecipe(stores, { title: 'Rice', ingredients: ['2 cups rice'] })
  await stores.shoppingStore.addRecipe(id, 4)

  await pantryStore.addMissingToList(recipeIds[1])

  expect(listItemsToBuy()).toEqual(['leek', 'rice', 'unsalted butter'])
})

test('a course narrows the ranking', async () => {
  pantryStore.updateFilter({ course: 'soup' })

  expect(await listMatches()).toEqual([['Chicken broth', ['carrot', 'onion']]])
})

test('rule breakers can be hidden', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'diet', subject: 'vegetarian' }])

  pantryStore.updateFilter({ hidesViolations: true })

  expect(await listMatches()).toEqual([['Pilaf', []]])
})
