import { findFoods } from '../../foods/findFoods'
import { hasTrait } from '../../foods/foodTable'
import { getTerm, getTokensAround, isAttached, isCompoundHyphen, isDash } from '../../text/tokenQueries'
import { canStartNumber, readNumber } from '../quantities/readNumber'
import { readQuantity } from '../quantities/readQuantity'
import { KITCHEN_UNIT_NAMES } from '../units/unitDefinitions'
import { getBaseValue, readUnit } from '../units/units'
import { isNutrientAmount, isPackageSize } from './amountRoles'
import { MULTIPLICATION_TERMS, NON_AMOUNT_UNITS } from './amountWords'
import { readCountedItem } from './readCountedItem'
import { readAdjacentEquivalents, readTrailingEquivalents } from './readEquivalents'
import { attachUnit, createUnitlessMeasure, readMeasure } from './readMeasure'
import { skipLength } from './skipSize'

/**
 * A weight, volume or count in a line.
 * @typedef {object} Amount
 * @property {import('./readMeasure').SourceMeasure} measure
 * @property {import('../units/units').Unit | null} unit Also set if it stands apart from the number: "2 garlic cloves".
 * @property {import('./readEquivalents').Equivalents | null} equivalents
 * @property {import('./readCountedItem').CountedItem | null} item Null for a weight or volume.
 * @property {number} endIndex Index after the measure and the equivalents that directly follow it.
 * @property {boolean} [isFixed] Whether it is a size or a per-piece amount, which converts but never scales.
 * @property {'serving' | 'other'} [rateBasis] Set for a line's main amount that is a rate, which never scales: "100 g
 *   pasta per person".
 * @property {boolean} [isImplicit] Whether it is a count of 1 that the line gives no quantity for: "Can of beans".
 * @property {boolean} [isWhole] Whether it is a count that never takes a fraction: "4 patties".
 * @property {boolean} [isTrace] Whether it is "a pinch" or the like, which is fixed unless the factor is large.
 * @property {import('./readMeasure').SourceMeasure[]} [lengths] The figures that scale in place of an implicit count:
 *   "2.5cm/1in ginger".
 */

// Longer than the letters in codes such as "7UP", "10X" and "2nd".
const MIN_ATTACHED_FOOD_LENGTH = 4
const MAX_PACKAGE_RANGE_RATIO = 2
const MAX_PACKAGE_COUNT = 6
// In grams or milliliters: a 3 oz package.
const MIN_PACKAGE_SIZE = 85
const GRADE_CONTEXT_LENGTH = 3

function readMeasuredAmount(line, index, quantity) {
  const measure = readMeasure(line, index, quantity)
  if (!measure) return null
  const adjacentEquivalents = readAdjacentEquivalents(line, measure)
  const equivalents = adjacentEquivalents ?? readTrailingEquivalents(line, measure)
  return { measure, unit: measure.unit, equivalents, item: null, endIndex: (adjacentEquivalents ?? measure).endIndex }
}

/** Whether a number and its "x" are the fineness of a food: "10x sugar". */
function isGrade(tokens, quantity) {
  if (getTerm(tokens, quantity.endIndex) !== 'x' || tokens[quantity.endIndex + 1]?.type === 'number') return false
  const nearbyFoods = findFoods(getTokensAround(tokens, quantity, GRADE_CONTEXT_LENGTH))
  return !readUnit(tokens, quantity.endIndex + 1) && nearbyFoods.some(({ food }) => hasTrait(food, 'soldByFineness'))
}

