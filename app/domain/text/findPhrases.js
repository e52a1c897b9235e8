import { addPhrase, createPhraseIndex, matchPhrase } from './phraseIndex'
import { splitList } from './wordLists'

/** @param {[string[], any][]} entries Lists of phrases, each with the value that its matches carry. */
export function buildPhraseIndex(entries) {
  const index = createPhraseIndex()
  for (const [phrases, value = true] of entries) {
    for (const phrase of phrases) addPhrase(index, phrase, value)
  }
  return index
}

/**
 * Indexes comma-separated phrases by the key that lists them.
 * @param {Record<string, string>} phrasesByKey
 * @param {string[]} [maskingPhrases] Longer phrases that suppress a match of the ones inside them.
 */
export function buildKeyIndex(phrasesByKey, maskingPhrases = []) {
  const entries = Object.entries(phrasesByKey).map(([key, phrases]) => [splitList(phrases), key])
  return buildPhraseIndex([...entries, [maskingPhrases, null]])
}

/**
 * Finds every phrase of `index` in `tokens`, longest first. Matches are in order and never overlap. A phrase whose
 * value is null consumes its tokens and gives no match.
 * @returns {{ value: any, startIndex: number, endIndex: number }[]}
 */
export function findPhrases(index, tokens) {
  const matches = []
  let startIndex = 0
  while (startIndex < tokens.length) {
    const match = matchPhrase(index, tokens, startIndex)
    if (match && match.value !== null) matches.push({ value: match.value, startIndex, endIndex: match.endIndex })
    startIndex = match ? match.endIndex : startIndex + 1
  }
  return matches
}

/** Returns the token index at which the first phrase of `index` starts, or -1. */
export function findPhraseStart(index, tokens) {
  return findPhrases(index, tokens)[0]?.startIndex ?? -1
}

export function hasPhrase(index, tokens) {
  return findPhraseStart(index, tokens) !== -1
}
