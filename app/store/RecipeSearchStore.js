import { compareStructural, makeAutoObservable, observableRef, observableStruct, reaction, runInAction } from 'mobx'

import { listCollections } from '../database/collectionRepository'
import { listMatchingIds, listQueryCorrections, searchRecipes } from '../database/searchRepository'
import { EMPTY_FILTER } from '../domain/features/library/libraryFilter'

export const PAGE_SIZE = 30

// Each correction that is tried costs another search.
const MAX_CORRECTION_COUNT = 3

/** One searchable, paged list of saved recipes. Each screen that lists recipes has its own instance. */
export class RecipeSearchStore {
  filter = EMPTY_FILTER
  /** Null until the first page arrives. */
  recipes = null
  /** The sort of `recipes`. It trails `sort` while a search runs. */
  loadedSort = null
  /** The query that `recipes` match in place of a typed one that matched nothing, or null. */
  correctedQuery = null
  /** Whether `scope` has no recipes, whatever the filter. */
  isScopeEmpty = false
  error = null

  hasNextPage = false
  latestSearchId = 0

  /**
   * @param {object} [dependencies.meal] Recipes are checked against its rules in place of those in force.
   * @param {{ collectionId?: string, tag?: string }} [dependencies.scope] Fields of the filter that cannot be cleared.
   */
  constructor({ database, ruleStore, settingsStore, meal, scope = {} }) {
    makeAutoObservable(this, { filter: observableRef, recipes: observableStruct, error: observableRef })
    this.database = database
    this.ruleStore = ruleStore
    this.settingsStore = settingsStore
    this.meal = meal
    this.scope = scope
  }

  get rules() {
    const { meal, ruleStore } = this
    return meal ? ruleStore.getMealRules(meal.date, meal.guestIds) : ruleStore.rulesInForce
  }

  get hasRecipes() {
    return this.recipes !== null && !this.isScopeEmpty
  }

  get sort() {
    return this.settingsStore.librarySort
  }

  /** @returns {import('../database/searchRepository').Search} */
  get search() {
    const { hidesViolations, ...filter } = this.filter
    return { ...filter, ...this.scope, sort: this.sort, rules: hidesViolations ? this.rules : [] }
  }

  /** Loads the list and reloads it whenever its inputs change. Returns a function that stops this. */
  watchRecipes() {
    const reloadRecipes = () => this.reloadRecipes()
    const unsubscribe = this.database.subscribe(['recipes', 'collectionRecipes', 'cookLog'], reloadRecipes)
    const unsubscribeCollections = this.database.subscribe(['collections'], () => this.clearDeletedCollection())
    const disposeReaction = reaction(() => [this.rules, this.sort], reloadRecipes, { fireImmediately: true })
    this.clearDeletedCollection().catch(error => runInAction(() => (this.error = error)))
    return () => {
      unsubscribe()
      unsubscribeCollections()
      disposeReaction()
    }
  }

  updateFilter(changes) {
    this.filter = { ...this.filter, ...changes }
    return this.loadRecipes([], PAGE_SIZE)
  }

  async clearDeletedCollection() {
    const { collectionId } = this.filter
    if (collectionId === null) return
    const collections = await listCollections(this.database)
    if (!collections.some(({ id }) => id === collectionId)) await this.updateFilter({ collectionId: null })
  }

  /** Reloads as many rows as are showing, so that the list keeps its scroll position. */
  reloadRecipes() {
    return this.loadRecipes([], Math.max(this.recipes?.length ?? 0, PAGE_SIZE))
  }

  async loadNextPage() {
    if (this.hasNextPage) await this.loadRecipes(this.recipes, PAGE_SIZE)
  }

  /** Resolves to the ids on every page of the list. */
  listRecipeIds() {
    return listMatchingIds(this.database, { ...this.search, query: this.correctedQuery ?? this.filter.query })
  }

  async findFirstPage(limit) {
    const { database, search } = this
    const findPage = query => searchRecipes(database, { ...search, query }, { limit, offset: 0 })
    const page = await findPage(search.query)
    if (page.length > 0) return { page }

    for (const correctedQuery of (await listQueryCorrections(database, search.query)).slice(0, MAX_CORRECTION_COUNT)) {
      const correctedPage = await findPage(correctedQuery)
      if (correctedPage.length > 0) return { page: correctedPage, correctedQuery }
    }
    const scopeSearch = { ...EMPTY_FILTER, ...this.scope, sort: 'newest', rules: [] }
    return { page, isScopeEmpty: (await listMatchingIds(database, scopeSearch, { limit: 1 })).length === 0 }
  }

  async findNextPage(limit, offset) {
    const { database, search, correctedQuery } = this
    const page = await searchRecipes(database, { ...search, query: correctedQuery ?? search.query }, { limit, offset })
    return { page, correctedQuery }
  }

  /** Keeps the object of each unchanged recipe, so that its row does not render again. */
  reuseLoadedRecipes(page) {
    const loadedRecipesById = new Map(this.recipes?.map(recipe => [recipe.id, recipe]))
    return page.map(recipe => {
      const loadedRecipe = loadedRecipesById.get(recipe.id)
      return compareStructural(recipe, loadedRecipe) ? loadedRecipe : recipe
    })
  }

  async loadRecipes(precedingRecipes, limit) {
    const searchId = ++this.latestSearchId
    const { sort } = this
    const offset = precedingRecipes.length
    this.hasNextPage = false
    try {
      const result = await (offset === 0 ? this.findFirstPage(limit) : this.findNextPage(limit, offset))
      if (searchId !== this.latestSearchId) return
      const { page, correctedQuery = null, isScopeEmpty = false } = result
      runInAction(() => {
        this.hasNextPage = page.length === limit
        this.recipes = [...precedingRecipes, ...this.reuseLoadedRecipes(page)]
        this.loadedSort = sort
        this.correctedQuery = correctedQuery
        this.isScopeEmpty = isScopeEmpty
        this.error = null
        // An empty list shows no filters, so one that remained would hide the next recipe.
        if (isScopeEmpty) this.filter = EMPTY_FILTER
      })
    } catch (error) {
      runInAction(() => (this.error = error))
    }
  }
}
