import { singularizeWord } from '../../text/inflection'
import { getPreviousTerm, getTermsBefore } from '../../text/tokenQueries'
import { APPROXIMATION_TERMS } from '../amounts/amountWords'
import { createCountAmount } from '../amounts/findAmounts'
import { readQuantity } from '../quantities/readQuantity'
import { CUTTING_VERBS, DIVIDING_PREPOSITIONS, DIVIDING_VERBS, INCISION_NOUNS, YIELD_VERBS } from './stepWords'

// One onion or one round of dough is cut into up to this many pieces, whatever the recipe makes.
const MAX_INCIDENTAL_CUT_COUNT = 8

function isYieldCount(tokens, { item, measure }, { yieldCounts, ingredientsByNoun }) {
  const count = measure.value.valueOf()
  const maxCount = measure.maxValue?.valueOf() ?? count
  if (count <= 1 || !yieldCounts.some(yieldCount => yieldCount >= count && yieldCount <= maxCount)) return false
  const termsBefore = getTermsBefore(tokens, measure.startIndex)
  const noun = tokens[item.nounIndexes[0]]?.lemma
  if (termsBefore.includes('each') || INCISION_NOUNS.has(noun)) return false
  const introducer = getPreviousTerm(tokens, measure.startIndex, APPROXIMATION_TERMS)
  if (!DIVIDING_PREPOSITIONS.has(introducer)) return YIELD_VERBS.has(introducer)
  if (noun === 'portion' || noun === 'serving') return true
  const verbIndex = termsBefore.findIndex(term => DIVIDING_VERBS.has(term) || CUTTING_VERBS.has(term))
  if (!CUTTING_VERBS.has(termsBefore[verbIndex])) return verbIndex >= 0
  const cutsIngredient = termsBefore.slice(0, verbIndex).some(term => ingredientsByNoun.has(singularizeWord(term)))
  return count > MAX_INCIDENTAL_CUT_COUNT && !cutsIngredient
}

/** Reads "4 servings", which is no amount of food and so is not a result of findAmounts. */
function readServingCount(line) {
  const nounIndex = line.tokens.findIndex(token => token.normalized === 'servings')
  const quantity = nounIndex > 0 && readQuantity(line.tokens, nounIndex - 1)
  return quantity ? [createCountAmount(line, quantity)] : []
}

/**
 * Finds the counts in a step of the pieces that the recipe makes: "Shape into 4 patties" in a recipe for 4.
 * @param {import('../amounts/readMeasure').SourceLine} line
 * @param {import('../amounts/findAmounts').Amount[]} candidates The amounts in `line` that are not of an ingredient.
 * @param {import('./createStepContext').StepContext} context
 */
export function findYieldAmounts(line, candidates, context) {
  return [...candidates, ...readServingCount(line)]
    .filter(amount => amount.item && isYieldCount(line.tokens, amount, context))
    .map(amount => ({ ...amount, isWhole: true }))
}
