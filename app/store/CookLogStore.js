import { subDays } from 'date-fns/subDays'
import { makeAutoObservable, observableShallow, observableStruct, runInAction } from 'mobx'

import { listCookLogEntries, listDinnersSince, updateCookLogEntry } from '../database/cookLogRepository'
import { listVariantReviews } from '../domain/features/cooking/cookNotes'
import { parseLocalDate, toLocalDate } from '../lib/localDate'

/** @import { CookLogEntry } from '../domain/features/cooking/cookNotes' */

const RECENT_DAY_COUNT = 14

/** The cook log, which gets an entry when a dish is finished, and the cook's reviews of its entries. */
export class CookLogStore {
  loadedDinners = []
  /** @type {Map<string, CookLogEntry[]>} Of the recipes that screens have opened, newest first. */
  entriesByRecipeId = new Map()
  /** The entry that Detail offers to review, because it was just cooked. */
  offeredEntryId = null

  constructor({ database, clockStore }) {
    makeAutoObservable(this, { loadedDinners: observableStruct, entriesByRecipeId: observableShallow })
    this.database = database
    this.clockStore = clockStore
    database.subscribe(['cookLog', 'recipes'], () => this.loadDinners())
    database.subscribe(['cookLog'], () => this.reloadEntries())
  }

  async loadDinners() {
    const dinners = await listDinnersSince(this.database, this.firstRecentDate)
    runInAction(() => (this.loadedDinners = dinners))
  }

  async reloadEntries() {
    await Promise.all([...this.entriesByRecipeId.keys()].map(recipeId => this.loadEntries(recipeId)))
  }

  async loadEntries(recipeId) {
    const entries = await listCookLogEntries(this.database, recipeId)
    runInAction(() => this.entriesByRecipeId.set(recipeId, entries))
    return entries
  }

  /** @param {{ rating?: number | null, note?: string }} review */
  saveReview(entryId, review) {
    return updateCookLogEntry(this.database, entryId, review)
  }

  setReviewOffer(entryId) {
    this.offeredEntryId = entryId
  }

  /** Resolves to the ratings of a variant and notes on it, newest first, as the assistant gets them. */
  async listCookNotes({ id: variantId, recipeId }) {
    const entries = await listCookLogEntries(this.database, recipeId)
    return listVariantReviews(entries, variantId).map(({ date, rating, note }) => ({
      date,
      rating,
      note: note.trim() || null,
    }))
  }

  get firstRecentDate() {
    return toLocalDate(subDays(parseLocalDate(this.clockStore.today), RECENT_DAY_COUNT - 1))
  }

  /**
   * The food cooked in the last 14 days, today included, newest first.
   * @returns {{ recipeId: string, variantId: string, title: string, date: string }[]}
   */
  get recentDinners() {
    return this.loadedDinners.filter(({ date }) => date >= this.firstRecentDate)
  }
}
