import {
  findClosingBracket,
  getTerm,
  isAttached,
  isCapitalized,
  isCompoundHyphen,
  isDash,
  skipTerms,
} from '../../text/tokenQueries'
import { readArticle, readQuantity } from '../quantities/readQuantity'
import { isUnitAbbreviation, readUnit } from '../units/units'
import { ADDITION_TERMS, UNIT_MODIFIERS } from './amountWords'
import { resolveUnit } from './resolveUnit'

/**
 * The text being parsed.
 * @typedef {object} SourceLine
 * @property {string} text
 * @property {import('../../text/tokenizeText').Token[]} tokens
 * @property {boolean} isDrink
 * @property {Set<string>} [ingredientTerms] For a step: every term in the names of the recipe's ingredients.
 */

/**
 * A quantity with its unit, the author's style and its character offsets. `addend` is the second part of
 * "1/2 cup plus 1 tbsp" or "1 lb 2 oz", and `addendSeparator` the text before it.
 * @typedef {import('../quantities/readQuantity').Quantity & import('../units/formatMeasure').MeasureStyle &
 *   { start: number, end: number, addend?: SourceMeasure, addendSeparator?: string }} SourceMeasure
 */

// "2 C flour" is in cups and "180 C" is a temperature.
const MAX_ABBREVIATED_CUPS = 20
const POINT_GROUPED_NUMBER = /^[1-9]\.\d{3}$/

/** Distinguishes the period in "2 oz. Parmesan" from the one in "Add 2 oz. Stir well." */
function isAbbreviationPeriod({ tokens, ingredientTerms }, index) {
  if (getTerm(tokens, index) !== '.' || !isAttached(tokens, index)) return false
  if (!ingredientTerms) return true
  const nextToken = tokens[index + 1]
  return Boolean(nextToken) && (!isCapitalized(nextToken) || ingredientTerms.has(nextToken.normalized))
}

/** Returns `quantity` as a measure with no unit. */
export function createUnitlessMeasure({ tokens }, { value, maxValue, rangeSeparator, startIndex, endIndex }) {
  const { start } = tokens[startIndex]
  return { value, maxValue, rangeSeparator, unit: null, start, end: tokens[endIndex - 1].end, startIndex, endIndex }
}

/** Returns `quantity` extended to the unit that starts at token `unitIndex`, or null if none starts there. */
export function attachUnit(line, quantity, unitIndex) {
  const { text, tokens } = line
  const match = readUnit(tokens, unitIndex)
  if (!match) return null
  const isAbbreviated = isUnitAbbreviation(getTerm(tokens, match.endIndex - 1))
  const endIndex = isAbbreviated && isAbbreviationPeriod(line, match.endIndex) ? match.endIndex + 1 : match.endIndex
  const { end } = tokens[endIndex - 1]
  return {
    value: quantity.value,
    maxValue: quantity.maxValue,
    rangeSeparator: quantity.rangeSeparator,
    unit: resolveUnit(line, match.unit, endIndex),
    unitText: text.slice(tokens[unitIndex].start, end),
    isAbbreviated,
    infix: text.slice(tokens[quantity.endIndex - 1].end, tokens[unitIndex].start),
    start: tokens[quantity.startIndex].start,
    end,
    startIndex: quantity.startIndex,
    endIndex,
  }
}

/** In grams and milliliters, a point before three digits is a thousands separator: "1.500 g". */
function applyThousandsPoint(tokens, measure) {
  const isGrouped = measure.unit.size === 1 && POINT_GROUPED_NUMBER.test(tokens[measure.startIndex].normalized)
  return isGrouped
    ? { ...measure, value: measure.value.mul(1000), maxValue: measure.maxValue?.mul(1000) ?? null }
    : measure
}

function readSimpleMeasure(line, index, number = readQuantity(line.tokens, index)) {
  const { tokens } = line
  const quantity = number ?? readArticle(tokens, index)
  if (!quantity) return null
  const unitIndex = isDash(tokens, quantity.endIndex)
    ? quantity.endIndex + 1
    : skipTerms(tokens, quantity.endIndex, UNIT_MODIFIERS)
  const measure = attachUnit(line, quantity, unitIndex)
  if (!measure?.unit.system) return null
  const isTemperature = getTerm(tokens, unitIndex) === 'c' && quantity.value.gt(MAX_ABBREVIATED_CUPS)
  const isCompoundWord = isCompoundHyphen(tokens, measure.endIndex) && tokens[measure.endIndex + 1].type === 'word'
  // "A cup of stock" is an amount, and "pour into a cup" is not.
  const isUtensil =
    !number &&
    index > 0 &&
    getTerm(tokens, Math.max(measure.endIndex, findClosingBracket(tokens, measure.endIndex) + 1)) !== 'of'
  return isTemperature || isCompoundWord || isUtensil ? null : applyThousandsPoint(tokens, measure)
}

/** Extends `measure` over an upper bound that repeats its unit: "500g-600g". */
function extendToRange(line, measure) {
  const isRange = !measure.maxValue && isDash(line.tokens, measure.endIndex)
  const upper = isRange ? readSimpleMeasure(line, measure.endIndex + 1) : null
  if (upper?.unit !== measure.unit || !upper.value.gt(measure.value)) return measure
  const { value, start, startIndex } = measure
  return {
    ...upper,
    value,
    maxValue: upper.value,
    rangeSeparator: line.tokens[measure.endIndex].text,
    start,
    startIndex,
  }
}

function readAddend(line, { unit, endIndex, maxValue }) {
  const hasConnector = ADDITION_TERMS.has(getTerm(line.tokens, endIndex))
  if (maxValue || (!hasConnector && unit.name !== 'pound' && unit.name !== 'pint')) return null
  const addend = readSimpleMeasure(line, hasConnector ? endIndex + 1 : endIndex)
  if (!addend || addend.maxValue) return null
  const isSameScale = addend.unit.dimension === unit.dimension && addend.unit.system === unit.system
  return isSameScale && addend.unit.baseSize.lt(unit.baseSize) ? addend : null
}

/**
 * Reads the weight or volume that starts at token `index`: "2 heaping cups", "250g", "1/2 cup plus 1 tbsp".
 * @param {SourceLine} line
 * @param {import('../quantities/readQuantity').Quantity | null} [quantity] The one at `index`, if already read.
 * @returns {SourceMeasure | null}
 */
export function readMeasure(line, index, quantity) {
  const measure = readSimpleMeasure(line, index, quantity)
  if (!measure) return null
  const addend = readAddend(line, measure)
  if (!addend) return extendToRange(line, measure)
  const addendSeparator = line.text.slice(measure.end, addend.start)
  return { ...measure, addend, addendSeparator, end: addend.end, endIndex: addend.endIndex }
}
