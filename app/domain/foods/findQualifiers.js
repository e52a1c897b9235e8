import { buildPhraseIndex } from '../text/findPhrases'
import { matchPhrase, skipHyphen } from '../text/phraseIndex'
import { matchSubjectTerm, parseSubject } from './parseSubject'
import { NON_CLAIM_WORDS, QUALIFIER_BOUNDARIES, QUALIFIER_JOINERS, SUBJECT_BY_QUALIFIER } from './subjectWords'

/**
 * A claim such as "vegan" or "gluten-free", or a run of them, with the foods that it excludes.
 * @typedef {{ startIndex: number, endIndex: number, foodIds: string[] }} Qualifier
 */

/** The longest "X" of "X-free" with its hyphens, in tokens: "tree-nut-". */
const MAX_CLAIM_TOKEN_COUNT = 4

const qualifierIndex = buildPhraseIndex(
  Object.entries(SUBJECT_BY_QUALIFIER).map(([phrase, subject]) => [[phrase], subject]),
)

/** Finds the subject that ends directly before `endIndex`, with or without a hyphen. */
function matchTermBefore(tokens, endIndex, foodMatches) {
  for (let startIndex = Math.max(0, endIndex - MAX_CLAIM_TOKEN_COUNT); startIndex < endIndex; startIndex++) {
    const term = matchSubjectTerm(tokens, startIndex, foodMatches)
    if (term && skipHyphen(tokens, term.endIndex) === endIndex) return { startIndex, foodIds: term.foodIds }
  }
  // A word outside the lexicon excludes nothing, but must not count as present.
  const isHyphenated = skipHyphen(tokens, endIndex - 1) === endIndex
  return isHyphenated ? { startIndex: endIndex - 2, foodIds: [] } : null
}

/** Matches "dairy-free", and "egg- and dairy-free", whose last word is at `freeIndex`. */
function matchFreeClaim(tokens, freeIndex, foodMatches) {
  if (NON_CLAIM_WORDS.has(tokens[skipHyphen(tokens, freeIndex + 1)]?.normalized)) return null
  const term = matchTermBefore(tokens, freeIndex, foodMatches)
  if (!term) return null
  const andIndex = term.startIndex - 1
  // Without the hyphen, as in "eggs and dairy-free milk", the first word is an ingredient. Gluten never is.
  const isSharedClaim =
    QUALIFIER_JOINERS.has(tokens[andIndex]?.normalized) && ['-', 'gluten'].includes(tokens[andIndex - 1]?.normalized)
  const firstTerm = isSharedClaim ? matchTermBefore(tokens, andIndex, foodMatches) : null
  const foodIds = firstTerm ? [...firstTerm.foodIds, ...term.foodIds] : term.foodIds
  return { startIndex: (firstTerm ?? term).startIndex, endIndex: freeIndex + 1, foodIds }
}

function matchQualifier(tokens, tokenIndex, foodMatches) {
  const word = tokens[tokenIndex].normalized
  if (word === 'free') return matchFreeClaim(tokens, tokenIndex, foodMatches)
  if (!qualifierIndex.values.has(word) && !qualifierIndex.prefixes.has(word)) return null
  const match = matchPhrase(qualifierIndex, tokens, tokenIndex)
  return match && { startIndex: tokenIndex, endIndex: match.endIndex, foodIds: parseSubject(match.value).foodIds }
}

/**
 * Whether the claim is denied ("non-vegan") or is one of two choices ("regular or gluten-free flour").
 * @param {{ endIndex: number }[]} ranges The line's foods and its earlier qualifiers.
 */
function isNegatedOrOptional(tokens, { startIndex }, ranges) {
  const previousIndex = skipHyphen(tokens, startIndex - 1) === startIndex ? startIndex - 2 : startIndex - 1
  const previousWord = tokens[previousIndex]?.normalized
  if (previousWord !== 'or' && previousWord !== '/') return previousWord === 'non' || previousWord === 'not'
  return tokens[previousIndex - 1]?.type === 'word' && !ranges.some(range => range.endIndex === previousIndex)
}

/** Appends `qualifier`, or merges it into the previous one if they form a run: "vegan, nut-free and soy-free". */
function appendQualifier(qualifiers, tokens, qualifier) {
  const previous = qualifiers[qualifiers.length - 1]
  const joinerCount = previous && QUALIFIER_JOINERS.has(tokens[previous.endIndex].normalized) ? 1 : 0
  if (previous && previous.endIndex + joinerCount === qualifier.startIndex) {
    previous.endIndex = qualifier.endIndex
    previous.foodIds = [...new Set([...previous.foodIds, ...qualifier.foodIds])]
  } else {
    qualifiers.push(qualifier)
  }
}

/** @returns {Qualifier[]} */
export function findQualifiers(tokens, foodMatches) {
  const qualifiers = []
  for (let index = 0; index < tokens.length; index++) {
    const qualifier = tokens[index].type === 'word' && matchQualifier(tokens, index, foodMatches)
    if (!qualifier) continue
    if (isNegatedOrOptional(tokens, qualifier, foodMatches.concat(qualifiers))) qualifier.foodIds = []
    appendQualifier(qualifiers, tokens, qualifier)
    index = qualifier.endIndex - 1
  }
  return qualifiers
}

function isBoundary(token) {
  return QUALIFIER_BOUNDARIES.has(token.normalized)
}

/** Returns the first food after `qualifier` and those joined to it, as in "vegan chocolate chip cookies". */
function selectFollowingMatches(tokens, matches, qualifier, maxGapWordCount) {
  const followingMatches = matches.filter(match => match.startIndex >= qualifier.endIndex)
  if (followingMatches.length === 0) return []
  const gap = tokens.slice(qualifier.endIndex, followingMatches[0].startIndex)
  if (gap.some(isBoundary) || gap.filter(token => token.type === 'word').length > maxGapWordCount) return []
  const detachedIndex = followingMatches.findIndex(
    (match, index) => index > 0 && skipHyphen(tokens, followingMatches[index - 1].endIndex) !== match.startIndex,
  )
  return detachedIndex === -1 ? followingMatches : followingMatches.slice(0, detachedIndex)
}

/** Returns the food before a claim that stands alone: "pasta (gluten-free)", but not "(gluten-free if needed)". */
function findPrecedingMatch(tokens, matches, { startIndex, endIndex }) {
  const isOpened = ['(', ','].includes(tokens[startIndex - 1]?.text)
  const isClosed = endIndex === tokens.length || tokens[endIndex].text === ')'
  return isOpened && isClosed ? matches.find(match => match.endIndex === startIndex - 1) : undefined
}

/**
 * Returns `matches`, with `excludedIds` on each one that a qualifier describes.
 * @param {number} maxGapWordCount How many other words may stand between a qualifier and its food.
 */
export function applyQualifiers(tokens, matches, qualifiers, maxGapWordCount) {
  if (qualifiers.length === 0) return matches
  const excludedIdsByMatch = new Map()
  for (const qualifier of qualifiers.filter(({ foodIds }) => foodIds.length > 0)) {
    const precedingMatch = findPrecedingMatch(tokens, matches, qualifier)
    const targets = precedingMatch
      ? [precedingMatch]
      : selectFollowingMatches(tokens, matches, qualifier, maxGapWordCount)
    for (const match of targets) {
      excludedIdsByMatch.set(match, [...new Set([...(excludedIdsByMatch.get(match) ?? []), ...qualifier.foodIds])])
    }
  }
  return matches.map(match =>
    excludedIdsByMatch.has(match) ? { ...match, excludedIds: excludedIdsByMatch.get(match) } : match,
  )
}
