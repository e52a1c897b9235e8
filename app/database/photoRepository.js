import { listPendingImports } from './importRepository'
import { insertRows, updateRow } from './rows'

export async function selectPhotoIds(database, sql, parameters) {
  const rows = await database.getAll(sql, parameters)
  return rows.map(row => row.photoId)
}

/**
 * For new recipes, whose row already names the first of `photoIds` as its cover.
 * @param {{ recipeId: string, photoIds?: string[] }[]} entries
 */
export function insertRecipePhotos(transaction, entries) {
  const rows = entries.flatMap(({ recipeId, photoIds = [] }) =>
    [...new Set(photoIds)].map((photoId, position) => ({ recipeId, photoId, position })),
  )
  return insertRows(transaction, 'recipePhotos', rows)
}

/** The cover comes first. */
export function listRecipePhotoIds(database, recipeId) {
  return selectPhotoIds(database, 'SELECT photoId FROM recipePhotos WHERE recipeId = ? ORDER BY position', [recipeId])
}

/** A photo with a known copy needs no entry, since its row in photoUploads outlives it. */
function queueDeletions(database, photoIds) {
  return database.runStatement(
    `INSERT OR IGNORE INTO photoDeletions (photoId)
     SELECT value FROM json_each(?) WHERE value NOT IN (SELECT photoId FROM photoUploads)`,
    [JSON.stringify(photoIds)],
  )
}

/**
 * Replaces the photo ids of a recipe with `getPhotoIds(currentPhotoIds)`, whose first becomes the cover. It ignores a
 * purged recipe. Resolves to the previous ids.
 */
export async function updateRecipePhotos(transaction, recipeId, getPhotoIds) {
  const previousPhotoIds = await listRecipePhotoIds(transaction, recipeId)
  const photoIds = getPhotoIds(previousPhotoIds)
  const { changes } = await updateRow(transaction, 'recipes', recipeId, { photoId: photoIds[0] })
  await transaction.runStatement('DELETE FROM recipePhotos WHERE recipeId = ?', [recipeId])
  if (changes > 0) await insertRecipePhotos(transaction, [{ recipeId, photoIds }])
  await queueDeletions(
    transaction,
    previousPhotoIds.filter(photoId => !photoIds.includes(photoId)),
  )
  return previousPhotoIds
}

/** Appends those of `photoIds` that the recipe lacks. */
export async function addRecipePhotos(transaction, recipeId, photoIds = []) {
  if (photoIds.length > 0) await updateRecipePhotos(transaction, recipeId, current => [...current, ...photoIds])
}

/** Lists the photos of drafts and pending imports. */
export async function listUnsavedPhotoIds(database) {
  // Imports first, since their photos move to drafts.
  const importPhotoIds = (await listPendingImports(database)).flatMap(({ photoIds }) => photoIds)
  const sql = `SELECT value AS photoId FROM drafts, json_each(content, '$.photoIds')`
  return [...importPhotoIds, ...(await selectPhotoIds(database, sql))]
}

export async function listPhotoIdsInUse(database) {
  const unsavedPhotoIds = await listUnsavedPhotoIds(database)
  return [...unsavedPhotoIds, ...(await selectPhotoIds(database, 'SELECT photoId FROM recipePhotos'))]
}

/** Resolves to those of `photoIds` that nothing refers to. It reads recipes last, since a draft's photos move there. */
export async function selectUnusedPhotoIds(database, photoIds) {
  const unsavedPhotoIds = await listUnsavedPhotoIds(database)
  return selectPhotoIds(
    database,
    'SELECT value AS photoId FROM json_each(?) WHERE value NOT IN (SELECT photoId FROM recipePhotos)',
    [JSON.stringify(photoIds.filter(photoId => !unsavedPhotoIds.includes(photoId)))],
  )
}
