import { updateRecipe } from './recipeRepository'
import { insertRows } from './rows'

/**
 * Sets the photo of a recipe and cancels its pending download. Resolves to the photo id that is left without a recipe:
 * the previous one (or null), or `photoId` itself if the recipe no longer exists.
 */
export async function replaceRecipePhoto(transaction, recipeId, photoId) {
  const recipe = await transaction.getFirst('SELECT photoId FROM recipes WHERE id = ?', [recipeId])
  if (!recipe) return photoId
  await updateRecipe(transaction, recipeId, { photoId })
  await deleteDownload(transaction, recipeId)
  return recipe.photoId
}

export async function isPhotoInUse(database, photoId) {
  return (await database.getFirst('SELECT 1 FROM recipes WHERE photoId = ?', [photoId])) !== null
}

export async function listPhotoIdsInUse(database) {
  const rows = await database.getAll('SELECT photoId FROM recipes WHERE photoId IS NOT NULL')
  return rows.map(row => row.photoId)
}

/** @param {{ recipeId: string, imageUrl: string, createdAt: string }} download */
export function insertDownload(database, download) {
  return insertRows(database, 'photoDownloads', [download], { onConflict: 'REPLACE' })
}

export function listDownloads(database) {
  return database.getAll('SELECT recipeId, imageUrl, createdAt FROM photoDownloads ORDER BY createdAt DESC')
}

/** Resolves to whether a download was pending. */
export async function deleteDownload(database, recipeId) {
  const { changes } = await database.runStatement('DELETE FROM photoDownloads WHERE recipeId = ?', [recipeId])
  return changes > 0
}

export async function listPhotoIdsToUpload(database, accountId) {
  const rows = await database.getAll(
    `SELECT photoId FROM recipes INDEXED BY recipesByPhoto
     WHERE photoId IS NOT NULL AND deletedAt IS NULL
       AND NOT EXISTS (SELECT 1 FROM photoUploads WHERE accountId = ? AND photoUploads.photoId = recipes.photoId)`,
    [accountId],
  )
  return rows.map(row => row.photoId)
}

/** Lists the uploads whose photo has been removed, replaced, or purged with its recipe. */
export function listOrphanedUploads(database, accountId) {
  return database.getAll(
    `SELECT accountId, photoId, mediaId FROM photoUploads
     WHERE accountId = ? AND NOT EXISTS (SELECT 1 FROM recipes WHERE recipes.photoId = photoUploads.photoId)`,
    [accountId],
  )
}

export async function findMediaId(database, { accountId, photoId }) {
  const sql = 'SELECT mediaId FROM photoUploads WHERE accountId = ? AND photoId = ?'
  const upload = await database.getFirst(sql, [accountId, photoId])
  return upload?.mediaId ?? null
}

/** @param {{ accountId: string, photoId: string, mediaId: string | null }} upload */
export function insertUpload(database, upload) {
  return insertRows(database, 'photoUploads', [upload])
}

export function deleteUpload(database, { accountId, photoId }) {
  return database.runStatement('DELETE FROM photoUploads WHERE accountId = ? AND photoId = ?', [accountId, photoId])
}
