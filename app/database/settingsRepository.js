import { insertRows } from './rows'

export async function getSettings(database) {
  const rows = await database.getAll('SELECT key, value FROM settings')
  return Object.fromEntries(rows.map(row => [row.key, JSON.parse(row.value)]))
}

export function saveSettings(database, settings) {
  const rows = Object.entries(settings).map(([key, value]) => ({ key, value: JSON.stringify(value) }))
  return insertRows(database, 'settings', rows, { onConflict: 'REPLACE' })
}
