import { buildPhraseIndex } from './findPhrases'
import { NEGATED_VERBS, PARTICIPLE } from './grammarWords'
import {
  DESTINATION_PHRASES,
  DETERMINER_WORDS,
  FORM_ADJECTIVES,
  LIST_JOINERS,
  NEGATION_CANCEL_PHRASES,
  NEGATION_PHRASES,
  PREPOSITIONS_BY_SWAP_VERB,
  PROPERTY_NOUNS,
  PROSE_NEGATION_PHRASES,
  PROSE_NEGATION_SUFFIXES,
  REMOVAL_PARTICLES,
  REPLACEMENT_WORDS,
  SEPARABLE_VERBS,
} from './negationWords'
import { matchPhrase, skipHyphen } from './phraseIndex'
import { getTerm, getTokensBefore } from './tokenQueries'

/** @typedef {{ startIndex: number, endIndex: number }} TokenRange */

const MAX_PHRASE_TOKEN_COUNT = 4
const MAX_DETERMINER_COUNT = 4
const MAX_DOUBLE_NEGATION_DISTANCE = 5

const recipeNegationIndex = buildPhraseIndex([[NEGATION_PHRASES]])
const proseNegationIndex = buildPhraseIndex([[NEGATION_PHRASES], [PROSE_NEGATION_PHRASES]])
const suffixIndex = buildPhraseIndex([[PROSE_NEGATION_SUFFIXES]])
const destinationIndex = buildPhraseIndex([[DESTINATION_PHRASES]])
const cancelIndex = buildPhraseIndex([[NEGATION_CANCEL_PHRASES]])

/** Returns the start of the longest phrase of `index` that ends at `endIndex`, or -1. */
function findPhraseBefore(index, tokens, endIndex) {
  for (let startIndex = Math.max(0, endIndex - MAX_PHRASE_TOKEN_COUNT); startIndex < endIndex; startIndex++) {
    const match = matchPhrase(index, tokens, startIndex)
    if (match && skipHyphen(tokens, match.endIndex) === endIndex) return startIndex
  }
  return -1
}

/** Whether the negation at `phraseIndex` is itself negated: "don't skip the nuts", "never serve it without nuts". */
function isCanceled(tokens, phraseIndex) {
  if (findPhraseBefore(cancelIndex, tokens, phraseIndex) !== -1) return true
  if (tokens[phraseIndex].normalized !== 'without') return false
  const clauseStart = getTokensBefore(tokens, phraseIndex, MAX_DOUBLE_NEGATION_DISTANCE).findLast(
    ({ type, normalized }) => type === 'symbol' || NEGATED_VERBS.has(normalized),
  )
  return clauseStart?.type === 'word'
}

function contrastsForms(tokens, phraseIndex) {
  const word = getTerm(tokens, getTerm(tokens, phraseIndex - 1) === ',' ? phraseIndex - 2 : phraseIndex - 1)
  const isContrast = ['not', 'instead', 'rather'].includes(tokens[phraseIndex].normalized)
  return isContrast && (FORM_ADJECTIVES.has(word) || PARTICIPLE.test(word))
}

/** Whether the negating phrase from `phraseIndex` to `endIndex` says that the food after it is absent. */
function deniesFood(tokens, phraseIndex, endIndex) {
  const nextWord = tokens[endIndex].normalized
  if (PROPERTY_NOUNS.includes(tokens[phraseIndex].lemma)) return nextWord !== 'the' && nextWord !== 'your'
  // Before "of", the word is a noun: "a drop of sesame oil".
  return nextWord !== 'of' && !isCanceled(tokens, phraseIndex) && !contrastsForms(tokens, phraseIndex)
}

function followsNegation(index, tokens, startIndex) {
  for (let endIndex = startIndex; endIndex > 0 && startIndex - endIndex <= MAX_DETERMINER_COUNT; endIndex--) {
    const phraseIndex = findPhraseBefore(index, tokens, endIndex)
    if (phraseIndex !== -1) return deniesFood(tokens, phraseIndex, endIndex)
    if (!DETERMINER_WORDS.has(tokens[endIndex - 1].normalized)) break
  }
  return false
}

function findPreviousWordIndex(tokens, startIndex) {
  let index = startIndex - 1
  while (DETERMINER_WORDS.has(tokens[index]?.normalized)) index--
  return index
}

/** Whether `range` is X in "substitute Y for X" or "swap in Y for X". */
function isReplaced(tokens, range) {
  const previousIndex = findPreviousWordIndex(tokens, range.startIndex)
  if (tokens[previousIndex]?.normalized !== 'for') return false
  for (let index = previousIndex - 1; index >= 0 && tokens[index].normalized !== 'for'; index--) {
    const prepositions = PREPOSITIONS_BY_SWAP_VERB.get(tokens[index].normalized)
    if (prepositions) return !prepositions.includes('for') || tokens[index + 1].normalized === 'in'
  }
  return false
}

