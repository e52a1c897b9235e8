import { narrowItems } from '../../../lib/collections'
import { ONE } from '../quantities/readQuantity'
import { formatMeasure } from '../units/formatMeasure'
import { needsConversion } from '../units/roundMeasure'
import { convertValue } from '../units/units'
import { getViewSystem } from '../units/unitViews'
import { isPackageSize } from './amountRoles'
import { buildCountEdits } from './buildCountEdits'
import { createIdentityEdit, createMeasureEdit, getWrittenText, scaleMeasure } from './measureEdits'

/** @import { DisplayOptions, TextEdit } from './measureEdits' */

// "A pinch" is too imprecise for a smaller factor to change it.
const MAX_NEGLIGIBLE_FACTOR = 2

/** Returns `measure` with any second term added to its value. */
export function sumTerms({ value, maxValue, unit, addend }) {
  return { value: addend ? value.add(convertValue(addend.value, addend.unit, unit)) : value, maxValue, unit }
}

/** Scales each term of "1 lb 2 oz". Returns null unless both keep their units and remain whole numbers of them. */
function formatOwnTerms(measure, options) {
  const { addend, addendSeparator } = measure
  const first = scaleMeasure(measure, options)
  const second = scaleMeasure(addend, options)
  const isPlain = (scaled, source) =>
    scaled.unit === source.unit && !scaled.addend && source.value.mul(options.factor).divisible(ONE)
  const isReadable = isPlain(first, measure) && isPlain(second, addend)
  if (!isReadable || second.value * addend.unit.size >= measure.unit.size / 2) return null
  return formatMeasure(first, measure) + addendSeparator + formatMeasure(second, addend)
}

/** @returns {{ text: string, isApproximate?: boolean }} */
function formatSourceMeasure(text, measure, options) {
  if (!options.isScaled && !needsConversion(measure, options)) return { text: getWrittenText(text, measure) }
  const ownTermsText = measure.addend && formatOwnTerms(measure, options)
  if (ownTermsText) return { text: ownTermsText }
  const scaled = scaleMeasure(sumTerms(measure), options)
  return { text: formatMeasure(scaled, measure), isApproximate: scaled.isApproximate }
}

function isMass({ unit }) {
  return unit.dimension === 'mass'
}

/** Returns the author's figures that suit the view or, without any, the first measure of each dimension. */
function selectMeasures(measures, { units, gramsPerCup }) {
  const system = getViewSystem(units)
  if (!system) return measures
  const candidates = units === 'weight' ? narrowItems(measures, isMass) : measures
  const ownMeasures = candidates.filter(({ unit }) => unit.system === system)
  // Every volume would give the same weight.
  if (units === 'weight' && gramsPerCup) return [ownMeasures.find(isMass) ?? candidates[0]]
  if (ownMeasures.length > 0) return ownMeasures
  return candidates.filter(
    measure => measure === candidates.find(other => other.unit.dimension === measure.unit.dimension),
  )
}

function formatEquivalents(text, { measures, start, end }, shownMeasures, options) {
  if (shownMeasures.length === 0) return ''
  const separator = measures.length > 1 ? text.slice(measures[0].end, measures[1].start) : ''
  const list = shownMeasures.map(measure => formatSourceMeasure(text, measure, options).text).join(separator)
  return text.slice(start, measures[0].start) + list + text.slice(measures.at(-1).end, end)
}

function buildMeasuredEdits({ text }, amount, options) {
  const { measure, equivalents } = amount
  const measures = equivalents ? selectMeasures([measure, ...equivalents.measures], options) : [measure]
  const first = formatSourceMeasure(text, measures[0], options)
  const edit = createMeasureEdit(amount, first.text, first.isApproximate)
  if (!equivalents) return [edit]
  const equivalentsText = formatEquivalents(text, equivalents, measures.slice(1), options)
  return [edit, { start: equivalents.start, end: equivalents.end, text: equivalentsText, type: 'text' }]
}

/** @returns {DisplayOptions} `options` with a factor of 1. */
export function removeScale(options) {
  return { ...options, factor: ONE, isScaled: false }
}

function getAmountOptions({ tokens }, amount, options) {
  const isScalable = !amount.isFixed || (amount.isTrace && options.factor.gt(MAX_NEGLIGIBLE_FACTOR))
  if (isScalable) return options
  return { ...removeScale(options), isPackageSize: isPackageSize(tokens, amount) }
}

/** Whether the view shows an unscaled weight or volume in `unit` as its author wrote it, with any second figure. */
export function isOwnView(unit, units) {
  if (units === 'weight') return unit.system === 'metric' && unit.dimension === 'mass'
  return units === 'original' || unit.system === units
}

/**
 * Returns the edits that scale and convert `amount` in `line`.
 * @param {import('./findAmounts').Amount} amount
 * @param {DisplayOptions} displayOptions
 * @returns {TextEdit[]}
 */
export function buildAmountEdits(line, amount, displayOptions) {
  const options = getAmountOptions(line, amount, displayOptions)
  if (amount.item) return buildCountEdits(line, amount, options)
  if (!options.isScaled && isOwnView(amount.unit, options.units)) return [createIdentityEdit(line, amount)]
  return buildMeasuredEdits(line, amount, options)
}
