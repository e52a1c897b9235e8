import { insertRows } from './rows'

/** @import { ShoppingLine } from '../domain/features/shopping/shoppingLines' */

const MATCH_IDS = 'id IN (SELECT value FROM json_each(?))'

function serializeIds(lines) {
  return JSON.stringify(lines.map(line => line.id))
}

/** @returns {Promise<ShoppingLine[]>} In the order of adding. */
export async function listShoppingLines(database) {
  const rows = await database.getAll(
    `SELECT shoppingLines.*, title AS recipeTitle, kind AS recipeKind, date AS planDate
     FROM shoppingLines
     LEFT JOIN recipes ON recipes.id = shoppingLines.recipeId
     LEFT JOIN planEntries ON planEntries.id = planEntryId
     WHERE deletedAt IS NULL ORDER BY shoppingLines.rowid`,
  )
  return rows.map(row => ({ ...row, isChecked: row.isChecked === 1 }))
}

/** Skips a line whose id is already stored. */
export function insertShoppingLines(database, lines) {
  const rows = lines.map(({ id, recipeId, planEntryId, text, servings, baseServings, isChecked }) => {
    return { id, recipeId, planEntryId, text, servings, baseServings, isChecked: Number(isChecked) }
  })
  return insertRows(database, 'shoppingLines', rows, { onConflict: 'IGNORE' })
}

export function setShoppingLinesChecked(database, lines, isChecked) {
  const parameters = [Number(isChecked), serializeIds(lines)]
  return database.runStatement(`UPDATE shoppingLines SET isChecked = ? WHERE ${MATCH_IDS}`, parameters)
}

export function deleteShoppingLines(database, lines) {
  return database.runStatement(`DELETE FROM shoppingLines WHERE ${MATCH_IDS}`, [serializeIds(lines)])
}
