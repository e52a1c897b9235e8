import { listVariantOwners, mergeRecipes, selectNewRecords } from '../../database/backupRepository'
import { addRecipePhotos } from '../../database/photoRepository'
import { listRecipeRows } from '../../database/recipeRepository'
import { listUnparsedVariants } from '../../database/variantRepository'
import { findMissingFields, mergeNotes } from '../../domain/features/backup/duplicateRecipes'
import { replaceIds } from '../../domain/features/backup/replaceIds'
import { getCurrentVariant } from '../../domain/features/backup/sharedRecipes'
import { isSameRecipeText } from '../../domain/features/drafts/recipeForm'
import { saveRecipeFields } from './completeRecipe'
import { PhotoSet } from './PhotoSet'

/**
 * The values of a backup's recipe that were not restored, since the phone has others.
 * @typedef {{ recipeId: string, title: string, notes?: string, rating?: number, variantLabel?: string }} RecipeConflict
 */

/** Merges the recipes of a backup into the library, within the restore's transaction. */
export class RecipeMerger {
  /** `notes` and the counts after it are of stored recipes that gained that field. */
  addedCounts = { recipes: 0, variants: 0, photos: 0, notes: 0, rating: 0, isFavorite: 0, originalText: 0, tagEdits: 0 }
  /** @type {RecipeConflict[]} */
  conflicts = []

  /** `storedIds` receives the phone's id for each recipe and variant that the phone has under another id. */
  constructor({ transaction, reader, task, photoFiles, addPhoto, duplicateIndex, storedIds }) {
    Object.assign(this, { transaction, reader, task, photoFiles, addPhoto, duplicateIndex, storedIds })
  }

  async mergeBatch(backupRecipes) {
    const { transaction, addedCounts } = this
    const unknownRecipes = await selectNewRecords(transaction, 'recipes', backupRecipes)
    const variantIds = unknownRecipes.flatMap(recipe => recipe.variants.map(variant => variant.id))
    const variantOwners = await listVariantOwners(transaction, variantIds)
    for (const recipe of unknownRecipes) await this.#matchRecipe(recipe, variantOwners)

    const newRecipes = unknownRecipes.filter(recipe => !this.storedIds.has(recipe.id))
    const matchedRecipes = backupRecipes
      .filter(recipe => !newRecipes.includes(recipe))
      .map(recipe => this.#replaceRecipeIds(recipe))
    addedCounts.recipes += newRecipes.length
    addedCounts.variants += await mergeRecipes(transaction, { recipes: [...newRecipes, ...matchedRecipes], newRecipes })
    for (const photoId of newRecipes.flatMap(recipe => recipe.photoIds)) await this.#writePhoto(photoId)
    await this.#completeRecipes(matchedRecipes)
  }

  /** Looks for a copy under another id, which an import of the same archive on two phones leaves. */
  async #matchRecipe(recipe, variantOwners) {
    const readPhotos = async () => (await Promise.all(recipe.photoIds.map(id => this.#readPhoto(id)))).filter(Boolean)
    // An earlier restore may have merged a variant into the copy.
    let storedId = variantOwners.find(owner => recipe.variants.some(({ id }) => id === owner.variantId))?.recipeId
    for (const { recipeText } of recipe.variants) {
      storedId ??= await this.duplicateIndex.findDuplicateId(recipeText, readPhotos)
    }
    if (!storedId) return

    this.storedIds.set(recipe.id, storedId)
    const storedVariants = await listUnparsedVariants(this.transaction, [storedId])
    for (const { id, recipeText } of recipe.variants) {
      const storedVariant =
        storedVariants.find(variant => variant.id === id) ??
        storedVariants.find(variant => isSameRecipeText(variant.recipeText, recipeText))
      if (storedVariant) this.storedIds.set(id, storedVariant.id)
    }
  }

  #replaceRecipeIds({ photoIds, variants, findings, ...fields }) {
    const replaceRecordIds = record => replaceIds(record, this.storedIds)
    return {
      ...replaceRecordIds(fields),
      photoIds,
      variants: variants.map(replaceRecordIds),
      findings: findings.map(replaceRecordIds),
    }
  }

  async #completeRecipes(backupRecipes) {
    if (backupRecipes.length === 0) return
    const recipeIds = [...new Set(backupRecipes.map(recipe => recipe.id))]
    for (const storedRecipe of await listRecipeRows(this.transaction, recipeIds)) {
      for (const backupRecipe of backupRecipes.filter(recipe => recipe.id === storedRecipe.id)) {
        const fields = findMissingFields(storedRecipe, backupRecipe)
        await saveRecipeFields(this.transaction, storedRecipe, fields)
        Object.keys(fields).forEach(fieldName => this.addedCounts[fieldName]++)
        Object.assign(storedRecipe, fields, { photoIds: await this.#mergePhotos(storedRecipe, backupRecipe) })
        this.#recordConflict(storedRecipe, backupRecipe)
      }
    }
  }

  /** Adds the photos that `storedRecipe` lacks, or whose file it lacks. Resolves to its photo ids. */
  async #mergePhotos(storedRecipe, backupRecipe) {
    const restoredPhotoIds = []
    let photoSet
    for (const photoId of backupRecipe.photoIds) {
      let storedPhotoId = photoId
      if (storedRecipe.photoIds.includes(photoId)) {
        if (await this.photoFiles.findPhotoUri(photoId)) continue
      } else {
        photoSet ??= await PhotoSet.loadPhotos(this.photoFiles, storedRecipe.photoIds)
        const photo = await this.#readPhoto(photoId)
        // Without its bytes, a photo may be any of those that the recipe has.
        if (photo ? photoSet.hasPhoto(photo) : !photoSet.isEmpty) continue
        // Format 1 has no photo ids, so its one photo replaces a cover whose file is missing.
        if (this.reader.manifest.version === 1 && photoSet.isEmpty) storedPhotoId = storedRecipe.photoId ?? photoId
      }
      await this.#writePhoto(photoId, storedPhotoId)
      restoredPhotoIds.push(storedPhotoId)
    }
    await addRecipePhotos(this.transaction, storedRecipe.id, restoredPhotoIds)
    return [...new Set([...storedRecipe.photoIds, ...restoredPhotoIds])]
  }

  /** Resolves to null if the backup has only the id. The id is restored anyway, since the account may have the photo. */
  async #readPhoto(id) {
    return this.reader.hasPhoto(id) ? { id, bytes: await this.reader.readPhoto(id, this.task.yieldControl) } : null
  }

  async #writePhoto(photoId, storedPhotoId = photoId) {
    const photo = await this.#readPhoto(photoId)
    if (!photo) return
    await this.addPhoto(photo.bytes, storedPhotoId)
    this.addedCounts.photos++
    await this.task.yieldControl()
  }

  #recordConflict(storedRecipe, backupRecipe) {
    const { notes, rating } = backupRecipe
    const variant = getCurrentVariant(backupRecipe)
    const values = {
      ...(mergeNotes(storedRecipe.notes, notes) !== storedRecipe.notes && { notes }),
      ...(rating !== null && rating !== storedRecipe.rating && { rating }),
      ...(variant.id !== storedRecipe.currentVariantId && { variantLabel: variant.label }),
    }
    if (Object.keys(values).length === 0) return
    this.conflicts.push({ recipeId: storedRecipe.id, title: variant.recipeText.title, ...values })
  }
}
