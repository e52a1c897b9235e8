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
 * @property {MeasureStyle} [addend] The style of the second term.
 * @property {boolean} [isDecimal] Whether a measure with no unit is formatted as a decimal.
 */

// These still read well after a new unit ("15 ml more"). Any other goes in brackets: "30 ml (heaped)".
const FOOD_MODIFIER = /(additional|extra|more|packed)$/
// Once a cup is weighed, only these still apply. "Level" and "packed" do not.
const ADDITIVE_MODIFIER = /(additional|extra|more)$/

function formatBounds({ value, maxValue, unit }, { rangeSeparator, isDecimal }) {
  const formatValue = isDecimal || unit?.system === 'metric' ? formatDecimal : formatFraction
  if (maxValue === null || maxValue <= value) return formatValue(value)
  // "1 or 2" tripled is "3 to 6".
  const separator = rangeSeparator === ' or ' && maxValue - value > 1 ? ' to ' : rangeSeparator
  return `${formatValue(value)}${separator ?? '–'}${formatValue(maxValue)}`
}

/** Whether the author wrote "tablespoons" and not "tbsp". "Cup" shows neither habit, since few abbreviate it. */
function isSpelledOut({ unit, isAbbreviated }) {
  return unit?.system === 'imperial' && !isAbbreviated && unit.label !== unit.name
}

function spellUnit({ value, maxValue, unit }, style) {
  const count = maxValue ?? value
  const ownStyle = unit === style.addend?.unit ? style.addend : style
  if (unit === ownStyle.unit) {
    const isInvariant = ownStyle.isAbbreviated || ownStyle.infix.endsWith('-')
    return isInvariant ? ownStyle.unitText : inflectWord(ownStyle.unitText, count)
  }
  const word = unit.system === 'imperial' && isSpelledOut(style.addend ?? style) ? unit.name : unit.label
  return isUnitAbbreviation(word) ? word : inflectWord(word, count)
}

function formatUnit(measure, style) {
  const unitText = spellUnit(measure, style)
  if (measure.unit === style.unit) return style.infix + unitText
  const modifier = style.infix?.replace('-', ' ').trim()
  if (!modifier || (measure.isApproximate && !ADDITIVE_MODIFIER.test(modifier))) return ` ${unitText}`
  return FOOD_MODIFIER.test(modifier) ? ` ${unitText} ${modifier}` : ` ${unitText} (${modifier})`
}

/**
 * Formats a result of roundMeasure, in the author's `style` where the unit is still the author's.
 * @param {import('./roundMeasure').RoundedMeasure} measure
 * @param {MeasureStyle} [style]
 */
export function formatMeasure(measure, style = {}) {
  const bounds = formatBounds(measure, style)
  const { unit, addend } = measure
  if (!unit) return bounds
  const text = bounds + formatUnit(measure, style)
  if (!addend) return text
  const separator = unit.dimension === 'mass' ? ' ' : ' plus '
  return `${text}${separator}${formatFraction(addend.value)} ${spellUnit(addend, style)}`
}
