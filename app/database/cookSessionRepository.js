import { listRowsOfSavedRecipes, parseJsonColumns, upsertRow } from './rows'

export async function listCookSessions(database) {
  const rows = await listRowsOfSavedRecipes(database, 'cookSessions')
  return rows.map(row => parseJsonColumns(row, ['checkedKeys']))
}

export function upsertCookSession(database, { variant, isStored, ...row }) {
  return upsertRow(database, 'cookSessions', row)
}

export function deleteCookSession(database, recipeId) {
  return database.runStatement('DELETE FROM cookSessions WHERE recipeId = ?', [recipeId])
}
