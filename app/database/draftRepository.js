import { deleteRow, upsertRow } from './rows'

export async function listDrafts(database) {
  const rows = await database.getAll(
    `SELECT content FROM drafts LEFT JOIN recipes ON recipes.id = drafts.recipeId
     WHERE recipes.deletedAt IS NULL ORDER BY drafts.rowid`,
  )
  return rows.map(row => JSON.parse(row.content))
}

export function upsertDraft(database, draft) {
  const row = { id: draft.id, recipeId: draft.recipeId, content: draft }
  return upsertRow(database, 'drafts', row)
}

export function deleteDraft(database, draftId) {
  return deleteRow(database, 'drafts', draftId)
}
