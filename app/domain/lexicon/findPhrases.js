import { addPhrase, createPhraseIndex, matchPhrase } from './phraseIndex'

/** @param {[string[], any][]} entries Lists of phrases, each with the value that its matches carry. */
export function buildPhraseIndex(entries) {
  const index = createPhraseIndex()
  for (const [phrases, value = true] of entries) {
    for (const phrase of phrases) addPhrase(index, phrase, value)
  }
  return index
}

/**
 * Finds every phrase of `index` in `tokens`, longest first. Matches are in order and never overlap.
 * @returns {{ value: any, startIndex: number, endIndex: number }[]}
 */
export function findPhrases(index, tokens) {
  const matches = []
  let startIndex = 0
  while (startIndex < tokens.length) {
    const match = matchPhrase(index, tokens, startIndex)
    if (match) matches.push({ value: match.value, startIndex, endIndex: match.endIndex })
    startIndex = match ? match.endIndex : startIndex + 1
  }
  return matches
}
