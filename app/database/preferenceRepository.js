import { deleteRow, upsertRow } from './rows'

export async function listPreferences(database, kinds) {
  const rows = await database.getAll(
    'SELECT * FROM preferences WHERE kind IN (SELECT value FROM json_each(?)) ORDER BY createdAt',
    [JSON.stringify(kinds)],
  )
  return rows.map(row => ({ ...row, active: row.active === 1 }))
}

export function savePreference(database, preference) {
  return upsertRow(database, 'preferences', preference)
}

export function deletePreference(database, preferenceId) {
  return deleteRow(database, 'preferences', preferenceId)
}
