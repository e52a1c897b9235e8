import { splitList } from '../../text/wordLists'

/**
 * Foods that are one part of what is bought. `size` is how much of the part one item gives, in milliliters or grams.
 * @type {Map<string, { productId: string, part: string, size: number }>}
 */
export const PARTS_BY_FOOD_ID = new Map([
  ['lemon juice', { productId: 'lemon', part: 'juice', size: 45 }],
  ['lemon zest', { productId: 'lemon', part: 'zest', size: 15 }],
  ['lime juice', { productId: 'lime', part: 'juice', size: 30 }],
  ['lime zest', { productId: 'lime', part: 'zest', size: 10 }],
  ['orange zest', { productId: 'orange', part: 'zest', size: 30 }],
  ['grapefruit zest', { productId: 'grapefruit', part: 'zest', size: 45 }],
  ['egg yolk', { productId: 'egg', part: 'yolk', size: 18 }],
  ['egg white', { productId: 'egg', part: 'white', size: 30 }],
])

const LEAFY_HERB = {
  name: 'bunch',
  yields: { cup: 1, gram: 50, handful: 2, leaf: 60, sprig: 25, stalk: 25, stem: 25, whole: 60 },
}
const WOODY_HERB = {
  name: 'bunch',
  yields: { cup: 0.33, gram: 20, handful: 1, leaf: 40, sprig: 15, stalk: 15, stem: 15, whole: 40 },
}

function listEntries(foodIds, retailUnit) {
  return splitList(foodIds).map(id => [id, retailUnit])
}

/**
 * The unit in which a fresh food is sold, and roughly how many of each recipe unit one gives. `cup` stands for any
 * volume, `gram` for any weight, and `whole` for a bare count. False keeps a food from inheriting its parent's unit.
 * @type {Map<string, { name: string, yields: Record<string, number> } | false>}
 */
export const RETAIL_UNITS_BY_FOOD_ID = new Map([
  ...listEntries('basil, chervil, cilantro, dill, mint, parsley', LEAFY_HERB),
  ...listEntries('chive, marjoram, oregano, rosemary, sage, tarragon, thyme', WOODY_HERB),
  ['garlic', { name: 'head', yields: { bulb: 1, clove: 10, cup: 0.21, gram: 40, piece: 10, whole: 10 } }],
  ['scallion', { name: 'bunch', yields: { cup: 1, gram: 100, sprig: 7, stalk: 7, stem: 7, whole: 7 } }],
  ['celery', { name: 'head', yields: { bunch: 1, cup: 4.5, gram: 500, rib: 9, stalk: 9, stick: 9, whole: 9 } }],
  ['kale', { name: 'bunch', yields: { cup: 6, gram: 250, handful: 6, head: 1, leaf: 12, stalk: 12 } }],
  ['lettuce', { name: 'head', yields: { cup: 8, gram: 450, handful: 8, leaf: 20 } }],
  ['cabbage', { name: 'head', yields: { cup: 10, gram: 900, whole: 1 } }],
  ['cauliflower', { name: 'head', yields: { cup: 6, gram: 600, whole: 1 } }],
  ...listEntries('black garlic, cauliflower rice, celeriac, celery leaf, garlic scape, green garlic', false),
])
