import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import {
  addTapListener,
  cancelNotification,
  enableForegroundDisplay,
  getPermission,
  requestPermission,
  scheduleNotification,
} from './notifications'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }))
jest.mock('expo-notifications')

const NOW = 1_800_000_000_000
const REQUEST = { id: 'id-1', kind: 'timer', recipeId: 'recipe-1', title: 'Title', body: 'Body', firesAt: NOW + 60_000 }

beforeEach(() => {
  jest.restoreAllMocks()
  jest.resetAllMocks()
  jest.useFakeTimers({ now: NOW })
})

function createResponse(data) {
  return { notification: { request: { content: { data } } } }
}

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['not yet requested on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  ['not yet requested on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  ['switched off on Android 13', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads a permission that is %s', async (_, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response)

  expect(await getPermission()).toBe(expected)
})

test('requests alerts and sound, and no badge', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' })

  await requestPermission()

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } })
})

test('schedules an audible, time-sensitive notification with a date trigger', async () => {
  await scheduleNotification(REQUEST)

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: {
      title: 'Title',
      body: 'Body',
      data: { kind: 'timer', recipeId: 'recipe-1' },
      sound: 'timer_alarm.wav',
      interruptionLevel: 'timeSensitive',
      priority: 'high',
    },
    trigger: { type: 'date', date: NOW + 60_000, channelId: 'timer-alarm' },
  })
})

test.each([
  [60_001, 61_000],
  [-500, 1000],
])('a notification that is due in %d ms is triggered in %d ms', async (delayMs, expectedDelayMs) => {
  await scheduleNotification({ ...REQUEST, firesAt: NOW + delayMs })

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(NOW + expectedDelayMs)
})

test.each([
  [
    'timer',
    'timer-alarm',
    {
      name: 'Timers',
      sound: 'timer_alarm.wav',
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: [0, 600, 300, 600, 300, 600],
    },
  ],
  ['reminder', 'reminder', { name: 'Build reminders', enableVibrate: true }],
])('creates the %s channel on Android', async (kind, channelId, expectedSettings) => {
  jest.replaceProperty(Platform, 'OS', 'android')

  await scheduleNotification({ ...REQUEST, kind })

  const importance = Notifications.AndroidImportance.HIGH
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(channelId, { ...expectedSettings, importance })
})

test('cancels both the pending and the delivered notification', async () => {
  await cancelNotification('id-1')

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1')
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('id-1')
})

test.each([
  ['ios', 'reminder', true],
  ['ios', 'timer', false],
  ['android', 'timer', true],
])(
  'the open app on %s shows a %s notification with shouldPlaySound %s',
  async (platformName, kind, shouldPlaySound) => {
    jest.replaceProperty(Platform, 'OS', platformName)
    enableForegroundDisplay()

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall
    expect(await handleNotification({ request: { content: { data: { kind } } } })).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound,
      shouldSetBadge: false,
    })
  },
)

test('reports and clears the tap that launched the app', () => {
  const listener = jest.fn()
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ kind: 'timer', recipeId: 'recipe-1' }))

  addTapListener(listener)

  expect(listener.mock.calls).toEqual([[{ kind: 'timer', recipeId: 'recipe-1' }]])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})

test('reports only the later taps that name a recipe', () => {
  const listener = jest.fn()
  addTapListener(listener)
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall

  emitResponse(createResponse(null))
  emitResponse(createResponse({ kind: 'reminder', recipeId: 'recipe-1' }))

  expect(listener.mock.calls).toEqual([[{ kind: 'reminder', recipeId: 'recipe-1' }]])
})
