import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'

let stores
let collectionStore
let recipe
let collectionId

beforeEach(async () => {
  stores = await createTestStores()
  collectionStore = stores.collectionStore
  recipe = await saveRecipe(stores)
  collectionId = await collectionStore.createCollection('  Sunday   brunch ', [recipe.id])
})

afterEach(() => jest.useRealTimers())

test('a collection survives a relaunch, under its trimmed name', async () => {
  expect((await relaunchStores(stores)).collectionStore.collections).toMatchObject([{ name: 'Sunday brunch' }])
})

test('the same name in another case adds to the stored collection', async () => {
  const otherRecipe = await saveRecipe(stores)

  await collectionStore.createCollection('SUNDAY BRUNCH', [recipe.id, otherRecipe.id])

  expect(await collectionStore.listCountedCollections([recipe.id])).toMatchObject([
    { id: collectionId, recipeCount: 2, selectedCount: 1 },
  ])
})

test.each([
  ['sunday brunch', 'already have'],
  [' \u200b', 'Give the collection a name'],
])('a rename to %j is refused', async (name, expected) => {
  const otherId = await collectionStore.createCollection('Winter')

  await expect(collectionStore.renameCollection(otherId, name)).rejects.toThrow(expected)
})

test('a rename may change only the case', async () => {
  await collectionStore.renameCollection(collectionId, 'Sunday Brunch')

  expect(collectionStore.getCollection(collectionId).name).toBe('Sunday Brunch')
})

test('a removed recipe leaves the collection', async () => {
  await collectionStore.removeRecipes(collectionId, [recipe.id])

  expect(await collectionStore.listRecipeIds(collectionId)).toEqual([])
})

test('a deleted recipe is not counted', async () => {
  jest.useFakeTimers()

  await stores.deletionStore.deleteRecipes([recipe.id])

  expect(await collectionStore.listCountedCollections()).toMatchObject([{ recipeCount: 0 }])
})

test('deleting a collection keeps its recipes', async () => {
  await collectionStore.deleteCollection(collectionId)

  expect(collectionStore.collections).toEqual([])
  expect(await stores.recipeStore.loadRecipe(recipe.id)).toEqual(recipe)
})
