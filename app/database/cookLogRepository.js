import { deleteRow, insertRows } from './rows'

/** @param {{ id: string, recipeId: string, variantId: string, date: string }} entry */
export function insertCookLogEntry(database, entry) {
  return insertRows(database, 'cookLog', [entry])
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

/** @returns {Promise<{ cookCount: number, lastDate: string | null }>} */
export function getCookSummary(database, recipeId) {
  return database.getFirst('SELECT count(*) AS cookCount, max(date) AS lastDate FROM cookLog WHERE recipeId = ?', [
    recipeId,
  ])
}
