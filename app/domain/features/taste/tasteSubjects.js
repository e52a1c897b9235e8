import { findFoods } from '../../foods/findFoods'
import { findQualifiers } from '../../foods/findQualifiers'
import { buildPhraseIndex, findPhrases } from '../../text/findPhrases'
import { compareRanges, isInRange } from '../../text/tokenQueries'
import { splitList } from '../../text/wordLists'
import { CUISINE_PHRASES } from '../tags/tagWords'
import { COMPOUND_PREPOSITIONS, PHRASES_BY_FLAVOR, PREPARATION_WORDS } from './tasteWords'

/** @typedef {{ subject: string, startIndex: number, endIndex: number }} SubjectRange */

const flavorIndex = buildPhraseIndex([
  ...Object.entries(PHRASES_BY_FLAVOR).map(([flavor, phrases]) => [splitList(phrases), flavor]),
  ...Object.keys(CUISINE_PHRASES).map(cuisine => [[`${cuisine} food`, `${cuisine} cooking`], `${cuisine} food`]),
])

function findSimpleSubjects(tokens) {
  const foodMatches = findFoods(tokens)
  // The nut of "nut-free" is not asked for.
  const claims = findQualifiers(tokens, foodMatches)
  const foods = foodMatches.filter(
    match => match.food.family !== 'water' && !claims.some(claim => isInRange(claim, match.endIndex - 1)),
  )
  const flavors = findPhrases(flavorIndex, tokens).filter(
    flavor => !foods.some(food => food.startIndex < flavor.endIndex && flavor.startIndex < food.endIndex),
  )
  return [...foods, ...flavors]
    .map(({ food, value, startIndex, endIndex }) => ({ subject: food?.id ?? value, startIndex, endIndex }))
    .sort(compareRanges)
}

/** Whether two subjects form one: "chicken curry", "pineapple on pizza". */
function isCompound(tokens, first, second) {
  const gapLength = second.startIndex - first.endIndex
  return gapLength === 0 || (gapLength === 1 && COMPOUND_PREPOSITIONS.has(tokens[first.endIndex].normalized))
}

/**
 * Finds the foods and flavors in `tokens`. A food is named by its lexicon id, so that synonyms share one taste.
 * @returns {SubjectRange[]}
 */
export function findTasteSubjects(tokens) {
  const ranges = []
  for (const range of findSimpleSubjects(tokens)) {
    const previous = ranges.at(-1)
    const previousWord = tokens[range.startIndex - 1]?.normalized
    if (previous && isCompound(tokens, previous, range)) {
      const compoundWords = tokens.slice(previous.startIndex, range.endIndex).map(token => token.normalized)
      Object.assign(previous, { subject: compoundWords.join(' '), endIndex: range.endIndex })
    } else if (PREPARATION_WORDS.has(previousWord)) {
      ranges.push({ ...range, subject: `${previousWord} ${range.subject}`, startIndex: range.startIndex - 1 })
    } else {
      ranges.push(range)
    }
  }
  return ranges
}
