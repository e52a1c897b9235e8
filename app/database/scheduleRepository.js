import { deleteRow, parseJsonColumns, upsertRow } from './rows'

const JSON_COLUMNS = ['recipeIds', 'madeAheadIds', 'progress', 'notificationIds', 'calendarEvents']

export async function listSchedules(database) {
  const rows = await database.getAll('SELECT * FROM schedules')
  return rows.map(row => ({
    ...parseJsonColumns(row, JSON_COLUMNS),
    isMeal: row.isMeal === 1,
    hasNotifications: row.hasNotifications === 1,
    hasCalendarEvents: row.hasCalendarEvents === 1,
  }))
}

export function upsertSchedule(database, schedule) {
  return upsertRow(database, 'schedules', schedule)
}

export function deleteSchedule(database, scheduleId) {
  return deleteRow(database, 'schedules', scheduleId)
}

export function listStepEstimates(database) {
  return database.getAll('SELECT id, minutes FROM stepEstimates')
}

/** With `minutes` null, the step has its default estimate again. */
export function saveStepEstimate(database, { id, recipeId, minutes }) {
  if (minutes === null) return deleteRow(database, 'stepEstimates', id)
  return upsertRow(database, 'stepEstimates', { id, recipeId, minutes })
}
