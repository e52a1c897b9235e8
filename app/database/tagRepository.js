import { listRecipeRows, setCurrentVariant } from './recipeRepository'
import { findVariant } from './variantRepository'

/** @param {string | null} tagLists JSON arrays of tags, joined by commas. */
function countTags(tagLists) {
  const countsByTag = new Map()
  for (const tag of JSON.parse(`[${tagLists ?? ''}]`).flat()) countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1)
  return countsByTag
}

/**
 * @returns {Promise<{ name: string, recipeCount: number, selectedCount: number }[]>} The most used first.
 *   `selectedCount` counts only `selectedRecipeIds`.
 */
export async function listTags(database, selectedRecipeIds = []) {
  // Counting in JavaScript is several times faster than json_each with GROUP BY, which sorts every tag.
  const { tagLists, selectedTagLists } = await database.getFirst(
    `SELECT group_concat(tags) AS tagLists,
       group_concat(tags) FILTER (WHERE id IN (SELECT value FROM json_each(?))) AS selectedTagLists
     FROM recipes INDEXED BY recipesForLibrary WHERE deletedAt IS NULL`,
    [JSON.stringify(selectedRecipeIds)],
  )
  const selectedCounts = countTags(selectedTagLists)
  return [...countTags(tagLists)]
    .map(([name, recipeCount]) => ({ name, recipeCount, selectedCount: selectedCounts.get(name) ?? 0 }))
    .sort((first, second) => second.recipeCount - first.recipeCount || (first.name < second.name ? -1 : 1))
}

/** Replaces the TagEdits of each of `recipeIds` with `changeEdits(tagEdits)`, and indexes the recipe again. */
export async function updateTagEdits(transaction, recipeIds, changeEdits) {
  for (const { currentVariantId, tagEdits } of await listRecipeRows(transaction, recipeIds)) {
    await setCurrentVariant(transaction, await findVariant(transaction, currentVariantId), changeEdits(tagEdits))
  }
}
