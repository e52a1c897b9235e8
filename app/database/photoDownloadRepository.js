import { upsertRow } from './rows'

/** @param {{ recipeId: string, imageUrl: string, createdAt: string }} download */
export function insertDownload(database, download) {
  return upsertRow(database, 'photoDownloads', download)
}

export function listDownloads(database) {
  return database.getAll('SELECT recipeId, imageUrl, createdAt FROM photoDownloads ORDER BY createdAt DESC')
}

export function deleteDownload(database, recipeId) {
  return database.runStatement('DELETE FROM photoDownloads WHERE recipeId = ?', [recipeId])
}
