/**
 * `requestable`: the system will show its prompt. `denied`: only the phone's settings can grant it.
 * @typedef {'granted' | 'requestable' | 'denied'} Permission
 */

/**
 * Android 13 reports notifications as denied before the first request, so `canAskAgain` decides, not `status`. It can
 * also report `granted` with a denied `status`, when the app's notifications are switched off.
 * @param {import('expo').PermissionResponse} response
 * @returns {Permission}
 */
export function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted'
  return canAskAgain && !granted ? 'requestable' : 'denied'
}
