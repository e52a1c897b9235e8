import { deleteRow, listRowsOfSavedRecipes, upsertRow } from './rows'

export function listTimers(database) {
  return listRowsOfSavedRecipes(database, 'timers')
}

/** Unlike listTimers, also reads the timers of a deleted recipe. */
export async function listTimerIds(database, recipeId) {
  const rows = await database.getAll('SELECT id FROM timers WHERE recipeId = ?', [recipeId])
  return rows.map(row => row.id)
}

export function upsertTimer(database, timer) {
  return upsertRow(database, 'timers', timer)
}

export function deleteTimer(database, timerId) {
  return deleteRow(database, 'timers', timerId)
}
