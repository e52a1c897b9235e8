import { Fraction } from 'fraction.js'

import { readUnit } from '../../../parsing/units/units'
import { tokenizeText } from '../../../text/tokenizeText'
import { joinTexts } from './fields'

const KITCHEN_DENOMINATORS = [2, 3, 4, 8]
// Apps store a third as 0.33 or 0.33333334.
const FRACTION_TOLERANCE = 0.004

function formatNumber(value, isMetric) {
  const denominator = KITCHEN_DENOMINATORS.find(
    candidate => Math.abs(Math.max(1, Math.round(value * candidate)) / candidate - value) < FRACTION_TOLERANCE,
  )
  if (isMetric || !denominator) return String(Number(value.toFixed(3)))
  return new Fraction(Math.round(value * denominator), denominator).toFraction(true)
}

/**
 * Writes the line for an ingredient that an app stores in fields. An `amount` of 0 or null is left out.
 * @param {{ amount?: number, maxAmount?: number, unit?: string, food?: string, note?: string }} ingredient
 */
export function formatIngredient({ amount, maxAmount, unit = '', food, note }) {
  const isMetric = readUnit(tokenizeText(unit), 0)?.unit.system === 'metric'
  const amounts = [amount, maxAmount > amount && maxAmount].filter(value => value > 0)
  const amountText = amounts.map(value => formatNumber(value, isMetric)).join('–')
  const line = joinTexts([amountText, unit, food], ' ')
  // In parentheses, a note such as "57 g" is read as an equivalent amount, and scales with the line.
  if (food && /^\p{N}/u.test(note ?? '')) return `${line} (${note})`
  return joinTexts([line, note], food ? ', ' : ' ')
}

/** Returns the form of a Mealie or Tandoor unit or food that agrees with `amount`. */
export function getInflectedName(item, amount) {
  return (amount > 1 && item?.plural_name) || item?.name
}
