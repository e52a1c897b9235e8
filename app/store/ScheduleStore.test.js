import { editRecipe } from '../../test/editRecipe'
import { planDinner } from '../../test/meals'
import { RAMEN } from '../../test/multiPartRecipe'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { createRecipeForm } from '../domain/features/drafts/recipeForm'
import { formatWeekdayTime } from '../domain/features/schedule/schedule'

const SATURDAY = new Date('2027-02-06T19:00').getTime()
const SUNDAY = new Date('2027-02-07T19:00').getTime()
const STARTS_FOR_SATURDAY = ['Wednesday 19:00', 'Saturday 17:00']
const STARTS_FOR_SUNDAY = ['Thursday 19:00', 'Sunday 17:00']

let stores, scheduleStore, calendar, recipe

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-01T12:00') })
  stores = await createTestStores()
  scheduleStore = stores.scheduleStore
  calendar = stores.services.calendar
  recipe = await saveRecipe(stores, RAMEN)
})

afterEach(() => jest.useRealTimers())

function addReminders(serveAt = SATURDAY) {
  return scheduleStore.updateSchedule(recipe, { serveAt, hasNotifications: true, hasCalendarEvents: true })
}

function listNotificationTimes() {
  return stores.services.notifications.listScheduled().map(({ firesAt }) => formatWeekdayTime(firesAt, true))
}

function listEventTimes() {
  return calendar.listEvents().map(({ startsAt }) => formatWeekdayTime(startsAt, true))
}

function expectReminderTimes(expected) {
  expect(listNotificationTimes()).toEqual(expected)
  expect(listEventTimes()).toEqual(expected)
}

test('a serve time alone is stored without reminders', async () => {
  await scheduleStore.updateSchedule(recipe, { serveAt: SATURDAY })

  expect((await relaunchStores(stores)).scheduleStore.getSchedule(recipe.id).serveAt).toBe(SATURDAY)
  expectReminderTimes([])
})

test('overlapping updates create each reminder once', async () => {
  await Promise.all([addReminders(), addReminders()])

  expectReminderTimes(STARTS_FOR_SATURDAY)
})

test('rescheduling after a relaunch replaces the reminders', async () => {
  await addReminders()

  await (await relaunchStores(stores)).scheduleStore.updateSchedule(recipe, { serveAt: SUNDAY })

  expectReminderTimes(STARTS_FOR_SUNDAY)
})

test.each([
  [true, ['Saturday 17:00']],
  [false, []],
])(
  'with hasNotifications %s, a launch on Thursday after Force stop schedules %j',
  async (hasNotifications, expected) => {
    const { notifications } = stores.services
    await scheduleStore.updateSchedule(recipe, { serveAt: SATURDAY, hasNotifications })
    await Promise.all(notifications.listScheduled().map(({ id }) => notifications.cancelNotification(id)))
    jest.setSystemTime(new Date('2027-02-04T12:00'))

    await (await relaunchStores(stores)).timerStore.refreshPermission()
    await jest.advanceTimersByTimeAsync(0)

    expect(listNotificationTimes()).toEqual(expected)
  },
)

test('turning notifications off leaves the calendar events', async () => {
  await addReminders()

  await scheduleStore.updateSchedule(recipe, { hasNotifications: false })

  expect(listNotificationTimes()).toEqual([])
  expect(listEventTimes()).toEqual(STARTS_FOR_SATURDAY)
})

test('editing the parts replaces the reminders', async () => {
  await addReminders()
  const { parts } = createRecipeForm({ ...RAMEN, parts: [{ ...RAMEN.parts[1], leadTimeMinutes: 24 * 60 }] })

  await editRecipe(stores, recipe, { parts })
  await jest.advanceTimersByTimeAsync(0)

  expectReminderTimes(['Friday 19:00'])
})

test('deleting a recipe removes its reminders', async () => {
  await addReminders()

  await stores.deletionStore.deleteRecipes([recipe.id])

  expectReminderTimes([])
})

