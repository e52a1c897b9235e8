import { parseSearchQuery, parseWholeFoodQuery } from '../domain/features/search/searchTerms'
import {
  listCandidatePatterns,
  listCorrectableTokens,
  listCorrectedQueries,
} from '../domain/features/search/spellingCorrections'
import { COURSES } from '../domain/features/tags/courses'
import { capitalizeText } from '../domain/text/strings'
import { joinConditions, matchColumns, matchPatterns, matchSubstrings, negateCondition } from './conditions'
import { excludeViolations, listRecipeSummaries } from './libraryRepository'

/**
 * A LibraryFilter with `rules` in place of `hidesViolations`, and a key of ORDERINGS as `sort`.
 * @typedef {import('../domain/features/library/libraryFilter').LibraryFilter & { rules: object[], sort: string }} Search
 */

const COOK_SUMMARY_JOIN = `LEFT JOIN (
  SELECT recipeId, count(*) AS cookCount, max(date) AS lastDate FROM cookLog GROUP BY recipeId
) ON recipeId = id`

/** Ties go to the most recently saved. That is the order of the index, so `newest` stops at the last row of the page. */
const ORDERINGS = {
  newest: { keys: [] },
  title: { keys: ['sortTitle'] },
  time: { keys: ['minutes NULLS LAST'] },
  rating: { keys: ['rating DESC', 'isFavorite DESC'] },
  mostCooked: { join: COOK_SUMMARY_JOIN, keys: ['cookCount DESC', 'lastDate DESC'] },
  // A recipe that was never cooked follows the forgotten ones, and precedes those of the last 30 days.
  notCookedLately: { join: COOK_SUMMARY_JOIN, keys: ["coalesce(lastDate, (SELECT date('now', '-30 days')))"] },
}

const NO_LIMIT = -1

function matchQueryWords(columnNames, queryWords, operator = 'AND') {
  const conditions = queryWords.map(alternatives =>
    matchPatterns(
      columnNames,
      alternatives.map(substring => `*${substring}*`),
    ),
  )
  // SQLite stops at the first word that decides a row, so the cheapest words go first.
  conditions.sort((first, second) => first.parameters.length - second.parameters.length)
  return joinConditions(conditions, operator)
}

/**
 * Returns disjoint conditions by match type, best first: the title, ingredients and tags, notes and source, then words
 * that only start with a typed food.
 */
function listQueryRanks(query) {
  const prefixWords = parseSearchQuery(query)
  if (prefixWords.length === 0) return { title: [] }
  const wholeWords = parseWholeFoodQuery(query)
  const words = wholeWords ?? prefixWords
  const titleMatch = matchQueryWords(['titleTerms'], words)
  const termMatch = matchQueryWords(['terms'], words)
  const anyMatch = matchQueryWords(['noteTerms', 'terms', 'sourceTerms'], words)
  return {
    title: [titleMatch],
    content: [termMatch, negateCondition(titleMatch)],
    // The first condition follows from the others. It spares most rows a second scan of their terms.
    notes: [matchQueryWords(['noteTerms', 'sourceTerms'], words, 'OR'), anyMatch, negateCondition(termMatch)],
    ...(wholeWords && { prefix: [matchQueryWords(['terms'], prefixWords), negateCondition(anyMatch)] }),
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

/**
 * @param {Search} search
 * @returns {Promise<{ id: string, matchType: string }[]>} By match type, and within each in the order of `sort`.
 */
export async function listMatches(database, search, limit = Infinity) {
  const { join = '', keys } = ORDERINGS[search.sort]
  const filterConditions = listFilterConditions(search)
  const ruleCondition = excludeViolations(search.rules)
  let matches = []
  for (const [matchType, queryConditions] of Object.entries(listQueryRanks(search.query))) {
    if (matches.length === limit) break
    const { sql, parameters } = joinConditions([...filterConditions, ...queryConditions, ruleCondition], 'AND')
    const rows = await database.getAll(
      `SELECT id FROM recipes INDEXED BY recipesForLibrary ${join} WHERE deletedAt IS NULL AND ${sql}
       ORDER BY ${[...keys, 'updatedAt DESC', 'id']} LIMIT ?`,
      [...parameters, limit === Infinity ? NO_LIMIT : limit - matches.length],
    )
    matches = matches.concat(rows.map(({ id }) => ({ id, matchType })))
  }
  return matches
}

/** Returns one page of recipe summaries, each with its `matchType`. */
export async function searchRecipes(database, search, { limit, offset }) {
  const matches = await listMatches(database, search, offset + limit)
  return listRecipeSummaries(database, matches.slice(offset))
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
