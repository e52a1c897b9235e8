import { editRecipe } from '../../test/editRecipe'
import { RAMEN } from '../../test/multiPartRecipe'
import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'

const STEP_TIMER = { id: 'cure', name: 'Cure', description: '', seconds: 600 }

let stores, cookingStore, recipe

beforeEach(async () => {
  stores = await createTestStores()
  cookingStore = stores.cookingStore
  recipe = await saveRecipe(stores, RAMEN)
  await cookingStore.openSession(recipe)
})

async function reopenSessionAfterRelaunch() {
  const { cookingStore, recipeStore } = await relaunchStores(stores)
  await cookingStore.openSession(await recipeStore.loadRecipe(recipe.id))
  return cookingStore.getSession(recipe.id)
}

test('only looking at the first step leaves no dish in progress', () => {
  expect(cookingStore.sessionsInProgress).toEqual([])
})

test('a ticked ingredient survives a relaunch', async () => {
  await cookingStore.toggleIngredient(recipe.id, 'pork')

  expect(await reopenSessionAfterRelaunch()).toMatchObject({ title: 'Ramen', stepCount: 3, checkedKeys: ['pork'] })
})

test('a session resumes at its step after a relaunch', async () => {
  await cookingStore.goToStep(recipe.id, 2)

  expect((await reopenSessionAfterRelaunch()).stepIndex).toBe(2)
})

test('a session takes the servings that Detail shows', async () => {
  await cookingStore.goToStep(recipe.id, 1)

  await stores.recipeStore.selectServings(recipe.id, 8)

  expect((await reopenSessionAfterRelaunch()).servings).toBe(8)
})

test('a session keeps its variant and servings when the recipe is edited', async () => {
  await cookingStore.goToStep(recipe.id, 1)

  await editRecipe(stores, recipe, { title: 'Ramen for two', servings: '2' })

  expect(await reopenSessionAfterRelaunch()).toMatchObject({ servings: 4, variant: { id: recipe.variant.id } })
})

test('restarting moves a session to the current variant', async () => {
  await cookingStore.goToStep(recipe.id, 1)

  await cookingStore.restartSession(await editRecipe(stores, recipe, { title: 'Better ramen' }))

  expect(await reopenSessionAfterRelaunch()).toMatchObject({ title: 'Better ramen', stepIndex: 0 })
})

test.each([
  [3, true],
  [5, false],
])('after %d days, a 72 h build keeps its step and isInProgress is %s', async (dayCount, expected) => {
  await cookingStore.goToStep(recipe.id, 1)

  jest.useFakeTimers({ now: Date.now() + dayCount * 86_400_000 })
  stores.clockStore.updateTime()

  expect(cookingStore.isInProgress(recipe.id)).toBe(expected)
  expect((await reopenSessionAfterRelaunch()).stepIndex).toBe(1)
})

test('finishing ends the session and leaves its timers running', async () => {
  await cookingStore.goToStep(recipe.id, 2)
  await stores.timerStore.startTimer({ ...STEP_TIMER, recipeId: recipe.id })

  await cookingStore.finishSession(recipe.id)

  expect((await reopenSessionAfterRelaunch()).stepIndex).toBe(0)
  expect(stores.timerStore.runningTimers).toHaveLength(1)
})

test('undoing a finish restores the step and removes the log entry', async () => {
  await cookingStore.goToStep(recipe.id, 2)
  const session = cookingStore.getSession(recipe.id)

  await cookingStore.undoFinish(session, await cookingStore.finishSession(recipe.id))

  expect((await reopenSessionAfterRelaunch()).stepIndex).toBe(2)
  expect(await countRows(stores.database, 'cookLog')).toBe(0)
})

test('a session stays in progress when its cook cannot be logged', async () => {
  await cookingStore.goToStep(recipe.id, 2)
  await failInserts(stores.database, 'cookLog')

  await expect(cookingStore.finishSession(recipe.id)).rejects.toThrow('out of storage')

  expect(cookingStore.isInProgress(recipe.id)).toBe(true)
})

test('discarding a session cancels its timers and logs nothing', async () => {
  await stores.timerStore.startTimer({ ...STEP_TIMER, recipeId: recipe.id })

  await cookingStore.discardSession(recipe.id)

  expect(cookingStore.sessionsInProgress).toEqual([])
  expect(stores.services.notifications.listScheduled()).toEqual([])
  expect(await countRows(stores.database, 'cookLog')).toBe(0)
})

test('servings changed midway survive an edit and a relaunch', async () => {
  await cookingStore.goToStep(recipe.id, 1)
  await cookingStore.openSession({ ...recipe, selectedServings: 8 })

  await editRecipe(stores, recipe, { title: 'Shoyu ramen' })

  expect((await reopenSessionAfterRelaunch()).servings).toBe(8)
})
