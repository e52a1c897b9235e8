import { selectPhotoIds } from './photoRepository'
import { upsertRow } from './rows'

/**
 * A photo's copy on the server. `mediaId` equals `photoId`, or is null for a file that cannot be uploaded.
 * @typedef {{ accountId: string, photoId: string, mediaId: string | null }} Upload
 */

export function listPhotoIdsToUpload(database, accountId) {
  return selectPhotoIds(
    database,
    `SELECT DISTINCT photoId FROM recipePhotos
     WHERE recipeId NOT IN (SELECT id FROM recipes WHERE deletedAt IS NOT NULL)
       AND photoId NOT IN (SELECT photoId FROM photoUploads WHERE accountId = ?)`,
    [accountId],
  )
}

/** Covers come first, from the most recent recipe. */
export function listUploadedPhotoIds(database, accountId) {
  return selectPhotoIds(
    database,
    `SELECT DISTINCT recipePhotos.photoId FROM photoUploads JOIN recipePhotos USING (photoId)
     CROSS JOIN recipes ON recipes.id = recipeId
     WHERE accountId = ? AND mediaId IS NOT NULL ORDER BY position, updatedAt DESC`,
    [accountId],
  )
}

/** @returns {Promise<Upload[]>} Those whose photo has been removed, or purged with its recipe. */
export function listOrphanedUploads(database, accountId) {
  return database.getAll(
    'SELECT * FROM photoUploads WHERE accountId = ? AND photoId NOT IN (SELECT photoId FROM recipePhotos)',
    [accountId],
  )
}

/** @returns {Promise<Upload[]>} Those of version 1.0, whose `mediaId` the server chose. */
export function listLegacyUploads(database, accountId) {
  return database.getAll('SELECT * FROM photoUploads WHERE accountId = ? AND mediaId != photoId', [accountId])
}

export async function hasAnyUpload(database, accountId) {
  return (await database.getFirst('SELECT 1 FROM photoUploads WHERE accountId = ? LIMIT 1', [accountId])) !== null
}

export async function hasUpload(database, { accountId, photoId }) {
  const sql = 'SELECT 1 FROM photoUploads WHERE accountId = ? AND photoId = ?'
  return (await database.getFirst(sql, [accountId, photoId])) !== null
}

export async function hasQueuedDeletions(database) {
  return (await database.getFirst('SELECT 1 FROM photoDeletions LIMIT 1')) !== null
}

/**
 * Makes the account's uploads equal those of its `mediaIds` that are a stored or a removed photo, and empties
 * photoDeletions. Other ids belong to another phone. Resolves to the number of new rows.
 */
export function recordServerCopies(database, accountId, mediaIds) {
  return database.runTransaction(async transaction => {
    const parameters = [accountId, JSON.stringify(mediaIds)]
    await transaction.runStatement(
      `DELETE FROM photoUploads
       WHERE accountId = ? AND mediaId IS NOT NULL AND mediaId NOT IN (SELECT value FROM json_each(?))`,
      parameters,
    )
    const { changes } = await transaction.runStatement(
      `INSERT OR IGNORE INTO photoUploads (accountId, photoId, mediaId) SELECT ?, value, value FROM json_each(?)
       WHERE value IN (SELECT photoId FROM recipePhotos) OR value IN photoDeletions`,
      parameters,
    )
    await transaction.runStatement('DELETE FROM photoDeletions')
    return changes
  })
}

/** @param {Upload} upload */
export function upsertUpload(database, upload) {
  return upsertRow(database, 'photoUploads', upload)
}

export function deleteUpload(database, { accountId, photoId }) {
  return database.runStatement('DELETE FROM photoUploads WHERE accountId = ? AND photoId = ?', [accountId, photoId])
}
