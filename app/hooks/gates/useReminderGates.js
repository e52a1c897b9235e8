import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { usePermissionGate } from './usePermissionGate'

const NOTIFICATION_TEXTS = {
  requestable: {
    title: 'Hear it with the phone locked',
    message:
      "Saltbox sends a notification when a timer ends or it's time for a step that you scheduled, and for nothing else.",
  },
  denied: {
    title: 'Notifications are off',
    message: "Timers and start times show on screen only. Turn notifications on in your phone's settings to hear them.",
  },
}

const CALENDAR_TEXTS = {
  requestable: {
    title: 'Put the start times in your calendar',
    message: 'Saltbox adds an event for each part, and moves them when your plans change. It changes no other event.',
  },
  denied: {
    title: 'Calendar access is off',
    message: "The schedule stays here in Saltbox. To add it to your calendar, allow access in your phone's settings.",
  },
}

/** The permission gates of timers and schedules. Each resolves to whether its permission is granted. */
export function useReminderGates() {
  const { calendar, notifications } = useServices()
  const { timerStore } = useStores()
  const passGate = usePermissionGate()

  async function passNotificationGate() {
    const isGranted = await passGate(notifications, NOTIFICATION_TEXTS)
    await timerStore.refreshPermission()
    return isGranted
  }

  /** Asks once per launch, and only while the system can still prompt. */
  async function offerNotifications() {
    if (timerStore.notificationPermission !== 'requestable' || timerStore.hasOfferedNotifications) return
    timerStore.markNotificationsOffered()
    await passNotificationGate()
  }

  return { offerNotifications, passNotificationGate, passCalendarGate: () => passGate(calendar, CALENDAR_TEXTS) }
}
