import { PAGE_SIZE } from '../../database/backupRepository'
import { listRecipeRows } from '../../database/recipeRepository'
import { listUnparsedVariants } from '../../database/variantRepository'
import { createSharedRecord } from '../../domain/features/backup/sharedRecipes'
import { splitIntoBatches } from '../../lib/collections'
import { UserFacingError } from '../../lib/errors'
import { decodeBase64 } from '../../lib/files/bytes'

/** Re-encodes the photo, since one from an archive may have GPS metadata. Null if it is missing or unreadable. */
async function readPhotoWithoutMetadata(photoStore, photoId) {
  const dataUri = await photoStore.createDataUri(photoId)
  return dataUri && decodeBase64(dataUri.split(',')[1])
}

/** Like writeBackup, for the file that gives `recipeIds` to another cook. */
export async function writeSharedRecipes(
  { database, photoStore, ruleStore },
  { writer, task },
  { recipeIds, ...share },
) {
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
  await writer.writePhotos(photoId => readPhotoWithoutMetadata(photoStore, photoId), task)
  writer.writeManifest({ share })
}
