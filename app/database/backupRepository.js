import { buildRecipeSummary } from '../domain/features/library/recipeSummary'
import { buildNoteTerms } from '../domain/features/search/searchTerms'
import { parseRecipe } from '../domain/recipe/parseRecipe'
import { SECTION_TABLES } from './backupTables'
import { insertRecipePhotos } from './photoRepository'
import { insertRows, parseJsonColumns } from './rows'
import { insertVariants, listUnparsedVariants } from './variantRepository'

export const PAGE_SIZE = 100

function toRecord({ rowid, ...row }, { jsonColumns = [], booleanColumns = [] }) {
  const booleans = booleanColumns.map(columnName => [columnName, row[columnName] === 1])
  return { ...parseJsonColumns(row, jsonColumns), ...Object.fromEntries(booleans) }
}

async function attachChildRecords(database, recipes) {
  const recipeIds = recipes.map(recipe => recipe.id)
  const variants = await listUnparsedVariants(database, recipeIds)
  const findings = await database.getAll(
    'SELECT * FROM auditFindings WHERE recipeId IN (SELECT value FROM json_each(?)) ORDER BY key',
    [JSON.stringify(recipeIds)],
  )
  const photos = await database.getAll(
    'SELECT recipeId, photoId FROM recipePhotos WHERE recipeId IN (SELECT value FROM json_each(?)) ORDER BY position',
    [JSON.stringify(recipeIds)],
  )
  return recipes.map(({ photoId, ...recipe }) => ({
    ...recipe,
    photoIds: photos.filter(photo => photo.recipeId === recipe.id).map(photo => photo.photoId),
    variants: variants.filter(variant => variant.recipeId === recipe.id),
    findings: findings.filter(finding => finding.recipeId === recipe.id),
  }))
}

/** Awaits `handlePage(records)` for each page of a backup section, in insertion order, which chats and lists keep. */
export async function readStoredSection(database, sectionName, handlePage) {
  const table = SECTION_TABLES[sectionName]
  const selectPage = lastRowid =>
    database.getAll(
      `SELECT rowid, ${table.columns} FROM ${table.tableName}
       WHERE rowid > ? AND ${table.condition} ORDER BY rowid LIMIT ${PAGE_SIZE}`,
      [lastRowid],
    )
  for (let rows = await selectPage(0); rows.length > 0; rows = await selectPage(rows.at(-1).rowid)) {
    const records = rows.map(row => toRecord(row, table))
    await handlePage(sectionName === 'recipes' ? await attachChildRecords(database, records) : records)
  }
}

/** Inserts the `records` whose id is new, in any section but recipes. Resolves to their count. */
export async function insertNewRecords(transaction, sectionName, records) {
  const { tableName } = SECTION_TABLES[sectionName]
  const { changes } = await insertRows(transaction, tableName, records, { onConflict: 'IGNORE' })
  return changes
}

/** Resolves to the `records` whose id is not in `tableName`. */
export async function selectNewRecords(database, tableName, records) {
  const rows = await database.getAll(`SELECT id FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(records.map(record => record.id)),
  ])
  const storedIds = new Set(rows.map(row => row.id))
  return records.filter(record => !storedIds.has(record.id))
}

/** @returns {Promise<{ variantId: string, recipeId: string }[]>} For those of `variantIds` that are stored. */
export function listVariantOwners(database, variantIds) {
  return database.getAll(
    'SELECT id AS variantId, recipeId FROM variants WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(variantIds)],
  )
}

function listChildRecords(recipes, field) {
  return recipes.flatMap(recipe => recipe[field].map(record => ({ ...record, recipeId: recipe.id })))
}

/**
 * Inserts `newRecipes`, and the variants and findings of `recipes` that are not stored yet. A stored recipe keeps its
 * current variant. Resolves to the count of variants that stored recipes gained.
 */
export async function mergeRecipes(transaction, { recipes, newRecipes }) {
  const newVariants = await selectNewRecords(transaction, 'variants', listChildRecords(recipes, 'variants'))
  const parsedVariants = newVariants.map(variant => ({ ...variant, parsedRecipe: parseRecipe(variant.recipeText) }))
  const recipeRows = newRecipes.map(({ variants, findings, photoIds, ...fields }) => {
    const currentVariant = parsedVariants.find(variant => variant.id === fields.currentVariantId)
    const summary = buildRecipeSummary(currentVariant, fields.tagEdits)
    return { ...fields, photoId: photoIds[0], noteTerms: buildNoteTerms(fields.notes), ...summary }
  })
  await insertRows(transaction, 'recipes', recipeRows)
  await insertVariants(transaction, parsedVariants)
  await insertRecipePhotos(
    transaction,
    newRecipes.map(({ id, photoIds }) => ({ recipeId: id, photoIds })),
  )
  await insertRows(transaction, 'auditFindings', listChildRecords(recipes, 'findings'), { onConflict: 'IGNORE' })
  return newVariants.length - listChildRecords(newRecipes, 'variants').length
}

export async function getLastMessageRowid(database) {
  const { lastRowid } = await database.getFirst('SELECT coalesce(max(rowid), 0) AS lastRowid FROM chatMessages')
  return lastRowid
}

/** A chat shows its messages in rowid order. This sorts by time the chats with rows on both sides of `lastRowid`. */
export function sortMergedChats(transaction, lastRowid) {
  return transaction.runStatement(
    `UPDATE chatMessages SET rowid = sorted.newRowid FROM (
       SELECT id, (SELECT max(rowid) FROM chatMessages) + row_number() OVER (ORDER BY createdAt, rowid) AS newRowid
       FROM chatMessages
       WHERE chatId IN (SELECT chatId FROM chatMessages GROUP BY chatId HAVING min(rowid) <= ?1 AND max(rowid) > ?1)
     ) AS sorted WHERE chatMessages.id = sorted.id`,
    [lastRowid],
  )
}

export async function countRecipesAndPhotos(database) {
  const { itemCount } = await database.getFirst(
    'SELECT (SELECT count(*) FROM recipes) + (SELECT count(*) FROM recipePhotos) AS itemCount',
  )
  return itemCount
}
