import { inflectWord } from '../../text/inflection'
import { formatDecimal, formatFraction } from '../quantities/rounding'
import { isUnitAbbreviation } from './units'

/**
 * How the author wrote a measure.
 * @typedef {object} MeasureStyle
 * @property {import('./units').Unit | null} [unit]
 * @property {string} [unitText] The author's spelling of `unit`.
 * @property {boolean} [isAbbreviated]
 * @property {string} [infix] The text between the number and the unit: "", " ", "-" or " heaping ".
 * @property {string | null} [rangeSeparator]
 * @property {boolean} [isDecimal] Whether a measure with no unit is formatted as a decimal.
 */

// These still read well after a new unit ("15 ml more"). Any other goes in brackets: "30 ml (heaped)".
const FOOD_MODIFIER = /(additional|extra|more|packed)$/

function formatBounds({ value, maxValue, unit }, { rangeSeparator, isDecimal }) {
  const formatValue = isDecimal || unit?.system === 'metric' ? formatDecimal : formatFraction
  if (maxValue === null || maxValue <= value) return formatValue(value)
  // "1 or 2" tripled is "3 to 6".
  const separator = rangeSeparator === ' or ' && maxValue - value > 1 ? ' to ' : rangeSeparator
  return `${formatValue(value)}${separator ?? '–'}${formatValue(maxValue)}`
}

function formatUnit({ value, maxValue, unit }, style) {
  const count = maxValue ?? value
  if (unit === style.unit) {
    return (
      style.infix +
      (style.isAbbreviated || style.infix.endsWith('-') ? style.unitText : inflectWord(style.unitText, count))
    )
  }
  const label = isUnitAbbreviation(unit.label) ? unit.label : inflectWord(unit.label, count)
  const modifier = style.infix?.replace('-', ' ').trim()
  if (!modifier) return ` ${label}`
  return FOOD_MODIFIER.test(modifier) ? ` ${label} ${modifier}` : ` ${label} (${modifier})`
}

/**
 * Formats a result of roundMeasure, in the author's `style` where the unit is still the author's.
 * @param {import('./roundMeasure').RoundedMeasure} measure
 * @param {MeasureStyle} [style]
 */
export function formatMeasure(measure, style = {}) {
  const bounds = formatBounds(measure, style)
  return measure.unit ? bounds + formatUnit(measure, style) : bounds
}
