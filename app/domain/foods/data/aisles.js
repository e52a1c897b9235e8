export const PRODUCE = 'Fruit and vegetables'
export const CANS = 'Cans and jars'
const SAUCES = 'Oils and sauces'
const BAKING = 'Baking'
export const SPICES = 'Spices'
export const DRIED_FOODS = 'Nuts and dried food'
export const FROZEN = 'Frozen'
export const OTHER = 'Other'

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

export const AISLES_BY_FAMILY = new Map(
  Object.entries(FAMILIES_BY_AISLE).flatMap(([aisle, families]) => families.split(' ').map(family => [family, aisle])),
)

export const AISLES_BY_FOOD_ID = new Map([
  ...['coconut cream', 'coconut milk', 'condensed milk', 'evaporated milk', 'pumpkin puree'].map(id => [id, CANS]),
  ...['ice cream', 'phyllo', 'puff pastry', 'sorbet'].map(id => [id, FROZEN]),
  ...['breadcrumb', 'panko'].map(id => [id, BAKING]),
  ...['mirin', 'shaoxing wine'].map(id => [id, SAUCES]),
  ['tomato paste', CANS],
])
