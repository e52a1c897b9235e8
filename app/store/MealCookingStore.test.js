import { createBackup, restoreBackup } from '../../test/backups'
import { planDinner } from '../../test/meals'
import { countRows } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { toLocalDate } from '../lib/localDate'

const SERVE_AT = Date.now() + 2 * 86_400_000
const PROGRESS = { doneKeys: ['first'], checkedKeys: [], shiftMinutes: 10 }

let stores, menu

beforeEach(async () => {
  stores = await createTestStores()
  await planDinner(stores, toLocalDate(SERVE_AT), { recipeId: (await saveRecipe(stores)).id })
  const meal = await planDinner(stores, toLocalDate(SERVE_AT), {
    recipeId: (await saveRecipe(stores, { title: 'Soup' })).id,
  })
  menu = await stores.menuStore.loadMenu({ id: meal.id, isMeal: true })
  await stores.scheduleStore.updateSchedule(menu, { hasNotifications: true, progress: PROGRESS })
})

test('finishing logs each dish and cancels the reminders', async () => {
  await stores.mealCookingStore.finishMeal(menu)

  expect(stores.cookLogStore.recentDinners.map(dinner => dinner.title).sort()).toEqual(['Pancakes', 'Soup'])
  expect(stores.services.notifications.listScheduled()).toEqual([])
})

test('undoing a finish restores the progress and removes the log entries', async () => {
  await stores.mealCookingStore.undoFinish(await stores.mealCookingStore.finishMeal(menu))

  expect((await relaunchStores(stores)).mealCookingStore.schedulesInProgress).toMatchObject([{ progress: PROGRESS }])
  expect(await countRows(stores.database, 'cookLog')).toBe(0)
})

test('a backup holds reviews and step estimates', async () => {
  const [entry] = stores.menuStore.buildTimeline(menu, { serveAt: SERVE_AT }).entries
  await stores.menuStore.saveEstimate(entry, 25)
  const [logEntry] = (await stores.mealCookingStore.finishMeal(menu)).logEntries
  await stores.cookLogStore.saveReview(logEntry.id, { rating: 4, note: 'More salt' })
  const otherStores = await createTestStores()

  await restoreBackup(otherStores, await createBackup(stores))

  expect(otherStores.menuStore.estimates.get(entry.key)).toBe(25)
  expect(await otherStores.cookLogStore.loadEntries(logEntry.recipeId)).toMatchObject([
    { rating: 4, note: 'More salt' },
  ])
})
