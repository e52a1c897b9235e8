import { findFoods } from '../../foods/findFoods'
import { hasTrait } from '../../foods/foodTable'
import { getPreviousTerm, getTerm, getTermsBefore } from '../../text/tokenQueries'
import { findRateIndex, isItemSize, isRate } from '../amounts/amountRoles'
import { APPROXIMATION_TERMS, PORTION_NOUNS, SERVING_NOUNS } from '../amounts/amountWords'
import { findAmounts } from '../amounts/findAmounts'
import { isEquipmentAmount } from '../amounts/isEquipmentAmount'
import { findCountedFood } from '../amounts/readCountedItem'
import { KITCHEN_UNIT_NAMES } from '../units/unitDefinitions'
import { findNumberlessCount } from './findNumberlessCount'
import { COUNT_INTRODUCERS, NON_AMOUNT_INTRODUCERS, SOURCE_PREPOSITIONS } from './ingredientWords'

const MIN_PORTION_GRAMS = 70
const INTRODUCER_CONTEXT_LENGTH = 4

/** Whether a count after the start of the line is an amount of food, unlike "cut into 8 wedges" or "see note 2". */
function isFoodCount(tokens, amount, isFirst) {
  const { measure, item } = amount
  const contextTerms = getTermsBefore(tokens, measure.startIndex).slice(0, INTRODUCER_CONTEXT_LENGTH)
  const introducer = getPreviousTerm(tokens, measure.startIndex, APPROXIMATION_TERMS)
  if (introducer !== '(' && contextTerms.some(term => NON_AMOUNT_INTRODUCERS.has(term))) return false
  if (isRate(tokens, amount) || isEquipmentAmount(tokens, amount)) return false
  const isWorded = tokens[measure.startIndex].type === 'word'
  if (isWorded && (item.nounIndexes.length === 0 || (introducer !== 'or' && !SOURCE_PREPOSITIONS.has(introducer))))
    return false
  if (!isFirst && introducer === ',' && PORTION_NOUNS.has(tokens[item.nounIndexes[0]]?.lemma)) return false
  const isApproximate = APPROXIMATION_TERMS.has(getTerm(tokens, measure.startIndex - 1)) && contextTerms.length > 0
  return COUNT_INTRODUCERS.has(introducer) || isApproximate || (isFirst && measure.unit !== null)
}

/** Whether the weight in "4 salmon fillets (6 oz)" is too small to be that of all the pieces. */
function isPortionWeight(tokens, { measure }, count) {
  if (measure.unit.dimension !== 'mass' || !hasTrait(findCountedFood(tokens, count.item), 'soldByPortion')) return false
  return measure.value.mul(measure.unit.baseSize).div(count.measure.value).lt(MIN_PORTION_GRAMS)
}

/** Whether a weight or volume is the size of one of the items that `count` counts. */
function isSizeOfCountedItem(tokens, amount, count) {
  if (getTerm(tokens, amount.endIndex) === 'total') return false
  if (amount.measure.startIndex < (count.item.nounIndexes[0] ?? count.item.foodIndex)) return true
  const introducer = getPreviousTerm(tokens, amount.measure.startIndex, APPROXIMATION_TERMS)
  if (introducer === 'or' || introducer === 'plus') return false
  // "1 envelope (2 1/4 tsp)" states a total.
  if (count.unit?.countType === 'package') return !KITCHEN_UNIT_NAMES.has(amount.unit.name)
  return isEquipmentAmount(tokens, count) || isPortionWeight(tokens, amount, count)
}

function namesIngredient(tokens) {
  return findFoods(tokens).some(({ food }) => !food.isDish)
}

function isFixedMeasure(tokens, amount, previousCount) {
  const contextTerms = getTermsBefore(tokens, amount.measure.startIndex).slice(0, INTRODUCER_CONTEXT_LENGTH)
  const followsEach = contextTerms.find(term => term === 'each' || term === '(' || term === ',') === 'each'
  if (followsEach || isRate(tokens, amount) || isItemSize(tokens, amount)) return true
  return previousCount !== null && isSizeOfCountedItem(tokens, amount, previousCount)
}

/** Leaves out "1 tsp per 500 g", whose two amounts scale together, and "8 tortillas - 2 per person". */
function addRateBasis(tokens, amount, nextAmount) {
  const rateIndex = findRateIndex(tokens, amount)
  if (rateIndex === -1 || nextAmount?.measure.startIndex <= rateIndex + 1) return amount
  return { ...amount, rateBasis: SERVING_NOUNS.has(getTerm(tokens, rateIndex + 1)) ? 'serving' : 'other' }
}

/**
 * Finds the amounts of an ingredient line that scale or convert.
 * @param {import('../amounts/readMeasure').SourceLine} line
 * @param {{ startIndex: number, leadIndex: number }} lineStart The token indexes after the bullet, and after lead-in
 *   words such as "about".
 * @returns {import('../amounts/findAmounts').Amount[]}
 */
export function findIngredientAmounts(line, lineStart) {
  const { tokens } = line
  const candidates = findAmounts(line, lineStart.startIndex)
  let previousCount = findNumberlessCount(line, lineStart, candidates[0])
  const amounts = previousCount ? [previousCount] : []
  for (const amount of candidates) {
    const isFirst = amounts.length === 0
    const isLeading = isFirst && amount.measure.startIndex <= lineStart.leadIndex
    if (amount.item) {
      if (!isLeading && !isFoodCount(tokens, amount, isFirst)) continue
      previousCount = amount
      amounts.push(isLeading ? addRateBasis(tokens, amount, candidates[1]) : amount)
    } else if (isLeading) {
      // "2 cups tuna casserole" ends in the name of equipment too.
      if (isEquipmentAmount(tokens, amount) && !namesIngredient(tokens)) continue
      amounts.push(addRateBasis(tokens, amount, candidates[1]))
    } else if (!isEquipmentAmount(tokens, amount)) {
      amounts.push({ ...amount, isFixed: isFixedMeasure(tokens, amount, previousCount) })
    }
  }
  return amounts
}
