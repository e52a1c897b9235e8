import { makeAutoObservable, observableShallow, runInAction } from 'mobx'

import { reindexStaleRecipes } from '../database/libraryRepository'
import { findRecipe, setCurrentVariant, updateRecipe } from '../database/recipeRepository'
import { findVariant } from '../database/variantRepository'

/** @import { Recipe } from '../database/recipeRepository' */

// Small, so that a screen's query never waits long behind a batch.
const REINDEX_BATCH_SIZE = 10

/** The saved recipes that screens have opened. */
export class RecipeStore {
  /** @type {Map<string, Recipe | null>} Null marks a recipe that is unknown or deleted. */
  recipesById = new Map()
  /** Increases after every write that a list of recipes may need to show. */
  revision = 0

  constructor({ database }) {
    makeAutoObservable(this, { recipesById: observableShallow })
    this.database = database
  }

  async loadRecipe(recipeId) {
    const recipe = await findRecipe(this.database, recipeId)
    runInAction(() => this.recipesById.set(recipeId, recipe))
    return recipe
  }

  /** Call after writing to recipes elsewhere. Without `recipeIds`, every opened recipe is read again. */
  async publishChanges(recipeIds = [...this.recipesById.keys()]) {
    await Promise.all(recipeIds.map(recipeId => this.loadRecipe(recipeId)))
    runInAction(() => this.revision++)
  }

  /** Brings the search and rule index of every recipe up to the current lexicon. */
  async reindexRecipes() {
    const reindexBatch = transaction => reindexStaleRecipes(transaction, REINDEX_BATCH_SIZE)
    let batchCount = 0
    while ((await this.database.runTransaction(reindexBatch)) > 0) batchCount++
    if (batchCount > 0) await this.publishChanges([])
  }

  async selectVariant(recipeId, variantId) {
    const variant = await findVariant(this.database, variantId)
    await setCurrentVariant(this.database, variant, this.recipesById.get(recipeId).tagEdits)
    await this.publishChanges([recipeId])
  }

  selectServings(recipeId, selectedServings) {
    return this.updateOptimistically(recipeId, { selectedServings })
  }

  saveNotes(recipeId, notes) {
    return this.updateOptimistically(recipeId, { notes })
  }

  updateOptimistically(recipeId, fields) {
    this.recipesById.set(recipeId, { ...this.recipesById.get(recipeId), ...fields })
    return updateRecipe(this.database, recipeId, fields)
  }
}
