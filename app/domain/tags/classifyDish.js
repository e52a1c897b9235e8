import { findFoods, isKindOf } from '../lexicon/findFoods'
import { createTagFinder } from './createTagFinder'
import { getPastaTag, getProteinTag } from './getMainIngredient'
import { SAVORY_FOOD_IDS, SWEET_FAMILIES } from './tagFoods'
import { COURSE_PHRASES, CUISINE_PHRASES, METHOD_PHRASES, NON_CUISINE_PHRASES, NON_METHOD_PHRASES } from './tagWords'

const findCourses = createTagFinder(COURSE_PHRASES)
const findCuisines = createTagFinder(CUISINE_PHRASES, NON_CUISINE_PHRASES)
const findMethods = createTagFinder(METHOD_PHRASES, NON_METHOD_PHRASES)

function isSavory(traits) {
  const hasSavoryFood = traits.entries.some(({ food }) => SAVORY_FOOD_IDS.some(id => isKindOf(food, id)))
  return hasSavoryFood || getProteinTag(traits) !== null
}

/** The last noun says what a dish is: "tortilla soup" is a soup, and "chili garlic noodles" are no stew. */
function getNamedCourse({ dishTokens }) {
  const match = findCourses(dishTokens).at(-1)
  return match && findFoods(dishTokens.slice(match.endIndex)).length === 0 ? match.tag : null
}

/** @returns {string | null} A key of COURSE_PHRASES. */
export function getCourse(traits) {
  const namedCourse = getNamedCourse(traits)
  if (!isSavory(traits)) {
    const isSweet = traits.entries.some(({ food }) => SWEET_FAMILIES.has(food.family))
    if (namedCourse || isSweet) return namedCourse ?? 'dessert'
  }
  if (namedCourse && namedCourse !== 'dessert') return namedCourse
  return getProteinTag(traits) || getPastaTag(traits) ? 'main' : null
}

/** @returns {string | null} A key of CUISINE_PHRASES, or null where the title points to none or to several. */
export function getCuisine({ dishTokens }) {
  const cuisines = new Set(findCuisines(dishTokens).map(match => match.tag))
  return cuisines.size === 1 ? [...cuisines][0] : null
}

/** @returns {string | null} A key of METHOD_PHRASES. */
export function getMethod({ dishTokens, steps }) {
  const [namedMethod] = findMethods(dishTokens)
  if (namedMethod) return namedMethod.tag
  const stepMethods = new Set(steps.flatMap(step => findMethods(step.tokens)).map(match => match.tag))
  return Object.keys(METHOD_PHRASES).find(method => stepMethods.has(method)) ?? null
}
