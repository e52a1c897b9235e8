import { Linking } from 'react-native'

import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import { useSheet } from '../../context/SheetContext'

/**
 * Returns `passGate(service, texts)`. It explains the permission of `service` and then requests it, or offers the
 * phone's settings when only they can grant it. It resolves to whether the permission is granted.
 */
export function usePermissionGate() {
  const openSheet = useSheet()

  return async function passGate(service, texts) {
    const permission = await service.getPermission()
    if (permission === 'granted') return true
    const isConfirmed = await openSheet(ConfirmationSheet, {
      ...texts[permission],
      confirmLabel: permission === 'denied' ? 'Open settings' : 'Continue',
      cancelLabel: 'Not now',
    })
    if (!isConfirmed) return false
    if (permission === 'requestable') return (await service.requestPermission()) === 'granted'
    await Linking.openSettings()
    return false
  }
}
