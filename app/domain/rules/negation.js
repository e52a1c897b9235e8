import { addPhrase, createPhraseIndex, matchPhrase, skipHyphen } from '../lexicon/phraseIndex'
import {
  DETERMINER_WORDS,
  NEGATION_CANCEL_PHRASES,
  NEGATION_PHRASES,
  PREPOSITIONS_BY_SWAP_VERB,
  PROSE_NEGATION_PHRASES,
  PROSE_NEGATION_SUFFIXES,
} from './ruleWords'

/** @typedef {{ startIndex: number, endIndex: number }} TokenRange */

const MAX_PHRASE_WORD_COUNT = 3
const LIST_WORDS = new Set([',', '/', 'and', 'or', 'nor'])

function indexPhrases(phrases) {
  const index = createPhraseIndex()
  for (const phrase of phrases) addPhrase(index, phrase, true)
  return index
}

const recipeNegationIndex = indexPhrases(NEGATION_PHRASES)
const proseNegationIndex = indexPhrases([...NEGATION_PHRASES, ...PROSE_NEGATION_PHRASES])
const suffixIndex = indexPhrases(PROSE_NEGATION_SUFFIXES)
const cancelIndex = indexPhrases(NEGATION_CANCEL_PHRASES)

/** Returns the start of the longest phrase of `index` that ends at `endIndex`, or -1. */
function findPhraseBefore(index, tokens, endIndex) {
  for (let startIndex = Math.max(0, endIndex - MAX_PHRASE_WORD_COUNT); startIndex < endIndex; startIndex++) {
    const match = matchPhrase(index, tokens, startIndex)
    if (match && skipHyphen(tokens, match.endIndex) === endIndex) return startIndex
  }
  return -1
}

function followsNegation(index, tokens, startIndex) {
  const phraseIndex = findPhraseBefore(index, tokens, startIndex)
  if (phraseIndex !== -1) return findPhraseBefore(cancelIndex, tokens, phraseIndex) === -1
  return DETERMINER_WORDS.has(tokens[startIndex - 1]?.normalized) && followsNegation(index, tokens, startIndex - 1)
}

function findPreviousWordIndex(tokens, startIndex) {
  let index = startIndex - 1
  while (DETERMINER_WORDS.has(tokens[index]?.normalized)) index--
  return index
}

/** Whether `range` is X in "swap X for Y", "substitute X with Y", "substitute Y for X" or "swap in Y for X". */
function isSwappedOut(tokens, range) {
  const previousIndex = findPreviousWordIndex(tokens, range.startIndex)
  const previousWord = tokens[previousIndex]?.normalized
  if (previousWord !== 'for') {
    return PREPOSITIONS_BY_SWAP_VERB.get(previousWord)?.includes(tokens[range.endIndex]?.normalized) ?? false
  }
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
  return joiner.length > 0 && joiner.every(word => LIST_WORDS.has(word)) ? joiner : null
}

/**
 * Returns the items of the list that `ranges[firstIndex]` starts. A comma may instead end the clause ("no peanuts,
 * tahini and lime do the work"), so items after one count only when "or" closes the list.
 */
function selectListItems(tokens, ranges, firstIndex) {
  let lastIndex = firstIndex
  let hasComma = false
  for (let index = firstIndex + 1; index < ranges.length; index++) {
    const joiner = getListJoiner(tokens, ranges[index - 1], ranges[index])
    if (!joiner) break
    hasComma ||= joiner.includes(',')
    if (!hasComma) lastIndex = index
    else if (joiner.includes('or') || joiner.includes('nor')) return ranges.slice(firstIndex, index + 1)
  }
  return ranges.slice(firstIndex, lastIndex + 1)
}

/** In "instead of peanuts, cashews or almonds", the comma always ends what is replaced. */
function selectNegatedItems(tokens, ranges, firstIndex) {
  const items = selectListItems(tokens, ranges, firstIndex)
  const negationWord = tokens[findPreviousWordIndex(tokens, items[0].startIndex)]?.normalized
  const isReplacement = ['instead', 'place', 'lieu', 'than', 'for', 'not'].includes(negationWord)
  const commaIndex = items.findIndex(item => tokens[item.endIndex]?.text === ',')
  return isReplacement && commaIndex !== -1 ? items.slice(0, commaIndex + 1) : items
}

/**
 * Selects the ranges that the text says are absent or replaced.
 * @param {TokenRange[]} ranges In text order.
 * @param {boolean} isProse Whether the text is conversation rather than a line of a recipe.
 * @returns {TokenRange[]}
 */
export function selectNegatedRanges(tokens, ranges, isProse) {
  const negationIndex = isProse ? proseNegationIndex : recipeNegationIndex
  return ranges.flatMap((range, index) => {
    if (followsNegation(negationIndex, tokens, range.startIndex)) return selectNegatedItems(tokens, ranges, index)
    if (!isProse) return []
    return matchPhrase(suffixIndex, tokens, skipHyphen(tokens, range.endIndex)) || isSwappedOut(tokens, range)
      ? [range]
      : []
  })
}
