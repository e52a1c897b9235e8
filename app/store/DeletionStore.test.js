import { countRows } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { UNDO_WINDOW_MS } from './DeletionStore'

let stores
let recipe

beforeEach(async () => {
  stores = await createTestStores()
  recipe = await saveRecipe(stores)
  await stores.draftStore.addDraft({ origin: 'editor', recipe })
  jest.useFakeTimers()
  await stores.deletionStore.deleteRecipes([recipe.id])
})

afterEach(() => jest.useRealTimers())

test('a deleted recipe is hidden at once', async () => {
  expect(await stores.recipeStore.loadRecipe(recipe.id)).toBeNull()
})

test('the draft of a deleted recipe is hidden at once', () => {
  expect(stores.draftStore.storedDrafts).toEqual([])
})

test('undo restores the whole recipe for good', async () => {
  await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS - 1)

  await stores.deletionStore.undoDeletion()
  await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS)

  expect(await stores.recipeStore.loadRecipe(recipe.id)).toEqual(recipe)
})

test.each(['recipes', 'variants', 'parts', 'ingredients', 'steps', 'drafts'])(
  'the rows in %s are purged when the undo window ends',
  async tableName => {
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS)

    expect(await countRows(stores.database, tableName)).toBe(0)
  },
)

test('undo after the window says that it is too late', async () => {
  await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS)

  await expect(stores.deletionStore.undoDeletion()).rejects.toThrow('too late')
})

test('after the app is killed in the undo window, the next launch purges only that recipe', async () => {
  const keptRecipe = await saveRecipe(stores, { title: 'Waffles' })
  jest.clearAllTimers()
  const { deletionStore, database } = await relaunchStores(stores)

  await deletionStore.purgeDeletedRecipes()

  expect(await database.getAll('SELECT id FROM recipes')).toEqual([{ id: keptRecipe.id }])
})

test('a second deletion keeps the first one undoable for its own window', async () => {
  const secondRecipe = await saveRecipe(stores, { title: 'Waffles' })
  await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS - 1)
  await stores.deletionStore.deleteRecipes([secondRecipe.id])
  await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS - 1)

  await stores.deletionStore.undoDeletion()

  expect(await stores.recipeStore.loadRecipe(recipe.id)).toEqual(recipe)
  expect(await stores.recipeStore.loadRecipe(secondRecipe.id)).toEqual(secondRecipe)
})

describe('a recipe that no screen has opened', () => {
  beforeEach(async () => {
    await stores.deletionStore.undoDeletion()
    stores = await relaunchStores(stores)
    await stores.deletionStore.deleteRecipes([recipe.id])
  })

  test.each([0, UNDO_WINDOW_MS])('has its draft hidden after %i ms', async delayMs => {
    await jest.advanceTimersByTimeAsync(delayMs)

    expect(stores.draftStore.storedDrafts).toEqual([])
  })

  test('has its draft again after undo', async () => {
    await stores.deletionStore.undoDeletion()

    expect(stores.draftStore.storedDrafts).toHaveLength(1)
  })
})
