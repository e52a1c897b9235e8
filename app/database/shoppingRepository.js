import { selectMeals } from './planRepository'
import { insertRows } from './rows'

/**
 * Rows to store and ids to delete, by the name of a shopping table.
 * @typedef {Record<string, { rows?: object[], deletedIds?: string[] }>} ShoppingChanges
 */

const MATCH_IDS = 'id IN (SELECT value FROM json_each(?))'

/** `tableName` is interpolated into SQL, so it must come from code. */
export function listShoppingRows(database, tableName) {
  return database.getAll(`SELECT * FROM ${tableName} ORDER BY rowid`)
}

/** Lists the meals from `firstDate` on that were ever shopped for, and all others up to `lastDate`. */
export function listShoppingMeals(database, firstDate, lastDate) {
  return selectMeals(database, 'date >= ? AND (date <= ? OR id IN (SELECT id FROM shoppingSources))', [
    firstDate,
    lastDate,
  ])
}

/** `variantId` is the current variant of an added recipe. It is null for a meal and for a deleted recipe. */
export function listSourceRows(database) {
  return database.getAll(
    `SELECT *, (SELECT currentVariantId FROM recipes WHERE recipes.id = recipeId AND deletedAt IS NULL) AS variantId
     FROM shoppingSources ORDER BY rowid`,
  )
}

/** Leaves out what was bought for meals before `firstDate`. */
export function listPurchases(database, firstDate) {
  return database.getAll(
    `SELECT * FROM purchases
     WHERE NOT EXISTS (SELECT 1 FROM meals WHERE meals.id = sourceId AND meals.date < ?) ORDER BY rowid`,
    [firstDate],
  )
}

/** Deletes the sources and purchases that have had no effect on the list since `date`. */
export async function deleteExpiredRows(transaction, date) {
  await transaction.runStatement(
    `DELETE FROM shoppingSources
     WHERE NOT (isActive AND recipeId IS NOT NULL)
       AND id NOT IN (SELECT id FROM meals WHERE date >= ?1) AND id NOT IN (SELECT sourceId FROM purchases WHERE date >= ?1)`,
    [date],
  )
  await transaction.runStatement(
    "DELETE FROM purchases WHERE coalesce(date, '') < ? AND sourceId NOT IN (SELECT id FROM shoppingSources)",
    [date],
  )
}

/**
 * @param {ShoppingChanges} changes
 * @returns {Promise<ShoppingChanges>} The changes that undo them.
 */
export async function writeShoppingChanges(transaction, changes) {
  const inverseChanges = {}
  for (const [tableName, { rows = [], deletedIds = [] }] of Object.entries(changes)) {
    const rowIds = rows.map(row => row.id)
    const parameters = [JSON.stringify([...rowIds, ...deletedIds])]
    const previousRows = await transaction.getAll(
      `SELECT * FROM ${tableName} WHERE ${MATCH_IDS} ORDER BY rowid`,
      parameters,
    )
    await transaction.runStatement(`DELETE FROM ${tableName} WHERE ${MATCH_IDS}`, parameters)
    await insertRows(transaction, tableName, rows)
    inverseChanges[tableName] = { rows: previousRows, deletedIds: rowIds }
  }
  return inverseChanges
}
