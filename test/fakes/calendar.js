import { randomUUID } from 'node:crypto'

import { createFakePermission } from './permission'

export function createFakeCalendar() {
  const eventsById = new Map()

  function assertPermission() {
    if (calendar.permission !== 'granted') throw new Error('CALENDAR permission is required to do this operation.')
  }

  const calendar = {
    ...createFakePermission(),
    async createEvent(event) {
      assertPermission()
      const id = randomUUID()
      eventsById.set(id, event)
      return { id, startsAt: event.startsAt }
    },
    async deleteEvent({ id }) {
      assertPermission()
      eventsById.delete(id)
    },

    listEvents: () => [...eventsById.values()],
  }
  return calendar
}
