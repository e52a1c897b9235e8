import { parseSearchQuery, parseWholeFoodQuery } from '../domain/features/search/searchTerms'
import {
  listCandidatePatterns,
  listCorrectableTokens,
  listCorrectedQueries,
} from '../domain/features/search/spellingCorrections'
import { COURSES } from '../domain/features/tags/courses'
import { capitalizeText } from '../domain/text/strings'
import { joinConditions, matchColumns, matchPatterns, matchSubstrings } from './conditions'
import { excludeFoodGroups, excludeFoodWords, selectRecipeSummaries } from './libraryRepository'

/**
 * A LibraryFilter with `rules` in place of `hidesViolations`, and a key of ORDERINGS as `sort`.
 * @typedef {import('../domain/features/library/libraryFilter').LibraryFilter & { rules: object[], sort: string }} Search
 */

const COOK_SUMMARY_JOIN = `LEFT JOIN (
  SELECT recipeId, count(*) AS cookCount, max(date) AS lastDate FROM cookLog GROUP BY recipeId
) ON recipeId = id`

/** Ties go to the most recently saved. That is the order of the index, so `newest` alone needs no sorting. */
const ORDERINGS = {
  newest: { keys: [] },
  title: { keys: ['sortTitle'] },
  time: { keys: ['minutes NULLS LAST'] },
  rating: { keys: ['rating DESC', 'isFavorite DESC'] },
  mostCooked: { join: COOK_SUMMARY_JOIN, keys: ['cookCount DESC', 'lastDate DESC'] },
  // A recipe that was never cooked follows the forgotten ones, and precedes those of the last 30 days.
  notCookedLately: { join: COOK_SUMMARY_JOIN, keys: ["coalesce(lastDate, (SELECT date('now', '-30 days')))"] },
}

/** Best first: the title, ingredients and tags, notes and source, then words that only start with a typed food. */
const MATCH_TYPES = ['title', 'content', 'notes', 'prefix']
const TERM_COLUMNS = ['terms', 'noteTerms', 'sourceTerms']
const NO_LIMIT = -1

function matchQueryWords(columnNames, queryWords) {
  const conditions = queryWords.map(alternatives =>
    matchPatterns(
      columnNames,
      alternatives.map(substring => `*${substring}*`),
    ),
  )
  // SQLite stops at the first word that a row lacks, so the cheapest words go first.
  conditions.sort((first, second) => first.parameters.length - second.parameters.length)
  return joinConditions(conditions, 'AND')
}

/**
 * Returns the condition for any match of `query`, and an expression for its index in MATCH_TYPES. Ranking in the same
 * scan is cheaper than a scan for each type, since reading the index takes most of the time.
 */
function buildQueryMatch(query) {
  const prefixWords = parseSearchQuery(query)
  const words = parseWholeFoodQuery(query) ?? prefixWords
  const ranks = [['titleTerms'], ['terms'], TERM_COLUMNS].map(columnNames => matchQueryWords(columnNames, words))
  const cases = ranks.map(({ sql }, index) => `WHEN ${sql} THEN ${index}`)
  return {
    hasWords: words.length > 0,
    condition: matchQueryWords(TERM_COLUMNS, prefixWords),
    rank: {
      sql: `CASE ${cases.join(' ')} ELSE ${ranks.length} END`,
      parameters: ranks.flatMap(rank => rank.parameters),
    },
  }
}

/** `tags` is a JSON array, so a quoted tag matches only a whole one. */
function matchAnyTag(tags) {
  return matchSubstrings(
    'tags',
    tags.map(tag => JSON.stringify(tag)),
  )
}

function matchCourse({ tags, kind }) {
  return kind ? joinConditions([matchColumns({ kind }), matchAnyTag(tags)], 'OR') : matchAnyTag(tags)
}

