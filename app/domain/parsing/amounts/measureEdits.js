import { formatDecimal, formatFraction, roundToFraction } from '../quantities/rounding'
import { roundMeasure } from '../units/roundMeasure'

/**
 * @typedef {import('../units/roundMeasure').UnitOptions & { factor: import('fraction.js').default, isScaled: boolean }}
 *   DisplayOptions `isScaled` is whether `factor` differs from 1.
 */

/**
 * Replaces a character range of a line.
 * @typedef {{ start: number, end: number, text: string, type: 'amount' | 'text', isApproximate?: boolean }} TextEdit
 */

const LONG_DECIMAL = /\d*\.\d{3,}/g
const FLOATING_POINT_NOISE = /\.\d{5}/
const MAX_FRACTION_DIFFERENCE = 0.001

/** Other apps export a third of a cup as 0.33333334. */
function shortenDecimal(text, unit) {
  const value = Number(text)
  const fraction = roundToFraction(value)
  if (unit?.system !== 'metric' && Math.abs(fraction - value) < MAX_FRACTION_DIFFERENCE) return formatFraction(fraction)
  return FLOATING_POINT_NOISE.test(text) ? formatDecimal(Number(value.toPrecision(3))) : text
}

/** Returns the characters of `measure` in `text`, with long decimals shortened. */
export function getWrittenText(text, { start, end, unit }) {
  const writtenText = text.slice(start, end)
  if (!writtenText.includes('.')) return writtenText
  return writtenText.replace(LONG_DECIMAL, decimal => shortenDecimal(decimal, unit))
}

/** @returns {import('../units/roundMeasure').RoundedMeasure} */
export function scaleMeasure({ value, maxValue, unit }, options) {
  return roundMeasure({ value: value.mul(options.factor), maxValue: maxValue?.mul(options.factor), unit }, options)
}

/** @returns {TextEdit} */
export function createMeasureEdit({ measure, isFixed }, text, isApproximate = false) {
  return { start: measure.start, end: measure.end, text, type: isFixed ? 'text' : 'amount', isApproximate }
}

/** Returns the edit that marks `amount` for styling and leaves it as written. */
export function createIdentityEdit({ text }, amount) {
  return createMeasureEdit(amount, getWrittenText(text, amount.measure))
}
