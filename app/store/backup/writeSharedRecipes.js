import { PAGE_SIZE } from '../../database/backupRepository'
import { listRecipeRows } from '../../database/recipeRepository'
import { listUnparsedVariants } from '../../database/variantRepository'
import { createSharedRecord } from '../../domain/features/backup/sharedRecipes'
import { splitIntoBatches } from '../../lib/collections'
import { UserFacingError } from '../../lib/errors'
import { decodeBase64 } from '../../lib/files/bytes'
import { UnreadableImageError } from '../../lib/UnreadableImageError'

/** Re-encodes the photo, since one from an archive may carry the location of the cook's kitchen. Null if unreadable. */
async function readPhotoWithoutMetadata(photoFiles, photoId) {
  const uri = await photoFiles.findPhotoUri(photoId)
  try {
    return uri && decodeBase64((await photoFiles.createDataUri(uri)).split(',')[1])
  } catch (error) {
    if (error instanceof UnreadableImageError) return null
    throw error
  }
}

/** Like writeBackup, for the file that gives `recipeIds` to another cook. */
export async function writeSharedRecipes({ database, services, ruleStore }, { writer, task }, { recipeIds, ...share }) {
  const recipes = await listRecipeRows(database, [...new Set(recipeIds)])
  if (recipes.length === 0) throw new UserFacingError('There are no recipes to share.')
  task.startCounting(recipes.reduce((count, recipe) => count + recipe.photoIds.length, recipes.length))

  const context = { sharedAt: new Date().toISOString(), people: ruleStore.people, rules: ruleStore.rules }
  for (const page of splitIntoBatches(recipes, PAGE_SIZE)) {
    const pageRecipeIds = page.map(recipe => recipe.id)
    const variants = await listUnparsedVariants(database, pageRecipeIds)
    const records = page.map(recipe => createSharedRecord({ ...recipe, variants }, context))
    writer.writePage('recipes', records)
    await task.completeItems(page.length)
  }
  await writer.writePhotos(photoId => readPhotoWithoutMetadata(services.photoFiles, photoId), task)
  writer.writeManifest({ share })
}
