import { findFoods } from '../../foods/findFoods'
import { hasTrait } from '../../foods/foodTable'
import { buildKeyIndex, findPhrases } from '../../text/findPhrases'
import { createWordSet } from '../../text/wordLists'
import { getPastaTag, getProteinTag } from './getMainIngredient'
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
const ASSEMBLED_COURSES = createWordSet('salad soup sauce curry')

const courseIndex = buildKeyIndex(COURSE_PHRASES)
const cuisineIndex = buildKeyIndex(CUISINE_PHRASES, NON_CUISINE_PHRASES)
const methodIndex = buildKeyIndex(METHOD_PHRASES, NON_METHOD_PHRASES)
const titleMethodIndex = buildKeyIndex(TITLE_METHOD_PHRASES, NON_METHOD_PHRASES)

function isSavory({ lines }) {
  return lines.some(({ food }) => hasTrait(food, 'savory'))
}

/** The last noun says what a dish is: "tortilla soup" is a soup, and "chili garlic noodles" are no stew. */
function getNamedCourse({ dishTokens }) {
  const match = findPhrases(courseIndex, dishTokens).at(-1)
  return match && findFoods(dishTokens.slice(match.endIndex)).length === 0 ? match.value : null
}

function hasDessertIngredients({ lines, titleFoods }) {
  const hasFoodWith = traitName => lines.some(({ food }) => hasTrait(food, traitName))
  const isVegetableDish = lines.some(({ food }) => food.family === 'vegetable')
  const isNamedDessert = titleFoods.some(food => food.family === 'dessert')
  return hasFoodWith('sweet') && hasFoodWith('dessertBase') && (isNamedDessert || !isVegetableDish)
}

/** @returns {string | null} A key of COURSE_PHRASES. */
export function getCourse(traits) {
  const namedCourse = getNamedCourse(traits)
  if (getProteinTag(traits) || getPastaTag(traits)) {
    // Crab cakes and lobster rolls are neither cake nor bread.
    return [null, 'dessert', 'bread'].includes(namedCourse) ? 'main' : namedCourse
  }
  if (isSavory(traits)) return namedCourse === 'dessert' ? null : namedCourse
  return namedCourse ?? (hasDessertIngredients(traits) ? 'dessert' : null)
}

/** @returns {string | null} A key of CUISINE_PHRASES, or null where the title points to none or to several. */
export function getCuisine({ dishTokens }) {
  const cuisines = new Set(findPhrases(cuisineIndex, dishTokens).map(match => match.value))
  return cuisines.size === 1 ? [...cuisines][0] : null
}

function listStepMethods(traits) {
  const methods = new Set(traits.steps.flatMap(step => findPhrases(methodIndex, step.tokens)).map(match => match.value))
  // A British grill, which food goes under, is a broiler.
  if (methods.has('broil')) methods.delete('grill')
  if (!methods.has('roast') && traits.steps.some(step => step.ovenTempC >= MIN_BAKING_CELSIUS)) methods.add('bake')
  // In these courses the oven only cooks a component.
  if (ASSEMBLED_COURSES.has(getNamedCourse(traits))) OVEN_METHODS.forEach(method => methods.delete(method))
  return Object.keys(METHOD_PHRASES).filter(method => methods.has(method))
}

/** @returns {string | null} A key of METHOD_PHRASES. */
export function getMethod(traits) {
  const [namedMethod] = [
    ...findPhrases(methodIndex, traits.dishTokens),
    ...findPhrases(titleMethodIndex, traits.dishTokens),
  ]
  return namedMethod?.value ?? listStepMethods(traits)[0] ?? null
}
