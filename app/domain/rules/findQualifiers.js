import { addPhrase, createPhraseIndex, matchPhrase, skipHyphen } from '../lexicon/phraseIndex'
import { matchSubjectTerm, parseSubject } from './parseSubject'
import { NON_CLAIM_WORDS, QUALIFIER_BOUNDARY_WORDS, SUBJECT_BY_QUALIFIER } from './ruleWords'

/**
 * A claim such as "vegan" or "gluten-free", with the foods that it excludes.
 * @typedef {{ startIndex: number, endIndex: number, foodIds: string[] }} Qualifier
 */

/** The longest "X" of "X-free" with its hyphens, in tokens: "tree-nut-". */
const MAX_CLAIM_TOKEN_COUNT = 4
const CLAUSE_SYMBOLS = new Set([',', ';', '.', '(', '/', '!', '?', '&', '+', '—'])

const qualifierIndex = createPhraseIndex()
for (const [phrase, subject] of Object.entries(SUBJECT_BY_QUALIFIER)) addPhrase(qualifierIndex, phrase, subject)
const FIRST_WORDS = new Set(Object.keys(SUBJECT_BY_QUALIFIER).map(phrase => phrase.split(' ')[0]))

/** Finds the subject that ends directly before `endIndex`, with or without a hyphen. */
function matchTermBefore(tokens, endIndex, foodMatches) {
  for (let startIndex = Math.max(0, endIndex - MAX_CLAIM_TOKEN_COUNT); startIndex < endIndex; startIndex++) {
    const term = matchSubjectTerm(tokens, startIndex, foodMatches)
    if (term && skipHyphen(tokens, term.endIndex) === endIndex) return { startIndex, foodIds: term.foodIds }
  }
  return null
}

/** Matches "dairy-free", and "egg- and dairy-free", whose last word is at `freeIndex`. */
function matchFreeClaim(tokens, freeIndex, foodMatches) {
  if (NON_CLAIM_WORDS.has(tokens[skipHyphen(tokens, freeIndex + 1)]?.normalized)) return null
  const term = matchTermBefore(tokens, freeIndex, foodMatches)
  if (!term) return null
  const andIndex = term.startIndex - 1
  const hasSuspendedHyphen = tokens[andIndex]?.normalized === 'and' && skipHyphen(tokens, andIndex - 1) === andIndex
  const firstTerm = hasSuspendedHyphen ? matchTermBefore(tokens, andIndex, foodMatches) : null
  const foodIds = firstTerm ? [...firstTerm.foodIds, ...term.foodIds] : term.foodIds
  return { startIndex: (firstTerm ?? term).startIndex, endIndex: freeIndex + 1, foodIds }
}

function matchAdjective(tokens, startIndex) {
  const match = matchPhrase(qualifierIndex, tokens, startIndex)
  return match && { startIndex, endIndex: match.endIndex, foodIds: parseSubject(match.value).foodIds }
}

/** Whether the claim is denied ("non-vegan") or is one of two choices ("regular or gluten-free flour"). */
function isWithdrawn(tokens, { startIndex }, foodMatches) {
  const previousIndex = skipHyphen(tokens, startIndex - 1) === startIndex ? startIndex - 2 : startIndex - 1
  const previousWord = tokens[previousIndex]?.normalized
  if (previousWord === 'or') return !foodMatches.some(match => match.endIndex <= previousIndex)
  return previousWord === 'non' || previousWord === 'not'
}

/** @returns {Qualifier[]} */
export function findQualifiers(tokens, foodMatches) {
  const qualifiers = []
  for (let index = 0; index < tokens.length; index++) {
    const word = tokens[index].normalized
    if (word !== 'free' && !FIRST_WORDS.has(word)) continue
    const qualifier = word === 'free' ? matchFreeClaim(tokens, index, foodMatches) : matchAdjective(tokens, index)
    if (qualifier)
      qualifiers.push(isWithdrawn(tokens, qualifier, foodMatches) ? { ...qualifier, foodIds: [] } : qualifier)
  }
  return qualifiers
}

function isBoundary(token) {
  return CLAUSE_SYMBOLS.has(token.text) || QUALIFIER_BOUNDARY_WORDS.has(token.normalized)
}

/** Returns the index after the run of qualifiers that includes `qualifier`: "vegan, nut-free and soy-free". */
function findRunEnd(tokens, qualifiers, qualifier) {
  const { endIndex } = qualifier
  const nextIndex = [',', 'and', '&'].includes(tokens[endIndex]?.normalized) ? endIndex + 1 : endIndex
  const nextQualifier = qualifiers.find(other => other.startIndex === nextIndex)
  return nextQualifier ? findRunEnd(tokens, qualifiers, nextQualifier) : endIndex
}

/** Returns the first food after `startIndex` and those joined to it: "vegan | chocolate chip cookies". */
function selectFollowingMatches(tokens, matches, startIndex, maxGapWordCount) {
  const followingMatches = matches.filter(match => match.startIndex >= startIndex)
  if (followingMatches.length === 0) return []
  const gap = tokens.slice(startIndex, followingMatches[0].startIndex)
  if (gap.some(isBoundary) || gap.filter(token => token.type === 'word').length > maxGapWordCount) return []
  const detachedIndex = followingMatches.findIndex(
    (match, index) => index > 0 && skipHyphen(tokens, followingMatches[index - 1].endIndex) !== match.startIndex,
  )
  return detachedIndex === -1 ? followingMatches : followingMatches.slice(0, detachedIndex)
}

/** Returns the food before a claim that stands alone: "pasta (gluten-free)", but not "(gluten-free if needed)". */
function selectPrecedingMatches(tokens, matches, startIndex, endIndex) {
  const isOpened = ['(', ','].includes(tokens[startIndex - 1]?.text)
  const isClosed = endIndex === tokens.length || tokens[endIndex].text === ')'
  return isOpened && isClosed ? matches.filter(match => match.endIndex === startIndex - 1) : []
}

/**
 * Lists the foods that `qualifiers` exclude from `match`, one of `matches`.
 * @param {number} maxGapWordCount How many other words may stand between a qualifier and its food.
 */
export function listExcludedIds({ tokens, qualifiers, matches, match, maxGapWordCount }) {
  return qualifiers.flatMap(qualifier => {
    const endIndex = findRunEnd(tokens, qualifiers, qualifier)
    const precedingMatches = selectPrecedingMatches(tokens, matches, qualifier.startIndex, endIndex)
    const qualifiedMatches =
      precedingMatches.length > 0
        ? precedingMatches
        : selectFollowingMatches(tokens, matches, endIndex, maxGapWordCount)
    return qualifiedMatches.includes(match) ? qualifier.foodIds : []
  })
}
