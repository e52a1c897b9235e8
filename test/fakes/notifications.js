import { createFakePermission } from './permission'

export function createFakeNotifications() {
  const requestsById = new Map()
  const tapListeners = new Set()
  let launchTap = null
  return {
    ...createFakePermission(),
    enableForegroundDisplay() {},
    scheduleNotification: async request => requestsById.set(request.id, request),
    cancelNotification: async id => requestsById.delete(id),
    addTapListener(listener) {
      tapListeners.add(listener)
      if (launchTap) listener(launchTap)
      launchTap = null
      return { remove: () => tapListeners.delete(listener) }
    },

    listScheduled: () => [...requestsById.values()],
    tapNotification({ kind, recipeId, scheduleId }) {
      if (tapListeners.size === 0) launchTap = { kind, recipeId, scheduleId }
      tapListeners.forEach(listener => listener({ kind, recipeId, scheduleId }))
    },
  }
}
