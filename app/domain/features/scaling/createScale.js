import { EPSILON } from '../../parsing/quantities/rounding'
import { isScalableTo, MAX_SCALED_SERVINGS } from '../../recipe/servings'

/**
 * The result of one way to scale: either `servings`, or an `error` in the cook's words.
 * @typedef {{ servings?: number, scaleTarget?: string | null, error?: string }} Scale
 */

/** @returns {Scale} */
export function createScale(exactServings, scaleTarget = null) {
  const wholeServings = Math.round(exactServings)
  const servings = Math.abs(exactServings - wholeServings) < EPSILON ? wholeServings : exactServings
  if (isScalableTo(servings)) return { servings, scaleTarget }
  return {
    error:
      servings > MAX_SCALED_SERVINGS
        ? `That would make more than ${MAX_SCALED_SERVINGS} servings.`
        : 'That would make too little to measure.',
  }
}
