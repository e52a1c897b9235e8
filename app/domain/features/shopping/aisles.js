import { CANS, DRIED_FOODS, FROZEN, OTHER, PRODUCE, SPICES } from '../../foods/data/aisles'
import { getFoodAisle } from '../../foods/foodTable'
import { createWordSet } from '../../text/wordLists'

/** Terms that take a fruit or vegetable out of the produce aisle and into a can or jar. */
const PRESERVE_TERMS = createWordSet('crushed marinated paste pickled preserved puree roasted')

/**
 * @param {import('./describeProduct').Product} product
 * @returns {string} One of AISLES.
 */
export function getAisle({ food, terms }) {
  if (terms.includes('frozen') && !terms.includes('fresh')) return FROZEN
  if (terms.includes('canned')) return CANS
  const aisle = food ? getFoodAisle(food) : OTHER
  if (aisle === SPICES && terms.includes('fresh')) return PRODUCE
  if (aisle !== PRODUCE) return aisle
  if (terms.includes('ground') || terms.includes('powder')) return SPICES
  if (terms.includes('dried')) return DRIED_FOODS
  return terms.some(term => PRESERVE_TERMS.has(term)) ? CANS : PRODUCE
}
