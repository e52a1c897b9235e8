import { parseJsonColumns, upsertRow } from './rows'

/** @import { Kitchen } from '../domain/features/assistant/kitchen' */

/** The table has at most this row, so that a restore keeps the phone's own. */
const KITCHEN_ID = 'kitchen'

/** @returns {Promise<Kitchen | null>} */
export async function findKitchen(database) {
  const row = await database.getFirst('SELECT usualServings, equipment FROM kitchens WHERE id = ?', [KITCHEN_ID])
  return row && parseJsonColumns(row, ['equipment'])
}

/** @param {Kitchen} kitchen */
export function saveKitchen(database, kitchen) {
  return upsertRow(database, 'kitchens', { id: KITCHEN_ID, ...kitchen })
}
