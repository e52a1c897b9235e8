import { editRecipe } from '../../test/editRecipe'
import { inviteGuest, planDinner } from '../../test/meals'
import { createTestStores, saveRecipe } from '../../test/testStores'
import { insertCookLogEntry } from '../database/cookLogRepository'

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
  await planDinner(stores, WEDNESDAY, { recipeId: recipe.id })
})

afterEach(() => jest.useRealTimers())

function getDinner(date) {
  return plannerStore.days.find(day => day.date === date).meals.at(-1)
}

async function planBuild(date, leadTimeHours) {
  const parts = [
    { name: 'Broth', leadTimeMinutes: leadTimeHours * 60, ingredients: ['4 lb bones'], steps: ['Simmer.'] },
  ]
  const build = await saveRecipe(stores, { title: 'Ramen', parts })
  await planDinner(stores, date, { recipeId: build.id })
  return build
}

function listStartDates() {
  return plannerStore.days.filter(day => day.dishStarts.length > 0).map(day => day.date)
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

test('a planned recipe warns only on the dates on which the rule is in force', async () => {
  await planDinner(stores, THURSDAY, { recipeId: recipe.id })

  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame', endsOn: WEDNESDAY }])

  expect(getDinner(WEDNESDAY).dishes[0].violations).toMatchObject([{ severity: 'contains', foodName: 'tahini' }])
  expect(getDinner(THURSDAY).dishes[0].violations).toEqual([])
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

test('a build starts a day earlier when its meal is served at noon', async () => {
  await planBuild('2027-03-13', 14)

  await stores.mealStore.updateMeal({ date: '2027-03-13', kind: 'dinner' }, { serveTime: '12:00' })

  expect(listStartDates()).toEqual(['2027-03-12'])
})

test.each([
  { leadTimeHours: 72, isOverdue: true },
  { leadTimeHours: 24, isOverdue: false },
])('a $leadTimeHours h build for tomorrow has isOverdue $isOverdue', async ({ leadTimeHours, isOverdue }) => {
  await planBuild(THURSDAY, leadTimeHours)

  expect(plannerStore.listDishStarts(getDinner(THURSDAY))).toMatchObject([{ isOverdue }])
})

test('leftovers are flagged once their dish moves behind them', async () => {
  await planDinner(stores, THURSDAY, { sourceDishId: getDinner(WEDNESDAY).dishes[0].id })

  await stores.mealStore.moveMeal(getDinner(WEDNESDAY).id, '2027-03-12')

  expect(getDinner(THURSDAY).dishes).toMatchObject([{ precedesSource: true }])
})

describe('leftovers of a recipe whose new variant has no sesame', () => {
  const removeTahini = () =>
    editRecipe(stores, recipe, {
      parts: [{ name: '', leadTimeHours: '', ingredients: '8 oz noodles', steps: 'Boil the noodles.' }],
    })

  beforeEach(async () => {
    await planDinner(stores, THURSDAY, { sourceDishId: getDinner(WEDNESDAY).dishes[0].id })
    await inviteGuest(stores, THURSDAY, { name: 'Priya', subject: 'sesame' })
  })

  test('are flagged if the old variant was logged as cooked', async () => {
    const entry = { id: 'entry-1', recipeId: recipe.id, variantId: recipe.variant.id, date: WEDNESDAY }
    await removeTahini()
    await insertCookLogEntry(stores.database, entry)

    expect(getDinner(THURSDAY).dishes[0].conflicts).toMatchObject([{ personName: 'Priya' }])
  })

  test('are flagged if the new variant was saved after the day of cooking', async () => {
    jest.setSystemTime(new Date(2027, 2, 11, 12))
    await removeTahini()

    expect(getDinner(THURSDAY).dishes[0].conflicts).toMatchObject([{ personName: 'Priya' }])
  })

  test('are not flagged if the dish is yet to be cooked', async () => {
    await removeTahini()

    expect(getDinner(THURSDAY).dishes[0].conflicts).toEqual([])
  })
})

describe('with a guest who has a sesame allergy', () => {
  beforeEach(() => inviteGuest(stores, WEDNESDAY, { name: 'Priya', subject: 'sesame' }))

  test('the dish names her, at her meal only', async () => {
    await planDinner(stores, THURSDAY, { recipeId: recipe.id })

    expect(getDinner(WEDNESDAY).dishes[0].conflicts).toMatchObject([{ personName: 'Priya' }])
    expect(getDinner(THURSDAY).dishes[0].conflicts).toEqual([])
  })

  test('a side that she can eat leaves her without a main', async () => {
    await planDinner(stores, WEDNESDAY, { title: 'Peas' })

    expect(getDinner(WEDNESDAY).namesWithoutMain).toEqual(['Priya'])
  })

  test('a second main that she can eat ends the warning', async () => {
    const { dishes } = await planDinner(stores, WEDNESDAY, { title: 'Omelette' })

    await stores.mealStore.updateDish(dishes[1].id, { isMain: true })

    expect(getDinner(WEDNESDAY).namesWithoutMain).toEqual([])
  })
})
