import { compareStructural, makeAutoObservable, observableShallow, observableStruct, runInAction } from 'mobx'

import { reindexStaleRecipes } from '../database/libraryRepository'
import { listDeletedRecipeIds, listRecipeRows, setCurrentVariant, updateRecipe } from '../database/recipeRepository'
import { listTags, updateTagEdits } from '../database/tagRepository'
import { findVariant, listUnparsedVariants } from '../database/variantRepository'
import { addTags, removeTag } from '../domain/features/library/tagEdits'
import { fillChangeSummaries } from '../domain/features/variants/summarizeChanges'

/** @import { Recipe } from '../database/recipeRepository' */

// Small, so that a screen's query never waits long behind a batch.
const REINDEX_BATCH_SIZE = 10

/** The saved recipes that screens have opened. */
export class RecipeStore {
  /** @type {Map<string, Recipe | null>} Null marks a recipe that is unknown or deleted. */
  recipesById = new Map()
  /** Every recipe that was deleted since launch and not restored, whether or not a screen has opened it. */
  deletedRecipeIds = new Set()
  /** The edits that are shown but not yet committed, oldest first. */
  pendingEdits = new Set()

  constructor({ database }) {
    makeAutoObservable(this, {
      recipesById: observableShallow,
      deletedRecipeIds: observableStruct,
      pendingEdits: false,
    })
    this.database = database
    database.subscribe(['recipes'], () => this.loadDeletedRecipeIds())
    database.subscribe(['recipes', 'auditFindings'], () => this.loadRecipes([...this.recipesById.keys()]))
  }

  isDeleted(recipeId) {
    return this.deletedRecipeIds.has(recipeId)
  }

  async loadDeletedRecipeIds() {
    const recipeIds = await listDeletedRecipeIds(this.database, [...this.deletedRecipeIds])
    runInAction(() => (this.deletedRecipeIds = new Set(recipeIds.sort())))
  }

  async loadRecipe(recipeId) {
    await this.loadRecipes([recipeId])
    return this.recipesById.get(recipeId)
  }

  async loadRecipes(recipeIds) {
    const rows = await listRecipeRows(this.database, recipeIds)
    for (const recipeId of recipeIds) {
      const row = rows.find(({ id }) => id === recipeId)
      if (row) this.setRecipe(row, await this.loadCurrentVariant(row))
      else runInAction(() => this.recipesById.set(recipeId, null))
    }
  }

  /** Only the label of a variant can change, so the loaded one is otherwise not parsed again. */
  async loadCurrentVariant({ id, currentVariantId, variantSummaries }) {
    const loadedVariant = this.recipesById.get(id)?.variant
    const { label } = variantSummaries.find(summary => summary.id === currentVariantId)
    const isLoaded = loadedVariant?.id === currentVariantId && loadedVariant.label === label
    return isLoaded ? loadedVariant : findVariant(this.database, currentVariantId)
  }

  /** Keeps the object of an unchanged recipe, so that its screens do not render again. */
  setRecipe(row, variant) {
    const edits = [...this.pendingEdits].filter(edit => edit.id === row.id)
    const recipe = Object.assign({ ...row, variant }, ...edits)
    if (!compareStructural(recipe, this.recipesById.get(row.id))) this.recipesById.set(row.id, recipe)
  }

  /** Brings the search and rule index of every recipe up to the current lexicon. */
  async reindexRecipes() {
    let recipeCount
    do {
      recipeCount = await this.database.runTransaction(transaction =>
        reindexStaleRecipes(transaction, REINDEX_BATCH_SIZE),
      )
    } while (recipeCount > 0)
  }

  /** Resolves to every variant of a recipe, oldest first, without `parsedRecipe`. */
  async listVariants(recipeId) {
    return fillChangeSummaries(await listUnparsedVariants(this.database, [recipeId]))
  }

  /** Shows the variant unscaled, since servings that were chosen for another one would scale it by surprise. */
  async selectVariant(recipeId, variantId) {
    const { variant: currentVariant, tagEdits } = this.recipesById.get(recipeId)
    if (variantId === currentVariant.id) return
    const variant = await findVariant(this.database, variantId)
    await this.database.runTransaction(async transaction => {
      await setCurrentVariant(transaction, variant, tagEdits)
      await updateRecipe(transaction, recipeId, { selectedServings: null, scaleTarget: null })
    })
  }

  selectUnits(recipeId, units) {
    return this.updateOptimistically(recipeId, { units })
  }

  /** With `selectedServings` null, the recipe is unscaled. */
  selectServings(recipeId, selectedServings, scaleTarget = null) {
    return this.updateOptimistically(recipeId, { selectedServings, scaleTarget })
  }

  saveNotes(recipeId, notes) {
    return this.updateOptimistically(recipeId, { notes })
  }

  setFavorite(recipeId, isFavorite) {
    return this.updateOptimistically(recipeId, { isFavorite })
  }

  /** A null `rating` clears it. */
  setRating(recipeId, rating) {
    return this.updateOptimistically(recipeId, { rating })
  }

  listTags(selectedRecipeIds) {
    return listTags(this.database, selectedRecipeIds)
  }

  /** Adds the tags in typed `text` to each of `recipeIds`. */
  addTags(recipeIds, text) {
    return this.database.runTransaction(transaction =>
      updateTagEdits(transaction, recipeIds, edits => addTags(edits, text)),
    )
  }

  removeTag(recipeIds, tag) {
    return this.database.runTransaction(transaction =>
      updateTagEdits(transaction, recipeIds, edits => removeTag(edits, tag)),
    )
  }

  async updateOptimistically(recipeId, fields) {
    const edit = { id: recipeId, ...fields }
    this.pendingEdits.add(edit)
    this.recipesById.set(recipeId, { ...this.recipesById.get(recipeId), ...fields })
    await updateRecipe(this.database, recipeId, fields).finally(() => this.pendingEdits.delete(edit))
  }
}
