import { findClosingBracket, getTerm, isSentenceEnd, MAX_CONTEXT_TOKENS, skipTerms } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { getBaseValue, getUnit } from '../units/units'
import { APPROXIMATION_TERMS, EQUIVALENT_SEPARATORS, FOOD_SEPARATORS } from './amountWords'
import { readMeasure } from './readMeasure'

/**
 * The author's restatements of a measure, such as "/8oz" or " (1/2 stick/56 g)". `start` and `end` include the
 * punctuation and the leading space, so removing the range leaves a clean line.
 * @typedef {object} Equivalents
 * @property {import('./readMeasure').SourceMeasure[]} measures
 * @property {number} start
 * @property {number} end
 * @property {number} startIndex
 * @property {number} endIndex
 */

const MAX_ROUNDING_RATIO = 2
// Milliliters per gram of the lightest foods, such as herb leaves and popcorn.
const MAX_DENSITY_RATIO = 30
const INLINE_SEPARATORS = createWordSet('/ |')

function readMeasureList(line, startIndex, separators) {
  const measures = []
  let index = startIndex
  do {
    const measure = readMeasure(line, skipTerms(line.tokens, index + 1, APPROXIMATION_TERMS))
    if (!measure) break
    measures.push(measure)
    index = measure.endIndex
  } while (separators.has(getTerm(line.tokens, index)))
  return measures
}

function createEquivalents({ tokens }, measures, startIndex, endIndex) {
  // In "((300 ml) or oat milk)" the space to remove is the one after.
  const opensBracket = getTerm(tokens, startIndex - 1) === '(' && endIndex < tokens.length
  const end = opensBracket ? tokens[endIndex].start : tokens[endIndex - 1].end
  return { measures, start: tokens[startIndex - 1].end, end, startIndex, endIndex }
}

/** Whether `other` can be the same amount as `measure` in the other unit system. */
function isPlausibleConversion(measure, other) {
  if (other.unit.system === measure.unit.system) return false
  const ratio = getBaseValue(other.value, other.unit) / getBaseValue(measure.value, measure.unit)
  const maxRatio = other.unit.dimension === measure.unit.dimension ? MAX_ROUNDING_RATIO : MAX_DENSITY_RATIO
  return Math.max(ratio, 1 / ratio) <= maxRatio
}

function readInlineEquivalents(line, measure) {
  const index = measure.endIndex
  const term = getTerm(line.tokens, index)
  if (INLINE_SEPARATORS.has(term)) {
    const measures = readMeasureList(line, index, INLINE_SEPARATORS)
    return measures.length > 0 ? createEquivalents(line, measures, index, measures.at(-1).endIndex) : null
  }
  const other = readMeasure(line, EQUIVALENT_SEPARATORS.has(term) ? index + 1 : index)
  // A comma joins equivalents in "(8 oz, 225 g)", and separate foods in "add 1 cup, 200 g sugar and the eggs".
  if (!other || (term === ',' && line.tokens[other.endIndex]?.type === 'word')) return null
  return isPlausibleConversion(measure, other) ? createEquivalents(line, [other], index, other.endIndex) : null
}

function readBracketedEquivalents(line, index) {
  const closingIndex = findClosingBracket(line.tokens, index)
  if (closingIndex < 0) return null
  const measures = readMeasureList(line, index, EQUIVALENT_SEPARATORS)
  if (measures.at(-1)?.endIndex !== closingIndex) return null
  const outerBracketCount = findClosingBracket(line.tokens, index - 1) === closingIndex + 1 ? 1 : 0
  return createEquivalents(line, measures, index - outerBracketCount, closingIndex + 1 + outerBracketCount)
}

/** Reads a measure that ends an ingredient line: "2 tbsp kefir 30 ml". */
function readFinalEquivalent(line, index) {
  const measure = readMeasure(line, index)
  if (measure?.endIndex !== line.tokens.length) return null
  const startIndex = line.tokens[index - 1].type === 'symbol' ? index - 1 : index
  return createEquivalents(line, [measure], startIndex, measure.endIndex)
}

/** Reads an exact restatement that follows the food: "1 cup peas (250 ml)". */
function readDetachedEquivalents(line, measure) {
  const { tokens } = line
  const limit = Math.min(tokens.length, measure.endIndex + MAX_CONTEXT_TOKENS)
  for (let index = measure.endIndex; index < limit && !isSentenceEnd(tokens, index); index++) {
    const { type, normalized, lemma } = tokens[index]
    if (FOOD_SEPARATORS.has(normalized) || APPROXIMATION_TERMS.has(normalized)) return null
    if (getUnit(lemma)?.countType === 'package') return null
    if (type === 'number') return readBracketedEquivalents(line, index - 1) ?? readFinalEquivalent(line, index)
  }
  return null
}

/**
 * Reads the restatements that directly follow `measure`.
 * @returns {Equivalents | null}
 */
export function readAdjacentEquivalents(line, measure) {
  return readInlineEquivalents(line, measure) ?? readBracketedEquivalents(line, measure.endIndex)
}

/**
 * Reads the restatements of `measure` in the other unit system that follow its food.
 * @returns {Equivalents | null}
 */
export function readTrailingEquivalents(line, measure) {
  const equivalents = readDetachedEquivalents(line, measure)
  return equivalents?.measures.some(other => isPlausibleConversion(measure, other)) ? equivalents : null
}
