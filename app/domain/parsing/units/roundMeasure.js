import { getRelativeError, roundToFraction, roundToStep, SMALLEST_FRACTION } from '../quantities/rounding'
import { INDIVISIBLE_UNIT_NAMES } from './unitDefinitions'
import { convertValue, getBaseValue, getUnit } from './units'

/**
 * @import Fraction from 'fraction.js'
 * @import { Unit } from './units'
 * @typedef {{ value: Fraction, maxValue?: Fraction | null, unit: Unit | null }} Measure
 * @typedef {{ value: number, maxValue: number | null, unit: Unit | null }} RoundedMeasure
 * @typedef {{ units: 'imperial' | 'metric', isDrink?: boolean, isPackageSize?: boolean }} UnitOptions
 */

const MAX_FRACTION_ERROR = 0.15
// A converted amount this close to a whole number takes it: 225 g is 8 oz, not 7 7/8 oz.
const MAX_WHOLE_NUMBER_ERROR = 0.025
const METRIC_STEPS = [5, 0.5, 0.1]
const DRINK_VOLUME_STEPS = [2.5, 0.5, 0.1]
const LARGE_METRIC_UNIT_SIZE = 1000
const PINCHES_PER_TEASPOON = 16

const METRIC_UNIT_NAMES = {
  volume: { small: 'milliliter', large: 'liter' },
  mass: { small: 'gram', large: 'kilogram' },
}

// The imperial unit for a metric amount: the first row whose `minSize`, in milliliters or grams, the amount reaches.
const IMPERIAL_TARGETS = {
  mass: [
    { minSize: 445, name: 'pound' },
    { minSize: 0, name: 'ounce' },
  ],
  volume: [
    { minSize: 2800, name: 'quart' },
    { minSize: 56, name: 'cup' },
    { minSize: 28, name: 'tablespoon' },
    // 20 ml is easier to measure as 4 tsp than as 1 1/3 tbsp.
    { minSize: 16, name: 'teaspoon' },
    { minSize: 14.5, name: 'tablespoon' },
    { minSize: 0, name: 'teaspoon' },
  ],
  packageVolume: [
    { minSize: 940, name: 'quart' },
    { minSize: 0, name: 'fluid ounce' },
  ],
  drinkVolume: [
    { minSize: 960, name: 'cup' },
    { minSize: 7, name: 'fluid ounce' },
    { minSize: 0, name: 'teaspoon' },
  ],
}

function mapBounds({ value, maxValue }, unit, roundValue) {
  return { value: roundValue(value), maxValue: maxValue ? roundValue(maxValue) : null, unit }
}

function selectMetricUnit(sourceUnit, baseValue) {
  const { small, large } = METRIC_UNIT_NAMES[sourceUnit.dimension]
  if (baseValue >= LARGE_METRIC_UNIT_SIZE) return getUnit(large)
  return sourceUnit.system === 'metric' && sourceUnit.name !== large ? sourceUnit : getUnit(small)
}

function roundToMetric(measure, isDrink) {
  const sourceUnit = measure.unit
  const steps = isDrink && sourceUnit.dimension === 'volume' ? DRINK_VOLUME_STEPS : METRIC_STEPS
  const base = mapBounds(measure, null, value => {
    const baseValue = getBaseValue(value, sourceUnit)
    return sourceUnit.system === 'metric' && Number.isInteger(baseValue) ? baseValue : roundToStep(baseValue, steps)
  })
  const unit = selectMetricUnit(sourceUnit, base.value)
  return mapBounds(base, unit, baseValue => baseValue / unit.baseSize.valueOf())
}

function selectImperialTargets({ dimension }, { isDrink, isPackageSize }) {
  if (dimension === 'mass') return IMPERIAL_TARGETS.mass
  if (isPackageSize) return IMPERIAL_TARGETS.packageVolume
  return isDrink ? IMPERIAL_TARGETS.drinkVolume : IMPERIAL_TARGETS.volume
}

function selectImperialUnit({ value, unit }, options) {
  if (unit.system === 'imperial') return unit
  const targets = selectImperialTargets(unit, options)
  const baseValue = getBaseValue(value, unit)
  return getUnit(targets.find(target => baseValue >= target.minSize).name)
}

function roundConvertedValue(value) {
  const whole = Math.round(value)
  return getRelativeError(whole, value) <= MAX_WHOLE_NUMBER_ERROR ? whole : roundToFraction(value)
}

function roundToPinches(measure, isDrink) {
  return mapBounds(measure, getUnit(isDrink ? 'dash' : 'pinch'), value => {
    const teaspoons = convertValue(value, measure.unit, getUnit('teaspoon')).valueOf()
    return Math.max(1, Math.floor(teaspoons * PINCHES_PER_TEASPOON))
  })
}

function roundToImperial(measure, unit, isDrink) {
  const exact = mapBounds(measure, unit, value => convertValue(value, measure.unit, unit).valueOf())
  const rounded = mapBounds(exact, unit, measure.unit.system === 'metric' ? roundConvertedValue : roundToFraction)
  if (getRelativeError(rounded.value, exact.value) <= MAX_FRACTION_ERROR) return rounded
  if (unit.smallerUnit) return roundToImperial(measure, getUnit(unit.smallerUnit), isDrink)
  // No imperial weight is finer than 1/8 oz, and amounts this small (yeast, curing salt) must be accurate.
  if (unit.dimension === 'mass') return roundToMetric(measure, isDrink)
  return exact.value < SMALLEST_FRACTION ? roundToPinches(measure, isDrink) : rounded
}

/** Whether an amount in `unit` is converted for display in the system `units`. Teaspoons serve both systems. */
export function needsConversion(unit, units) {
  return Boolean(unit?.system) && unit.system !== units && unit.name !== 'teaspoon'
}

/**
 * Converts `measure` to the system `options.units` and rounds it to an amount that a cook can measure.
 * @param {Measure} measure
 * @param {UnitOptions} options
 * @returns {RoundedMeasure}
 */
export function roundMeasure(measure, { units, isDrink = false, isPackageSize = false }) {
  const { unit } = measure
  if (INDIVISIBLE_UNIT_NAMES.has(unit?.name))
    return mapBounds(measure, unit, value => Math.max(1, Math.round(value.valueOf())))
  if (!unit?.system) return mapBounds(measure, unit, value => roundToFraction(value.valueOf()))
  const system = needsConversion(unit, units) ? units : unit.system
  if (system === 'metric') return roundToMetric(measure, isDrink)
  return roundToImperial(measure, selectImperialUnit(measure, { isDrink, isPackageSize }), isDrink)
}
