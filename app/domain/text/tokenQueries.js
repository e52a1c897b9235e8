import { ABBREVIATIONS } from './textWords'
import { createWordSet } from './wordLists'

const DASHES = createWordSet('- – — ‒')
const SENTENCE_TERMINATORS = createWordSet('. ! ? ;')
const CLOSING_BRACKETS = new Map([
  ['(', ')'],
  ['[', ']'],
])

/** Bounds every search around a token, which keeps parsing linear in the length of a line. */
export const MAX_CONTEXT_TOKENS = 60

/** Returns the normalized text of the token at `index`, or "" outside the array. */
export function getTerm(tokens, index) {
  return index >= 0 && index < tokens.length ? tokens[index].normalized : ''
}

/** Returns the first index at or after `index` whose token is not in the set `terms`. */
export function skipTerms(tokens, index, terms) {
  let endIndex = index
  while (endIndex - index < MAX_CONTEXT_TOKENS && terms.has(getTerm(tokens, endIndex))) endIndex++
  return endIndex
}

/** Returns the index after the token at `index` if that token is `term`, else `index`. */
export function skipTerm(tokens, index, term) {
  return getTerm(tokens, index) === term ? index + 1 : index
}

/** Returns the nearest term before `index` that is not in the set `ignoredTerms`, or "". */
export function getPreviousTerm(tokens, index, ignoredTerms) {
  let previousIndex = index - 1
  while (index - previousIndex < MAX_CONTEXT_TOKENS && ignoredTerms.has(getTerm(tokens, previousIndex))) previousIndex--
  return getTerm(tokens, previousIndex)
}

export function isDash(tokens, index) {
  return DASHES.has(getTerm(tokens, index))
}

/** Whether the token at `index` follows the previous token with no space between them. */
export function isAttached(tokens, index) {
  return index > 0 && index < tokens.length && tokens[index - 1].end === tokens[index].start
}

/** Whether the token at `index` is a hyphen inside a compound, as in "bone-in". */
export function isCompoundHyphen(tokens, index) {
  return getTerm(tokens, index) === '-' && isAttached(tokens, index) && isAttached(tokens, index + 1)
}

export function isCapitalized(token) {
  return token.text[0] !== token.text[0].toLowerCase()
}

/** Returns the index of the bracket that closes the one at `index`, or -1. */
export function findClosingBracket(tokens, index) {
  const opening = getTerm(tokens, index)
  const closing = CLOSING_BRACKETS.get(opening)
  if (!closing) return -1
  const limit = Math.min(tokens.length, index + MAX_CONTEXT_TOKENS)
  let depth = 0
  for (let current = index; current < limit; current++) {
    if (tokens[current].normalized === opening) depth++
    if (tokens[current].normalized === closing && --depth === 0) return current
  }
  return -1
}

/** Whether the token at `index` ends a sentence. The period in "1 tsp. salt" does not. */
export function isSentenceEnd(tokens, index) {
  const { type, normalized: term } = tokens[index]
  if (type !== 'symbol' || !SENTENCE_TERMINATORS.has(term)) return false
  const isAbbreviation = term === '.' && ABBREVIATIONS.has(getTerm(tokens, index - 1))
  return !isAbbreviation || index + 1 === tokens.length || isCapitalized(tokens[index + 1])
}

function collectSentenceTerms(tokens, firstIndex, direction) {
  const terms = []
  for (let index = firstIndex; index >= 0 && index < tokens.length; index += direction) {
    if (terms.length === MAX_CONTEXT_TOKENS || isSentenceEnd(tokens, index)) break
    terms.push(tokens[index].normalized)
  }
  return terms
}

/** Returns the terms of the same sentence before `index`, nearest first. */
export function getTermsBefore(tokens, index) {
  return collectSentenceTerms(tokens, index - 1, -1)
}

/** Returns the terms from `index` to the end of its sentence. */
export function getTermsFrom(tokens, index) {
  return collectSentenceTerms(tokens, index, 1)
}

export function hasLemma(tokens, lemmas) {
  return tokens.some(token => lemmas.has(token.lemma))
}

/** Returns the `count` tokens before `index`, in text order. */
export function getTokensBefore(tokens, index, count) {
  return tokens.slice(Math.max(0, index - count), index)
}

/** Returns the tokens of a range and `count` more on each side. */
export function getTokensAround(tokens, { startIndex, endIndex }, count) {
  return tokens.slice(Math.max(0, startIndex - count), endIndex + count)
}

/** Returns the characters of `text` that a token range covers. */
export function getRangeText({ text, tokens }, { startIndex, endIndex }) {
  return startIndex < endIndex ? text.slice(tokens[startIndex].start, tokens[endIndex - 1].end) : ''
}

/** Sorts token ranges into text order. */
export function compareRanges(first, second) {
  return first.startIndex - second.startIndex
}

export function isInRange({ startIndex, endIndex }, index) {
  return startIndex <= index && index < endIndex
}

/** Splits `tokens` into sentences, without their terminators. */
export function splitSentenceTokens(tokens) {
  const sentences = []
  let startIndex = 0
  tokens.forEach((token, index) => {
    const isBoundary = isSentenceEnd(tokens, index)
    if (isBoundary || index === tokens.length - 1) {
      sentences.push(tokens.slice(startIndex, isBoundary ? index : index + 1))
      startIndex = index + 1
    }
  })
  return sentences.filter(sentence => sentence.length > 0)
}

export function isPlural(token) {
  return token.lemma !== token.normalized
}

export function isInBrackets(tokens, index) {
  return (
    tokens.slice(0, index).findLast(({ normalized }) => normalized === '(' || normalized === ')')?.normalized === '('
  )
}
