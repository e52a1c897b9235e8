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

  constructor({ database, clockStore }) {
    makeAutoObservable(this, { loadedDinners: observableRef, summariesByRecipeId: observableShallow })
    this.database = database
    this.clockStore = clockStore
    database.subscribe(['cookLog', 'recipes'], () => this.loadDinners())
    database.subscribe(['cookLog'], () => this.reloadSummaries())
  }

  async loadDinners() {
    const dinners = await listDinnersSince(this.database, this.firstRecentDate)
    runInAction(() => (this.loadedDinners = dinners))
  }

  async reloadSummaries() {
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
    return this.loadedDinners.filter(({ date }) => date >= this.firstRecentDate)
  }
}
