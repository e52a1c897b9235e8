import { createWordSet } from './wordLists'

const HYPHENS = createWordSet('- –')

// Shorter words that end in "s" are no plurals: "is", "has".
const MIN_PLURAL_LENGTH = 4

/** @returns {{ values: Map<string, any>, prefixes: Set<string> }} An empty index for `addPhrase` and `matchPhrase`. */
export function createPhraseIndex() {
  return { values: new Map(), prefixes: new Set() }
}

/** `phrase` is lower-case words without accents, separated by single spaces. Write it in the singular. */
export function addPhrase(index, phrase, value) {
  index.values.set(phrase, value)
  for (let offset = phrase.indexOf(' '); offset !== -1; offset = phrase.indexOf(' ', offset + 1)) {
    index.prefixes.add(phrase.slice(0, offset))
  }
}

/** Returns `tokenIndex`, or the index after it if that token is a hyphen attached to the previous word. */
export function skipHyphen(tokens, tokenIndex) {
  const token = tokens[tokenIndex]
  const isJoiningHyphen = token && HYPHENS.has(token.normalized) && tokens[tokenIndex - 1]?.end === token.start
  return isJoiningHyphen ? tokenIndex + 1 : tokenIndex
}

function selectLongerMatch(first, second) {
  return second && (!first || second.endIndex > first.endIndex) ? second : first
}

function extendMatch(index, tokens, tokenIndex, phrase) {
  if (index.prefixes.has(phrase)) {
    const longerMatch = matchWordForms(index, tokens, skipHyphen(tokens, tokenIndex + 1), `${phrase} `)
    if (longerMatch) return longerMatch
  }
  const value = index.values.get(phrase)
  return value === undefined ? null : { value, phrase, endIndex: tokenIndex + 1 }
}

function matchWordForms(index, tokens, tokenIndex, prefix) {
  const token = tokens[tokenIndex]
  if (!token) return null
  const word = token.text === '&' ? 'and' : token.normalized
  let match = extendMatch(index, tokens, tokenIndex, prefix + word)
  if (token.lemma !== word) {
    match = selectLongerMatch(match, extendMatch(index, tokens, tokenIndex, prefix + token.lemma))
  }
  // English inflection rules give the wrong lemma for many loanwords: "quiches", "rotis".
  if (word[word.length - 1] === 's' && word.length >= MIN_PLURAL_LENGTH && word.slice(0, -1) !== token.lemma) {
    match = selectLongerMatch(match, extendMatch(index, tokens, tokenIndex, prefix + word.slice(0, -1)))
  }
  return match
}

/**
 * Finds the longest indexed phrase that starts at `tokenIndex`. Any word may be plural, and hyphens count as spaces.
 * @returns {{ value: any, phrase: string, endIndex: number } | null}
 */
export function matchPhrase(index, tokens, tokenIndex) {
  const token = tokens[tokenIndex]
  if (!token) return null
  // Most words have one form and start no phrase.
  const word = token.normalized
  const canStart = token.hasOtherForm || index.values.has(word) || index.prefixes.has(word)
  return canStart ? matchWordForms(index, tokens, tokenIndex, '') : null
}
