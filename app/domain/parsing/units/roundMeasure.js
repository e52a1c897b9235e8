import { EPSILON, isWholeNumber, roundToFraction, roundToMultiple } from '../quantities/rounding'
import { isTraceVolume, roundToImperial } from './roundToImperial'
import { roundToMetric } from './roundToMetric'
import { INDIVISIBLE_UNIT_NAMES } from './unitDefinitions'
import { getCupCount, getUnit, mapBounds } from './units'
import { getViewSystem } from './unitViews'

/**
 * @import Fraction from 'fraction.js'
 * @import { Unit } from './units'
 * @typedef {{ value: Fraction, maxValue?: Fraction | null, unit: Unit | null }} Measure
 */

/**
 * @typedef {object} RoundedMeasure
 * @property {number} value
 * @property {number | null} maxValue
 * @property {Unit | null} unit
 * @property {RoundedMeasure} [addend] The second term of "1 cup plus 2 tbsp".
 * @property {boolean} [isApproximate] Whether a density converted it between weight and volume.
 */

/**
 * @typedef {object} UnitOptions
 * @property {import('./unitViews').UnitView} units
 * @property {number | null} [gramsPerCup] The density of the food. Without it, a volume stays a volume.
 * @property {boolean} [isDrink]
 * @property {boolean} [isPackageSize]
 * @property {boolean} [isMetricRecipe] Whether the author measures without cups.
 * @property {Unit} [tablespoon] The author's, if it is not 15 ml.
 */

const [TEASPOON, TABLESPOON, CUP, OUNCE, GRAM, MILLILITER] = 'teaspoon tablespoon cup ounce gram milliliter'
  .split(' ')
  .map(getUnit)

/** From this many, teaspoons are converted like any other volume. */
const MIN_CONVERTED_TEASPOONS = 6
const MAX_FINE_TEASPOONS = 3

function isFewTeaspoons({ value, unit }) {
  return unit === TEASPOON && value < MIN_CONVERTED_TEASPOONS - EPSILON
}

function isUnderTablespoon({ value, unit }) {
  return unit.dimension === 'volume' && value * unit.size < TABLESPOON.size - EPSILON
}

function isWeighed(measure, { units, gramsPerCup }) {
  if (units !== 'weight' || !gramsPerCup || measure.unit.dimension !== 'volume') return false
  return !isFewTeaspoons(measure) && !isUnderTablespoon(measure)
}

/**
 * Whether the view converts `measure` even when it is not scaled. Teaspoons serve both systems.
 * @param {Measure | RoundedMeasure | null} measure
 * @param {UnitOptions} options
 */
export function needsConversion(measure, options) {
  const system = getViewSystem(options.units)
  if (!system || !measure?.unit?.system) return false
  return isWeighed(measure, options) || (measure.unit.system !== system && !isFewTeaspoons(measure))
}

function roundToTeaspoons(measure, options) {
  if (isTraceVolume(measure)) return roundToImperial(measure, options)
  return mapBounds(measure, TEASPOON, value => {
    const count = (value * measure.unit.size) / TEASPOON.size
    return roundToMultiple(count, count < MAX_FINE_TEASPOONS ? 1 / 8 : 1 / 2)
  })
}

function roundForMetricView(measure, options) {
  const { unit } = measure
  if (isWeighed(measure, options)) {
    const weight = mapBounds(measure, GRAM, value => getCupCount(value, unit) * options.gramsPerCup)
    return { ...roundToMetric(weight, { isExact: false }), isApproximate: true }
  }
  const isSpooned = options.units === 'weight' && !options.isDrink && unit.system === 'imperial'
  return isFewTeaspoons(measure) || (isSpooned && isUnderTablespoon(measure))
    ? roundToTeaspoons(measure, options)
    : roundToMetric(measure, options)
}

/** Whether a weight is under an ounce, and is not the author's ounces in quarters. */
function isSmallWeight({ value, unit }) {
  if (unit.dimension !== 'mass' || value * unit.size >= Math.floor(OUNCE.size)) return false
  return unit.system === 'metric' || !isWholeNumber((4 * value * unit.size) / OUNCE.size)
}

function roundForImperialView(measure, options) {
  const { units, gramsPerCup, isMetricRecipe } = options
  if (units === 'imperial' && gramsPerCup && isSmallWeight(measure)) {
    const gramsPerMilliliter = getCupCount(1, MILLILITER) * gramsPerCup
    const volume = mapBounds(measure, MILLILITER, value => (value * measure.unit.size) / gramsPerMilliliter)
    return { ...roundToImperial(volume, { ...options, isDrink: false }), isApproximate: true }
  }
  const roundedMeasure = roundToImperial(measure, options)
  const introducesCups = units === 'original' && isMetricRecipe && roundedMeasure?.unit === CUP && measure.unit !== CUP
  return roundedMeasure && !introducesCups ? roundedMeasure : roundToMetric(measure, options)
}

/**
 * Converts `measure` for the view `options.units` and rounds it to an amount that a cook can measure.
 * @param {Measure} measure
 * @param {UnitOptions} options
 * @returns {RoundedMeasure}
 */
export function roundMeasure(measure, options) {
  const { unit } = measure
  const exactMeasure = mapBounds(measure, unit, Number)
  if (INDIVISIBLE_UNIT_NAMES.has(unit?.name)) return mapBounds(exactMeasure, unit, value => roundToMultiple(value, 1))
  if (!unit?.system) return mapBounds(exactMeasure, unit, roundToFraction)
  const system = getViewSystem(options.units) ?? unit.system
  return system === 'metric' ? roundForMetricView(exactMeasure, options) : roundForImperialView(exactMeasure, options)
}