function listFilterConditions({ register, effort, isFavorite, maxMinutes, course, collectionId, tag }) {
  return [
    matchColumns({ register, effort, isFavorite }),
    maxMinutes && { sql: 'minutes <= ?', parameters: [maxMinutes] },
    collectionId && {
      sql: 'id IN (SELECT recipeId FROM collectionRecipes WHERE collectionId = ?)',
      parameters: [collectionId],
    },
    tag && matchAnyTag([tag]),
    course && matchCourse(COURSES[course]),
  ].filter(Boolean)
}

function buildCandidateQuery(search) {
  const { join = '', keys } = ORDERINGS[search.sort]
  const { hasWords, condition, rank } = buildQueryMatch(search.query)
  const { sql, parameters } = joinConditions(
    [...listFilterConditions(search), condition, excludeFoodGroups(search.rules)],
    'AND',
  )
  return {
    sql: `SELECT id, ${rank.sql} AS matchRank FROM recipes INDEXED BY recipesForLibrary ${join}
      WHERE deletedAt IS NULL AND ${sql}
      ORDER BY ${[...(hasWords ? ['matchRank'] : []), ...keys, 'updatedAt DESC', 'id']}`,
    parameters: [...rank.parameters, ...parameters],
  }
}

/** Tests `condition` after the sort, so only until a page is full. The inner LIMIT keeps SQLite from reordering them. */
function filterSortedQuery(query, condition) {
  return {
    sql: `SELECT * FROM (${query.sql} LIMIT ${NO_LIMIT}) AS candidates
      WHERE (SELECT ${condition.sql} FROM recipes WHERE id = candidates.id)`,
    parameters: [...query.parameters, ...condition.parameters],
  }
}

function buildMatchQuery(search, { limit = NO_LIMIT, offset = 0 } = {}) {
  const candidateQuery = buildCandidateQuery(search)
  const wordCondition = excludeFoodWords(search.rules)
  const { sql, parameters } =
    wordCondition.parameters.length > 0 ? filterSortedQuery(candidateQuery, wordCondition) : candidateQuery
  return { sql: `${sql} LIMIT ? OFFSET ?`, parameters: [...parameters, limit, offset] }
}

function toMatch({ matchRank, ...row }) {
  return { ...row, matchType: MATCH_TYPES[matchRank] }
}

/**
 * Returns recipe ids by match type, and within each in the order of `sort`.
 * @param {Search} search
 * @param {{ limit?: number, offset?: number }} [page]
 */
export async function listMatchingIds(database, search, page) {
  const { sql, parameters } = buildMatchQuery(search, page)
  // One JSON text crosses into JavaScript several times faster than a row for each recipe.
  const { ids } = await database.getFirst(`SELECT json_group_array(id) AS ids FROM (${sql})`, parameters)
  return JSON.parse(ids)
}

/** Returns one `page` of recipe summaries in the order of listMatchingIds, each with its `matchType`. */
export async function searchRecipes(database, search, page) {
  const recipes = await selectRecipeSummaries(database, buildMatchQuery(search, page))
  return recipes.map(toMatch)
}

async function listVocabularyTerms(database, patterns, limit = NO_LIMIT) {
  const { sql, parameters } = matchPatterns(['term'], patterns)
  const { terms } = await database.getFirst(
    `SELECT json_group_array(term) AS terms FROM (SELECT term FROM vocabulary WHERE ${sql} LIMIT ?)`,
    [...parameters, limit],
  )
  return JSON.parse(terms)
}

/** If exactly one word of `query` starts no indexed term, lists the queries that correct it, the likeliest first. */
export async function listQueryCorrections(database, query) {
  const unknownTokens = []
  for (const token of listCorrectableTokens(query)) {
    const patterns = [`${capitalizeText(token.normalized)}*`, capitalizeText(token.lemma)]
    if ((await listVocabularyTerms(database, patterns, 1)).length === 0) unknownTokens.push(token)
  }
  if (unknownTokens.length !== 1) return []
  const [token] = unknownTokens
  return listCorrectedQueries(query, token, await listVocabularyTerms(database, listCandidatePatterns(token)))
}