test('a serve time in the past is refused, and the reminders stay', async () => {
  await addReminders()

  await expect(scheduleStore.setServeTime(recipe, Date.now() - 1)).rejects.toThrow('That time has passed')

  expectReminderTimes(STARTS_FOR_SATURDAY)
})

test('correcting a serve time that left no start in the future restores the reminders', async () => {
  await addReminders()
  await scheduleStore.setServeTime(recipe, new Date('2027-02-01T13:00').getTime())
  expectReminderTimes([])

  await scheduleStore.setServeTime(recipe, SUNDAY)

  expectReminderTimes(STARTS_FOR_SUNDAY)
})

test('a retry after a failed event creates no duplicate', async () => {
  const { createEvent } = calendar
  jest.spyOn(calendar, 'createEvent').mockImplementationOnce(createEvent).mockRejectedValueOnce(new Error('not saved'))
  await expect(addReminders()).rejects.toThrow('not saved')

  await addReminders()

  expectReminderTimes(STARTS_FOR_SATURDAY)
})

test('rescheduling with calendar access revoked moves the events once access returns', async () => {
  await addReminders()
  calendar.permission = 'denied'

  await scheduleStore.setServeTime(recipe, SUNDAY)
  expect(listNotificationTimes()).toEqual(STARTS_FOR_SUNDAY)
  expect(scheduleStore.hasCalendarAccess).toBe(false)

  calendar.permission = 'granted'
  await scheduleStore.syncSchedules()
  expectReminderTimes(STARTS_FOR_SUNDAY)
})

test('a schedule can be deleted with calendar access revoked', async () => {
  await addReminders()
  calendar.permission = 'denied'

  await scheduleStore.deleteSchedule(recipe.id)

  expect(scheduleStore.getSchedule(recipe.id)).toBeNull()
  expect(listNotificationTimes()).toEqual([])
})

test('scheduling a dish again leaves the events of the meal that was served', async () => {
  await addReminders()
  jest.setSystemTime(SUNDAY)
  stores.clockStore.updateTime()

  await addReminders(new Date('2027-02-14T19:00').getTime())

  expect(listEventTimes()).toEqual([...STARTS_FOR_SATURDAY, ...STARTS_FOR_SUNDAY])
})

describe('a planned build', () => {
  let meal

  beforeEach(async () => {
    await addReminders()
    meal = await planDinner(stores, '2027-02-06', { recipeId: recipe.id })
  })

  test('takes its reminders along when its meal moves', async () => {
    await stores.mealStore.moveMeal(meal.id, '2027-02-07')

    expectReminderTimes(STARTS_FOR_SUNDAY)
  })

  test('loses its reminders when its meal is cleared, until that is undone', async () => {
    const removal = await stores.mealStore.removeMeal(meal.id)
    expectReminderTimes([])

    await stores.mealStore.undoRemoval(removal)
    expectReminderTimes(STARTS_FOR_SATURDAY)
  })

  test("follows its meal's serve time", async () => {
    await stores.mealStore.updateMeal(meal, { serveTime: '20:00' })

    expectReminderTimes(['Wednesday 20:00', 'Saturday 18:00'])
  })

  test('has a separate schedule in a second meal', async () => {
    const secondMeal = await planDinner(stores, '2027-02-07', { recipeId: recipe.id })

    await scheduleStore.updateSchedule({ id: secondMeal.id, meal: secondMeal }, { hasNotifications: true })

    expect(listNotificationTimes()).toEqual([...STARTS_FOR_SATURDAY, ...STARTS_FOR_SUNDAY])
  })

  test('moves its notifications but not its events when the cook runs late', async () => {
    await stores.mealCookingStore.saveProgress(
      { id: meal.id, meal },
      { doneKeys: [], checkedKeys: [], shiftMinutes: 15 },
    )

    expect(listNotificationTimes()).toEqual(['Wednesday 19:15', 'Saturday 17:15'])
    expect(listEventTimes()).toEqual(STARTS_FOR_SATURDAY)
  })
})
