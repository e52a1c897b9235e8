import { buildRecipeSummary } from '../domain/features/library/recipeSummary'
import { buildNoteTerms } from '../domain/features/search/searchTerms'
import { insertCollectionRecipes } from './collectionRepository'
import { insertRecipePhotos } from './photoRepository'
import { deleteRow, insertRows, parseJsonColumns, updateRow } from './rows'
import { findVariant, insertVariants } from './variantRepository'

/** @import { TagEdits } from '../domain/features/library/tagEdits' */
/** @import { Variant } from '../domain/features/library/variant' */

/**
 * @typedef {object} Recipe
 * @property {string} id
 * @property {Variant} variant The current variant.
 * @property {Pick<Variant, 'id' | 'label' | 'changeSummary' | 'createdAt'>[]} variantSummaries Oldest first.
 * @property {string[]} tags
 * @property {TagEdits} tagEdits
 * @property {number | null} selectedServings Not always whole.
 * @property {string | null} scaleTarget What the cook scaled it for: "340 g flour".
 * @property {import('../domain/parsing/units/unitViews').UnitView | null} units Null follows Settings.
 * @property {string | null} photoId The cover, which is the first of `photoIds`.
 * @property {string[]} photoIds
 * @property {string} notes The cook's own. The author's are in the variant.
 * @property {boolean} isFavorite
 * @property {number | null} rating From 1 to MAX_RATING.
 * @property {string | null} originalText The text that the recipe was imported from.
 * @property {string[]} dismissedFindingKeys
 */

/** @returns {Promise<(Omit<Recipe, 'variant'> & { currentVariantId: string })[]>} Without unknown or deleted recipes. */
export async function listRecipeRows(database, recipeIds) {
  const rows = await database.getAll(
    `SELECT id, currentVariantId, tags, tagEdits, selectedServings, photoId, notes, isFavorite, rating, originalText,
       scaleTarget, units,
       (SELECT json_group_array(
          json_object('id', id, 'label', label, 'changeSummary', changeSummary, 'createdAt', createdAt)
          ORDER BY createdAt, rowid
        ) FROM variants WHERE recipeId = recipes.id) AS variantSummaries,
       (SELECT json_group_array(photoId ORDER BY position) FROM recipePhotos WHERE recipeId = recipes.id) AS photoIds,
       (SELECT json_group_array(key) FROM auditFindings WHERE recipeId = recipes.id AND state = 'dismissed')
         AS dismissedFindingKeys
     FROM (SELECT value AS id FROM json_each(?)) CROSS JOIN recipes USING (id) WHERE deletedAt IS NULL`,
    [JSON.stringify(recipeIds)],
  )
  return rows.map(row => ({
    ...parseJsonColumns(row, ['tags', 'tagEdits', 'variantSummaries', 'photoIds', 'dismissedFindingKeys']),
    isFavorite: row.isFavorite === 1,
  }))
}

/** @returns {Promise<Recipe | null>} Null for a recipe that is unknown or deleted. */
export async function findRecipe(database, recipeId) {
  const [row] = await listRecipeRows(database, [recipeId])
  return row ? { ...row, variant: await findVariant(database, row.currentVariantId) } : null
}

/**
 * @typedef {object} NewRecipe
 * @property {Variant} variant Its first variant.
 * @property {TagEdits} tagEdits
 * @property {string} [notes]
 * @property {string[]} [photoIds] The cover comes first.
 * @property {boolean} [isFavorite]
 * @property {number | null} [rating]
 * @property {string | null} [originalText]
 * @property {string[]} [collectionIds] Ids of stored collections.
 */

function toRecipeRow({ variant, tagEdits, notes = '', photoIds = [], isFavorite = false, rating, originalText }) {
  return {
    id: variant.recipeId,
    createdAt: variant.createdAt,
    updatedAt: variant.createdAt,
    notes,
    noteTerms: buildNoteTerms(notes),
    photoId: photoIds[0],
    isFavorite,
    rating,
    originalText,
    ...buildRecipeSummary(variant, tagEdits),
  }
}

function listMemberships({ variant, collectionIds = [] }) {
  return collectionIds.map(collectionId => ({ collectionId, recipeId: variant.recipeId }))
}

/** @param {NewRecipe[]} entries */
export async function insertRecipes(transaction, entries) {
  const variants = entries.map(entry => entry.variant)
  const photoLists = entries.map(({ variant, photoIds }) => ({ recipeId: variant.recipeId, photoIds }))
  await insertRows(transaction, 'recipes', entries.map(toRecipeRow))
  await insertVariants(transaction, variants)
  await insertRecipePhotos(transaction, photoLists)
  await insertCollectionRecipes(transaction, entries.flatMap(listMemberships))
}

/** Adds `variant` to its recipe as the current variant. */
export async function appendVariant(transaction, variant, tagEdits) {
  await insertVariants(transaction, [variant])
  await setCurrentVariant(transaction, variant, tagEdits)
  await updateRecipe(transaction, variant.recipeId, { updatedAt: variant.createdAt, scaleTarget: null })
}

export function setCurrentVariant(database, variant, tagEdits) {
  return updateRecipe(database, variant.recipeId, buildRecipeSummary(variant, tagEdits))
}

/** Keeps the search index current if `fields` has `notes`. */
export function updateRecipe(database, recipeId, fields) {
  const noteIndex = fields.notes !== undefined && { noteTerms: buildNoteTerms(fields.notes) }
  return updateRow(database, 'recipes', recipeId, { ...fields, ...noteIndex })
}

/** A null `deletedAt` restores the recipes. */
export function setDeletedAt(database, recipeIds, deletedAt) {
  return database.runStatement('UPDATE recipes SET deletedAt = ? WHERE id IN (SELECT value FROM json_each(?))', [
    deletedAt,
    JSON.stringify(recipeIds),
  ])
}

/** Lists the recipes that await their purge, and those of `knownIds` that have been purged. */
export async function listDeletedRecipeIds(database, knownIds = []) {
  const rows = await database.getAll(
    `SELECT id FROM recipes WHERE deletedAt IS NOT NULL
     UNION ALL SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM recipes WHERE recipes.id = value)`,
    [JSON.stringify(knownIds)],
  )
  return rows.map(row => row.id)
}

/** Removes the recipe and, through foreign keys, every row that refers to it. */
export function purgeRecipe(database, recipeId) {
  return deleteRow(database, 'recipes', recipeId)
}
