import { makeAutoObservable, observableShallow, runInAction } from 'mobx'

import { deleteCookLogEntry, insertCookLogEntry } from '../database/cookLogRepository'
import { deleteCookSession, listCookSessions, upsertCookSession } from '../database/cookSessionRepository'
import { findVariant } from '../database/variantRepository'
import { toggleKey } from '../domain/features/cooking/checkedIngredients'
import { listCookSteps } from '../domain/features/cooking/listCookSteps'
import { MINUTE_MS } from '../domain/features/schedule/schedule'
import { estimateMinutes } from '../domain/recipe/recipeTime'
import { getCurrentServings } from '../domain/recipe/servings'
import { toLocalDate } from '../lib/localDate'

/**
 * The cook's position in one recipe.
 * @typedef {object} CookSession
 * @property {string} recipeId
 * @property {string} variantId The variant that was current when the session started.
 * @property {string} title
 * @property {number} servings
 * @property {number} stepIndex An index into the result of listCookSteps.
 * @property {number} stepCount
 * @property {string[]} checkedKeys The ticked ingredients.
 * @property {number} expiresAt The instant from which the session counts as abandoned.
 * @property {import('../domain/features/library/variant').Variant} [variant] Set by openSession.
 * @property {boolean} isStored True from the first move, tick or timer until the session ends. An ended session
 *   stays in memory, so that its screen can still render while it slides away.
 */

/** How long a session may stay untouched beyond the time that its whole recipe takes. */
const MAX_IDLE_MINUTES = 18 * 60

function createSession(recipe) {
  const { variant } = recipe
  return {
    recipeId: recipe.id,
    variantId: variant.id,
    title: variant.recipeText.title,
    servings: getCurrentServings(recipe),
    stepIndex: 0,
    stepCount: listCookSteps(variant.parsedRecipe).length,
    checkedKeys: [],
    expiresAt: 0,
    variant,
    isStored: false,
  }
}

export class CookingStore {
  /** @type {Map<string, CookSession>} */
  sessionsByRecipeId = new Map()

  constructor({ database, services, clockStore, recipeStore, timerStore }) {
    makeAutoObservable(this, { sessionsByRecipeId: observableShallow })
    this.database = database
    this.createId = services.createId
    this.clockStore = clockStore
    this.recipeStore = recipeStore
    this.timerStore = timerStore
  }

  async loadSessions() {
    const sessions = await listCookSessions(this.database)
    const unknownSessions = sessions.filter(session => !this.sessionsByRecipeId.has(session.recipeId))
    runInAction(() => unknownSessions.forEach(session => this.setSession({ ...session, isStored: true })))
  }

  get sessionsInProgress() {
    return [...this.sessionsByRecipeId.values()].filter(session => this.isInProgress(session.recipeId))
  }

  getSession(recipeId) {
    return this.sessionsByRecipeId.get(recipeId)
  }

  /** Whether the dish has a saved step, however old. */
  isResumable(recipeId) {
    return Boolean(this.getSession(recipeId)?.isStored) && !this.recipeStore.isDeleted(recipeId)
  }

  isInProgress(recipeId) {
    return this.isResumable(recipeId) && this.getSession(recipeId).expiresAt > this.clockStore.now
  }

  /**
   * Resumes the session of `recipe`, or prepares a new one. Its servings follow Detail while both show one variant. Only
   * a session in progress keeps an earlier variant.
   */
  async openSession(recipe) {
    const session = this.getSession(recipe.id)
    if (this.isResumable(recipe.id) && session.variantId === recipe.variant.id) {
      const servings = getCurrentServings(recipe)
      this.updateSession(recipe.id, { variant: recipe.variant, servings })
      if (servings !== session.servings) await upsertCookSession(this.database, this.getSession(recipe.id))
    } else if (this.isInProgress(recipe.id)) {
      this.updateSession(recipe.id, { variant: await findVariant(this.database, session.variantId) })
    } else {
      this.setSession(createSession(recipe))
    }
  }

  goToStep(recipeId, stepIndex) {
    return this.saveSession(recipeId, { stepIndex })
  }

  toggleIngredient(recipeId, ingredientKey) {
    return this.saveSession(recipeId, { checkedKeys: toggleKey(this.getSession(recipeId).checkedKeys, ingredientKey) })
  }

  /** Shows `changes` at once, and then stores the session as in progress. */
  saveSession(recipeId, changes) {
    const durationMinutes = estimateMinutes(this.getSession(recipeId).variant.parsedRecipe)
    const expiresAt = Date.now() + Math.ceil(durationMinutes + MAX_IDLE_MINUTES) * MINUTE_MS
    this.updateSession(recipeId, { ...changes, expiresAt, isStored: true })
    return upsertCookSession(this.database, this.getSession(recipeId))
  }

  /**
   * Ends the session, logs the cook and resolves to the id of the log entry. The timers keep running, since a last step
   * is often "Bake for 40 minutes".
   */
  async finishSession(recipeId) {
    const { variantId } = this.getSession(recipeId)
    const logEntryId = this.createId()
    await this.database.runTransaction(async transaction => {
      await insertCookLogEntry(transaction, { id: logEntryId, recipeId, variantId, date: toLocalDate(Date.now()) })
      await deleteCookSession(transaction, recipeId)
    })
    this.updateSession(recipeId, { isStored: false })
    return logEntryId
  }

  /** `session` is the session as it was before finishSession. */
  async undoFinish(session, logEntryId) {
    await this.database.runTransaction(async transaction => {
      await deleteCookLogEntry(transaction, logEntryId)
      if (session.isStored) await upsertCookSession(transaction, session)
    })
    this.setSession(session)
  }

  /** Ends the session and cancels its timers, without logging a cook. */
  async discardSession(recipeId) {
    await deleteCookSession(this.database, recipeId)
    this.updateSession(recipeId, { isStored: false })
    await this.timerStore.releaseRecipe(recipeId)
  }

  /** Replaces the session with a new one on the current variant. Its timers keep running. */
  restartSession(recipe) {
    this.setSession(createSession(recipe))
    return deleteCookSession(this.database, recipe.id)
  }

  updateSession(recipeId, changes) {
    this.setSession({ ...this.getSession(recipeId), ...changes })
  }

  setSession(session) {
    this.sessionsByRecipeId.set(session.recipeId, session)
  }
}
