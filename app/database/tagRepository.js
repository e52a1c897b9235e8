import { listRecipeRows, setCurrentVariant } from './recipeRepository'
import { findVariant } from './variantRepository'

/**
 * @returns {Promise<{ name: string, recipeCount: number, selectedCount: number }[]>} The most used first.
 *   `selectedCount` counts only `selectedRecipeIds`.
 */
export function listTags(database, selectedRecipeIds = []) {
  return database.getAll(
    `SELECT tag.value AS name, count(*) AS recipeCount,
       sum(recipes.id IN (SELECT value FROM json_each(?))) AS selectedCount
     FROM recipes INDEXED BY recipesForLibrary, json_each(tags) AS tag WHERE deletedAt IS NULL
     GROUP BY name ORDER BY recipeCount DESC, name`,
    [JSON.stringify(selectedRecipeIds)],
  )
}

/** Replaces the TagEdits of each of `recipeIds` with `changeEdits(tagEdits)`, and indexes the recipe again. */
export async function updateTagEdits(transaction, recipeIds, changeEdits) {
  for (const { currentVariantId, tagEdits } of await listRecipeRows(transaction, recipeIds)) {
    await setCurrentVariant(transaction, await findVariant(transaction, currentVariantId), changeEdits(tagEdits))
  }
}
