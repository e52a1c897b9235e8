import { memoize } from '../../../lib/memoize'
import { getTerm, isAttached, skipTerm } from '../../text/tokenQueries'
import { ARTICLES, CARDINAL_VALUES, DENOMINATOR_VALUES, FRACTION_CONNECTORS, ORDINAL_SUFFIXES } from './numberWords'
import { Fraction } from 'fraction.js'

const THOUSANDS_GROUPED = /^[1-9]\d{0,2},\d{3}(\.\d{1,6})?$/
const INTEGER = /^\d{1,6}$/
const DECIMAL = /^\d{1,6}[.,]\d{1,17}$/
const SHORT_INTEGER = /^[1-9]\d?$/
const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 16, 32]
// Exports from other apps write 1/3 as 0.33 or 0.33333334.
const ROUNDED_THIRD = /^\d\.(33|66|67|667|333\d*|666\d*)$/
const MAX_DECIMAL_PLACES = 6

/** Fractions are immutable and slow to construct, so the common ones are shared. */
const parseSmallNumber = memoize(text => new Fraction(text))

function parseDecimal(text) {
  if (SHORT_INTEGER.test(text)) return parseSmallNumber(text)
  if (INTEGER.test(text)) return new Fraction(Number(text))
  if (THOUSANDS_GROUPED.test(text)) return new Fraction(text.replace(',', ''))
  if (!DECIMAL.test(text)) return null
  const decimalText = text.replace(',', '.')
  const value = new Fraction(decimalText)
  return ROUNDED_THIRD.test(decimalText) ? value.roundTo('1/3') : value.round(MAX_DECIMAL_PLACES)
}

function readDecimal(tokens, index) {
  const hasLeadingPoint = getTerm(tokens, index) === '.' && isAttached(tokens, index + 1)
  if (hasLeadingPoint && isAttached(tokens, index) && tokens[index - 1].text !== '(') return null
  const digitsIndex = hasLeadingPoint ? index + 1 : index
  if (tokens[digitsIndex]?.type !== 'number') return null
  const digits = tokens[digitsIndex].normalized
  const value = parseDecimal(hasLeadingPoint ? `0.${digits}` : digits)
  return value && { value, endIndex: digitsIndex + 1 }
}

function parseFractionTerm(token) {
  const digits = token?.normalized ?? ''
  return SHORT_INTEGER.test(digits) ? Number(digits) : null
}

/** Pasted text often loses the space of a mixed number, so "11/2" is 1 1/2. */
function createFraction(numerator, denominator) {
  if (numerator < 10 || numerator < denominator) return parseSmallNumber(`${numerator}/${denominator}`)
  const lastDigit = numerator % 10
  const isMixedNumber = lastDigit > 0 && lastDigit < denominator && denominator < 10
  return isMixedNumber ? new Fraction(lastDigit, denominator).add(Math.floor(numerator / 10)) : null
}

/** Reads "3/4", "3/4th" or "¾". A ratio such as "80/20" is no fraction. */
function readNumericFraction(tokens, index) {
  if (tokens[index]?.type !== 'number') return null
  const { normalized } = tokens[index]
  if (normalized.includes('/')) return { value: parseSmallNumber(normalized), endIndex: index + 1 }
  if (getTerm(tokens, index + 1) !== '/') return null
  const numerator = parseFractionTerm(tokens[index])
  const denominator = parseFractionTerm(tokens[index + 2])
  const value = numerator && DENOMINATORS.includes(denominator) ? createFraction(numerator, denominator) : null
  const hasSuffix = isAttached(tokens, index + 3) && ORDINAL_SUFFIXES.has(getTerm(tokens, index + 3))
  return value && { value, endIndex: hasSuffix ? index + 4 : index + 3 }
}

/** Reads "five" or "forty-five". */
function readCardinal(tokens, index) {
  const value = CARDINAL_VALUES.get(getTerm(tokens, index))
  if (!value) return null
  const onesIndex = skipTerm(tokens, index + 1, '-')
  const ones = CARDINAL_VALUES.get(getTerm(tokens, onesIndex))
  if (value >= 20 && ones < 10) return { value: new Fraction(value + ones), endIndex: onesIndex + 1 }
  return { value: new Fraction(value), endIndex: index + 1 }
}

function isHalfAndHalf(tokens, index) {
  return [-4, -2, 2, 4].some(offset => {
    const connector = getTerm(tokens, index + offset / 2)
    return getTerm(tokens, index + offset) === 'half' && (connector === 'and' || connector === '&')
  })
}

/** Reads "half", "a quarter" or "two-thirds". */
function readWordedFraction(tokens, index) {
  const term = getTerm(tokens, index)
  const numerator = ARTICLES.has(term) ? 1 : CARDINAL_VALUES.get(term)
  if (!numerator && term !== 'half' && term !== 'quarter') return null
  const denominatorIndex = numerator ? skipTerm(tokens, index + 1, '-') : index
  const denominator = DENOMINATOR_VALUES.get(tokens[denominatorIndex]?.lemma)
  if (!denominator || numerator >= denominator || isHalfAndHalf(tokens, denominatorIndex)) return null
  return { value: new Fraction(numerator ?? 1, denominator), endIndex: denominatorIndex + 1 }
}

/** Reads the fraction that completes a mixed number whose whole part ends at `index`. */
export function readFractionalPart(tokens, index) {
  if (!FRACTION_CONNECTORS.has(getTerm(tokens, index))) return readNumericFraction(tokens, index)
  return readNumericFraction(tokens, index + 1) ?? readWordedFraction(tokens, index + 1)
}

/** Reads "1/4 + 1/8" as one number. "And" is no plus sign here: "between 1/4 and 1/2 cup". */
function addSecondFraction(tokens, fraction) {
  const isSum = ['+', 'plus'].includes(getTerm(tokens, fraction.endIndex))
  const addend = isSum && readNumericFraction(tokens, fraction.endIndex + 1)
  return addend ? { value: fraction.value.add(addend.value), endIndex: addend.endIndex } : fraction
}

/** A cheap test that lets a scan skip the tokens at which no number or article can start. */
export function canStartNumber({ type, normalized }) {
  if (type !== 'word') return type === 'number' || normalized === '.'
  return CARDINAL_VALUES.has(normalized) || DENOMINATOR_VALUES.has(normalized) || ARTICLES.has(normalized)
}

/**
 * Reads the whole, decimal, fractional, mixed or worded number that starts at token `index`.
 * @returns {{ value: Fraction, endIndex: number } | null}
 */
export function readNumber(tokens, index) {
  if (!tokens[index] || !canStartNumber(tokens[index])) return null
  const isWorded = tokens[index].type === 'word'
  const fraction = isWorded ? readWordedFraction(tokens, index) : readNumericFraction(tokens, index)
  if (fraction) return addSecondFraction(tokens, fraction)
  const whole = isWorded ? readCardinal(tokens, index) : readDecimal(tokens, index)
  if (!whole) return null
  const fractionalPart = readFractionalPart(tokens, whole.endIndex)
  return fractionalPart ? { value: whole.value.add(fractionalPart.value), endIndex: fractionalPart.endIndex } : whole
}
