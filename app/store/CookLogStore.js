import { subDays } from 'date-fns/subDays'
import { makeAutoObservable, observableRef, observableShallow, runInAction } from 'mobx'

import { getCookSummary, listDinnersSince } from '../database/cookLogRepository'
import { parseLocalDate, toLocalDate } from '../lib/localDate'

const RECENT_DAY_COUNT = 14

/** Reads the cook log, which CookingStore writes when a dish is finished. */
export class CookLogStore {
  loadedDinners = []
  /** @type {Map<string, { cookCount: number, lastDate: string | null }>} Of the recipes that screens have opened. */
  summariesByRecipeId = new Map()

  constructor({ database, clockStore, recipeStore }) {
    makeAutoObservable(this, { loadedDinners: observableRef, summariesByRecipeId: observableShallow })
    this.database = database
    this.clockStore = clockStore
    this.recipeStore = recipeStore
  }

  async load() {
    const dinners = await listDinnersSince(this.database, this.firstRecentDate)
    runInAction(() => (this.loadedDinners = dinners))
    await Promise.all([...this.summariesByRecipeId.keys()].map(recipeId => this.loadSummary(recipeId)))
  }

  async loadSummary(recipeId) {
    const summary = await getCookSummary(this.database, recipeId)
    runInAction(() => this.summariesByRecipeId.set(recipeId, summary))
  }

  get firstRecentDate() {
    return toLocalDate(subDays(parseLocalDate(this.clockStore.today), RECENT_DAY_COUNT - 1))
  }

  /**
   * The food cooked in the last 14 days, today included, newest first.
   * @returns {{ recipeId: string, variantId: string, title: string, date: string }[]}
   */
  get recentDinners() {
    return this.loadedDinners.filter(
      ({ recipeId, date }) => date >= this.firstRecentDate && this.recipeStore.recipesById.get(recipeId) !== null,
    )
  }
}
