import { EPSILON, getRelativeError, roundToMultiple, SMALLEST_FRACTION } from '../quantities/rounding'
import {
  PREFERRED_UNITS,
  SCALES_BY_UNIT_NAME,
  TWO_TERM_PENALTY,
  TWO_TERM_SCALES_BY_UNIT_NAME,
  UNIT_CHANGE_PENALTY,
} from './imperialScales'
import { getUnit, mapBounds } from './units'

/**
 * One way to measure an amount. Its `cost` is its relative error plus its penalties, and the lowest cost wins.
 * @typedef {import('./roundMeasure').RoundedMeasure & { cost: number }} Candidate
 */

const MAX_ERROR = 0.1
/** Added to the cost of a candidate that is off by MAX_ERROR or more, so that any closer one wins. */
const INACCURACY_COST = 1
/** A converted amount was never exact in cups, so a plain figure matters more: 150 ml is 2/3 cup. */
const CONVERSION_PENALTY_FACTOR = 2.5
const PINCHES_PER_TEASPOON = 16
const NO_CANDIDATE = { cost: Infinity }

const [TEASPOON, TABLESPOON, FLUID_OUNCE, CUP, OUNCE, POUND] = 'teaspoon,tablespoon,fluid ounce,cup,ounce,pound'
  .split(',')
  .map(getUnit)

function selectCheaper(first, second) {
  return second.cost < first.cost - EPSILON ? second : first
}

function getCost({ preferredUnit, penaltyFactor }, unit, error, penalty) {
  const unitPenalty = unit === preferredUnit ? 0 : UNIT_CHANGE_PENALTY
  return error < MAX_ERROR - EPSILON ? error + penaltyFactor * (penalty + unitPenalty) : error + INACCURACY_COST
}

function findOneTermCandidate(context, size, unit, hasMaximum = true) {
  const exactValue = size / unit.size
  let best = NO_CANDIDATE
  for (const { step, min = 0, max = Infinity, penalty } of SCALES_BY_UNIT_NAME[unit.name]) {
    const value = roundToMultiple(exactValue, step)
    const isTooLarge = value > max || (unit === TEASPOON && value * unit.size === context.tablespoon.size)
    if (value < min || (isTooLarge && hasMaximum)) continue
    const totalPenalty = isTooLarge ? penalty + TWO_TERM_PENALTY : penalty
    const cost = getCost(context, unit, getRelativeError(value, exactValue), totalPenalty)
    if (cost < best.cost - EPSILON) best = { value, maxValue: null, unit, cost }
  }
  return best
}

function findTwoTermCandidate(context, size, unit, addendUnit) {
  const { steps, max = Infinity, addendStep, maxAddend } = TWO_TERM_SCALES_BY_UNIT_NAME[unit.name]
  let best = NO_CANDIDATE
  for (const step of steps) {
    const value = Math.floor(size / unit.size / step) * step
    const addendValue = roundToMultiple((size - value * unit.size) / addendUnit.size, addendStep)
    if (value === 0 || value > max || addendValue > maxAddend) continue
    const error = getRelativeError(value * unit.size + addendValue * addendUnit.size, size)
    const addend = { value: addendValue, maxValue: null, unit: addendUnit }
    const cost = getCost(context, unit, error, TWO_TERM_PENALTY)
    best = selectCheaper(best, { value, maxValue: null, unit, addend, cost })
  }
  return best
}

/** Both bounds take one term in one unit, so the upper one may pass the end of its scale: "2–3 tsp". */
function findRangeCandidate(context, { value, maxValue }, unit) {
  const lower = findOneTermCandidate(context, value, unit)
  const upper = findOneTermCandidate(context, maxValue, unit, false)
  return { value: lower.value, maxValue: upper.value, unit, cost: lower.cost + upper.cost }
}

function selectPreferredUnit(unit, size, { isDrink, isPackageSize }) {
  if (unit.system === 'imperial') return unit
  const volumeKey = isPackageSize ? 'packageVolume' : isDrink ? 'drinkVolume' : 'volume'
  const preferredUnits = PREFERRED_UNITS[unit.dimension === 'mass' ? 'mass' : volumeKey]
  return getUnit(preferredUnits.find(({ minSize }) => size >= minSize).name)
}

/** @returns {Candidate} */
function findBestCandidate(measure, options) {
  const sourceUnit = measure.unit
  const sizes = mapBounds(measure, null, value => value * sourceUnit.size)
  const { tablespoon = TABLESPOON } = options
  const preferredUnit = selectPreferredUnit(sourceUnit, sizes.value, options)
  const penaltyFactor = sourceUnit.system === 'metric' ? CONVERSION_PENALTY_FACTOR : 1
  const context = { preferredUnit, tablespoon, penaltyFactor }
  const findCandidate = unit =>
    sizes.maxValue ? findRangeCandidate(context, sizes, unit) : findOneTermCandidate(context, sizes.value, unit)

  let best = findCandidate(preferredUnit === TABLESPOON ? tablespoon : preferredUnit)
  // Jiggers and labels are marked in ounces, even where spoons would come closer.
  const isUnitRequired = preferredUnit === FLUID_OUNCE && (options.isDrink || options.isPackageSize)
  if (best.cost < (isUnitRequired ? INACCURACY_COST : UNIT_CHANGE_PENALTY)) return best

  const units = sourceUnit.dimension === 'mass' ? [POUND, OUNCE] : [CUP, tablespoon, TEASPOON]
  for (const unit of units) best = selectCheaper(best, findCandidate(unit))
  if (sizes.maxValue || options.isPackageSize || best.cost < TWO_TERM_PENALTY) return best
  for (let index = 1; index < units.length; index++) {
    best = selectCheaper(best, findTwoTermCandidate(context, sizes.value, units[index - 1], units[index]))
  }
  return best
}

/** Whether a volume is smaller than the smallest measuring spoon. */
export function isTraceVolume({ value, unit }) {
  return unit.dimension === 'volume' && value * unit.size < TEASPOON.size * SMALLEST_FRACTION * (1 - MAX_ERROR)
}

function roundToPinches(measure, isDrink) {
  return mapBounds(measure, getUnit(isDrink ? 'dash' : 'pinch'), value =>
    Math.max(1, Math.floor(((value * measure.unit.size) / TEASPOON.size) * PINCHES_PER_TEASPOON)),
  )
}

/**
 * Rounds a weight or volume to what imperial spoons, cups and scales measure, in at most two terms.
 * @param {import('./roundMeasure').RoundedMeasure} measure Not yet rounded.
 * @param {import('./roundMeasure').UnitOptions} options
 * @returns {import('./roundMeasure').RoundedMeasure | null} Null for a weight that is too small to state in ounces.
 */
export function roundToImperial(measure, options) {
  if (isTraceVolume(measure)) return roundToPinches(measure, options.isDrink)
  const { value, maxValue, unit, addend, cost } = findBestCandidate(measure, options)
  return unit.dimension === 'mass' && cost >= INACCURACY_COST ? null : { value, maxValue, unit, addend }
}
