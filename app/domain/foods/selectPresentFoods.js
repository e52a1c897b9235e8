import { selectNegatedRanges } from '../text/negation'
import { applyQualifiers, findQualifiers } from './findQualifiers'

const MAX_QUALIFIER_GAP_WORD_COUNTS = { ingredient: 3, step: 1, prose: 1 }

/**
 * Selects the foods that a text says are present: not the gluten of "gluten-free", nor the nuts of "without nuts".
 * @param {import('./findFoods').FoodMatch[]} foodMatches
 * @param {'ingredient' | 'step' | 'prose'} textType
 * @returns `matches`, with `excludedIds` on each that has a qualifier, and the token ranges that name absent foods.
 */
export function selectPresentFoods(tokens, foodMatches, textType) {
  const qualifiers = findQualifiers(tokens, foodMatches)
  const absentRanges = [...qualifiers, ...selectNegatedRanges(tokens, foodMatches, textType === 'prose')]
  if (absentRanges.length === 0) return { matches: foodMatches, absentRanges }
  const presentMatches = foodMatches.filter(
    match => !absentRanges.some(range => range.startIndex <= match.startIndex && match.endIndex <= range.endIndex),
  )
  const matches = applyQualifiers(tokens, presentMatches, qualifiers, MAX_QUALIFIER_GAP_WORD_COUNTS[textType])
  return { matches, absentRanges }
}
