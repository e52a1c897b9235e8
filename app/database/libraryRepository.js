import { buildRecipeIndex } from '../domain/library/recipeSummary'
import { LEXICON_VERSION } from '../domain/lexicon/version'
import { getRuleFilter } from '../domain/rules/foodIndex'
import { parseSearchQuery } from '../domain/search/searchTerms'
import { parseJsonColumns, updateRow } from './rows'
import { findVariant } from './variantRepository'

/** @typedef {{ sql: string, parameters: string[] }} Condition */

function joinConditions(conditions, operator) {
  const identity = operator === 'AND' ? 'TRUE' : 'FALSE'
  return {
    sql: `(${conditions.map(condition => condition.sql).join(` ${operator} `) || identity})`,
    parameters: conditions.flatMap(condition => condition.parameters),
  }
}

function matchSubstrings(columnName, substrings) {
  const conditions = substrings.map(substring => ({ sql: `instr(${columnName}, ?) > 0`, parameters: [substring] }))
  return joinConditions(conditions, 'OR')
}

function matchQueryWords(columnName, queryWords) {
  const conditions = queryWords.map(alternatives => matchSubstrings(columnName, alternatives))
  return joinConditions(conditions, 'AND')
}

export function excludeViolations(rules) {
  const { groups, words } = getRuleFilter(rules)
  const violation = joinConditions([matchSubstrings('foodGroups', groups), matchSubstrings('foodWords', words)], 'OR')
  return { ...violation, sql: `NOT ${violation.sql}` }
}

/**
 * Returns one page of recipes: title matches first, then the most recently saved.
 * @param {{ query: string, register: ?string, effort: ?string, rules: object[] }} filter A recipe that breaks one of
 *   `rules` is left out.
 */
export async function searchRecipes(database, { query, register, effort, rules }, { limit, offset }) {
  const queryWords = parseSearchQuery(query)
  const titleMatch = matchQueryWords('titleTerms', queryWords)
  const conditions = [excludeViolations(rules), matchQueryWords('terms', queryWords)]
  if (register) conditions.unshift({ sql: 'register = ?', parameters: [register] })
  if (effort) conditions.unshift({ sql: 'effort = ?', parameters: [effort] })
  const filter = joinConditions(conditions, 'AND')
  // Without a query the index already has this order, and the scan stops at `limit`.
  const order = `${queryWords.length > 0 ? 'isTitleMatch DESC,' : ''} updatedAt DESC, id`

  const rows = await database.getAll(
    `WITH page AS (
       SELECT id, ${titleMatch.sql} AS isTitleMatch FROM recipes
       WHERE deletedAt IS NULL AND ${filter.sql} ORDER BY ${order} LIMIT ? OFFSET ?
     )
     SELECT id, title, kind, register, effort, tags, photoId, foodScan
     FROM page CROSS JOIN recipes USING (id) ORDER BY ${order}`,
    [...titleMatch.parameters, ...filter.parameters, limit, offset],
  )
  return rows.map(row => parseJsonColumns(row, ['tags', 'foodScan']))
}

/** Rebuilds the index of up to `limit` recipes that another lexicon version indexed. Returns their count. */
export async function reindexStaleRecipes(transaction, limit) {
  // Unlike `!=`, two ranges can use the index.
  const rows = await transaction.getAll(
    `SELECT id, currentVariantId, tags FROM recipes WHERE lexiconVersion < ?1 OR lexiconVersion > ?1 LIMIT ?2`,
    [LEXICON_VERSION, limit],
  )
  for (const row of rows) {
    const variant = await findVariant(transaction, row.currentVariantId)
    await updateRow(transaction, 'recipes', row.id, buildRecipeIndex(variant.parsedRecipe, JSON.parse(row.tags)))
  }
  return rows.length
}
