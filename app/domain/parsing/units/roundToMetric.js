import { isWholeNumber, roundToMultiple } from '../quantities/rounding'
import { getUnit, mapBounds } from './units'

// In grams or milliliters. An amount takes the first row whose `minSize` it reaches.
const STEPS = [
  { minSize: 1000, step: 10 },
  { minSize: 20, step: 5 },
  { minSize: 5, step: 1 },
  { minSize: 2, step: 0.5 },
  { minSize: 0, step: 0.1 },
]
const JIGGER = { minSize: 5, maxSize: 100, step: 2.5 }
const LARGE_UNIT_SIZE = 1000
const UNIT_NAMES = {
  volume: { small: 'milliliter', large: 'liter' },
  mass: { small: 'gram', large: 'kilogram' },
}

function roundSize(size, isPoured) {
  if (isPoured && size >= JIGGER.minSize && size <= JIGGER.maxSize) return roundToMultiple(size, JIGGER.step)
  return roundToMultiple(size, STEPS.find(({ minSize }) => size >= minSize).step)
}

function selectUnit(sourceUnit, { value, maxValue }) {
  const { small, large } = UNIT_NAMES[sourceUnit.dimension]
  // 1125 g would need a third decimal in kilograms.
  if (value >= LARGE_UNIT_SIZE && value % 10 === 0 && maxValue % 10 === 0) return getUnit(large)
  const keepsUnit = sourceUnit.system === 'metric' && sourceUnit.name !== large && value >= sourceUnit.size / 2
  return keepsUnit ? sourceUnit : getUnit(small)
}

/**
 * Rounds a weight or volume to a metric amount. With `isExact`, a whole number of grams or milliliters is kept.
 * @param {import('./roundMeasure').RoundedMeasure} measure Not yet rounded.
 * @returns {import('./roundMeasure').RoundedMeasure}
 */
export function roundToMetric(measure, { isDrink = false, isExact = measure.unit.system === 'metric' }) {
  const sourceUnit = measure.unit
  const sizes = mapBounds(measure, null, value => {
    const size = value * sourceUnit.size
    const isInLargeUnit = sourceUnit.size === LARGE_UNIT_SIZE && size >= LARGE_UNIT_SIZE
    if (isExact && !isInLargeUnit && isWholeNumber(size)) return Math.round(size)
    return roundSize(size, isDrink && sourceUnit.dimension === 'volume')
  })
  const unit = selectUnit(sourceUnit, sizes)
  return mapBounds(sizes, unit, size => size / unit.size)
}
