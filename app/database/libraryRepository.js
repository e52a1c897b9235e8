import { buildRecipeIndex } from '../domain/features/library/recipeSummary'
import { getRuleFilter } from '../domain/features/rules/foodIndex'
import { scanRecipeFoods } from '../domain/features/rules/scanRecipeFoods'
import { parseSearchQuery, parseWholeFoodQuery } from '../domain/features/search/searchTerms'
import { LEXICON_VERSION } from '../domain/foods/version'
import { splitIntoBatches } from '../lib/collections'
import { parseJsonColumns, updateRow } from './rows'
import { findVariant } from './variantRepository'

/** @typedef {{ sql: string, parameters: string[] }} Condition */

// Unlike `!=`, two ranges can use the index.
const IS_STALE = `lexiconVersion < ${LEXICON_VERSION} OR lexiconVersion > ${LEXICON_VERSION}`
const PREFIX_RANK = 2
const MAX_TERMS_PER_BATCH = 100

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

/** The terms are nested in batches, since SQLite limits the depth of an expression to 1,000. */
function matchSubstrings(columnName, substrings) {
  const conditions = substrings.map(substring => ({ sql: `instr(${columnName}, ?) > 0`, parameters: [substring] }))
  const batches = splitIntoBatches(conditions, MAX_TERMS_PER_BATCH).map(batch => joinConditions(batch, 'OR'))
  return joinConditions(batches, 'OR')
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

/** With any `rules`, also excludes the recipes that await re-indexing, whose index may lack a food. */
export function excludeViolations(rules) {
  const { groups, words } = getRuleFilter(rules)
  const isStale = {
    sql: rules.length > 0 ? `id IN (SELECT id FROM recipes WHERE ${IS_STALE})` : 'FALSE',
    parameters: [],
  }
  return negateCondition(
    joinConditions([matchSubstrings('foodGroups', groups), matchSubstrings('foodWords', words), isStale], 'OR'),
  )
}

/** Replaces the `foodScan` of a recipe that awaits re-indexing with a current one. */
export async function refreshFoodScan(database, { lexiconVersion, currentVariantId, ...recipe }) {
  if (lexiconVersion === LEXICON_VERSION) return recipe
  const variant = await findVariant(database, currentVariantId)
  return { ...recipe, foodScan: scanRecipeFoods(variant.parsedRecipe) }
}

/** Returns disjoint conditions, best first: the title, the other terms, then words that only start with a typed food. */
function listQueryRanks(query) {
  const prefixWords = parseSearchQuery(query)
  const wholeWords = parseWholeFoodQuery(query)
  const titleMatch = matchQueryWords('titleTerms', wholeWords ?? prefixWords)
  const termMatch = matchQueryWords('terms', wholeWords ?? prefixWords)
  const ranks = [titleMatch, joinConditions([termMatch, negateCondition(titleMatch)], 'AND')]
  if (wholeWords) ranks.push(joinConditions([matchQueryWords('terms', prefixWords), negateCondition(termMatch)], 'AND'))
  return ranks
}

/** The index has this order, so the scan stops at the `limit`-th match. */
async function listNewestIds(database, conditions, limit) {
  const { sql, parameters } = joinConditions(conditions, 'AND')
  const rows = await database.getAll(
    `SELECT id FROM recipes WHERE deletedAt IS NULL AND ${sql} ORDER BY updatedAt DESC, id LIMIT ?`,
    [...parameters, limit],
  )
  return rows.map(row => row.id)
}

/**
 * Returns one page of recipes: title matches first, then the most recently saved.
 * @param {{ query: string, register: ?string, effort: ?string, rules: object[] }} filter A recipe that breaks one of
 *   `rules` is left out.
 */
export async function searchRecipes(database, { query, register, effort, rules }, { limit, offset }) {
  const matches = []
  for (const [rank, queryMatch] of listQueryRanks(query).entries()) {
    if (matches.length === offset + limit) break
    const conditions = [matchColumns({ register, effort }), queryMatch, excludeViolations(rules)]
    const ids = await listNewestIds(database, conditions, offset + limit - matches.length)
    matches.push(...ids.map(id => ({ id, isPrefixMatch: rank === PREFIX_RANK })))
  }
  const page = matches.slice(offset)
  const rows = await database.getAll(
    `SELECT id, title, kind, register, effort, tags, photoId, foodScan, lexiconVersion, currentVariantId, pageIndex
     FROM (SELECT key AS pageIndex, value AS id FROM json_each(?)) CROSS JOIN recipes USING (id) ORDER BY pageIndex`,
    [JSON.stringify(page.map(match => match.id))],
  )
  const recipes = rows.map(({ pageIndex, ...row }) => ({
    ...parseJsonColumns(row, ['tags', 'foodScan']),
    ...page[pageIndex],
  }))
  return Promise.all(recipes.map(recipe => refreshFoodScan(database, recipe)))
}

/** Rebuilds the index of up to `limit` recipes that another lexicon version indexed. Returns their count. */
export async function reindexStaleRecipes(transaction, limit) {
  const rows = await transaction.getAll(`SELECT id, currentVariantId, tags FROM recipes WHERE ${IS_STALE} LIMIT ?`, [
    limit,
  ])
  for (const row of rows) {
    const variant = await findVariant(transaction, row.currentVariantId)
    await updateRow(transaction, 'recipes', row.id, buildRecipeIndex(variant.parsedRecipe, JSON.parse(row.tags)))
  }
  return rows.length
}
