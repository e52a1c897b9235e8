import { makeAutoObservable, observableShallow, runInAction } from 'mobx'
import pLimit from 'p-limit'

import { deleteTimer, listTimerIds, listTimers, upsertTimer } from '../database/timerRepository'
import {
  createRunningTimer,
  extendTimer,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
} from '../domain/features/cooking/timerState'
import { UserFacingError } from '../lib/errors'

/** @import { Timer } from '../domain/features/cooking/timerState' */

function buildNotification({ id, recipeId, name, description, endsAt }) {
  return { id, kind: 'timer', recipeId, title: `Time's up: ${name}`, body: description, firesAt: endsAt }
}

/** The timers of all recipes. Nothing here changes while a timer counts down, so no observer renders each second. */
export class TimerStore {
  /** @type {Map<string, Timer>} */
  timersById = new Map()
  /** The instant for which getStatus answers. */
  statusTime = Date.now()
  /** @type {import('../services/permissions').Permission | null} Null until it has been read. */
  notificationPermission = null
  /** Whether a timer has led to the permission's explanation since launch. */
  hasOfferedNotifications = false

  constructor({ database, services, recipeStore }) {
    makeAutoObservable(this, { timersById: observableShallow })
    this.database = database
    this.notifications = services.notifications
    this.recipeStore = recipeStore
    this.enqueueTask = pLimit(1)
  }

  async loadTimers() {
    const timers = await listTimers(this.database)
    runInAction(() => this.timersById.replace(timers.map(timer => [timer.id, timer])))
  }

  /** In the order started, without those of a recipe that was just deleted. */
  get timers() {
    return [...this.timersById.values()]
      .filter(timer => !this.recipeStore.isDeleted(timer.recipeId))
      .sort((first, second) => first.startedAt - second.startedAt)
  }

  get runningTimers() {
    return this.timers.filter(timer => this.getStatus(timer) === 'running')
  }

  get endedTimers() {
    return this.timers.filter(timer => this.getStatus(timer) === 'ended')
  }

  get areNotificationsOff() {
    return this.notificationPermission !== null && this.notificationPermission !== 'granted'
  }

  getStatus(timer) {
    return getTimerStatus(timer, this.statusTime)
  }

  listRecipeTimers(recipeId) {
    return [...this.timersById.values()].filter(timer => timer.recipeId === recipeId)
  }

  /** Call when a timer is due and when the app returns to the foreground. */
  updateStatuses() {
    this.statusTime = Date.now()
  }

  markNotificationsOffered() {
    this.hasOfferedNotifications = true
  }

  /** Reads the permission. When it changes, as it does at launch, the running timers' notifications follow. */
  async refreshPermission() {
    const permission = await this.notifications.getPermission()
    if (permission === this.notificationPermission) return
    runInAction(() => (this.notificationPermission = permission))
    await Promise.all(this.runningTimers.map(timer => this.syncNotification(timer.id)))
  }

  /** `fields` are those of createRunningTimer. A timer with the same id is replaced. */
  startTimer(fields) {
    return this.saveTimer(createRunningTimer(fields, Date.now()))
  }

  pauseTimer(timerId) {
    return this.updateTimer(timerId, pauseTimer)
  }

  resumeTimer(timerId) {
    return this.updateTimer(timerId, resumeTimer)
  }

  extendTimer(timerId) {
    return this.updateTimer(timerId, extendTimer)
  }

  /** Cancels a timer, or dismisses one that has ended. */
  async removeTimer(timerId) {
    this.timersById.delete(timerId)
    await Promise.all([deleteTimer(this.database, timerId), this.syncNotification(timerId)])
  }

  /** Removes every timer of a recipe. */
  async releaseRecipe(recipeId) {
    const storedIds = await listTimerIds(this.database, recipeId)
    const timerIds = new Set([...storedIds, ...this.listRecipeTimers(recipeId).map(timer => timer.id)])
    await Promise.all([...timerIds].map(timerId => this.removeTimer(timerId)))
  }

  async updateTimer(timerId, getNextTimer) {
    const timer = this.timersById.get(timerId)
    if (timer) await this.saveTimer(getNextTimer(timer, Date.now()))
  }

  /** The timer runs and rings even if it cannot be stored. */
  async saveTimer(timer) {
    this.timersById.set(timer.id, timer)
    this.updateStatuses()
    try {
      await Promise.all([upsertTimer(this.database, timer), this.syncNotification(timer.id)])
    } catch (error) {
      throw new UserFacingError("Your phone couldn't save this timer. Keep Saltbox open until it ends.", {
        cause: error,
      })
    }
  }

  /** Queued, so that the cancellation for a quick Pause cannot overtake the scheduling for Start. */
  syncNotification(timerId) {
    return this.enqueueTask(async () => {
      await this.notifications.cancelNotification(timerId)
      const timer = this.runningTimers.find(({ id }) => id === timerId)
      if (timer && (await this.notifications.getPermission()) === 'granted') {
        await this.notifications.scheduleNotification(buildNotification(timer))
      }
    })
  }
}
