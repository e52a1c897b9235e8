import { getFood, isKindOf } from './foodTable'

/** What a product is often made with when the key is left out of it: vegan butter may be made from cashews. */
const REPLACEMENT_IDS = new Map([
  ['milk', ['almond', 'cashew', 'soy', 'coconut']],
  ['egg', ['soy', 'chickpea']],
  ['meat', ['soy', 'wheat', 'pea', 'egg', 'milk']],
  ['fish', ['soy', 'wheat']],
  ['wheat', ['barley', 'rye']],
])

/** Gluten-free bread has none of these grains, although each is not a kind of gluten. */
const GLUTEN_GRAIN_IDS = ['wheat', 'barley', 'rye']

const compositionCache = new Map()

function addFood(composition, foodId, isCertain, excludedIds) {
  const foodIds = isCertain ? composition.contains : composition.mayContain
  const food = getFood(foodId)
  // A scan stored under an earlier LEXICON_VERSION can name an id that no longer exists.
  if (!food || foodIds.has(foodId) || excludedIds.includes(foodId)) return
  // Alcohol-free beer is no alcoholic drink, but it is still made with barley.
  if (!excludedIds.some(excludedId => isKindOf(food, excludedId))) foodIds.add(foodId)
  if (food.parentId && !food.hasNominalParent) addFood(composition, food.parentId, isCertain, excludedIds)
  for (const id of food.containsIds) addFood(composition, id, isCertain, excludedIds)
  for (const id of food.mayContainIds) addFood(composition, id, false, excludedIds)
}

function buildComposition(foodId, claimedIds) {
  const composition = { contains: new Set(), mayContain: new Set() }
  const isGlutenFree = claimedIds.includes('gluten')
  const excludedIds = isGlutenFree ? [...claimedIds, ...GLUTEN_GRAIN_IDS] : claimedIds
  addFood(composition, foodId, true, excludedIds)
  if (claimedIds.length === 0) return composition

  const usualIds = getComposition(foodId).contains
  const replacementIds = claimedIds.filter(id => usualIds.has(id)).flatMap(id => REPLACEMENT_IDS.get(id) ?? [])
  for (const id of replacementIds) addFood(composition, id, false, excludedIds)
  // A gluten-free product may be made with wheat starch, which still matters for a wheat allergy.
  if (isGlutenFree && usualIds.has('wheat') && !claimedIds.includes('wheat')) composition.mayContain.add('wheat')
  // "Nut-free" on a peanut product may refer only to tree nuts.
  if (usualIds.has('peanut') && !getFood(foodId).isDish) composition.mayContain.add('peanut')
  return composition
}

/**
 * Lists every food that `foodId` is a kind of or is made with, at any depth: hummus, tahini, sesame, seed.
 * @param {string} foodId
 * @param {string[]} [excludedIds] Foods that the product is stated to be free of.
 * @returns {{ contains: Set<string>, mayContain: Set<string> }}
 */
export function getComposition(foodId, excludedIds = []) {
  const cacheKey = excludedIds.length === 0 ? foodId : `${foodId}|${excludedIds}`
  if (!compositionCache.has(cacheKey)) compositionCache.set(cacheKey, buildComposition(foodId, excludedIds))
  return compositionCache.get(cacheKey)
}
