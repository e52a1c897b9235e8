import { deleteCookLogEntry, insertCookLogEntry } from '../database/cookLogRepository'
import { toLocalDate } from '../lib/localDate'

const ENDED_FIELDS = { progress: null, hasNotifications: false }

/** Cook mode for a whole meal. The cook's position is stored in the meal's schedule, whose reminders follow it. */
export class MealCookingStore {
  constructor({ database, services, scheduleStore, timerStore }) {
    this.database = database
    this.createId = services.createId
    this.scheduleStore = scheduleStore
    this.timerStore = timerStore
  }

  /** The schedules of the meals that are being cooked. */
  get schedulesInProgress() {
    return this.scheduleStore.schedules.filter(schedule => schedule.progress !== null)
  }

  saveProgress(menu, progress) {
    return this.scheduleStore.updateSchedule(menu, { progress })
  }

  /** Logs each dish as cooked, and resolves to what undoFinish takes. The timers keep running. */
  async finishMeal(menu) {
    const { progress, hasNotifications } = this.scheduleStore.getSchedule(menu.id) ?? ENDED_FIELDS
    const madeAheadIds = this.scheduleStore.getSchedule(menu.id)?.madeAheadIds ?? []
    const logEntries = menu.dishes
      .filter(({ recipeId }) => !madeAheadIds.includes(recipeId))
      .map(({ recipeId, variantId }) => ({ id: this.createId(), recipeId, variantId, date: toLocalDate(Date.now()) }))
    await this.database.runTransaction(async transaction => {
      for (const entry of logEntries) await insertCookLogEntry(transaction, entry)
    })
    await this.scheduleStore.updateSchedule(menu, ENDED_FIELDS)
    return { menu, logEntries, scheduleFields: { progress, hasNotifications } }
  }

  async undoFinish({ menu, logEntries, scheduleFields }) {
    await this.database.runTransaction(async transaction => {
      for (const entry of logEntries) await deleteCookLogEntry(transaction, entry.id)
    })
    await this.scheduleStore.updateSchedule(menu, scheduleFields)
  }

  /** Cancels the meal's timers and reminders, without logging a cook. */
  async stopMeal(menu) {
    await this.scheduleStore.updateSchedule(menu, ENDED_FIELDS)
    for (const { recipeId } of menu.dishes) await this.timerStore.releaseRecipe(recipeId)
  }
}
