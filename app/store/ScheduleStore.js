import { compareStructural, makeAutoObservable, observableShallow, reaction, runInAction } from 'mobx'
import pLimit from 'p-limit'

import { deleteSchedule, listSchedules, upsertSchedule } from '../database/scheduleRepository'
import { getServeInstant, toServeTime } from '../domain/features/planner/meals'
import { getTimeOfDay, MINUTE_MS } from '../domain/features/schedule/schedule'
import { shiftTimeline } from '../domain/features/timeline/buildTimeline'
import { listReminders, listStartReminders } from '../domain/features/timeline/listReminders'
import { UserFacingError } from '../lib/errors'
import { toLocalDate } from '../lib/localDate'
import { ReminderSync } from './schedule/ReminderSync'

/**
 * @typedef {object} Schedule
 * @property {string} id That of its Menu.
 * @property {boolean} isMeal
 * @property {number} serveAt For a meal, this and `recipeIds` are copies that follow the meal.
 * @property {string[]} recipeIds
 * @property {string[]} madeAheadIds The recipes that the timeline leaves out.
 * @property {import('../domain/features/timeline/mealProgress').MealProgress | null} progress
 * @property {boolean} hasNotifications The cook's choice, which holds even while no start is in the future.
 * @property {boolean} hasCalendarEvents
 * @property {string[]} notificationIds
 * @property {(import('../services/calendar').EventReference & { text?: string })[]} calendarEvents
 */

/** A meal can be cooked this long after its serve time, or moved to another day with its reminders. */
const MEAL_GRACE_MINUTES = 12 * 60
const SOURCE_TABLE_NAMES = ['meals', 'dishes', 'recipes', 'stepEstimates', 'settings']

function createSchedule({ id, meal }) {
  return {
    id,
    isMeal: Boolean(meal),
    serveAt: meal ? getServeInstant(meal) : null,
    recipeIds: meal ? [] : [id],
    madeAheadIds: [],
    progress: null,
    hasNotifications: false,
    hasCalendarEvents: false,
    notificationIds: [],
    calendarEvents: [],
  }
}

function isExpired({ isMeal, serveAt, progress }, now) {
  const graceMinutes = isMeal ? MEAL_GRACE_MINUTES + Math.max(0, progress?.shiftMinutes ?? 0) : 0
  return serveAt + graceMinutes * MINUTE_MS <= now
}

/** The schedules of meals and of single builds. Their notifications and calendar events follow every change. */
export class ScheduleStore {
  /** @type {Map<string, Schedule>} */
  schedulesById = new Map()
  /** As last read. */
  hasCalendarAccess = true

  constructor({ database, services, clockStore, mealStore, menuStore, timerStore }) {
    makeAutoObservable(this, { schedulesById: observableShallow })
    this.database = database
    this.services = services
    this.clockStore = clockStore
    this.mealStore = mealStore
    this.menuStore = menuStore
    this.reminderSync = new ReminderSync(services, (scheduleId, changes) => this.saveSchedule(scheduleId, changes))
    // Overlapping updates would each create their own events. A queued task must not write to a source table, whose
    // listener waits for the queue.
    this.enqueueTask = pLimit(1)
    database.subscribe(SOURCE_TABLE_NAMES, () => this.syncSchedules())
    reaction(
      () => timerStore.notificationPermission,
      () => this.syncSchedules().catch(services.errorReporter.reportError),
    )
  }

  async loadSchedules() {
    const schedules = await listSchedules(this.database)
    runInAction(() => this.schedulesById.replace(schedules.map(schedule => [schedule.id, schedule])))
  }

  /** Those that are still to be served and have a dish, soonest first. */
  get schedules() {
    return [...this.schedulesById.values()]
      .filter(schedule => !isExpired(schedule, this.clockStore.now) && schedule.recipeIds.length > 0)
      .sort((first, second) => first.serveAt - second.serveAt)
  }

  /** Returns null once the schedule has expired, so the next one leaves its past events in the calendar. */
  getSchedule(scheduleId) {
    const schedule = this.schedulesById.get(scheduleId)
    return schedule && !isExpired(schedule, this.clockStore.now) ? schedule : null
  }

  /** Returns the soonest schedule that has the recipe, which may be that of a meal. */
  findRecipeSchedule(recipeId) {
    const isMatch = ({ recipeIds, serveAt }) => recipeIds.includes(recipeId) && serveAt > this.clockStore.now
    return this.schedules.find(isMatch) ?? null
  }

  /** A meal stores only the time of day, and keeps its date. */
  async setServeTime(menu, serveAt) {
    if (serveAt <= Date.now()) throw new UserFacingError('That time has passed. Choose a later time to serve.')
    if (menu.meal) await this.mealStore.updateMeal(menu.meal, { serveTime: toServeTime(getTimeOfDay(serveAt)) })
    else await this.updateSchedule(menu, { serveAt })
  }

