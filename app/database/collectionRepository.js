import { insertRows } from './rows'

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
