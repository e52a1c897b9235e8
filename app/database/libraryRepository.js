import { buildRecipeIndex } from '../domain/features/library/recipeSummary'
import { getRuleFilter } from '../domain/features/rules/foodIndex'
import { scanRecipeFoods } from '../domain/features/rules/scanRecipeFoods'
import { buildNoteTerms } from '../domain/features/search/searchTerms'
import { LEXICON_VERSION } from '../domain/foods/version'
import { joinConditions, matchSubstrings, negateCondition } from './conditions'
import { parseJsonColumns, updateRow } from './rows'
import { findVariant } from './variantRepository'

// Unlike `!=`, two ranges can use the index.
const IS_STALE = `lexiconVersion < ${LEXICON_VERSION} OR lexiconVersion > ${LEXICON_VERSION}`
// The index of a recipe that awaits re-indexing may lack a food, and a photographed card has no lines to check.
const UNCHECKED_IDS = `SELECT id FROM recipes WHERE ${IS_STALE} UNION ALL SELECT id FROM recipes WHERE lineCount = 0`

/** The part of excludeViolations that reads only indexes. */
export function excludeFoodGroups(rules) {
  const isUnchecked = {
    sql: rules.length > 0 ? `id IN (${UNCHECKED_IDS})` : 'FALSE',
    parameters: [],
  }
  const { groups } = getRuleFilter(rules)
  return negateCondition(joinConditions([matchSubstrings('foodGroups', groups), isUnchecked], 'OR'))
}

/** The part of excludeViolations that reads a recipe's row. It has no parameters if every rule names a group. */
export function excludeFoodWords(rules) {
  return negateCondition(matchSubstrings('foodWords', getRuleFilter(rules).words))
}

/** With any `rules`, also excludes the recipes that are not checked. */
export function excludeViolations(rules) {
  return joinConditions([excludeFoodGroups(rules), excludeFoodWords(rules)], 'AND')
}

/** Replaces the `foodScan` of a recipe that awaits re-indexing with a current one. */
export async function refreshFoodScan(database, { lexiconVersion, currentVariantId, ...recipe }) {
  if (lexiconVersion === LEXICON_VERSION) return recipe
  const variant = await findVariant(database, currentVariantId)
  return { ...recipe, foodScan: scanRecipeFoods(variant.parsedRecipe) }
}

function toRecipeSummary({ minutes, isTimeEstimated, isFavorite, ...row }) {
  return {
    ...parseJsonColumns(row, ['tags', 'foodScan', 'cookSummary']),
    isFavorite: isFavorite === 1,
    time: minutes === null ? null : { minutes, isEstimate: isTimeEstimated === 1 },
  }
}

/**
 * Adds to each row of a query what a list shows of its recipe. CROSS JOIN makes the query the outer loop, which keeps
 * its order.
 * @param {{ sql: string, parameters: *[] }} matchQuery Selects a recipe's `id`. It needs a LIMIT if it has an ORDER BY.
 */
export async function selectRecipeSummaries(database, matchQuery) {
  const rows = await database.getAll(
    `SELECT matches.*, title, kind, register, effort, tags, photoId, isFavorite, rating, minutes, isTimeEstimated,
       lineCount, foodScan, lexiconVersion, currentVariantId,
       (SELECT json_object('cookCount', count(*), 'lastDate', max(date)) FROM cookLog WHERE recipeId = recipes.id)
         AS cookSummary
     FROM (${matchQuery.sql}) AS matches CROSS JOIN recipes USING (id)`,
    matchQuery.parameters,
  )
  return Promise.all(rows.map(row => refreshFoodScan(database, toRecipeSummary(row))))
}

/**
 * Adds to each of `matches` what a list shows of its recipe.
 * @param {{ id: string }[]} matches
 */
export async function listRecipeSummaries(database, matches) {
  const recipes = await selectRecipeSummaries(database, {
    sql: 'SELECT key AS matchIndex, value AS id FROM json_each(?)',
    parameters: [JSON.stringify(matches.map(match => match.id))],
  })
  return recipes.map(({ matchIndex, ...recipe }) => ({ ...recipe, ...matches[matchIndex] }))
}

/** @returns {Promise<{ id: string, requirements: string[] }[]>} For every recipe. */
export async function listRecipeRequirements(database) {
  // JSON text crosses into JavaScript several times faster than a row for each recipe.
  const row = await database.getFirst(
    `SELECT json_group_array(id) AS ids, group_concat(requirements) AS requirementLists
     FROM recipes INDEXED BY recipesForPantry WHERE deletedAt IS NULL`,
  )
  const requirementLists = JSON.parse(`[${row.requirementLists ?? ''}]`)
  return JSON.parse(row.ids).map((id, index) => ({ id, requirements: requirementLists[index] }))
}

export async function countVariants(database, recipeIds) {
  const { variantCount } = await database.getFirst(
    'SELECT count(*) AS variantCount FROM variants WHERE recipeId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recipeIds)],
  )
  return variantCount
}

/** Rebuilds the index of up to `limit` recipes that another lexicon version indexed. Returns their count. */
export async function reindexStaleRecipes(transaction, limit) {
  const rows = await transaction.getAll(
    `SELECT id, currentVariantId, tags, notes FROM recipes WHERE ${IS_STALE} LIMIT ?`,
    [limit],
  )
  for (const row of rows) {
    const variant = await findVariant(transaction, row.currentVariantId)
    const index = buildRecipeIndex(variant.parsedRecipe, JSON.parse(row.tags))
    await updateRow(transaction, 'recipes', row.id, { ...index, noteTerms: buildNoteTerms(row.notes) })
  }
  return rows.length
}
