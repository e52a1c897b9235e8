import { PRODUCE } from '../../foods/data/aisles'
import { RETAIL_UNITS_BY_FOOD_ID } from '../../foods/data/retailUnits'
import { getGramsPerCup, getGramsPerPiece } from '../../foods/figures/foodFigures'
import { getInheritedValue, hasTrait, isKindOf } from '../../foods/foodTable'
import { findCountedFood } from '../../parsing/amounts/readCountedItem'
import { getBaseValue, getUnit } from '../../parsing/units/units'
import { listMeasures } from '../../recipe/listMeasures'
import { getDefaultAisleId } from './aisles'

/**
 * One way to state how much of a product a line needs.
 * @typedef {object} AmountOption
 * @property {string} key Options can be added exactly when their keys are equal: "mass", "volume", "whole", "can 400".
 * @property {number} value Grams, milliliters or a count.
 * @property {import('../../parsing/units/units').Unit | null} unit Of a count.
 * @property {import('../../recipe/listMeasures').LineMeasure[]} [sizes] Of each counted item.
 * @property {'imperial' | 'metric' | null} [system] The author's, for a stated weight or volume.
 */

const CUP_MILLILITERS = getUnit('cup').baseSize.valueOf()

function createOption(key, value) {
  return { key, value, unit: getUnit(key) }
}

function toStatedOption({ value, unit, sizes }) {
  if (unit?.system) return { ...createOption(unit.dimension, getBaseValue(value, unit)), system: unit.system }
  const name = unit?.name ?? 'whole'
  const key = sizes ? `${name} ${toStatedOption(sizes[0]).value}` : name
  return { key, value: value.valueOf(), unit, sizes }
}

/** Returns the weights and volumes of one counted item of `option`. */
export function listSizeOptions({ sizes = [] }) {
  return sizes.map(toStatedOption)
}

export function findOptionValue(options, key) {
  return options.find(option => option.key === key)?.value
}

/** Returns a falsy value if the food table has no figure for the line's unit. */
function estimateGrams(ingredient, options) {
  const [count] = options
  const milliliters = findOptionValue(options, 'volume')
  if (milliliters) return (milliliters / CUP_MILLILITERS) * getGramsPerCup(ingredient)
  return (
    count.value *
    (findOptionValue(listSizeOptions(count), 'mass') ?? getGramsPerPiece(ingredient, count.unit?.name ?? null))
  )
}

function countRetailUnits(options, { yields }) {
  const getYield = ({ key, unit }) => {
    if (key === 'volume') return yields.cup * CUP_MILLILITERS
    return yields[key === 'mass' ? 'gram' : (unit?.name ?? 'whole')]
  }
  const option = options.find(getYield)
  return option && option.value / getYield(option)
}

/** "2 strips of zest" and "a squeeze of juice" take this much of a fruit each. */
const FRUIT_PER_SMALL_PART = 1 / 8

function countItemsForPart([{ key, value, unit }], partSize) {
  if (key === 'mass' || key === 'volume') return value / partSize
  return unit ? value * FRUIT_PER_SMALL_PART : value
}

/** Returns the author's count of whole items in "8 cups sliced apples (about 7)", or undefined. */
function findStatedCount({ tokens, amounts }, food) {
  const [mainAmount, count] = amounts
  if (mainAmount.item || !count?.item || count.unit) return undefined
  const countedFood = count.item.nounIndexes.length > 0 ? findCountedFood(tokens, count.item) : food
  const { value, maxValue } = count.measure
  return countedFood && isKindOf(food, countedFood.id) ? (maxValue ?? value).valueOf() : undefined
}

/**
 * Lists the stated amounts of a line and their conversions. The first is how the line alone would be bought, except
 * that selectAmounts decides between a solid's volume and its weight.
 * @param {import('../../recipe/types').Ingredient} ingredient
 * @param {import('./describeProduct').Product} product
 * @returns {AmountOption[]} Empty for a line without an amount.
 */
export function listAmountOptions(ingredient, product) {
  const { food, partSize, dryWeightRatio } = product
  const options = listMeasures(ingredient).map(toStatedOption)
  if (options.length === 0 || !food || options[0].unit?.countType === 'package') return options

  const listEstimate = (key, value) => (value && !findOptionValue(options, key) ? [createOption(key, value)] : [])
  const statedCount = findOptionValue(options, 'whole') ?? findStatedCount(ingredient, food)
  if (partSize) return [createOption('whole', statedCount || countItemsForPart(options, partSize))]

  const isFresh = getDefaultAisleId(product) === PRODUCE
  const retailUnit = isFresh && getInheritedValue(RETAIL_UNITS_BY_FOOD_ID, food)
  const retailCount = retailUnit && (findOptionValue(options, retailUnit.name) ?? countRetailUnits(options, retailUnit))
  if (retailCount) return [createOption(retailUnit.name, retailCount)]

  const grams = findOptionValue(options, 'mass') ?? estimateGrams(ingredient, options)
  if (grams && dryWeightRatio && dryWeightRatio < 1) {
    return [{ ...createOption('mass', grams * dryWeightRatio), system: options[0].system }]
  }
  if (hasTrait(food, 'liquid')) {
    const gramsPerCup = getGramsPerCup(ingredient)
    return [...options, ...listEstimate('volume', gramsPerCup && (grams / gramsPerCup) * CUP_MILLILITERS)]
  }
  const gramsPerPiece = isFresh && hasTrait(food, 'soldByPiece') && getGramsPerPiece(ingredient, null)
  const pieces = gramsPerPiece ? listEstimate('whole', statedCount || grams / gramsPerPiece) : []
  const weighedOptions = [...options, ...listEstimate('mass', grams)]
  return options[0].key === 'mass' ? [...weighedOptions, ...pieces] : [...pieces, ...weighedOptions]
}
