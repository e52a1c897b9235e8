import { Linking } from 'react-native'

import ConfirmationSheet from '../components/core/ConfirmationSheet'
import { useServices } from '../context/ServicesContext'
import { useSheet } from '../context/SheetContext'
import { useStores } from '../context/StoresContext'

const NOTIFICATION_TEXTS = {
  requestable: {
    title: 'Hear it with the phone locked',
    message:
      "Saltbox sends a notification when a timer ends or it's time to start part of a dish, and for nothing else.",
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

/**
 * Each gate explains its permission and then requests it, or offers the phone's settings when only they can grant it.
 * It resolves to whether the permission is granted.
 */
export function usePermissionGates() {
  const { calendar, notifications } = useServices()
  const { timerStore } = useStores()
  const openSheet = useSheet()

  async function passGate(service, texts) {
    const permission = await service.getPermission()
    if (permission === 'granted') return true
    const confirmLabel = permission === 'denied' ? 'Open settings' : 'Continue'
    const isConfirmed = await openSheet(ConfirmationSheet, {
      ...texts[permission],
      confirmLabel,
      cancelLabel: 'Not now',
    })
    if (!isConfirmed) return false
    if (permission === 'requestable') return (await service.requestPermission()) === 'granted'
    await Linking.openSettings()
    return false
  }

  async function passNotificationGate() {
    const isGranted = await passGate(notifications, NOTIFICATION_TEXTS)
    await timerStore.refreshPermission()
    return isGranted
  }

  return { passNotificationGate, passCalendarGate: () => passGate(calendar, CALENDAR_TEXTS) }
}
