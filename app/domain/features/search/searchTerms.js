import { findFoods } from '../../foods/findFoods'
import { getFoodLineage } from '../../foods/foodTable'
import { isOfferedPhrase } from '../../recipe/analysis/parseIngredientLine'
import { listIngredients } from '../../recipe/parts'
import { singularizeWord } from '../../text/inflection'
import { capitalizeText } from '../../text/strings'
import { tokenizeText } from '../../text/tokenizeText'
import { PLURAL_COMPLETIONS, STOP_WORDS } from './searchWords'

// A flag, which is two regional indicators, or one pictograph without its skin tone or variation selector.
const EMOJI = /[\u{1F1E6}-\u{1F1FF}]{2}|(?![°©®™])\p{So}/gu
const URL_HOST = /^https?:\/\/(?:www\.)?([^/?#]+)/i

function listEmoji(text) {
  return text.match(EMOJI) ?? []
}

function isSearchable(token) {
  return token.type !== 'symbol'
}

function getFoodTerm(food) {
  return food.id.replaceAll(' ', '_')
}

/** A food is also indexed under its ancestors, so that "cheese" finds cheddar. */
function listTerms(tokens, foods) {
  return [...tokens.filter(isSearchable).map(token => token.lemma), ...foods.flatMap(getFoodLineage).map(getFoodTerm)]
}

function listTextTerms(text) {
  const tokens = tokenizeText(text)
  const foods = findFoods(tokens).map(match => match.food)
  return [...listTerms(tokens, foods), ...listEmoji(text)]
}

function listIngredientTerms({ name, tokens, phrases, foods }) {
  const foodTokens = phrases.filter(isOfferedPhrase).flatMap(phrase => tokens.slice(phrase.startIndex, phrase.endIndex))
  return listTerms([...tokenizeText(name), ...foodTokens], foods)
}

/**
 * A capital letter marks the start of a term, and a space its end. Each capital is rarer than a space, so SQLite scans
 * for "Leek" about twice as fast as for " leek".
 */
function formatTerm(term) {
  return `${capitalizeText(term)} `
}

function formatTerms(terms) {
  return [...new Set(terms)].map(formatTerm).join('')
}

/** Builds the terms of prose, which is indexed only under its own words. */
export function buildNoteTerms(text) {
  const words = listTerms(tokenizeText(text), []).filter(word => !STOP_WORDS.has(word))
  return formatTerms([...words, ...listEmoji(text)])
}

function buildSourceTerms({ sourceName, sourceUrl, authorNotes }) {
  return buildNoteTerms([sourceName, URL_HOST.exec(sourceUrl ?? '')?.[1], authorNotes].filter(Boolean).join('\n'))
}

/**
 * Builds the strings that `parseSearchQuery`'s substrings are matched against.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @param {string[]} tags
 * @returns {{ titleTerms: string, terms: string, sourceTerms: string }} `terms` covers the title, every food of the
 *   ingredients and `tags`. `sourceTerms` covers the source's name, its site and the author's notes.
 */
export function buildSearchTerms(recipe, tags) {
  const titleTerms = listTextTerms(recipe.title)
  const otherTerms = [...listIngredients(recipe).flatMap(listIngredientTerms), ...tags.flatMap(listTextTerms)]
  return {
    titleTerms: formatTerms(titleTerms),
    terms: formatTerms([...titleTerms, ...otherTerms]),
    sourceTerms: buildSourceTerms(recipe),
  }
}

/** Returns the singular of each plural that `prefix` may be the start of. */
function listCompletedSingulars(prefix) {
  return PLURAL_COMPLETIONS.map(suffix => singularizeWord(prefix + suffix))
}

function listWordAlternatives({ normalized, lemma }, food, isComplete) {
  const singulars = isComplete ? [lemma] : [lemma, ...listCompletedSingulars(normalized)]
  const wholeTerms = food ? [...singulars, getFoodTerm(food)] : singulars
  // A food name that is typed in full is no prefix: "pea soup" must not find peanut soup.
  const typedSubstring = food && isComplete ? formatTerm(normalized) : capitalizeText(normalized)
  const otherSubstrings = wholeTerms
    .filter(Boolean)
    .map(formatTerm)
    .filter(term => !term.startsWith(typedSubstring))
  return [typedSubstring, ...new Set(otherSubstrings)]
}

/**
 * Returns one list of alternative substrings for each word or emoji of `query`. A recipe matches when its terms
 * contain an alternative of every word. A query with no word gives an empty list. No substring has a GLOB wildcard.
 * @returns {string[][]}
 */
export function parseSearchQuery(query) {
  const tokens = tokenizeText(query)
  const foodByToken = new Map(
    findFoods(tokens).flatMap(({ food, startIndex, endIndex }) =>
      tokens.slice(startIndex, endIndex).map(token => [token, food]),
    ),
  )
  const words = tokens.filter(isSearchable)
  const keywords = words.filter(token => !STOP_WORDS.has(token.lemma))
  const wordAlternatives = (keywords.length > 0 ? keywords : words).map(token =>
    listWordAlternatives(token, foodByToken.get(token), token.end < query.length),
  )
  return [...wordAlternatives, ...listEmoji(query).map(emoji => [formatTerm(emoji)])]
}

/**
 * If `query` ends in a food's whole name, returns it as parseSearchQuery does, but without the longer words that start
 * with that name: "pea" without pears. Otherwise returns null.
 */
export function parseWholeFoodQuery(query) {
  const tokens = tokenizeText(query)
  const endsInFood = findFoods(tokens).at(-1)?.endIndex === tokens.length && tokens.at(-1).end === query.length
  return endsInFood ? parseSearchQuery(`${query} `) : null
}
