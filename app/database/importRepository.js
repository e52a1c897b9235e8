import { deleteRow, insertRows } from './rows'

export function listPendingImports(database) {
  return database.getAll('SELECT * FROM pendingImports ORDER BY createdAt, rowid')
}

export function upsertPendingImport(database, pendingImport) {
  return insertRows(database, 'pendingImports', [pendingImport], { onConflict: 'REPLACE' })
}

export function deletePendingImport(database, importId) {
  return deleteRow(database, 'pendingImports', importId)
}

/** @returns {Promise<{ id: string, title: string } | null>} */
export function findRecipeBySourceUrl(database, sourceUrl) {
  return database.getFirst('SELECT id, title FROM recipes WHERE sourceUrl = ? AND deletedAt IS NULL', [sourceUrl])
}
