import { failInserts } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { UNDO_WINDOW_MS } from './DeletionStore'

const MINUTE = 60_000
const START_TIME = new Date('2027-02-01T12:00').getTime()

let stores, timerStore, notifications, recipeId

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME })
  stores = await createTestStores()
  timerStore = stores.timerStore
  notifications = stores.services.notifications
  recipeId = (await saveRecipe(stores)).id
})

afterEach(() => jest.useRealTimers())

function startTimer(id = 'first', minutes = 10) {
  return timerStore.startTimer({ id, recipeId, name: 'Rest', description: 'Pancakes, step 1', seconds: minutes * 60 })
}

function listNotificationMinutes() {
  return notifications.listScheduled().map(({ firesAt }) => (firesAt - START_TIME) / MINUTE)
}

test('starting a timer schedules its notification for the end time', async () => {
  await startTimer()

  expect(notifications.listScheduled()).toEqual([
    {
      id: 'first',
      kind: 'timer',
      recipeId,
      title: "Time's up: Rest",
      body: 'Pancakes, step 1',
      firesAt: START_TIME + 10 * MINUTE,
    },
  ])
})

test('timers keep running while the app is closed', async () => {
  await Promise.all([startTimer('short', 5), startTimer('long', 20), startTimer('paused', 5)])
  await timerStore.pauseTimer('paused')
  jest.advanceTimersByTime(10 * MINUTE)

  const { timerStore: relaunchedStore } = await relaunchStores(stores)

  expect(relaunchedStore.timers.map(timer => relaunchedStore.getStatus(timer))).toEqual(['ended', 'running', 'paused'])
})

test('pausing cancels the notification, even before a slow scheduling call has returned', async () => {
  const { scheduleNotification } = notifications
  notifications.scheduleNotification = request =>
    new Promise(resolve => setTimeout(() => resolve(scheduleNotification(request)), 100))
  const startResult = startTimer()
  await jest.advanceTimersByTimeAsync(10)

  await Promise.all([startResult, timerStore.pauseTimer('first'), jest.advanceTimersByTimeAsync(100)])

  expect(listNotificationMinutes()).toEqual([])
})

test('resuming delays the notification by the length of the pause', async () => {
  await startTimer()
  await timerStore.pauseTimer('first')
  jest.advanceTimersByTime(3 * MINUTE)

  await timerStore.resumeTimer('first')

  expect(listNotificationMinutes()).toEqual([13])
})

test('two quick extensions add two minutes and leave one notification', async () => {
  await startTimer()

  await Promise.all([timerStore.extendTimer('first'), timerStore.extendTimer('first')])

  expect(listNotificationMinutes()).toEqual([12])
})

test('a cancelled timer leaves no notification and does not return', async () => {
  await startTimer()

  await timerStore.removeTimer('first')

  expect(listNotificationMinutes()).toEqual([])
  expect((await relaunchStores(stores)).timerStore.timers).toEqual([])
})

test('a timer that started without the permission is scheduled once it is granted', async () => {
  notifications.permission = 'denied'
  await timerStore.refreshPermission()
  await startTimer()
  expect(listNotificationMinutes()).toEqual([])

  notifications.permission = 'granted'
  await timerStore.refreshPermission()

  expect(listNotificationMinutes()).toEqual([10])
})

test('a timer that cannot be stored still runs and rings', async () => {
  await failInserts(stores.database, 'timers')

  await expect(startTimer()).rejects.toThrow('Keep Saltbox open')
  await jest.advanceTimersByTimeAsync(0)

  expect(timerStore.runningTimers).toHaveLength(1)
  expect(listNotificationMinutes()).toEqual([10])
})

test("a deleted recipe's timer is hidden until the deletion is undone", async () => {
  await startTimer()
  await stores.deletionStore.deleteRecipes([recipeId])
  expect(timerStore.timers).toEqual([])

  await stores.deletionStore.undoDeletion()

  expect(timerStore.runningTimers).toHaveLength(1)
})

test.each([
  ['after the undo window', () => jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS)],
  ['on the next launch', async () => (await relaunchStores(stores)).deletionStore.purgeDeletedRecipes()],
])("a deleted recipe's notification is cancelled %s", async (_, purgeRecipe) => {
  await startTimer()
  await stores.deletionStore.deleteRecipes([recipeId])

  await purgeRecipe()

  expect(listNotificationMinutes()).toEqual([])
})
