import * as Calendar from 'expo-calendar'
import { Platform } from 'react-native'

import { createEvent, deleteEvent, getPermission, requestPermission } from './calendar'

// The package extends native classes at import, so it cannot be automocked.
jest.mock('expo-calendar', () => ({
  AlarmMethod: { ALERT: 'alert' },
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}))

const EVENT = { title: 'Title', notes: 'Notes', startsAt: new Date('2027-02-10T19:00').getTime() }

beforeEach(() => {
  jest.restoreAllMocks()
  jest.resetAllMocks()
})

function createCalendar(fields) {
  return { allowsModifications: true, createEvent: jest.fn(async () => ({ id: 'event-1' })), ...fields }
}

test.each([
  ['reads', getPermission, Calendar.getCalendarPermissions],
  ['requests', requestPermission, Calendar.requestCalendarPermissions],
])('%s full access rather than write-only access', async (_, callService, expoFunction) => {
  expoFunction.mockResolvedValue({ status: 'granted' })

  expect(await callService()).toBe('granted')
  expect(expoFunction).toHaveBeenCalledWith(false)
})

test('creates an event with an alert in the default calendar on iOS', async () => {
  const calendar = createCalendar()
  Calendar.getCalendars.mockResolvedValue([createCalendar(), calendar])
  Calendar.getDefaultCalendarSync.mockReturnValue(calendar)

  expect(await createEvent(EVENT)).toEqual({ id: 'event-1', startsAt: EVENT.startsAt })
  expect(Calendar.getCalendars).toHaveBeenCalledWith('event')
  expect(calendar.createEvent).toHaveBeenCalledWith({
    title: 'Title',
    notes: 'Notes',
    startDate: new Date('2027-02-10T19:00'),
    endDate: new Date('2027-02-10T19:15'),
    alarms: [{ relativeOffset: 0, method: 'alert' }],
  })
})

test.each([
  ['the primary calendar', {}, { isPrimary: true }],
  ['a writable calendar', { isPrimary: true, allowsModifications: false }, {}],
  ['a visible calendar', { isPrimary: true, isVisible: false }, { isVisible: true }],
])('prefers %s on Android', async (_, otherFields, expectedFields) => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const expectedCalendar = createCalendar(expectedFields)
  Calendar.getCalendars.mockResolvedValue([createCalendar(otherFields), expectedCalendar])

  await createEvent(EVENT)

  expect(expectedCalendar.createEvent).toHaveBeenCalledTimes(1)
})

test('names the cause when the phone has no writable calendar', async () => {
  Calendar.getCalendars.mockResolvedValue([createCalendar({ allowsModifications: false })])

  await expect(createEvent(EVENT)).rejects.toThrow('This phone has no calendar')
})

test.each([
  ['only the referenced event', 'event-1', [0, 1]],
  ['nothing when the event no longer exists', 'event-9', [0, 0]],
])('deletes %s', async (_, id, expectedCallCounts) => {
  const calendars = [createCalendar()]
  const events = ['dentist', 'event-1'].map(eventId => ({ id: eventId, delete: jest.fn() }))
  Calendar.getCalendars.mockResolvedValue(calendars)
  Calendar.listEvents.mockResolvedValue(events)

  await deleteEvent({ id, startsAt: EVENT.startsAt })

  expect(Calendar.listEvents).toHaveBeenCalledWith(
    calendars,
    new Date('2027-02-03T19:00'),
    new Date('2027-02-17T19:00'),
  )
  expect(events.map(event => event.delete.mock.calls.length)).toEqual(expectedCallCounts)
})
