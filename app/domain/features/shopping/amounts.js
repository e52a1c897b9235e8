import { groupItems } from '../../../lib/collections'
import { hasTrait } from '../../foods/foodTable'
import { getRelativeError } from '../../parsing/quantities/rounding'
import { findOptionValue, listSizeOptions } from './listAmountOptions'

/** @import { AmountOption } from './listAmountOptions' */

/** The amount of a line that states none: "salt, to taste". */
export const UNSTATED = { key: 'unstated', value: 1, unit: null }

/** A shortfall of this share or less is none: 450 g covers 1 lb. */
export const TOLERANCE = 0.01

/** Packages whose sizes differ by this share or less are interchangeable: 14 oz, 400 g and 15 oz cans. */
const PACKAGE_SIZE_TOLERANCE = 0.1

// Less of a solid than this is shown in spoons.
const MIN_WEIGHED_MILLILITERS = 60
const MIN_WEIGHED_MILLILITERS_IN_WEIGHT_VIEW = 15

export function isCounted({ key }) {
  return key !== 'mass' && key !== 'volume' && key !== UNSTATED.key
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0)
}

/** Rounds up to a multiple of `step`, or down by at most TOLERANCE. */
export function roundUp(value, step) {
  const nearest = Math.round(value / step) * step
  return nearest >= value * (1 - TOLERANCE) ? nearest : nearest + step
}

function isSimilarPackage(option, packageOption) {
  if (option?.unit?.name !== packageOption.unit.name) return false
  const sizes = listSizeOptions(packageOption)
  return listSizeOptions(option).some(
    ({ key, value }) => getRelativeError(value, findOptionValue(sizes, key)) <= PACKAGE_SIZE_TOLERANCE,
  )
}

/** Where one line is a package of a stated size, such packages also serve the lines that state no size. */
function addPackageOptions(optionLists) {
  const packageOption = optionLists.flat().find(({ unit, sizes }) => sizes && unit?.countType === 'package')
  if (!packageOption) return optionLists
  const sizes = [...listSizeOptions(packageOption), { key: packageOption.unit.name, value: 1 }]
  return optionLists.map(options => {
    if (isSimilarPackage(options[0], packageOption)) return [{ ...packageOption, value: options[0].value }]
    const size = sizes.find(({ key }) => findOptionValue(options, key))
    return size ? [{ ...packageOption, value: findOptionValue(options, size.key) / size.value }, ...options] : options
  })
}

/** Whether `lines` need enough of a solid for it to be listed by weight. */
export function isWeighed(lines, units) {
  const milliliters = sumValues(lines.map(({ options, factor }) => (findOptionValue(options, 'volume') ?? 0) * factor))
  const minMilliliters = units === 'weight' ? MIN_WEIGHED_MILLILITERS_IN_WEIGHT_VIEW : MIN_WEIGHED_MILLILITERS
  return hasTrait(lines[0].product.food, 'soldByWeight') && milliliters >= minMilliliters
}

/** Sorts the keys by how many lines can use them, then by whether they suit a shop. */
function rankKeys(optionLists, prefersWeight) {
  const keys = [...new Set(optionLists.flat().map(option => option.key))]
  const countLines = key => optionLists.filter(options => findOptionValue(options, key)).length
  const getRank = key => {
    if (key === 'volume' && prefersWeight) return 3
    if (!optionLists.some(options => options[0]?.key === key)) return 2
    return isCounted({ key }) ? 0 : 1
  }
  return keys.sort((first, second) => countLines(second) - countLines(first) || getRank(first) - getRank(second))
}

/**
 * Gives each line of one product its scaled `amount`, in as few different units as possible.
 * @param {(import('./types').ProductLine & { factor: number })[]} lines
 * @param {{ prefersWeight: boolean }} options
 */
export function selectAmounts(lines, { prefersWeight }) {
  const optionLists = addPackageOptions(lines.map(line => line.options))
  const keys = rankKeys(optionLists, prefersWeight)
  return lines.map((line, index) => {
    const [option] = keys.flatMap(key => optionLists[index].filter(candidate => candidate.key === key))
    return { ...line, amount: option ? { ...option, value: option.value * line.factor } : UNSTATED }
  })
}

/** Adds lines of one source and one unit. Different parts share an item: one lemon gives both juice and zest. */
export function sumSourceLines(lines) {
  const sumLines = group => sumValues(group.map(line => line.amount.value))
  const partGroups = groupItems(
    lines.filter(line => line.product.part),
    line => line.product.part,
  )
  return sumLines(lines.filter(line => !line.product.part)) + Math.max(0, ...partGroups.map(sumLines))
}
