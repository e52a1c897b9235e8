import { groupItems } from '../../../lib/collections'
import { roundToStep } from '../../parsing/quantities/rounding'
import { formatMeasure } from '../../parsing/units/formatMeasure'
import { roundMeasure } from '../../parsing/units/roundMeasure'
import { getUnit } from '../../parsing/units/units'

/** @import { ShoppingMeasure } from '../../recipe/listMeasures' */

// A sum takes the first unit of which it makes `minCount`, or an exact multiple of one of `steps`:
// 2 tbsp and 1/4 cup are 6 tbsp, and two more make 1/2 cup.
const IMPERIAL_SUM_UNITS = {
  volume: [
    { name: 'cup', minCount: 0.5, steps: ['1/4', '1/3'] },
    { name: 'tablespoon', minCount: 2, steps: ['1', '3/2'] },
    { name: 'teaspoon', minCount: 0, steps: [] },
  ],
  mass: [
    { name: 'pound', minCount: 2, steps: ['1', '3/2'] },
    { name: 'ounce', minCount: 0, steps: [] },
  ],
}
const METRIC_BASE_UNIT_NAMES = { volume: 'milliliter', mass: 'gram' }
/** Shops sell in these, so a sum keeps them. */
const RETAIL_UNIT_NAMES = ['fluid ounce', 'gallon', 'pint', 'pound', 'quart', 'stick']

// 4 lb is bought as 1.8 kg, not as 1.815 kg.
const BULK_UNIT_NAMES = ['kilogram', 'liter']
const BULK_STEP = 0.05

function formatSize({ sizes }, units) {
  if (!sizes) return ''
  return formatMeasure(roundMeasure(sizes.find(size => size.unit.system === units) ?? sizes[0], { units }))
}

/** Measures can be added exactly when their keys are equal. */
function getSumKey(measure, units) {
  const { unit } = measure
  return unit?.system ? unit.dimension : `${unit?.name ?? ''}/${formatSize(measure, units)}`
}

/** Picks from each line the measure that the most lines can be added to, then the one in the cook's units. */
function selectMeasures(measureLists, units) {
  const lineCounts = new Map()
  for (const measures of measureLists) {
    const keys = new Set(measures.map(measure => getSumKey(measure, units)))
    keys.forEach(key => lineCounts.set(key, (lineCounts.get(key) ?? 0) + 1))
  }
  const getScore = measure => {
    const isInCooksUnits = (measure.unit?.system ?? units) === units
    return 2 * lineCounts.get(getSumKey(measure, units)) + Number(isInCooksUnits)
  }
  return measureLists.map(measures => measures.reduce((best, next) => (getScore(next) > getScore(best) ? next : best)))
}

function sumValues(values) {
  return values.reduce((sum, value) => sum.add(value))
}

function selectSumUnit(measures, baseValue) {
  const [{ unit }] = measures
  if (measures.some(measure => measure.unit.system === 'metric')) return getUnit(METRIC_BASE_UNIT_NAMES[unit.dimension])
  if (RETAIL_UNIT_NAMES.includes(unit.name) && measures.every(measure => measure.unit === unit)) return unit
  const { name } = IMPERIAL_SUM_UNITS[unit.dimension].find(({ name, minCount, steps }) => {
    const count = baseValue.div(getUnit(name).baseSize)
    return count.gte(minCount) || steps.some(step => count.divisible(step))
  })
  return getUnit(name)
}

function formatMeasuredSum(measures, options) {
  const baseValue = sumValues(measures.map(({ value, unit }) => value.mul(unit.baseSize)))
  const unit = selectSumUnit(measures, baseValue)
  const sum = roundMeasure({ value: baseValue.div(unit.baseSize), unit }, options)
  if (!BULK_UNIT_NAMES.includes(sum.unit.name)) return formatMeasure(sum)
  return formatMeasure({ ...sum, value: roundToStep(sum.value, [BULK_STEP]) })
}

/** Rounds up only after adding, so that two half onions are one onion. */
function countItems(measures) {
  return Math.ceil(sumValues(measures.map(measure => measure.value)).valueOf())
}

function formatCountedSum(measures, { units }) {
  const count = countItems(measures)
  const text = formatMeasure({ value: count, maxValue: null, unit: measures[0].unit })
  const size = formatSize(measures[0], units)
  return size ? `${text} (${size}${count > 1 ? ' each' : ''})` : text
}

/**
 * Adds the amounts of the lines for one product. Amounts in incompatible units are joined: "2 whole + 1/2 cup".
 * @param {ShoppingMeasure[][]} measureLists The result of listMeasures for each line.
 * @param {import('../../parsing/units/roundMeasure').UnitOptions} options
 * @returns {{ amountText: string, count: number | null }} `count` is the number of whole items, if any line has one.
 */
export function sumMeasures(measureLists, options) {
  const statedLists = measureLists.filter(measures => measures.length > 0)
  const groups = groupItems(selectMeasures(statedLists, options.units), measure => getSumKey(measure, options.units))
  const wholeItems = groups.find(([{ unit }]) => unit === null)
  const texts = groups.map(group => {
    if (group[0].unit?.system) return formatMeasuredSum(group, options)
    // "2 + 1/2 cup" would read as two and a half cups.
    const needsUnit = group === wholeItems && !group[0].sizes && groups.length > 1
    return formatCountedSum(group, options) + (needsUnit ? ' whole' : '')
  })
  if (texts.length > 0 && statedLists.length < measureLists.length) texts.push('extra')
  return { amountText: texts.join(' + '), count: wholeItems ? countItems(wholeItems) : null }
}
