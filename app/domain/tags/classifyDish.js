import { createTagFinder } from './createTagFinder'
import { COURSE_PHRASES, CUISINE_PHRASES, METHOD_PHRASES, NON_CUISINE_PHRASES, NON_METHOD_PHRASES } from './tagWords'

const findCourses = createTagFinder(COURSE_PHRASES)
const findCuisines = createTagFinder(CUISINE_PHRASES, NON_CUISINE_PHRASES)
const findMethods = createTagFinder(METHOD_PHRASES, NON_METHOD_PHRASES)

export function getCourse({ dishTokens }) {
  return findCourses(dishTokens).at(-1) ?? null
}

export function getCuisine({ titleTokens }) {
  return findCuisines(titleTokens)[0] ?? null
}

export function getMethod({ dishTokens, steps }) {
  const stepMethods = new Set(steps.flatMap(step => findMethods(step.tokens)))
  return findMethods(dishTokens)[0] ?? Object.keys(METHOD_PHRASES).find(method => stepMethods.has(method)) ?? null
}
