import { createFakePermission } from './permission'

export function createFakeNotifications() {
  const requestsById = new Map()
  const tapListeners = new Set()
  return {
    ...createFakePermission(),
    enableForegroundDisplay() {},
    scheduleNotification: async request => requestsById.set(request.id, request),
    cancelNotification: async id => requestsById.delete(id),
    addTapListener(listener) {
      tapListeners.add(listener)
      return { remove: () => tapListeners.delete(listener) }
    },

    listScheduled: () => [...requestsById.values()],
    tapNotification: ({ kind, recipeId }) => tapListeners.forEach(listener => listener({ kind, recipeId })),
  }
}
