import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { toPermission } from './permissions'

const { AndroidAudioUsage, AndroidImportance, AndroidNotificationPriority, SchedulableTriggerInputTypes } =
  Notifications

// Bundled by app.config.js.
const ALARM_SOUND = 'timer_alarm.wav'

// Android fixes a channel's settings when it is first created, so a change needs a new id.
const ANDROID_CHANNEL_IDS = { timer: 'timer-alarm', reminder: 'reminder' }
const RETIRED_CHANNEL_ID = 'timer'
const ANDROID_CHANNELS = {
  timer: {
    name: 'Timers',
    importance: AndroidImportance.HIGH,
    sound: ALARM_SOUND,
    // Plays at the alarm volume, also when the ringer is off.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 600, 300, 600, 300, 600],
  },
  reminder: { name: 'Build reminders', importance: AndroidImportance.HIGH, enableVibrate: true },
}

/** The open app rings for a timer itself. Android does so at the media volume, which may be zero, so both play there. */
async function getForegroundBehavior({ request }) {
  const shouldPlaySound = Platform.OS === 'android' || request.content.data?.kind !== 'timer'
  return { shouldShowBanner: true, shouldShowList: true, shouldPlaySound, shouldSetBadge: false }
}

/** iOS truncates a trigger to whole seconds, and throws if the result is not in the future. */
function getTriggerTime(firesAt) {
  return Math.ceil(Math.max(firesAt, Date.now() + 1000) / 1000) * 1000
}

async function createAndroidChannel(kind) {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS[kind], ANDROID_CHANNELS[kind])
  await Notifications.deleteNotificationChannelAsync(RETIRED_CHANNEL_ID)
}

export async function getPermission() {
  return toPermission(await Notifications.getPermissionsAsync())
}

export async function requestPermission() {
  // Android 13 shows its prompt only once a channel exists.
  await createAndroidChannel('timer')
  return toPermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
}

/** Without this call, a notification that fires while the app is open is dropped. */
export function enableForegroundDisplay() {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior })
}

/**
 * Replaces any pending notification with the same `id`.
 * @param {{ id: string, kind: 'timer' | 'reminder', recipeId: string, scheduleId?: string, title: string,
 *   body: string, firesAt: number }} request
 */
export async function scheduleNotification({ id, kind, recipeId, scheduleId, title, body, firesAt }) {
  await createAndroidChannel(kind)
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { kind, recipeId, ...(scheduleId && { scheduleId }) },
      sound: kind === 'timer' ? ALARM_SOUND : true,
      interruptionLevel: 'timeSensitive',
      priority: AndroidNotificationPriority.HIGH,
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: getTriggerTime(firesAt),
      channelId: ANDROID_CHANNEL_IDS[kind],
    },
  })
}

/** Removes the notification, whether it is pending or delivered. An unknown `id` is ignored. */
export async function cancelNotification(id) {
  await Notifications.cancelScheduledNotificationAsync(id)
  await Notifications.dismissNotificationAsync(id)
}

/**
 * Calls `listener({ kind, recipeId, scheduleId })` for each tapped notification, first the one that launched the app.
 * Returns a subscription with a `remove` method.
 */
export function addTapListener(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse()
    const { data } = response.notification.request.content
    if (data?.recipeId) listener(data)
  }

  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return Notifications.addNotificationResponseReceivedListener(handleResponse)
}
