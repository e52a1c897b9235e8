import { editRecipe } from '../../test/editRecipe'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'

let stores

beforeEach(async () => {
  jest.useFakeTimers()
  stores = await createTestStores()
})

afterEach(() => jest.useRealTimers())

function setToday(date) {
  jest.setSystemTime(new Date(`${date}T23:30`))
  stores.clockStore.updateTime()
}

async function cookRecipe(recipe, date) {
  setToday(date)
  await stores.cookingStore.openSession(recipe)
  await stores.cookingStore.finishSession(recipe.id)
}

test('recent dinners are listed newest first, also after a relaunch', async () => {
  const soup = await saveRecipe(stores, { title: 'Soup' })
  const stew = await saveRecipe(stores, { title: 'Stew' })
  await cookRecipe(soup, '2027-02-01')
  await cookRecipe(stew, '2027-02-02')

  expect((await relaunchStores(stores)).cookLogStore.recentDinners).toEqual([
    { recipeId: stew.id, variantId: stew.variant.id, title: 'Stew', date: '2027-02-02' },
    { recipeId: soup.id, variantId: soup.variant.id, title: 'Soup', date: '2027-02-01' },
  ])
})

test.each([
  ['2027-02-14', 1],
  ['2027-02-15', 0],
])('on %s, a cook of 2027-02-01 gives %d recent dinners', async (today, expectedCount) => {
  await cookRecipe(await saveRecipe(stores), '2027-02-01')

  setToday(today)

  expect(stores.cookLogStore.recentDinners).toHaveLength(expectedCount)
})

test('a drink is no dinner', async () => {
  await cookRecipe(await saveRecipe(stores, { kind: 'drink' }), '2027-02-01')

  expect(stores.cookLogStore.recentDinners).toEqual([])
})

test('a deleted recipe leaves the recent dinners at once', async () => {
  const recipe = await saveRecipe(stores)
  await cookRecipe(recipe, '2027-02-01')

  await stores.deletionStore.deleteRecipes([recipe.id])

  expect(stores.cookLogStore.recentDinners).toEqual([])
  expect((await relaunchStores(stores)).cookLogStore.recentDinners).toEqual([])
})

test('two batches on one day count as two cooks and one dinner', async () => {
  const recipe = await saveRecipe(stores)
  await stores.cookLogStore.loadEntries(recipe.id)

  await cookRecipe(recipe, '2027-02-01')
  await cookRecipe(recipe, '2027-02-01')

  expect(stores.cookLogStore.entriesByRecipeId.get(recipe.id)).toMatchObject([
    { date: '2027-02-01' },
    { date: '2027-02-01' },
  ])
  expect(stores.cookLogStore.recentDinners).toHaveLength(1)
})

test('a review belongs to the variant that was cooked', async () => {
  const recipe = await saveRecipe(stores)
  await cookRecipe(recipe, '2027-02-01')
  const [entry] = await stores.cookLogStore.loadEntries(recipe.id)
  await stores.cookLogStore.saveReview(entry.id, { rating: 2, note: 'Too thick ' })

  const editedRecipe = await editRecipe(stores, recipe, { title: 'Thin pancakes' })

  expect(await stores.cookLogStore.listCookNotes(recipe.variant)).toEqual([
    { date: '2027-02-01', rating: 2, note: 'Too thick' },
  ])
  expect(await stores.cookLogStore.listCookNotes(editedRecipe.variant)).toEqual([])
})
