import { deleteRow, insertRows, updateRow } from './rows'

/** @typedef {{ id: string, name: string, createdAt: string }} Collection */

/** @returns {Promise<Collection[]>} Sorted by name. */
export function listCollections(database) {
  return database.getAll('SELECT id, name, createdAt FROM collections ORDER BY name COLLATE NOCASE')
}

/** @param {Collection[]} collections */
export function insertCollections(database, collections) {
  return insertRows(database, 'collections', collections)
}

/**
 * Skips the `memberships` that are already stored.
 * @param {{ collectionId: string, recipeId: string }[]} memberships
 */
export function insertCollectionRecipes(database, memberships) {
  return insertRows(database, 'collectionRecipes', memberships, { onConflict: 'IGNORE' })
}

/** Lists the ids in insertion order, without deleted recipes. */
export async function listCollectionRecipeIds(database, collectionId) {
  const rows = await database.getAll(
    `SELECT recipeId FROM collectionRecipes CROSS JOIN recipes ON recipes.id = recipeId
     WHERE collectionId = ? AND deletedAt IS NULL ORDER BY collectionRecipes.rowid`,
    [collectionId],
  )
  return rows.map(row => row.recipeId)
}

/**
 * @returns {Promise<(Collection & { recipeCount: number, selectedCount: number })[]>} Sorted by name. The counts leave
 *   out deleted recipes, and `selectedCount` counts only `selectedRecipeIds`.
 */
export function listCountedCollections(database, selectedRecipeIds = []) {
  return database.getAll(
    `SELECT id, name, createdAt, count(recipeId) AS recipeCount,
       count(*) FILTER (WHERE recipeId IN (SELECT value FROM json_each(?))) AS selectedCount
     FROM collections LEFT JOIN collectionRecipes
       ON collectionId = id AND recipeId NOT IN (SELECT id FROM recipes WHERE deletedAt IS NOT NULL)
     GROUP BY id ORDER BY name COLLATE NOCASE`,
    [JSON.stringify(selectedRecipeIds)],
  )
}

export async function listRecipeCollectionNames(database, recipeId) {
  const rows = await database.getAll(
    `SELECT name FROM collectionRecipes JOIN collections ON id = collectionId
     WHERE recipeId = ? ORDER BY name COLLATE NOCASE`,
    [recipeId],
  )
  return rows.map(row => row.name)
}

export function renameCollection(database, collectionId, name) {
  return updateRow(database, 'collections', collectionId, { name })
}

/** Its recipes stay. */
export function deleteCollection(database, collectionId) {
  return deleteRow(database, 'collections', collectionId)
}

/** Skips the `recipeIds` that are in the collection already, or no longer stored. */
export function addCollectionRecipes(database, collectionId, recipeIds) {
  return database.runStatement(
    `INSERT OR IGNORE INTO collectionRecipes (collectionId, recipeId)
     SELECT ?, id FROM (SELECT value AS id FROM json_each(?)) CROSS JOIN recipes USING (id)`,
    [collectionId, JSON.stringify(recipeIds)],
  )
}

export function deleteCollectionRecipes(database, collectionId, recipeIds) {
  return database.runStatement(
    'DELETE FROM collectionRecipes WHERE collectionId = ? AND recipeId IN (SELECT value FROM json_each(?))',
    [collectionId, JSON.stringify(recipeIds)],
  )
}
