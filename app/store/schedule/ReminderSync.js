/**
 * @import { Reminder } from '../../domain/features/timeline/listReminders'
 * @import { Schedule } from '../ScheduleStore'
 */

/** Per schedule. iOS keeps 64 pending notifications in all, and each later synchronization adds the next ones. */
const MAX_NOTIFICATION_COUNT = 16

/** Makes the phone's notifications and calendar events match the reminders of a schedule. Calls must not overlap. */
export class ReminderSync {
  /** What was last scheduled, by schedule id. It starts empty, since Android's Force stop clears notifications. */
  #signaturesById = new Map()

  /** `saveSchedule(scheduleId, changes)` stores the references to what was created. */
  constructor({ calendar, notifications }, saveSchedule) {
    this.calendar = calendar
    this.notifications = notifications
    this.saveSchedule = saveSchedule
  }

  /**
   * @param {Schedule} schedule
   * @param {Reminder[]} reminders
   */
  async syncNotifications({ id, notificationIds }, reminders) {
    const requests = reminders
      .filter(({ startsAt }) => startsAt > Date.now())
      .slice(0, MAX_NOTIFICATION_COUNT)
      .map(({ startsAt, ...content }, index) => {
        return { ...content, id: `${id}.${index}`, kind: 'reminder', scheduleId: id, firesAt: startsAt }
      })
    const requestIds = requests.map(request => request.id)
    const permission = await this.notifications.getPermission()
    const getSignature = storedIds => JSON.stringify([permission, requests, storedIds])
    if (this.#signaturesById.get(id) === getSignature(notificationIds)) return

    this.#signaturesById.delete(id)
    for (const notificationId of notificationIds) await this.notifications.cancelNotification(notificationId)
    // The ids are stored first, so that no notification exists which a later call could not cancel.
    await this.saveSchedule(id, { notificationIds: requestIds })
    if (permission === 'granted') for (const request of requests) await this.notifications.scheduleNotification(request)
    this.#signaturesById.set(id, getSignature(requestIds))
  }

  /**
   * Leaves an unchanged event alone, and creates none in the past. Each change is stored before the next is made, so a
   * retry creates no duplicate. Requires calendar access.
   * @param {Schedule} schedule
   * @param {Reminder[]} reminders
   */
  async syncCalendarEvents({ id, calendarEvents: storedEvents }, reminders) {
    const getText = ({ title, body }) => `${title}\n${body}`
    // Version 1.0 stored no text.
    const isEventOf = (event, reminder) =>
      event.startsAt === reminder.startsAt && (event.text ?? getText(reminder)) === getText(reminder)

    let calendarEvents = storedEvents
    for (const event of storedEvents.filter(stored => !reminders.some(reminder => isEventOf(stored, reminder)))) {
      await this.calendar.deleteEvent(event)
      calendarEvents = calendarEvents.filter(other => other !== event)
      await this.saveSchedule(id, { calendarEvents })
    }
    for (const reminder of reminders.filter(other => !calendarEvents.some(event => isEventOf(event, other)))) {
      const { title, body, startsAt } = reminder
      if (startsAt <= Date.now()) continue
      const event = await this.calendar.createEvent({ title, notes: body, startsAt })
      calendarEvents = [...calendarEvents, { ...event, text: getText(reminder) }]
      await this.saveSchedule(id, { calendarEvents })
    }
  }
}
