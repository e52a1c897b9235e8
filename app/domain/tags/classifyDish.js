import { findFoods, isKindOf } from '../lexicon/findFoods'
import { createTagFinder } from './createTagFinder'
import { getPastaTag, getProteinTag } from './getMainIngredient'
import { DESSERT_BASE_FAMILIES, SAVORY_FOOD_IDS, SWEET_FAMILIES } from './tagFoods'
import {
  COURSE_PHRASES,
  CUISINE_PHRASES,
  METHOD_PHRASES,
  NON_CUISINE_PHRASES,
  NON_METHOD_PHRASES,
  TITLE_METHOD_PHRASES,
} from './tagWords'

const MIN_BAKING_CELSIUS = 120
const OVEN_METHODS = ['bake', 'roast', 'broil']
const ASSEMBLED_COURSES = new Set(['salad', 'soup', 'sauce', 'curry'])

const findCourses = createTagFinder(COURSE_PHRASES)
const findCuisines = createTagFinder(CUISINE_PHRASES, NON_CUISINE_PHRASES)
const findMethods = createTagFinder(METHOD_PHRASES, NON_METHOD_PHRASES)
const findTitleMethods = createTagFinder(TITLE_METHOD_PHRASES, NON_METHOD_PHRASES)

function isSavory({ entries }) {
  return entries.some(({ food }) => SAVORY_FOOD_IDS.some(id => isKindOf(food, id)))
}

/** The last noun says what a dish is: "tortilla soup" is a soup, and "chili garlic noodles" are no stew. */
function getNamedCourse({ dishTokens }) {
  const match = findCourses(dishTokens).at(-1)
  return match && findFoods(dishTokens.slice(match.endIndex)).length === 0 ? match.tag : null
}

function looksLikeDessert({ entries, titleFoods }) {
  const hasFamily = families => entries.some(({ food }) => families.has(food.family))
  const isVegetableDish = entries.some(({ food }) => food.family === 'vegetable')
  const isNamedDessert = titleFoods.some(food => food.family === 'dessert')
  return hasFamily(SWEET_FAMILIES) && hasFamily(DESSERT_BASE_FAMILIES) && (isNamedDessert || !isVegetableDish)
}

/** @returns {string | null} A key of COURSE_PHRASES. */
export function getCourse(traits) {
  const namedCourse = getNamedCourse(traits)
  if (getProteinTag(traits) || getPastaTag(traits)) {
    // Crab cakes and lobster rolls are neither cake nor bread.
    return [null, 'dessert', 'bread'].includes(namedCourse) ? 'main' : namedCourse
  }
  if (isSavory(traits)) return namedCourse === 'dessert' ? null : namedCourse
  return namedCourse ?? (looksLikeDessert(traits) ? 'dessert' : null)
}

/** @returns {string | null} A key of CUISINE_PHRASES, or null where the title points to none or to several. */
export function getCuisine({ dishTokens }) {
  const cuisines = new Set(findCuisines(dishTokens).map(match => match.tag))
  return cuisines.size === 1 ? [...cuisines][0] : null
}

function listStepMethods(traits) {
  const methods = new Set(traits.steps.flatMap(step => findMethods(step.tokens)).map(match => match.tag))
  // A British grill, which food goes under, is a broiler.
  if (methods.has('broil')) methods.delete('grill')
  if (!methods.has('roast') && traits.steps.some(step => step.ovenTempC >= MIN_BAKING_CELSIUS)) methods.add('bake')
  // In these courses the oven only cooks a component.
  if (ASSEMBLED_COURSES.has(getNamedCourse(traits))) OVEN_METHODS.forEach(method => methods.delete(method))
  return Object.keys(METHOD_PHRASES).filter(method => methods.has(method))
}

/** @returns {string | null} A key of METHOD_PHRASES. */
export function getMethod(traits) {
  const [namedMethod] = [...findMethods(traits.dishTokens), ...findTitleMethods(traits.dishTokens)]
  return namedMethod?.tag ?? listStepMethods(traits)[0] ?? null
}
