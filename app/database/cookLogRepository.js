import { deleteRow, insertRows, updateRow } from './rows'

/** @param {{ id: string, recipeId: string, variantId: string, date: string }} entry */
export function insertCookLogEntry(database, entry) {
  return insertRows(database, 'cookLog', [entry])
}

/** @param {{ rating?: number | null, note?: string }} review */
export function updateCookLogEntry(database, entryId, review) {
  return updateRow(database, 'cookLog', entryId, review)
}

/** Newest first. */
export function listCookLogEntries(database, recipeId) {
  return database.getAll('SELECT * FROM cookLog WHERE recipeId = ? ORDER BY date DESC, rowid DESC', [recipeId])
}

export function deleteCookLogEntry(database, entryId) {
  return deleteRow(database, 'cookLog', entryId)
}

/** Lists the food cooked on or after `firstDate`, newest first, with one row per variant and date. */
export function listDinnersSince(database, firstDate) {
  return database.getAll(
    `SELECT cookLog.recipeId, variantId, variants.title, date
     FROM cookLog JOIN variants ON variants.id = variantId
     WHERE date >= ? AND variants.kind = 'food'
       AND (SELECT deletedAt FROM recipes WHERE recipes.id = cookLog.recipeId) IS NULL
     GROUP BY date, variantId ORDER BY date DESC, max(cookLog.rowid) DESC`,
    [firstDate],
  )
}
