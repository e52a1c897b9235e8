import { groupByKeys } from '../../../lib/collections'
import { AISLES, CANS, DRIED_FOODS, FROZEN, OTHER, PRODUCE, SPICES } from '../../foods/data/aisles'
import { getFoodAisle } from '../../foods/foodTable'
import { createWordSet } from '../../text/wordLists'

/** Terms that take a fruit or vegetable out of the produce aisle and into a can or jar. */
const PRESERVE_TERMS = createWordSet('crushed marinated paste pickled preserved puree roasted')

/**
 * @param {import('./describeProduct').Product} product
 * @returns {string} One of AISLES.
 */
export function getDefaultAisleId({ food, terms }) {
  if (terms.includes('frozen') && !terms.includes('fresh')) return FROZEN
  if (terms.includes('canned')) return CANS
  const aisle = food ? getFoodAisle(food) : OTHER
  if (aisle === SPICES && terms.includes('fresh')) return PRODUCE
  if (aisle !== PRODUCE) return aisle
  if (terms.includes('ground') || terms.includes('powder')) return SPICES
  if (terms.includes('dried')) return DRIED_FOODS
  return terms.some(term => PRESERVE_TERMS.has(term)) ? CANS : PRODUCE
}

/**
 * Returns the cook's aisles in their order, then the default aisles that are not stored.
 * @returns {{ id: string, name: string }[]} A default aisle has its default name as its id.
 */
export function listAisles(storedAisles) {
  const defaultIds = AISLES.filter(id => !storedAisles.some(aisle => aisle.id === id))
  const sortedAisles = [...storedAisles].sort((first, second) => first.position - second.position)
  return [...sortedAisles, ...defaultIds.map(id => ({ id, name: id }))]
}

export function isDefaultAisle({ id }) {
  return AISLES.includes(id)
}

/** Returns the `aisles` that have `items`. An item whose aisle was deleted goes to its default one. */
export function groupByAisle(items, aisles) {
  const aisleIds = new Set(aisles.map(aisle => aisle.id))
  const itemsByAisleId = groupByKeys(items, ({ aisleId, product }) => [
    aisleIds.has(aisleId) ? aisleId : getDefaultAisleId(product),
  ])
  return aisles
    .filter(({ id }) => itemsByAisleId.has(id))
    .map(aisle => ({ ...aisle, items: itemsByAisleId.get(aisle.id) }))
}
