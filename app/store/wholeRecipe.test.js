import { createBackup, restoreBackup } from '../../test/backups'
import { planDinner } from '../../test/meals'
import { createRecipeText } from '../../test/recipes'
import { createTestStores, saveRecipe } from '../../test/testStores'

const NO_LINES = { ingredients: [], steps: [] }

let stores

beforeEach(async () => {
  stores = await createTestStores()
})

async function restoreOnNewPhone(recipeId) {
  const newStores = await createTestStores()
  await restoreBackup(newStores, await createBackup(stores))
  return newStores.recipeStore.loadRecipe(recipeId)
}

test("a backup keeps a recipe's details, advice, original text, heart and rating", async () => {
  const times = { prepMinutes: 10, cookMinutes: 20, totalMinutes: 90 }
  const details = { ...times, description: 'Lacy.', authorNotes: 'They freeze.', yieldText: '12', sourceName: 'Nan' }
  const advice = { labelChecks: ['Check the flour for soy.'], safetyNotes: ['Cook the batter through.'] }
  const fields = { origin: 'import', recipeText: createRecipeText(details), source: { text: 'Card' }, ...advice }
  const recipeId = await stores.draftStore.saveDraft(stores.draftStore.startDraft(fields))
  await stores.recipeStore.setFavorite(recipeId, true)
  await stores.recipeStore.setRating(recipeId, 4)

  expect(await restoreOnNewPhone(recipeId)).toMatchObject({
    isFavorite: true,
    rating: 4,
    originalText: 'Card',
    variant: { ...advice, recipeText: details },
  })
})

test('a backup keeps a recipe with only a title', async () => {
  const recipe = await saveRecipe(stores, NO_LINES)

  expect((await restoreOnNewPhone(recipe.id)).variant).toEqual(recipe.variant)
})

test('a recipe with only a title can be planned, and needs no shopping', async () => {
  const recipe = await saveRecipe(stores, NO_LINES)

  const meal = await planDinner(stores, stores.clockStore.today, { recipeId: recipe.id })
  await stores.shoppingStore.addMeals([meal.id])

  expect(meal.dishes).toMatchObject([{ recipeId: recipe.id }])
  expect(stores.shoppingStore.list.visibleItems).toEqual([])
})
