import { listRowsOfSavedRecipes, upsertRow } from './rows'

export function listCookSessions(database) {
  return listRowsOfSavedRecipes(database, 'cookSessions')
}

export function upsertCookSession(database, { recipeId, variantId, title, servings, stepIndex, stepCount }) {
  return upsertRow(database, 'cookSessions', { recipeId, variantId, title, servings, stepIndex, stepCount })
}

export function deleteCookSession(database, recipeId) {
  return database.runStatement('DELETE FROM cookSessions WHERE recipeId = ?', [recipeId])
}
