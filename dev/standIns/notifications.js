// Records each notification in localStorage under `notification.<id>`. None is shown, so none can be tapped.
import { createPermission } from './createPermission'

export const { getPermission, requestPermission } = createPermission('notifications')

export function enableForegroundDisplay() {}

export async function scheduleNotification(request) {
  localStorage.setItem(`notification.${request.id}`, JSON.stringify(request))
}

export async function cancelNotification(id) {
  localStorage.removeItem(`notification.${id}`)
}

export function addTapListener() {
  return { remove() {} }
}
