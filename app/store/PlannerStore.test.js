import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'

// The week runs from Sunday 7 to Saturday 13 March.
const WEDNESDAY = '2027-03-10'
const THURSDAY = '2027-03-11'

let stores
let plannerStore
let recipe

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) })
  stores = await createTestStores()
  plannerStore = stores.plannerStore
  plannerStore.watchWeek()
  recipe = await saveRecipe(stores, { title: 'Noodles', ingredients: ['8 oz noodles', '3 tbsp tahini'] })
  await plannerStore.planRecipe(WEDNESDAY, recipe.id)
})

afterEach(() => jest.useRealTimers())

function getDay(date, store = plannerStore) {
  return store.days.find(day => day.date === date)
}

function getTitlesByDate() {
  return Object.fromEntries(plannerStore.days.flatMap(({ date, entry }) => (entry ? [[date, entry.recipe.title]] : [])))
}

async function planBuild(date, leadTimeHours) {
  const parts = [
    { name: 'Broth', leadTimeMinutes: leadTimeHours * 60, ingredients: ['4 lb bones'], steps: ['Simmer.'] },
  ]
  const build = await saveRecipe(stores, { title: 'Ramen', parts })
  await plannerStore.planRecipe(date, build.id)
  return build
}

function listStartDates() {
  return plannerStore.days.filter(day => day.startingEntries.length > 0).map(day => day.date)
}

test.each([
  [0, '2027-03-07'],
  [1, '2027-03-08'],
  [6, '2027-03-06'],
])('with first weekday %i the week starts on %s', async (firstWeekday, weekStart) => {
  const localeStores = await createTestStores({
    locale: { ...stores.services.locale, getFirstWeekday: () => firstWeekday },
  })

  expect(localeStores.plannerStore.days[0].date).toBe(weekStart)
})

test('the week follows the clock past its last midnight', async () => {
  jest.setSystemTime(new Date(2027, 2, 14, 0, 1))

  stores.clockStore.updateTime()

  await jest.advanceTimersByTimeAsync(0)
  expect(plannerStore.days[0].date).toBe('2027-03-14')
})

test('a recipe is planned at the servings last viewed', async () => {
  await stores.recipeStore.selectServings(recipe.id, 6)

  await plannerStore.planRecipe(THURSDAY, recipe.id)

  expect([getDay(WEDNESDAY).entry.servings, getDay(THURSDAY).entry.servings]).toEqual([4, 6])
})

test('a slot and its servings survive a relaunch', async () => {
  await plannerStore.setServings(getDay(WEDNESDAY).entry.id, 7)

  const relaunched = await relaunchStores(stores)

  expect(getDay(WEDNESDAY, relaunched.plannerStore).entry).toMatchObject({ recipeId: recipe.id, servings: 7 })
})

test('moving to an empty slot empties the first', async () => {
  await plannerStore.moveEntry(WEDNESDAY, THURSDAY)

  expect(getTitlesByDate()).toEqual({ [THURSDAY]: 'Noodles' })
})

test('moving to a filled slot exchanges the two dinners', async () => {
  await plannerStore.planRecipe(THURSDAY, (await saveRecipe(stores, { title: 'Stew' })).id)

  await plannerStore.moveEntry(WEDNESDAY, THURSDAY)

  expect(getTitlesByDate()).toEqual({ [WEDNESDAY]: 'Stew', [THURSDAY]: 'Noodles' })
})

test('a failed move loses no dinner', async () => {
  await failInserts(stores.database, 'planEntries')

  await expect(plannerStore.moveEntry(WEDNESDAY, THURSDAY)).rejects.toThrow('out of storage')

  await plannerStore.loadWeek()
  expect(getTitlesByDate()).toEqual({ [WEDNESDAY]: 'Noodles' })
})

test('deleting a recipe empties its slot, and undo fills it again', async () => {
  await stores.deletionStore.deleteRecipe(recipe.id)
  await jest.advanceTimersByTimeAsync(0)
  expect(getTitlesByDate()).toEqual({})

  await stores.deletionStore.undoDeletion(recipe.id)
  await jest.advanceTimersByTimeAsync(0)
  expect(getTitlesByDate()).toEqual({ [WEDNESDAY]: 'Noodles' })
})

test('the plan links of a deleted recipe are removed when the undo window ends', async () => {
  await stores.deletionStore.deleteRecipe(recipe.id)

  await jest.runOnlyPendingTimersAsync()

  expect(await countRows(stores.database, 'planEntries')).toBe(0)
})

test('a planned recipe warns only on the dates on which the rule is in force', async () => {
  await plannerStore.planRecipe(THURSDAY, recipe.id)

  await stores.ruleStore.saveConfirmedRule({ kind: 'allergy', subject: 'sesame', endsOn: WEDNESDAY })

  expect(getDay(WEDNESDAY).violations).toMatchObject([{ severity: 'contains', foodName: 'tahini' }])
  expect(getDay(THURSDAY).violations).toEqual([])
})

test.each([
  { date: '2027-03-13', leadTimeHours: 72, startDates: ['2027-03-10'] },
  { date: '2027-03-13', leadTimeHours: 20, startDates: ['2027-03-12'] },
  { date: '2027-03-13', leadTimeHours: 12, startDates: [] },
  { date: '2027-03-16', leadTimeHours: 72, startDates: ['2027-03-13'] },
  { date: '2027-04-08', leadTimeHours: 28 * 24, startDates: ['2027-03-11'] },
])('a $leadTimeHours h build for $date starts on $startDates', async ({ date, leadTimeHours, startDates }) => {
  await planBuild(date, leadTimeHours)

  expect(listStartDates()).toEqual(startDates)
})

test('a build starts a day earlier when its schedule serves it at noon', async () => {
  const build = await planBuild('2027-03-13', 14)

  await stores.scheduleStore.updateSchedule(build, { serveAt: new Date(2027, 2, 13, 12).getTime() })

  expect(listStartDates()).toEqual(['2027-03-12'])
})
