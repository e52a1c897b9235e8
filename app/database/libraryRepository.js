import { buildRecipeIndex } from '../domain/features/library/recipeSummary'
import { getRuleFilter } from '../domain/features/rules/foodIndex'
import { parseSearchQuery } from '../domain/features/search/searchTerms'
import { LEXICON_VERSION } from '../domain/foods/version'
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

function negateCondition({ sql, parameters }) {
  return { sql: `NOT ${sql}`, parameters }
}

/** A null value matches every row. */
function matchColumns(valuesByColumnName) {
  const conditions = Object.entries(valuesByColumnName)
    .filter(([, value]) => value)
    .map(([columnName, value]) => ({ sql: `${columnName} = ?`, parameters: [value] }))
  return joinConditions(conditions, 'AND')
}

function matchSubstrings(columnName, substrings) {
  const conditions = substrings.map(substring => ({ sql: `instr(${columnName}, ?) > 0`, parameters: [substring] }))
  return joinConditions(conditions, 'OR')
}

/** GLOB skips ahead to the first character of its pattern, whereas `instr` tests every position. */
function matchQueryWord(columnName, alternatives) {
  const conditions = alternatives.map(substring => ({ sql: `${columnName} GLOB ?`, parameters: [`*${substring}*`] }))
  return joinConditions(conditions, 'OR')
}

function matchQueryWords(columnName, queryWords) {
  const conditions = queryWords.map(alternatives => matchQueryWord(columnName, alternatives))
  // SQLite stops at the first word that a row lacks, so the cheapest words go first.
  conditions.sort((first, second) => first.parameters.length - second.parameters.length)
  return joinConditions(conditions, 'AND')
}

export function excludeViolations(rules) {
  const { groups, words } = getRuleFilter(rules)
  const violation = joinConditions([matchSubstrings('foodGroups', groups), matchSubstrings('foodWords', words)], 'OR')
  return negateCondition(violation)
}

/** The index has this order, so the scan stops at the `limit`-th match. */
function selectNewestMatches(conditions, limit) {
  const { sql, parameters } = joinConditions(conditions, 'AND')
  return {
    sql: `SELECT id, updatedAt FROM recipes WHERE deletedAt IS NULL AND ${sql} ORDER BY updatedAt DESC, id LIMIT ?`,
    parameters: [...parameters, limit],
  }
}

/**
 * Returns one page of recipes: title matches first, then the most recently saved.
 * @param {{ query: string, register: ?string, effort: ?string, rules: object[] }} filter A recipe that breaks one of
 *   `rules` is left out.
 */
export async function searchRecipes(database, { query, register, effort, rules }, { limit, offset }) {
  const queryWords = parseSearchQuery(query)
  const titleMatch = matchQueryWords('titleTerms', queryWords)
  const otherMatch = joinConditions([matchQueryWords('terms', queryWords), negateCondition(titleMatch)], 'AND')
  const [titleMatches, otherMatches] = [titleMatch, otherMatch].map(queryMatch =>
    selectNewestMatches([matchColumns({ register, effort }), queryMatch, excludeViolations(rules)], offset + limit),
  )

  const rows = await database.getAll(
    `WITH page AS (
       SELECT *, 1 AS rank FROM (${titleMatches.sql}) UNION ALL SELECT *, 2 AS rank FROM (${otherMatches.sql})
       ORDER BY rank, updatedAt DESC, id LIMIT ? OFFSET ?
     )
     SELECT id, title, kind, register, effort, tags, photoId, foodScan
     FROM page CROSS JOIN recipes USING (id) ORDER BY rank, page.updatedAt DESC, id`,
    [...titleMatches.parameters, ...otherMatches.parameters, limit, offset],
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
