import { makeAutoObservable, observableRef, observableStruct, reaction, runInAction } from 'mobx'

import { searchRecipes } from '../database/libraryRepository'

export const PAGE_SIZE = 30

const EMPTY_FILTER = { query: '', register: null, effort: null, hidesViolations: false }

/** One searchable, paged list of saved recipes. Each screen that lists recipes has its own instance. */
export class RecipeSearchStore {
  filter = EMPTY_FILTER
  /** Null until the first page arrives. */
  recipes = null
  /** Whether `recipes` is a filtered list. It trails `filter` while a search runs. */
  isFiltered = false
  error = null

  hasNextPage = false
  latestSearchId = 0

  /** With `meal`, recipes are checked against its rules in place of those in force. */
  constructor({ database, ruleStore, meal }) {
    makeAutoObservable(this, { filter: observableRef, recipes: observableStruct, error: observableRef })
    this.database = database
    this.ruleStore = ruleStore
    this.meal = meal
  }

  get rules() {
    const { meal, ruleStore } = this
    return meal ? ruleStore.getMealRules(meal.date, meal.guestIds) : ruleStore.rulesInForce
  }

  /** Loads the list and reloads it whenever recipes or rules change. Returns a function that stops this. */
  watchRecipes() {
    const reloadRecipes = () => this.reloadRecipes()
    const unsubscribe = this.database.subscribe(['recipes'], reloadRecipes)
    const disposeReaction = reaction(() => this.rules, reloadRecipes, { fireImmediately: true })
    return () => {
      unsubscribe()
      disposeReaction()
    }
  }

  updateFilter(changes) {
    this.filter = { ...this.filter, ...changes }
    return this.loadRecipes([], PAGE_SIZE)
  }

  clearFilter() {
    return this.updateFilter(EMPTY_FILTER)
  }

  /** Reloads as many rows as are showing, so that the list keeps its scroll position. */
  reloadRecipes() {
    return this.loadRecipes([], Math.max(this.recipes?.length ?? 0, PAGE_SIZE))
  }

  async loadNextPage() {
    if (this.hasNextPage) await this.loadRecipes(this.recipes, PAGE_SIZE)
  }

  async loadRecipes(precedingRecipes, limit) {
    const searchId = ++this.latestSearchId
    this.hasNextPage = false
    const { hidesViolations, ...filter } = this.filter
    const rules = hidesViolations ? this.rules : []
    try {
      const page = await searchRecipes(this.database, { ...filter, rules }, { limit, offset: precedingRecipes.length })
      if (searchId !== this.latestSearchId) return
      runInAction(() => {
        this.hasNextPage = page.length === limit
        this.recipes = [...precedingRecipes, ...page]
        this.isFiltered = Object.values(filter).some(Boolean) || rules.length > 0
        this.error = null
      })
    } catch (error) {
      runInAction(() => (this.error = error))
    }
  }
}
