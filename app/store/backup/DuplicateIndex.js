import { listRecipePhotoIds } from '../../database/photoRepository'
import { listUnparsedVariants, listVariantTitles } from '../../database/variantRepository'
import { getContentKey, hasOnlyTitle } from '../../domain/features/backup/duplicateRecipes'
import { foldText } from '../../domain/text/foldText'
import { groupByKeys } from '../../lib/collections'
import { PhotoSet } from './PhotoSet'

/** @import { Photo } from '../../domain/features/archives/types' */

/** Finds the stored copy of a recipe. It compares every variant, so that an edit hides no duplicate. */
export class DuplicateIndex {
  #database
  #photoFiles
  /** A stored recipe is read only when an incoming one has its title. */
  #unreadRowsByTitle
  #recipeIdsByContentKey = new Map()
  #photoSetsByRecipeId = new Map()

  constructor(database, photoFiles) {
    this.#database = database
    this.#photoFiles = photoFiles
  }

  async loadTitles({ excludedRecipeIds = new Set() } = {}) {
    const rows = await listVariantTitles(this.#database)
    this.#unreadRowsByTitle = groupByKeys(rows, row =>
      excludedRecipeIds.has(row.recipeId) ? [] : [foldText(row.title)],
    )
  }

  /**
   * Resolves to a recipe id, or undefined. Two recipes that share nothing but a title differ if their photos do.
   * @param {() => Photo[] | Promise<Photo[]>} readPhotos The photos of the incoming recipe.
   */
  async findDuplicateId(recipeText, readPhotos) {
    await this.#loadRecipes(foldText(recipeText.title))
    const recipeIds = [...(this.#recipeIdsByContentKey.get(getContentKey(recipeText)) ?? [])]
    const photos = recipeIds.length > 0 && hasOnlyTitle(recipeText) ? await readPhotos() : []
    if (photos.length === 0) return recipeIds[0]

    for (const recipeId of recipeIds) {
      const photoSet = await this.getPhotoSet(recipeId)
      if (photoSet.isEmpty || photos.some(photo => photoSet.hasPhoto(photo))) return recipeId
    }
    return undefined
  }

  /** The caller adds to the set each photo that it adds to the recipe. */
  async getPhotoSet(recipeId) {
    if (!this.#photoSetsByRecipeId.has(recipeId)) {
      const photoIds = await listRecipePhotoIds(this.#database, recipeId)
      this.#photoSetsByRecipeId.set(recipeId, await PhotoSet.loadPhotos(this.#photoFiles, photoIds))
    }
    return this.#photoSetsByRecipeId.get(recipeId)
  }

  /** Registers the first variant of a recipe that may not be committed yet. */
  addNewRecipe(variant) {
    this.#addVariant(variant)
    this.#photoSetsByRecipeId.set(variant.recipeId, new PhotoSet())
  }

  #addVariant({ recipeId, recipeText }) {
    const contentKey = getContentKey(recipeText)
    this.#recipeIdsByContentKey.set(
      contentKey,
      (this.#recipeIdsByContentKey.get(contentKey) ?? new Set()).add(recipeId),
    )
  }

  async #loadRecipes(titleKey) {
    const recipeIds = this.#unreadRowsByTitle.get(titleKey)?.map(row => row.recipeId)
    if (!recipeIds) return
    for (const variant of await listUnparsedVariants(this.#database, recipeIds)) this.#addVariant(variant)
    this.#unreadRowsByTitle.delete(titleKey)
  }
}
