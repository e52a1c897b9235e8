import { deleteRow, insertRows, parseJsonColumns } from './rows'

/** A join could make SQLite scan every recipe; the subquery looks up one per row. */
function listRowsOfSavedRecipes(database, tableName) {
  return database.getAll(
    `SELECT * FROM ${tableName} WHERE (SELECT deletedAt FROM recipes WHERE recipes.id = recipeId) IS NULL`,
  )
}

function upsertRow(database, tableName, row) {
  return insertRows(database, tableName, [row], { onConflict: 'REPLACE' })
}

export function listCookSessions(database) {
  return listRowsOfSavedRecipes(database, 'cookSessions')
}

export function upsertCookSession(database, { recipeId, variantId, title, servings, stepIndex, stepCount }) {
  return upsertRow(database, 'cookSessions', { recipeId, variantId, title, servings, stepIndex, stepCount })
}

export function deleteCookSession(database, recipeId) {
  return database.runStatement('DELETE FROM cookSessions WHERE recipeId = ?', [recipeId])
}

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

function fromScheduleRow(row) {
  return parseJsonColumns(row, ['notificationIds', 'calendarEvents'])
}

export async function listSchedules(database) {
  const rows = await listRowsOfSavedRecipes(database, 'schedules')
  return rows.map(fromScheduleRow)
}

/** Unlike listSchedules, also reads the schedule of a deleted recipe. */
export async function findSchedule(database, recipeId) {
  const row = await database.getFirst('SELECT * FROM schedules WHERE recipeId = ?', [recipeId])
  return row && fromScheduleRow(row)
}

export function upsertSchedule(database, schedule) {
  return upsertRow(database, 'schedules', schedule)
}

export function deleteSchedule(database, recipeId) {
  return database.runStatement('DELETE FROM schedules WHERE recipeId = ?', [recipeId])
}
