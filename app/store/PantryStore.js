import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx'

import { listRecipeRequirements, listRecipeSummaries } from '../database/libraryRepository'
import { Pantry } from '../domain/features/pantry/Pantry'
import { parseFoodNames, parseProductName } from '../domain/features/pantry/parseFoodNames'
import { getCurrentServings } from '../domain/recipe/servings'
import { PAGE_SIZE } from './RecipeSearchStore'

/** "What can I make?": the foods that the cook has named since launch, and the saved recipes that use them. */
export class PantryStore {
  foodNames = []
  /** Recipe summaries with `ownedNames` and `missingNames`, best first. Null until there is a result. */
  recipes = null
  error = null

  hasNextPage = false
  latestSearchId = 0
  /** The pending or settled result of listRecipeRequirements. */
  requirementsPromise = null

  constructor({ database, services, clockStore, recipeStore, shoppingStore }) {
    makeAutoObservable(this, {
      foodNames: observableRef,
      recipes: observableRef,
      error: observableRef,
      requirementsPromise: false,
    })
    this.database = database
    this.createId = services.createId
    this.clockStore = clockStore
    this.recipeStore = recipeStore
    this.shoppingStore = shoppingStore
  }

  /** Its staples are those of the shopping list. */
  get pantry() {
    const { productEdits } = this.shoppingStore.list
    const listNames = stock => productEdits.filter(edit => edit.stock === stock).map(edit => parseProductName(edit.id))
    return new Pantry({ foodNames: this.foodNames, stapleNames: listNames('staple'), boughtNames: listNames('bought') })
  }

  addFoods(text) {
    this.foodNames = [...new Set([...this.foodNames, ...parseFoodNames(text)])]
  }

  removeFood(removedName) {
    this.foodNames = this.foodNames.filter(name => name !== removedName)
  }

  clearFoods() {
    this.foodNames = []
    this.recipes = null
  }

  /** Ranks the recipes now and whenever they or the pantry change. Returns a function that stops this. */
  watchRecipes() {
    const unsubscribe = this.database.subscribe(['recipes'], () => this.reloadRecipes())
    const disposeReaction = reaction(
      () => this.pantry,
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
    if (this.foodNames.length === 0) return null
    const { pantry } = this
    this.requirementsPromise ??= listRecipeRequirements(this.database)
    return listRecipeSummaries(this.database, pantry.rankRecipes(await this.requirementsPromise).slice(0, limit))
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

  /** Adds the recipe to the shopping list, and removes from there each item that the cook need not buy for it. */
  async addMissingToList(recipeId) {
    const { pantry, shoppingStore } = this
    const recipe = await this.recipeStore.loadRecipe(recipeId)
    await shoppingStore.addRecipe(recipeId, getCurrentServings(recipe))

    const isForRecipe = ({ sourceId }) => sourceId === recipeId
    const shortfalls = shoppingStore.list.itemsToBuy
      .filter(
        item => item.shortfalls && !item.lines.some(line => isForRecipe(line) && pantry.lacksLine(line.ingredient)),
      )
      .flatMap(item => item.shortfalls.filter(isForRecipe))
    const fields = { batchId: this.createId(), status: 'removed', date: this.clockStore.today }
    const rows = shortfalls.map(shortfall => ({ id: this.createId(), ...fields, ...shortfall }))
    await shoppingStore.applyChanges({ purchases: { rows } })
  }
}
