import { deleteRow, parseJsonColumns, upsertRow } from './rows'

export async function listPendingImports(database) {
  const rows = await database.getAll('SELECT * FROM pendingImports ORDER BY createdAt, rowid')
  return rows.map(row => parseJsonColumns(row, ['photoIds']))
}

export function upsertPendingImport(database, pendingImport) {
  return upsertRow(database, 'pendingImports', pendingImport)
}

export function deletePendingImport(database, importId) {
  return deleteRow(database, 'pendingImports', importId)
}

/** @returns {Promise<{ id: string, title: string, sourceUrl: string }[]>} Those whose link contains `urlPart`. */
export function listRecipesByUrlPart(database, urlPart) {
  return database.getAll(
    'SELECT id, title, sourceUrl FROM recipes WHERE instr(lower(sourceUrl), lower(?)) AND deletedAt IS NULL',
    [urlPart],
  )
}
