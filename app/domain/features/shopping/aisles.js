import { createWordSet } from '../../text/wordLists'

const PRODUCE = 'Fruit and vegetables'
const CANS = 'Cans and jars'
const SAUCES = 'Oils and sauces'
const BAKING = 'Baking'
const SPICES = 'Spices'
const DRIED_FOODS = 'Nuts and dried food'
const FROZEN = 'Frozen'
const OTHER = 'Other'

// In the order of a walk through a shop.
const FAMILIES_BY_AISLE = {
  [PRODUCE]: 'fruit mushroom vegetable',
  Bakery: 'bread dessert pastry',
  'Meat and fish': 'beef fish game lamb meat pork poultry shellfish',
  'Dairy and chilled': 'cheese dairy dish egg plant_dairy plant_protein',
  'Pasta, rice and beans': 'grain legume pasta',
  [CANS]: 'pickle spread stock',
  [SAUCES]: 'oil sauce vinegar',
  [SPICES]: 'herb spice',
  [BAKING]: 'baking candy flour sweetener',
  [DRIED_FOODS]: 'dried_fruit nut seaweed seed',
  Snacks: 'snack',
  Drinks: 'beer beverage liqueur spirit water wine',
}

export const AISLES = [...Object.keys(FAMILIES_BY_AISLE), FROZEN, OTHER]

const AISLES_BY_FAMILY = new Map(
  Object.entries(FAMILIES_BY_AISLE).flatMap(([aisle, families]) => families.split(' ').map(family => [family, aisle])),
)

const AISLES_BY_FOOD_ID = new Map([
  ...['coconut cream', 'coconut milk', 'condensed milk', 'evaporated milk', 'pumpkin puree'].map(id => [id, CANS]),
  ...['ice cream', 'phyllo', 'puff pastry', 'sorbet'].map(id => [id, FROZEN]),
  ...['breadcrumb', 'panko'].map(id => [id, BAKING]),
  ...['mirin', 'shaoxing wine'].map(id => [id, SAUCES]),
  ['tomato paste', CANS],
])

/** Terms that take a fruit or vegetable out of the produce aisle and into a can or jar. */
const PRESERVE_TERMS = createWordSet('crushed marinated paste pickled preserved puree roasted')

/**
 * @param {import('./describeProduct').Product} product
 * @returns {string} One of AISLES.
 */
export function getAisle({ food, terms }) {
  if (terms.includes('frozen') && !terms.includes('fresh')) return FROZEN
  if (terms.includes('canned')) return CANS
  const aisle = AISLES_BY_FOOD_ID.get(food?.id) ?? AISLES_BY_FAMILY.get(food?.family) ?? OTHER
  if (aisle === SPICES && terms.includes('fresh')) return PRODUCE
  if (aisle !== PRODUCE) return aisle
  if (terms.includes('ground') || terms.includes('powder')) return SPICES
  if (terms.includes('dried')) return DRIED_FOODS
  return terms.some(term => PRESERVE_TERMS.has(term)) ? CANS : PRODUCE
}