/** Rules out times, temperatures, percentages and the digits in names such as "5-spice" and "V8". */
function canBeCount(line, { startIndex, endIndex }) {
  const { tokens } = line
  const previousTerm = getTerm(tokens, startIndex - 1)
  const followsLetter = isAttached(tokens, startIndex) && tokens[startIndex - 1].type === 'word'
  const endsRatio = (previousTerm === '/' || previousTerm === ':') && tokens[startIndex - 2]?.type === 'number'
  if (previousTerm === '#' || previousTerm === '$' || endsRatio || (followsLetter && previousTerm !== 'x')) return false
  const nextToken = tokens[endIndex]
  if (!nextToken) return true
  if (NON_AMOUNT_UNITS.has(nextToken.lemma) || isGrade(tokens, { startIndex, endIndex })) return false
  if (isCompoundHyphen(tokens, endIndex)) return readMeasure(line, endIndex + 1) !== null
  if (nextToken.type !== 'word' || !isAttached(tokens, endIndex)) return true
  return (
    nextToken.text === 'x' || nextToken.text.length >= MIN_ATTACHED_FOOD_LENGTH || Boolean(readUnit(tokens, endIndex))
  )
}

/**
 * Returns the amount that `quantity` forms with the unit or food after it.
 * @returns {Amount}
 */
export function createCountAmount(line, quantity) {
  const { tokens } = line
  const hasSeparator = MULTIPLICATION_TERMS.has(getTerm(tokens, quantity.endIndex)) || isDash(tokens, quantity.endIndex)
  const item = readCountedItem(line, hasSeparator ? quantity.endIndex + 1 : quantity.endIndex)
  const measure =
    item.unitIndex === quantity.endIndex
      ? attachUnit(line, quantity, item.unitIndex)
      : createUnitlessMeasure(line, quantity)
  return { measure, unit: item.unit, equivalents: null, item, endIndex: measure.endIndex }
}

/** Whether an apparent range is a count and a size: "2-15 oz cans", "1 - 8 oz. sour cream". */
function isCountAndPackageSize(tokens, amount) {
  const { value, maxValue, rangeSeparator, unit } = amount.measure
  if (!maxValue?.gt(value.mul(MAX_PACKAGE_RANGE_RATIO))) return false
  if (isPackageSize(tokens, amount)) return true
  // A roast of "2-5 lb" is a true range.
  const isCount = value.divisible(1) && value.lte(unit.size < MIN_PACKAGE_SIZE ? MAX_PACKAGE_COUNT : 1)
  const isSize = !KITCHEN_UNIT_NAMES.has(unit.name) && getBaseValue(maxValue, unit) >= MIN_PACKAGE_SIZE
  return isCount && isSize && !rangeSeparator.includes(' ')
}

/** Returns the amount that starts at token `index`, if any, and the index at which the scan continues. */
function scanAmount(line, index) {
  const { tokens } = line
  const quantity = readQuantity(tokens, index)
  const measuredAmount = readMeasuredAmount(line, index, quantity)
  if (measuredAmount && isCountAndPackageSize(tokens, measuredAmount)) {
    const { value, endIndex } = readNumber(tokens, index)
    return {
      amount: createCountAmount(line, { value, maxValue: null, startIndex: index, endIndex }),
      nextIndex: endIndex,
    }
  }
  if (measuredAmount)
    return { amount: measuredAmount, nextIndex: (measuredAmount.equivalents ?? measuredAmount).endIndex }
  if (!quantity) return { amount: null, nextIndex: index + 1 }
  const lengthEndIndex = skipLength(tokens, index)
  if (lengthEndIndex > index) return { amount: null, nextIndex: lengthEndIndex }
  return {
    amount: canBeCount(line, quantity) ? createCountAmount(line, quantity) : null,
    nextIndex: quantity.endIndex,
  }
}

/**
 * Finds every weight, volume and count in `line`, in order. The caller decides which of them scale.
 * @param {import('./readMeasure').SourceLine} line
 * @returns {Amount[]}
 */
export function findAmounts(line, startIndex = 0) {
  const amounts = []
  let index = startIndex
  while (index < line.tokens.length) {
    if (canStartNumber(line.tokens[index])) {
      const { amount, nextIndex } = scanAmount(line, index)
      if (amount && !isNutrientAmount(line, amount)) amounts.push(amount)
      index = nextIndex
    } else {
      index++
    }
  }
  return amounts
}
