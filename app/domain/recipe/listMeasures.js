import { hasTrait } from '../foods/foodTable'
import { APPROXIMATION_TERMS } from '../parsing/amounts/amountWords'
import { sumTerms } from '../parsing/amounts/buildAmountEdits'
import { BUTTER_STICK, getUnit } from '../parsing/units/units'
import { getPreviousTerm } from '../text/tokenQueries'

/**
 * One way to state how much a line needs.
 * @typedef {object} LineMeasure
 * @property {import('fraction.js').default} value The upper bound, for a range.
 * @property {import('../parsing/units/units').Unit | null} unit
 * @property {LineMeasure[]} [sizes] The equivalent statements of the size of each counted item.
 */

const DOZEN = 12
const STICKS_PER_CUP = 2
const RESTATEMENT_INTRODUCERS = ['(', '[', ',', '/']

function toLineMeasure(measure) {
  const { value, maxValue, unit } = sumTerms(measure)
  return { value: maxValue ?? value, unit }
}

function listEquivalents({ measure, equivalents }) {
  const measures = [measure, ...(equivalents?.measures ?? [])].map(toLineMeasure)
  const sticks = measures.find(({ unit }) => unit === BUTTER_STICK)
  return sticks ? [...measures, { value: sticks.value.div(STICKS_PER_CUP), unit: getUnit('cup') }] : measures
}

function listCountMeasures({ tokens, amounts, food }, countAmount) {
  const { value } = toLineMeasure(countAmount.measure)
  if (countAmount.unit?.name === 'dozen') return [{ value: value.mul(DOZEN), unit: null }]

  // "1 inch ginger" has a length in place of a count.
  const isImplicit = countAmount.measure.start === countAmount.measure.end
  const count = { value, unit: countAmount.unit ?? (isImplicit && amounts.length === 1 ? getUnit('piece') : null) }
  const nextAmount = amounts[amounts.indexOf(countAmount) + 1]
  if (!nextAmount || nextAmount.item) return [count]
  if (nextAmount.isFixed) return [{ ...count, sizes: listEquivalents(nextAmount) }]

  const introducer = getPreviousTerm(tokens, nextAmount.measure.startIndex, APPROXIMATION_TERMS)
  if (!RESTATEMENT_INTRODUCERS.includes(introducer)) return [count]
  // "1 pork shoulder (about 4 lb)" is bought by its weight, and "3 carrots (about 1 lb)" by their count.
  const isSoldByWeight = hasTrait(food, 'animal') && nextAmount.unit.dimension === 'mass'
  return isSoldByWeight ? [...listEquivalents(nextAmount), count] : [count, ...listEquivalents(nextAmount)]
}

/**
 * Lists the author's equivalent statements of a line's amount, the preferred one first.
 * @param {import('./types').Ingredient} ingredient
 * @returns {LineMeasure[]} Empty for a line without an amount, and for a rate whose total is unknown.
 */
export function listMeasures(ingredient) {
  const amount = ingredient.amounts.find(({ isFixed }) => !isFixed)
  if (!amount || amount.rateBasis === 'other') return []
  const measures = amount.item ? listCountMeasures(ingredient, amount) : listEquivalents(amount)
  return measures.filter(({ value }) => value.gt(0))
}

/** Whether the measures of `ingredient` are for one serving, and not for the whole recipe. */
export function isPerServing({ amounts }) {
  return amounts[0]?.rateBasis === 'serving'
}
