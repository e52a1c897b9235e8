import { insertRows } from './rows'

/** Records the audit of a variant. An earlier open finding that it no longer has counts as fixed. */
export async function saveFindings(database, { recipeId, variantId, findings }) {
  await database.runStatement("UPDATE auditFindings SET state = 'fixed' WHERE recipeId = ? AND state = 'open'", [
    recipeId,
  ])
  const rows = findings.map(({ key, type, message, state }) => ({ recipeId, key, variantId, type, message, state }))
  await insertRows(database, 'auditFindings', rows, { onConflict: 'REPLACE' })
}
