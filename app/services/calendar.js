import { addDays } from 'date-fns/addDays'
import { addMinutes } from 'date-fns/addMinutes'
import * as Calendar from 'expo-calendar'
import { Platform } from 'react-native'

import { UserFacingError } from '../lib/errors'
import { toPermission } from './permissions'

/** @typedef {{ id: string, startsAt: number }} EventReference */

// Write-only access cannot delete events, which rescheduling requires.
const IS_WRITE_ONLY = false
const EVENT_DURATION_MINUTES = 15
// How far the cook may have moved an event for deleteEvent to still find it.
const SEARCH_RANGE_DAYS = 7

export async function getPermission() {
  return toPermission(await Calendar.getCalendarPermissions(IS_WRITE_ONLY))
}

export async function requestPermission() {
  return toPermission(await Calendar.requestCalendarPermissions(IS_WRITE_ONLY))
}

/** Without an entity type, iOS would also require the Reminders permission. */
function listCalendars() {
  return Calendar.getCalendars(Calendar.EntityTypes.EVENT)
}

async function findDefaultCalendar() {
  const calendars = (await listCalendars()).filter(
    calendar => calendar.allowsModifications && calendar.isVisible !== false,
  )
  if (calendars.length === 0) {
    throw new UserFacingError('This phone has no calendar to add to. The schedule stays in Saltbox.')
  }
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync()
  return calendars.find(calendar => calendar.isPrimary) ?? calendars[0]
}

/** @returns {Promise<EventReference>} */
export async function createEvent({ title, notes, startsAt }) {
  const calendar = await findDefaultCalendar()
  const event = await calendar.createEvent({
    title,
    notes,
    startDate: new Date(startsAt),
    endDate: addMinutes(startsAt, EVENT_DURATION_MINUTES),
    alarms: [{ relativeOffset: 0, method: Calendar.AlarmMethod.ALERT }],
  })
  return { id: event.id, startsAt }
}

/**
 * Does nothing if the event no longer exists. ExpoCalendarEvent.get is unsuitable: it throws for a missing event, and
 * on iOS it looks up an eventIdentifier, whereas `id` is a calendarItemIdentifier.
 * @param {EventReference} reference
 */
export async function deleteEvent({ id, startsAt }) {
  const calendars = await listCalendars()
  if (calendars.length === 0) return
  const searchRange = [addDays(startsAt, -SEARCH_RANGE_DAYS), addDays(startsAt, SEARCH_RANGE_DAYS)]
  const events = await Calendar.listEvents(calendars, ...searchRange)
  await events.find(event => event.id === id)?.delete()
}
