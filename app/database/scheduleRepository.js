import { listRowsOfSavedRecipes, parseJsonColumns, upsertRow } from './rows'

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