/** Returns the words that join two list items, or null if anything else stands between them. */
function getListJoiner(tokens, first, second) {
  const words = tokens.slice(first.endIndex, second.startIndex).map(token => token.normalized)
  const joiner = words.filter(word => !DETERMINER_WORDS.has(word))
  return joiner.length > 0 && joiner.every(word => LIST_JOINERS.has(word)) ? joiner : null
}

/**
 * Returns `range` and those of `ranges` that form one list with it: "flour, sugar and the eggs".
 * @param {TokenRange[]} ranges In text order.
 */
export function listCoordinatedRanges(tokens, ranges, range) {
  const isJoinedToNext = index => ranges[index + 1] && getListJoiner(tokens, ranges[index], ranges[index + 1])
  let firstIndex = ranges.indexOf(range)
  let lastIndex = firstIndex
  while (firstIndex > 0 && isJoinedToNext(firstIndex - 1)) firstIndex--
  while (isJoinedToNext(lastIndex)) lastIndex++
  return ranges.slice(firstIndex, lastIndex + 1)
}

function closesList(joiner, nextToken) {
  const endsSentence = nextToken === undefined || nextToken.text === '.'
  return joiner.includes('or') || joiner.includes('nor') || (joiner.includes('and') && endsSentence)
}

/**
 * Returns the items of the list that `ranges[firstIndex]` starts. A comma may instead end the clause ("no peanuts,
 * tahini and lime do the work"), so items after one count only when "or" or the end of the sentence closes the list.
 */
function selectListItems(tokens, ranges, firstIndex) {
  let lastIndex = firstIndex
  let hasComma = false
  for (let index = firstIndex + 1; index < ranges.length; index++) {
    const joiner = getListJoiner(tokens, ranges[index - 1], ranges[index])
    if (!joiner) break
    hasComma ||= joiner.includes(',')
    if (!hasComma) lastIndex = index
    else if (closesList(joiner, tokens[ranges[index].endIndex])) return ranges.slice(firstIndex, index + 1)
  }
  return ranges.slice(firstIndex, lastIndex + 1)
}

/** In "instead of peanuts, cashews or almonds", the comma always ends what is replaced. */
function selectNegatedItems(tokens, ranges, firstIndex) {
  const items = selectListItems(tokens, ranges, firstIndex)
  const negationWord = tokens[findPreviousWordIndex(tokens, items[0].startIndex)]?.normalized
  const isReplacement = REPLACEMENT_WORDS.has(negationWord)
  const commaIndex = items.findIndex(item => tokens[item.endIndex]?.text === ',')
  return isReplacement && commaIndex !== -1 ? items.slice(0, commaIndex + 1) : items
}

/** Selects the list X that `ranges[firstIndex]` starts in "leave X out", "swap X for Y" or "substitute X with Y". */
function selectEnclosedItems(tokens, ranges, firstIndex) {
  const verbIndex = findPreviousWordIndex(tokens, ranges[firstIndex].startIndex)
  const verb = tokens[verbIndex]?.normalized
  if (!SEPARABLE_VERBS.has(verb) && !PREPOSITIONS_BY_SWAP_VERB.has(verb)) return []
  const items = listCoordinatedRanges(tokens, ranges, ranges[firstIndex])
  const { endIndex } = items.at(-1)
  const nextWord = tokens[endIndex]?.normalized
  const isRemoved = REMOVAL_PARTICLES.has(nextWord) && !matchPhrase(destinationIndex, tokens, endIndex)
  const isEnclosed = isRemoved || PREPOSITIONS_BY_SWAP_VERB.get(verb)?.includes(nextWord)
  return isEnclosed && !isCanceled(tokens, verbIndex) ? items : []
}

/** Whether a negating phrase follows `range`, or the item that is paired with it: "peanut and sesame allergies". */
function precedesNegation(tokens, range, nextRange) {
  if (matchPhrase(suffixIndex, tokens, skipHyphen(tokens, range.endIndex))) return true
  const isPaired = tokens[range.endIndex]?.normalized === 'and' && nextRange?.startIndex === range.endIndex + 1
  return isPaired && precedesNegation(tokens, nextRange)
}

/**
 * Selects the ranges that the text says are absent or replaced.
 * @param {TokenRange[]} ranges In text order.
 * @param {boolean} isProse Whether the text is conversation rather than a line of a recipe.
 * @returns {TokenRange[]}
 */
export function selectNegatedRanges(tokens, ranges, isProse) {
  return ranges.flatMap((range, index) => {
    const isConversational = isProse && !matchPhrase(destinationIndex, tokens, range.endIndex)
    const negationIndex = isConversational ? proseNegationIndex : recipeNegationIndex
    if (followsNegation(negationIndex, tokens, range.startIndex)) return selectNegatedItems(tokens, ranges, index)
    if (!isProse) return []
    const isNegated = precedesNegation(tokens, range, ranges[index + 1]) || isReplaced(tokens, range)
    return isNegated ? [range] : selectEnclosedItems(tokens, ranges, index)
  })
}
