import { inflectWord } from '../../text/inflection'
import { getTerm } from '../../text/tokenQueries'
import { ONE } from '../quantities/readQuantity'
import { roundToStep } from '../quantities/rounding'
import { formatMeasure } from '../units/formatMeasure'
import { needsConversion, roundMeasure } from '../units/roundMeasure'
import { convertValue, isUnitAbbreviation } from '../units/units'
import { isPackageSize } from './amountRoles'
import { METRIC_LENGTH_UNITS } from './amountWords'
import { readMeasure } from './readMeasure'
import { readNounPhrase } from './readNounPhrase'

/**
 * @typedef {import('../units/roundMeasure').UnitOptions & { factor: import('fraction.js').default }} DisplayOptions
 * @typedef {{ start: number, end: number, text: string, type: 'amount' | 'text' }} TextEdit Replaces a character range.
 */

// "A pinch" is too imprecise for a smaller factor to change it.
const MAX_NEGLIGIBLE_FACTOR = 2
const METRIC_LENGTH_STEPS = [0.5, 0.1]

function scaleMeasure({ value, maxValue, unit }, options) {
  return roundMeasure({ value: value.mul(options.factor), maxValue: maxValue?.mul(options.factor), unit }, options)
}

/** Formats the sum of a two-part measure, in the smaller of its units if it is under one of the larger. */
function formatSum(measure, options) {
  const { addend } = measure
  const total = measure.value.add(convertValue(addend.value, addend.unit, measure.unit))
  const style = total.mul(options.factor).lt(ONE) && !needsConversion(measure.unit, options.units) ? addend : measure
  return formatMeasure(
    scaleMeasure({ value: convertValue(total, measure.unit, style.unit), unit: style.unit }, options),
    style,
  )
}

/** Keeps the two parts of "1/2 cup plus 1 tbsp" where they still read well after scaling. */
function formatTwoPartMeasure(measure, options) {
  const { addend, addendSeparator } = measure
  const first = scaleMeasure(measure, options)
  const overflows = convertValue(addend.value.mul(options.factor), addend.unit, measure.unit).gte(ONE)
  // "1/2 lb 1 oz" has no connector to make a fractional first part readable.
  const isReadable = addendSeparator.trim() !== '' || Number.isInteger(first.value)
  if (first.unit !== measure.unit || overflows || !isReadable) return formatSum(measure, options)
  return formatMeasure(first, measure) + addendSeparator + formatMeasure(scaleMeasure(addend, options), addend)
}

function formatSourceMeasure(text, measure, options) {
  if (options.factor.equals(ONE) && !needsConversion(measure.unit, options.units)) {
    return text.slice(measure.start, measure.end)
  }
  return measure.addend
    ? formatTwoPartMeasure(measure, options)
    : formatMeasure(scaleMeasure(measure, options), measure)
}

/** Returns the author's figures in the system `units` or, without any, the first measure of each dimension. */
function selectMeasures(measures, units) {
  const ownMeasures = measures.filter(measure => measure.unit.system === units)
  if (ownMeasures.length > 0) return ownMeasures
  return measures.filter(measure => measure === measures.find(other => other.unit.dimension === measure.unit.dimension))
}

function formatEquivalents(text, { measures, start, end }, shownMeasures, options) {
  if (shownMeasures.length === 0) return ''
  const separator = measures.length > 1 ? text.slice(measures[0].end, measures[1].start) : ''
  const list = shownMeasures.map(measure => formatSourceMeasure(text, measure, options)).join(separator)
  return text.slice(start, measures[0].start) + list + text.slice(measures.at(-1).end, end)
}

function createMeasureEdit({ measure, isFixed }, text) {
  return { start: measure.start, end: measure.end, text, type: isFixed ? 'text' : 'amount' }
}

function buildMeasuredEdits({ text }, amount, options) {
  const { measure, equivalents } = amount
  if (!equivalents) return [createMeasureEdit(amount, formatSourceMeasure(text, measure, options))]
  const [firstMeasure, ...otherMeasures] = selectMeasures([measure, ...equivalents.measures], options.units)
  const equivalentsText = formatEquivalents(text, equivalents, otherMeasures, options)
  return [
    createMeasureEdit(amount, formatSourceMeasure(text, firstMeasure, options)),
    { start: equivalents.start, end: equivalents.end, text: equivalentsText, type: 'text' },
  ]
}

function createInflectionEdit({ start, end, text }, count) {
  return { start, end, text: inflectWord(text, count), type: 'text' }
}

function buildNounEdits(tokens, { measure, item }, count) {
  const sourceCount = (measure.maxValue ?? measure.value).valueOf()
  const wasPlural = sourceCount > 1
  const isPlural = count > 1
  if (wasPlural === isPlural) return []
  return item.nounIndexes
    .map(index => tokens[index])
    .filter(token => token.start >= measure.end && !isUnitAbbreviation(token.normalized))
    .map(token => createInflectionEdit(token, count))
}

/** Returns the sign that separates a count from a size in digits: "2 x 400g tins", "1 1/2 x 14-ounce cans". */
function getSizeSeparator(line, measure, count, units) {
  if (measure.start === measure.end) return ' x '
  if (measure.unit) return ''
  if (needsConversion(readMeasure(line, measure.endIndex)?.unit, units)) return ' x'
  const isReformatted = !Number.isInteger(count) || line.tokens[measure.startIndex].type === 'word'
  return isReformatted && line.tokens[measure.endIndex]?.type === 'number' ? ' x' : ''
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

function buildCountEdits(line, amount, options) {
  const { measure, lengths } = amount
  if (lengths) return lengths.flatMap(length => buildLengthEdits(line, length, options))
  const scaled = scaleMeasure({ ...measure, unit: amount.unit }, options)
  const count = scaled.maxValue ?? scaled.value
  const text =
    formatMeasure({ ...scaled, unit: measure.unit }, measure) + getSizeSeparator(line, measure, count, options.units)
  const partitiveEdits = measure.unit ? [] : buildPartitiveEdits(line.tokens, measure, count)
  return [createMeasureEdit(amount, text), ...partitiveEdits, ...buildNounEdits(line.tokens, amount, count)]
}

function getAmountOptions({ tokens }, amount, options) {
  const isScaled = !amount.isFixed || (amount.isTrace && options.factor.gt(MAX_NEGLIGIBLE_FACTOR))
  return isScaled ? options : { ...options, factor: ONE, isPackageSize: isPackageSize(tokens, amount) }
}

/**
 * Returns the edit that marks `amount` for styling and leaves its text as written.
 * @returns {TextEdit}
 */
export function createIdentityEdit({ text }, amount) {
  return createMeasureEdit(amount, text.slice(amount.measure.start, amount.measure.end))
}

/**
 * Returns the edits that scale and convert `amount` in `line`.
 * @param {import('./findAmounts').Amount} amount
 * @param {DisplayOptions} displayOptions
 * @returns {TextEdit[]}
 */
export function buildAmountEdits(line, amount, displayOptions) {
  const options = getAmountOptions(line, amount, displayOptions)
  const isOwnSystem = amount.item !== null || amount.unit.system === options.units
  if (isOwnSystem && options.factor.equals(ONE)) return [createIdentityEdit(line, amount)]
  return amount.item ? buildCountEdits(line, amount, options) : buildMeasuredEdits(line, amount, options)
}
