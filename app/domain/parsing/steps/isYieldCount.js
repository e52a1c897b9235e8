import { singularizeWord } from '../../text/inflection'
import { getPreviousTerm, getTermsBefore } from '../../text/tokenQueries'
import { APPROXIMATION_TERMS } from '../amounts/amountWords'
import { CUTTING_VERBS, DIVIDING_PREPOSITIONS, DIVIDING_VERBS, YIELD_VERBS } from './stepWords'

// One onion or one round of dough is cut into up to this many pieces, whatever the recipe makes.
const MAX_INCIDENTAL_CUT_COUNT = 8

/**
 * Whether a count in a step is the number of pieces that the recipe makes: "Shape into 4 patties" in a recipe for 4.
 * @param {import('../amounts/findAmounts').Amount} amount
 * @param {import('./createStepContext').StepContext} context
 */
export function isYieldCount(tokens, { item, measure }, { yieldCounts, ingredientsByNoun }) {
  if (!item) return false
  const count = measure.value.valueOf()
  const maxCount = measure.maxValue?.valueOf() ?? count
  if (count <= 1 || !yieldCounts.some(yieldCount => yieldCount >= count && yieldCount <= maxCount)) return false
  const termsBefore = getTermsBefore(tokens, measure.startIndex)
  if (termsBefore.includes('each')) return false
  const introducer = getPreviousTerm(tokens, measure.startIndex, APPROXIMATION_TERMS)
  if (!DIVIDING_PREPOSITIONS.has(introducer)) return YIELD_VERBS.has(introducer)
  const verbIndex = termsBefore.findIndex(term => DIVIDING_VERBS.has(term) || CUTTING_VERBS.has(term))
  if (!CUTTING_VERBS.has(termsBefore[verbIndex])) return verbIndex >= 0
  const cutsIngredient = termsBefore.slice(0, verbIndex).some(term => ingredientsByNoun.has(singularizeWord(term)))
  return count > MAX_INCIDENTAL_CUT_COUNT && !cutsIngredient
}
