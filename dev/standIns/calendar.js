// Records each event in localStorage under `calendarEvent.<id>`.
import { randomUUID } from 'expo-crypto'

import { createPermission } from './createPermission'

export const { getPermission, requestPermission } = createPermission('calendar')

export async function createEvent(event) {
  const id = randomUUID()
  localStorage.setItem(`calendarEvent.${id}`, JSON.stringify(event))
  return { id, startsAt: event.startsAt }
}

export async function deleteEvent({ id }) {
  localStorage.removeItem(`calendarEvent.${id}`)
}
