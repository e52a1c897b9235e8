import { Linking } from 'react-native'

import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import PermissionSheet from '../../components/core/PermissionSheet'
import { useSheet } from '../../context/SheetContext'

const DENIED_LABELS = { confirmLabel: 'Open settings', cancelLabel: 'Not now' }

/**
 * Returns `passGate(service, texts)`. It explains the permission of `service` and then requests it, or offers the
 * phone's settings when only they can grant it. It resolves to whether the permission is granted.
 */
export function usePermissionGate() {
  const openSheet = useSheet()

  return async function passGate(service, texts) {
    const permission = await service.getPermission()
    if (permission === 'granted') return true
    if (permission === 'requestable') {
      await openSheet(PermissionSheet, texts.requestable)
      return (await service.requestPermission()) === 'granted'
    }
    if (await openSheet(ConfirmationSheet, { ...texts.denied, ...DENIED_LABELS })) await Linking.openSettings()
    return false
  }
}
