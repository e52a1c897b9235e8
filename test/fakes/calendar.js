import { randomUUID } from 'node:crypto'

import { createFakePermission } from './permission'

export function createFakeCalendar() {
  const eventsById = new Map()
  return {
    ...createFakePermission(),
    async createEvent(event) {
      const id = randomUUID()
      eventsById.set(id, event)
      return { id, startsAt: event.startsAt }
    },
    deleteEvent: async ({ id }) => eventsById.delete(id),

    listEvents: () => [...eventsById.values()],
  }
}
