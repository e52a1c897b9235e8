import { makeAutoObservable, observableShallow, runInAction } from 'mobx'

import { deleteCookLogEntry, insertCookLogEntry } from '../database/cookLogRepository'
import { deleteCookSession, listCookSessions, upsertCookSession } from '../database/cookSessionRepository'
import { findVariant } from '../database/variantRepository'
import { listCookSteps } from '../domain/features/cooking/listCookSteps'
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
 * @property {import('../domain/features/library/variant').Variant} [variant] Set by openSession.
 * @property {boolean} isStored True from the first move or timer until the session ends. An ended session stays in
 *   memory, so that its screen can still render while it slides away.
 */

function createSession(recipe) {
  const { variant } = recipe
  return {
    recipeId: recipe.id,
    variantId: variant.id,
    title: variant.recipeText.title,
    servings: getCurrentServings(recipe),
    stepIndex: 0,
    stepCount: listCookSteps(variant.parsedRecipe).length,
    variant,
    isStored: false,
  }
}

/** One timer button always gives the same id, so a double press starts one timer. */
export function getStepTimerId({ variantId, stepIndex }, timerIndex) {
  return `${variantId}.${stepIndex}.${timerIndex}`
}

export class CookingStore {
  /** @type {Map<string, CookSession>} */
  sessionsByRecipeId = new Map()

  constructor({ database, services, recipeStore, timerStore }) {
    makeAutoObservable(this, { sessionsByRecipeId: observableShallow })
    this.database = database
    this.createId = services.createId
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

  isInProgress(recipeId) {
    return Boolean(this.getSession(recipeId)?.isStored) && this.recipeStore.recipesById.get(recipeId) !== null
  }

  /** Resumes the session of `recipe`, or prepares a new one. Its servings follow Detail while both show one variant. */
  async openSession(recipe) {
    const session = this.getSession(recipe.id)
    if (!this.isInProgress(recipe.id)) {
      this.setSession(createSession(recipe))
    } else if (session.variantId === recipe.variant.id) {
      const servings = getCurrentServings(recipe)
      this.updateSession(recipe.id, { variant: recipe.variant, servings })
      if (servings !== session.servings) await upsertCookSession(this.database, this.getSession(recipe.id))
    } else {
      this.updateSession(recipe.id, { variant: await findVariant(this.database, session.variantId) })
    }
  }

  /** Opens the session at the first step of a part of the current variant, unless it is within that part already. */
  async openPart(recipe, partIndex) {
    await this.openSession(recipe)
    const { variantId, stepIndex } = this.getSession(recipe.id)
    if (variantId !== recipe.variant.id) return
    const partIndexes = listCookSteps(recipe.variant.parsedRecipe).map(step => step.partIndex)
    if (partIndexes.includes(partIndex) && partIndexes[stepIndex] !== partIndex) {
      await this.goToStep(recipe.id, partIndexes.indexOf(partIndex))
    }
  }

  /** Shows the step at once, and then stores it. */
  goToStep(recipeId, stepIndex) {
    this.updateSession(recipeId, { stepIndex, isStored: true })
    return upsertCookSession(this.database, this.getSession(recipeId))
  }

  /** Starts the timer at `timerIndex` of the current step. */
  async startTimer(recipeId, timerIndex, { name, seconds }) {
    const session = this.getSession(recipeId)
    const id = getStepTimerId(session, timerIndex)
    const description = `${session.title}, step ${session.stepIndex + 1}`
    await Promise.all([
      this.timerStore.startTimer({ id, recipeId, name, description, seconds }),
      this.goToStep(recipeId, session.stepIndex),
    ])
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
