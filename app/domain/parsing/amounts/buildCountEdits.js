import { hasTrait } from '../../foods/foodTable'
import { inflectWord } from '../../text/inflection'
import { getTerm, isDash } from '../../text/tokenQueries'
import { roundToMultiple, roundToStep } from '../quantities/rounding'
import { formatMeasure } from '../units/formatMeasure'
import { needsConversion } from '../units/roundMeasure'
import { isUnitAbbreviation, mapBounds } from '../units/units'
import { METRIC_LENGTH_UNITS } from './amountWords'
import { createIdentityEdit, createMeasureEdit, scaleMeasure } from './measureEdits'
import { findCountedFood } from './readCountedItem'
import { readMeasure } from './readMeasure'
import { readNounPhrase } from './readNounPhrase'

const METRIC_LENGTH_STEPS = [0.5, 0.1]

function createInflectionEdit({ start, end, text }, count) {
  return { start, end, text: inflectWord(text, count), type: 'text' }
}

function buildNounEdits(tokens, { measure, item }, count) {
  const sourceCount = (measure.maxValue ?? measure.value).valueOf()
  const wasPlural = sourceCount > 1
  const isPlural = count > 1
  if (wasPlural === isPlural) return []
  // "1 - 8 oz. sour cream" counts a package that it does not name.
  const hasSize = !item.unit && item.foodIndex > measure.endIndex
  if (hasSize && hasTrait(findCountedFood(tokens, item), 'uncountable')) return []
  return item.nounIndexes
    .map(index => tokens[index])
    .filter(token => token.start >= measure.end && !isUnitAbbreviation(token.normalized))
    .map(token => createInflectionEdit(token, count))
}

function precedesConvertedSize(line, { unit, start, end, endIndex }, options) {
  return !unit && start < end && needsConversion(readMeasure(line, endIndex), options)
}

/** Returns the sign that separates a count from a size in digits: "2 x 400g tins", "1 1/2 x 14-ounce cans". */
function getSizeSeparator(line, measure, count, options) {
  if (measure.start === measure.end) return ' x '
  if (measure.unit) return ''
  if (precedesConvertedSize(line, measure, options)) return ' x'
  const isReformatted = !Number.isInteger(count) || line.tokens[measure.startIndex].type === 'word'
  return isReformatted && line.tokens[measure.endIndex]?.type === 'number' ? ' x' : ''
}

/** "1 1/2-15 oz cans" would read as a range, so after a fraction the dash becomes " x ". */
function buildDashEdits(tokens, { unit, end, endIndex }, count) {
  if (unit || Number.isInteger(count) || !isDash(tokens, endIndex) || tokens[endIndex + 1]?.type !== 'number') return []
  return [{ start: end, end: tokens[endIndex + 1].start, text: ' x ', type: 'text' }]
}

/** Below 1, "1/2 of the eggs" would mean half of them all, so it becomes "1/2 egg". */
function buildPartitiveEdits(tokens, { endIndex }, count) {
  if (count >= 1 || getTerm(tokens, endIndex) !== 'of' || getTerm(tokens, endIndex + 1) !== 'the') return []
  const head = tokens[readNounPhrase(tokens, endIndex + 2).headIndex]
  if (!head) return []
  return [
    { start: tokens[endIndex].start, end: tokens[endIndex + 2].start, text: '', type: 'text' },
    createInflectionEdit(head, count),
  ]
}

function buildLengthEdits({ tokens }, length, options) {
  const unitToken = tokens[length.endIndex]
  const isDecimal = METRIC_LENGTH_UNITS.has(unitToken.lemma)
  const scaleValue = value => roundToStep(value.mul(options.factor).valueOf(), METRIC_LENGTH_STEPS)
  const scaled = isDecimal
    ? { value: scaleValue(length.value), maxValue: length.maxValue && scaleValue(length.maxValue), unit: null }
    : scaleMeasure(length, options)
  const numberEdit = createMeasureEdit({ measure: length }, formatMeasure(scaled, { ...length, isDecimal }))
  if (unitToken.lemma !== 'inch') return [numberEdit]
  return [numberEdit, createInflectionEdit(unitToken, scaled.maxValue ?? scaled.value)]
}

/** Keeps a count as written, and apart from a converted size: "1 8 oz. can" is "1 x 225 g can". */
function createUnscaledEdit(line, amount, options) {
  const edit = createIdentityEdit(line, amount)
  const isInDigits = line.tokens[amount.measure.startIndex].type === 'number'
  return isInDigits && precedesConvertedSize(line, amount.measure, options) ? { ...edit, text: `${edit.text} x` } : edit
}

/**
 * Returns the edits that scale the count `amount`, and make its noun agree.
 * @param {import('./measureEdits').DisplayOptions} options
 */
export function buildCountEdits(line, amount, options) {
  const { measure, lengths } = amount
  if (!options.isScaled) return [createUnscaledEdit(line, amount, options)]
  if (lengths) return lengths.flatMap(length => buildLengthEdits(line, length, options))
  const fractional = scaleMeasure({ value: measure.value, maxValue: measure.maxValue, unit: amount.unit }, options)
  const scaled = amount.isWhole ? mapBounds(fractional, amount.unit, value => roundToMultiple(value, 1)) : fractional
  const count = scaled.maxValue ?? scaled.value
  const text =
    formatMeasure({ ...scaled, unit: measure.unit }, measure) + getSizeSeparator(line, measure, count, options)
  const partitiveEdits = measure.unit ? [] : buildPartitiveEdits(line.tokens, measure, count)
  return [
    createMeasureEdit(amount, text),
    ...partitiveEdits,
    ...buildDashEdits(line.tokens, measure, count),
    ...buildNounEdits(line.tokens, amount, count),
  ]
}
