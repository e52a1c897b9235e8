import { memoize } from '../../lib/memoize'
import { matchPhrase } from '../text/phraseIndex'
import { splitList } from '../text/wordLists'
import { buildLexicon } from './buildLexicon'
import { ENTRIES_BY_FAMILY } from './data'
import { AISLES_BY_FAMILY, AISLES_BY_FOOD_ID } from './data/aisles'
import { TAG_BY_FAMILY, TAG_BY_FOOD_ID } from './data/tags'
import { TRAITS } from './data/traits'
import { NON_FOOD_PHRASES } from './nonFoodWords'

/** @typedef {import('./buildLexicon').Food} Food */

let lexicon = null

/** The tables are built on first use, which keeps them out of the app's start-up time. */
function getLexicon() {
  lexicon ??= buildLexicon(ENTRIES_BY_FAMILY, NON_FOOD_PHRASES)
  return lexicon
}

/** @returns {Food | null} */
export function getFood(id) {
  return getLexicon().foodsById.get(id) ?? null
}

/** @returns {Food[]} */
export function listFoods() {
  return [...getLexicon().foodsById.values()]
}

/** @returns {Food | null} The food that has `name`, in lower case and singular, as its id or as a synonym. */
export function getFoodByName(name) {
  return getLexicon().nameIndex.values.get(name) ?? null
}

/** @returns {string[]} Every id and synonym. */
export function listFoodNames() {
  return [...getLexicon().nameIndex.values.keys()].filter(isFoodName)
}

export function isFoodName(name) {
  return getFoodByName(name) !== null
}

/** Matches the longest name at `startIndex`. Its value is null for a phrase such as "cake pan". */
export function matchFoodName(tokens, startIndex) {
  return matchPhrase(getLexicon().nameIndex, tokens, startIndex)
}

/** @returns {Food[]} `food`, then its ancestors: cheddar, cheese. */
export const getFoodLineage = memoize(food => (food ? [food, ...getFoodLineage(getFood(food.parentId))] : []))

/** Whether `food` is `ancestorId` or a true kind of it. Brown rice is a kind of rice; oat milk is no kind of milk. */
export function isKindOf(food, ancestorId) {
  if (food.id === ancestorId) return true
  return food.parentId !== null && !food.hasNominalParent && isKindOf(getFood(food.parentId), ancestorId)
}

function buildTraitPredicate({ families, foods, exceptions }) {
  const [familyNames, foodIds, exceptionIds] = [families, foods, exceptions].map(list => splitList(list))
  const isKindOfAny = (food, ids) => ids.some(id => isKindOf(food, id))
  return memoize(
    food => (familyNames.includes(food.family) || isKindOfAny(food, foodIds)) && !isKindOfAny(food, exceptionIds),
  )
}

const getTraitPredicate = memoize(traitName => buildTraitPredicate(TRAITS[traitName]))

/**
 * @param {Food | null | undefined} food
 * @param {keyof typeof TRAITS} traitName
 */
export function hasTrait(food, traitName) {
  return Boolean(food) && getTraitPredicate(traitName)(food)
}

/** Returns the value that `valuesByFoodId` has for `food`, or else for the nearest food that it is a true kind of. */
export function getInheritedValue(valuesByFoodId, food) {
  const hasTrueParent = food.parentId !== null && !food.hasNominalParent
  return (
    valuesByFoodId.get(food.id) ?? (hasTrueParent ? getInheritedValue(valuesByFoodId, getFood(food.parentId)) : null)
  )
}

export function getFoodAisle(food) {
  return getInheritedValue(AISLES_BY_FOOD_ID, food) ?? AISLES_BY_FAMILY.get(food.family)
}

export function getFoodTag(food) {
  return getInheritedValue(TAG_BY_FOOD_ID, food) ?? TAG_BY_FAMILY.get(food.family) ?? food.id
}