  /**
   * Shows `changes` at once, then stores them and updates the reminders.
   * @param {Pick<import('./MenuStore').Menu, 'id' | 'meal'>} menu
   * @param {Partial<Schedule>} changes The first schedule of a recipe requires `serveAt`.
   */
  async updateSchedule(menu, changes) {
    const schedule = { ...(this.getSchedule(menu.id) ?? createSchedule(menu)), ...changes }
    this.schedulesById.set(menu.id, schedule)
    await upsertSchedule(this.database, schedule)
    await this.syncSchedule(menu.id)
  }

  /** Its events stay in the calendar if that is not accessible. */
  deleteSchedule(scheduleId) {
    return this.enqueueTask(async () => {
      if (!this.schedulesById.has(scheduleId)) return
      await this.syncReminders(scheduleId, null)
      await this.removeSchedule(scheduleId)
    })
  }

  async syncSchedules() {
    await Promise.all([...this.schedulesById.keys()].map(scheduleId => this.syncSchedule(scheduleId)))
  }

  async syncSchedule(scheduleId) {
    const schedule = this.getSchedule(scheduleId)
    const meal = schedule && !schedule.isMeal ? await this.findPlannedMeal(schedule) : null
    if (meal?.serveTime === null) {
      // The listener for this write continues with the transfer.
      await this.mealStore.updateMeal(meal, { serveTime: toServeTime(getTimeOfDay(schedule.serveAt)) })
      return
    }
    await this.enqueueTask(async () => {
      if (meal) await this.transferToMeal(scheduleId, meal)
      await this.refreshSchedule(meal?.id ?? scheduleId)
    })
  }

  async findPlannedMeal({ id: recipeId, serveAt }) {
    const meals = await this.mealStore.listMeals(toLocalDate(serveAt), toLocalDate(serveAt))
    return meals.findLast(meal => meal.dishes.some(dish => dish.recipeId === recipeId))
  }

  /** A recipe's schedule becomes that of the meal which has it on that day, so that it moves with the meal. */
  async transferToMeal(recipeId, meal) {
    const recipeSchedule = this.schedulesById.get(recipeId)
    if (!recipeSchedule) return
    const mealSchedule = this.getSchedule(meal.id) ?? createSchedule({ id: meal.id, meal })
    await this.saveSchedule(meal.id, {
      ...mealSchedule,
      hasNotifications: recipeSchedule.hasNotifications || mealSchedule.hasNotifications,
      hasCalendarEvents: recipeSchedule.hasCalendarEvents || mealSchedule.hasCalendarEvents,
      notificationIds: [...mealSchedule.notificationIds, ...recipeSchedule.notificationIds],
      calendarEvents: [...mealSchedule.calendarEvents, ...recipeSchedule.calendarEvents],
    })
    await this.removeSchedule(recipeId)
  }

  /** The schedule of a cleared meal or a deleted recipe loses only its reminders, so that Undo restores them. */
  async refreshSchedule(scheduleId) {
    if (!this.schedulesById.has(scheduleId)) return
    const menu = await this.menuStore.loadMenu(this.schedulesById.get(scheduleId))
    const schedule = this.getSchedule(scheduleId)
    if (!schedule) return this.removeSchedule(scheduleId)

    const serveAt = menu?.meal ? getServeInstant(menu.meal) : schedule.serveAt
    const isMoved = serveAt !== schedule.serveAt
    await this.saveSchedule(scheduleId, {
      serveAt,
      recipeIds: menu?.dishes.map(dish => dish.recipeId) ?? [],
      progress: isMoved && schedule.progress ? { ...schedule.progress, shiftMinutes: 0 } : schedule.progress,
    })
    await this.syncReminders(scheduleId, menu)
  }

  /** With `menu` null, removes them all. Running late moves the notifications, but not the calendar events. */
  async syncReminders(scheduleId, menu) {
    const schedule = this.schedulesById.get(scheduleId)
    const { hasNotifications, hasCalendarEvents, calendarEvents, progress } = schedule
    const is24HourClock = this.services.locale.is24HourClock()
    const timeline = menu && (hasNotifications || hasCalendarEvents) && this.menuStore.buildTimeline(menu, schedule)

    const shiftMinutes = progress?.shiftMinutes ?? 0
    const reminders =
      timeline && hasNotifications ? listReminders(shiftTimeline(timeline, shiftMinutes), is24HourClock) : []
    await this.reminderSync.syncNotifications(schedule, reminders)

    if (!hasCalendarEvents && calendarEvents.length === 0) return
    const hasCalendarAccess = (await this.services.calendar.getPermission()) === 'granted'
    runInAction(() => (this.hasCalendarAccess = hasCalendarAccess))
    const starts = timeline && hasCalendarEvents ? listStartReminders(timeline, is24HourClock) : []
    if (hasCalendarAccess) await this.reminderSync.syncCalendarEvents(schedule, starts)
  }

  async saveSchedule(scheduleId, changes) {
    const previous = this.schedulesById.get(scheduleId)
    const schedule = { ...previous, ...changes }
    if (compareStructural(schedule, previous)) return
    this.schedulesById.set(scheduleId, schedule)
    await upsertSchedule(this.database, schedule)
  }

  removeSchedule(scheduleId) {
    this.schedulesById.delete(scheduleId)
    return deleteSchedule(this.database, scheduleId)
  }
}
