import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx'

import { listRecipeRequirements, listRecipeSummaries } from '../database/libraryRepository'
import { listMatchingIds } from '../database/searchRepository'
import { DEFAULT_SORT, EMPTY_FILTER } from '../domain/features/library/libraryFilter'
import { Pantry } from '../domain/features/pantry/Pantry'
import { parseFoodNames, parseProductName } from '../domain/features/pantry/parseFoodNames'
import { getCurrentServings } from '../domain/recipe/servings'
import { PAGE_SIZE } from './RecipeSearchStore'

/** "What can I make?": the foods that the cook has named since launch, and the saved recipes that use them. */
export class PantryStore {
  foodNames = []
  filter = EMPTY_FILTER
  /** Recipe summaries with `ownedNames` and `missingNames`, best first. Null until there is a result. */
  recipes = null
  error = null

  hasNextPage = false
  latestSearchId = 0
  /** The pending or settled result of listRecipeRequirements. */
  requirementsPromise = null

  constructor({ database, recipeStore, ruleStore, shoppingStore }) {
    makeAutoObservable(this, {
      foodNames: observableRef,
      filter: observableRef,
      recipes: observableRef,
      error: observableRef,
      requirementsPromise: false,
    })
    this.database = database
    this.recipeStore = recipeStore
    this.ruleStore = ruleStore
    this.shoppingStore = shoppingStore
  }

  /** Its staples are those of the shopping list. */
  get pantry() {
    const { productEdits } = this.shoppingStore.list
    const listNames = stock => productEdits.filter(edit => edit.stock === stock).map(edit => parseProductName(edit.id))
    return new Pantry({ foodNames: this.foodNames, stapleNames: listNames('staple'), boughtNames: listNames('bought') })
  }

  /** The search that a recipe must also match, or null for none. */
  get search() {
    const rules = this.filter.hidesViolations ? this.ruleStore.rulesInForce : []
    return this.filter.course || rules.length > 0 ? { ...this.filter, sort: DEFAULT_SORT, rules } : null
  }

  updateFilter(changes) {
    this.filter = { ...this.filter, ...changes }
  }

  addFoods(text) {
    this.foodNames = [...new Set([...parseFoodNames(text), ...this.foodNames])]
  }

  removeFood(removedName) {
    this.foodNames = this.foodNames.filter(name => name !== removedName)
  }

  clearFoods() {
    this.foodNames = []
    this.filter = EMPTY_FILTER
    this.recipes = null
  }

  /** Ranks the recipes now and whenever they or the pantry change. Returns a function that stops this. */
  watchRecipes() {
    const unsubscribe = this.database.subscribe(['recipes'], () => this.reloadRecipes())
    const disposeReaction = reaction(
      () => [this.pantry, this.search],
      () => this.loadRecipes(),
    )
    this.reloadRecipes()
    return () => {
      unsubscribe()
      disposeReaction()
      this.requirementsPromise = null
    }
  }

  reloadRecipes() {
    this.requirementsPromise = null
    return this.loadRecipes(Math.max(this.recipes?.length ?? 0, PAGE_SIZE))
  }

  async loadNextPage() {
    if (this.hasNextPage && this.recipes) await this.loadRecipes(this.recipes.length + PAGE_SIZE)
  }

  async findRecipes(limit) {
    const { database, pantry, search } = this
    // Loaded even without foods, so that it is ready when the cook has typed the first.
    this.requirementsPromise ??= listRecipeRequirements(database)
    let recipes = await this.requirementsPromise
    if (this.foodNames.length === 0) return null
    if (search) {
      const matchingIds = new Set(await listMatchingIds(database, search))
      recipes = recipes.filter(recipe => matchingIds.has(recipe.id))
    }
    return listRecipeSummaries(database, pantry.rankRecipes(recipes, limit))
  }

  async loadRecipes(limit = PAGE_SIZE) {
    const searchId = ++this.latestSearchId
    this.hasNextPage = false
    try {
      const recipes = await this.findRecipes(limit)
      if (searchId !== this.latestSearchId) return
      runInAction(() => {
        this.hasNextPage = recipes?.length === limit
        this.recipes = recipes
        this.error = null
      })
    } catch (error) {
      runInAction(() => (this.error = error))
    }
  }

  async addMissingToList(recipeId) {
    const { pantry, shoppingStore } = this
    const recipe = await this.recipeStore.loadRecipe(recipeId)
    await shoppingStore.addRecipe(recipeId, getCurrentServings(recipe))
    await shoppingStore.keepSourceLines(recipeId, ingredient => pantry.lacksLine(ingredient))
  }
}
