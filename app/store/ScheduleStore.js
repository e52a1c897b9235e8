import { makeAutoObservable, observableShallow, reaction, runInAction } from 'mobx'
import pLimit from 'p-limit'

import { deleteSchedule, findSchedule, listSchedules, upsertSchedule } from '../database/scheduleRepository'
import { findVariant } from '../database/variantRepository'
import { listReminders } from '../domain/features/schedule/schedule'
import { UserFacingError } from '../lib/errors'

/**
 * @typedef {object} Schedule
 * @property {string} recipeId
 * @property {string} variantId The variant whose parts the notifications and events describe.
 * @property {number} serveAt
 * @property {string[]} notificationIds
 * @property {import('../services/calendar').EventReference[]} calendarEvents
 */

function buildNotification(recipeId, { partIndex, title, body, startsAt }) {
  return { id: `${recipeId}.${partIndex}`, kind: 'reminder', recipeId, title, body, firesAt: startsAt }
}

/** Each recipe's serve time, and the notifications and calendar events that were created for it. */
export class ScheduleStore {
  /** @type {Map<string, Schedule>} */
  schedulesByRecipeId = new Map()

  constructor({ database, services, clockStore, recipeStore, timerStore }) {
    makeAutoObservable(this, { schedulesByRecipeId: observableShallow })
    this.database = database
    this.calendar = services.calendar
    this.notifications = services.notifications
    this.clockStore = clockStore
    this.recipeStore = recipeStore
    // Overlapping updates would each create their own events.
    this.enqueueTask = pLimit(1)
    database.subscribe(['recipes'], () => this.updateStaleSchedules())
    // The permission is first read at launch.
    reaction(
      () => timerStore.notificationPermission === 'granted',
      isGranted => isGranted && this.restoreNotifications().catch(services.errorReporter.reportError),
    )
  }

  async loadSchedules() {
    const schedules = await listSchedules(this.database)
    runInAction(() => this.schedulesByRecipeId.replace(schedules.map(schedule => [schedule.recipeId, schedule])))
  }

  /** Returns null once the serve time has passed, so the next schedule leaves the past events in the calendar. */
  getSchedule(recipeId) {
    const schedule = this.schedulesByRecipeId.get(recipeId)
    return schedule && schedule.serveAt > this.clockStore.now ? schedule : null
  }

  /**
   * Stores the serve time, and replaces the notifications and calendar events that it affects.
   * @param {{ serveAt?: number, hasNotifications?: boolean, hasCalendarEvents?: boolean }} changes An omitted field
   *   keeps its value. A new schedule requires `serveAt`.
   */
  updateSchedule(recipe, changes) {
    return this.enqueueTask(async () => {
      const previous = this.getSchedule(recipe.id) ?? { recipeId: recipe.id, notificationIds: [], calendarEvents: [] }
      const hadCalendarEvents = previous.calendarEvents.length > 0
      const {
        serveAt = previous.serveAt,
        hasNotifications = previous.notificationIds.length > 0,
        hasCalendarEvents = hadCalendarEvents,
      } = changes
      if (serveAt <= Date.now()) throw new UserFacingError('That time has passed. Choose a later time to serve.')
      const isRescheduled = serveAt !== previous.serveAt || recipe.variant.id !== previous.variantId
      const reminders = listReminders(recipe.variant.recipeText, serveAt, Date.now())
      if (reminders.length === 0 && (changes.hasNotifications || changes.hasCalendarEvents)) {
        throw new UserFacingError('Every start time has passed. Choose a later time to serve.')
      }

      await this.saveSchedule(recipe.id, { ...previous, variantId: recipe.variant.id, serveAt })
      await this.replaceNotifications(previous, hasNotifications ? reminders : [])
      if (isRescheduled || hasCalendarEvents !== hadCalendarEvents) {
        await this.replaceCalendarEvents(previous, hasCalendarEvents ? reminders : [])
      }
    })
  }

  /** Removes the schedule of a recipe with its notifications, and its events if the calendar is accessible. */
  releaseRecipe(recipeId) {
    return this.enqueueTask(async () => {
      const schedule = await findSchedule(this.database, recipeId)
      if (!schedule) return
      for (const id of schedule.notificationIds) await this.notifications.cancelNotification(id)
      if (await this.hasCalendarAccess()) await this.deleteCalendarEvents(schedule.calendarEvents)
      await deleteSchedule(this.database, recipeId)
      runInAction(() => this.schedulesByRecipeId.delete(recipeId))
    })
  }

  /** Moves each schedule to its recipe's current variant, whose parts and lead times may differ. */
  async updateStaleSchedules() {
    for (const { recipeId, variantId } of [...this.schedulesByRecipeId.values()]) {
      const recipe = this.recipeStore.recipesById.get(recipeId)
      if (recipe && recipe.variant.id !== variantId && this.getSchedule(recipeId)) await this.updateSchedule(recipe, {})
    }
  }

  /** Schedules the notifications that are still due again, since Android's Force stop clears them. */
  restoreNotifications() {
    return this.enqueueTask(async () => {
      for (const { recipeId, variantId, serveAt, notificationIds } of await listSchedules(this.database)) {
        if (notificationIds.length === 0 || serveAt <= Date.now()) continue
        const { recipeText } = await findVariant(this.database, variantId)
        for (const reminder of listReminders(recipeText, serveAt, Date.now())) {
          await this.notifications.scheduleNotification(buildNotification(recipeId, reminder))
        }
      }
    })
  }

  async replaceNotifications({ recipeId, notificationIds }, reminders) {
    const requests = reminders.map(reminder => buildNotification(recipeId, reminder))
    for (const id of notificationIds) await this.notifications.cancelNotification(id)
    // The ids are stored first, so that no notification exists which a later update could not cancel.
    await this.saveSchedule(recipeId, { notificationIds: requests.map(request => request.id) })
    for (const request of requests) await this.notifications.scheduleNotification(request)
  }

  async replaceCalendarEvents({ recipeId, calendarEvents: previousEvents }, reminders) {
    if (previousEvents.length === 0 && reminders.length === 0) return
    if (!(await this.hasCalendarAccess())) {
      throw new UserFacingError("Calendar access is off, so the events in your calendar weren't changed.")
    }
    await this.deleteCalendarEvents(previousEvents)
    await this.saveSchedule(recipeId, { calendarEvents: [] })
    const calendarEvents = []
    try {
      for (const { title, body, startsAt } of reminders) {
        calendarEvents.push(await this.calendar.createEvent({ title, notes: body, startsAt }))
      }
      await this.saveSchedule(recipeId, { calendarEvents })
    } catch (error) {
      // A retry would duplicate any event whose reference is not stored.
      await this.deleteCalendarEvents(calendarEvents)
      throw error
    }
  }

  async deleteCalendarEvents(calendarEvents) {
    for (const event of calendarEvents) await this.calendar.deleteEvent(event)
  }

  async hasCalendarAccess() {
    return (await this.calendar.getPermission()) === 'granted'
  }

  async saveSchedule(recipeId, changes) {
    const schedule = { ...this.schedulesByRecipeId.get(recipeId), ...changes }
    await upsertSchedule(this.database, schedule)
    runInAction(() => this.schedulesByRecipeId.set(recipeId, schedule))
  }
}
