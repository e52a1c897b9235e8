import { parseRecipe } from '../domain/recipe/parseRecipe'
import { insertRows, parseJsonColumns, updateRow } from './rows'

/** @import { Variant } from '../domain/features/library/variant' */

const METADATA_COLUMNS = [
  ...['id', 'recipeId', 'parentVariantId', 'createdAt', 'label', 'changeSummary'],
  ...['shapedBy', 'labelChecks', 'safetyNotes'],
]
/** Every field of RecipeText but `parts`. */
const CONTENT_COLUMNS = [
  ...['title', 'kind', 'servings', 'register', 'effort', 'drinkSpec', 'techniqueSummary', 'substitutionLadder'],
  ...['description', 'authorNotes', 'yieldText', 'sourceName', 'sourceUrl'],
  ...['prepMinutes', 'cookMinutes', 'totalMinutes'],
]
const JSON_COLUMNS = ['shapedBy', 'labelChecks', 'safetyNotes', 'drinkSpec', 'substitutionLadder', 'parts']

function pickFields(object, fieldNames) {
  return Object.fromEntries(fieldNames.map(fieldName => [fieldName, object[fieldName]]))
}

function toVariantRow({ recipeText, labelChecks = [], safetyNotes = [], ...metadata }) {
  return {
    ...pickFields(metadata, METADATA_COLUMNS),
    labelChecks,
    safetyNotes,
    ...pickFields(recipeText, CONTENT_COLUMNS),
  }
}

function toPartRow({ id, variantId, position, name, leadTimeMinutes }) {
  return { id, variantId, position, name, leadTimeMinutes }
}

function toIngredientRows({ id: partId, ingredients }) {
  return ingredients.map(({ text, quantity, unit, name, note }, position) => {
    return { partId, position, text, quantity, unit, name, note }
  })
}

function toStepRows({ id: partId, steps }) {
  return steps.map(({ text, ovenTempC, timers }, position) => ({ partId, position, text, ovenTempC, timers }))
}

/** @param {Variant[]} variants */
export async function insertVariants(transaction, variants) {
  const parts = variants.flatMap(({ id: variantId, parsedRecipe }) =>
    parsedRecipe.parts.map((part, position) => ({ ...part, id: `${variantId}/${position}`, variantId, position })),
  )
  await insertRows(transaction, 'variants', variants.map(toVariantRow))
  await insertRows(transaction, 'parts', parts.map(toPartRow))
  await insertRows(transaction, 'ingredients', parts.flatMap(toIngredientRows))
  await insertRows(transaction, 'steps', parts.flatMap(toStepRows))
}

export function renameVariant(database, variantId, label) {
  return updateRow(database, 'variants', variantId, { label })
}

const SELECT_VARIANTS = `
  SELECT variants.*, (
    SELECT json_group_array(json_object(
      'name', name,
      'leadTimeMinutes', leadTimeMinutes,
      'ingredients', json((SELECT json_group_array(text ORDER BY position) FROM ingredients WHERE partId = parts.id)),
      'steps', json((SELECT json_group_array(text ORDER BY position) FROM steps WHERE partId = parts.id))
    ) ORDER BY position) FROM parts WHERE variantId = variants.id
  ) AS parts FROM variants`

function fromVariantRow(row) {
  const fields = parseJsonColumns(row, JSON_COLUMNS)
  return { ...pickFields(fields, METADATA_COLUMNS), recipeText: pickFields(fields, [...CONTENT_COLUMNS, 'parts']) }
}

/**
 * Parses the stored text again rather than reading the parsed columns, so that parser fixes reach saved recipes.
 * @returns {Promise<Variant | null>}
 */
export async function findVariant(database, variantId) {
  const row = await database.getFirst(`${SELECT_VARIANTS} WHERE id = ?`, [variantId])
  if (!row) return null
  const variant = fromVariantRow(row)
  return { ...variant, parsedRecipe: parseRecipe(variant.recipeText) }
}

/** Lists every variant of `recipeIds`, oldest first, without `parsedRecipe`. */
export async function listUnparsedVariants(database, recipeIds) {
  const rows = await database.getAll(
    `${SELECT_VARIANTS} WHERE recipeId IN (SELECT value FROM json_each(?)) ORDER BY createdAt, rowid`,
    [JSON.stringify(recipeIds)],
  )
  return rows.map(fromVariantRow)
}

/** Lists each distinct title among the variants of each saved recipe. */
export function listVariantTitles(database) {
  return database.getAll(
    `SELECT DISTINCT recipeId, title FROM variants
     WHERE recipeId NOT IN (SELECT id FROM recipes WHERE deletedAt IS NOT NULL)`,
  )
}
