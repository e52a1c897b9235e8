import { insertRows } from './rows'

export async function listDismissedFindingKeys(database, recipeId) {
  const rows = await database.getAll("SELECT key FROM auditFindings WHERE recipeId = ? AND state = 'dismissed'", [
    recipeId,
  ])
  return rows.map(row => row.key)
}

/** Records the audit of a variant. An earlier open finding that it no longer has counts as fixed. */
export async function saveFindings(database, { recipeId, variantId, findings }) {
  await database.runStatement("UPDATE auditFindings SET state = 'fixed' WHERE recipeId = ? AND state = 'open'", [
    recipeId,
  ])
  const rows = findings.map(({ key, type, message, state }) => ({ recipeId, key, variantId, type, message, state }))
  await insertRows(database, 'auditFindings', rows, { onConflict: 'REPLACE' })
}
