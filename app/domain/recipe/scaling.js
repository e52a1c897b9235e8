import { EPSILON, formatDecimal, formatFraction, roundToFraction } from '../parsing/quantities/rounding'
import { formatYield } from './recipeYield'
import { getCurrentServings } from './servings'

/**
 * Returns the scale and view in which the cook last saw a saved recipe.
 * @returns {import('./buildDisplayRecipe').FormatOptions}
 */
export function getViewOptions(recipe, defaultUnits) {
  return { servings: getCurrentServings(recipe), units: recipe.units ?? defaultUnits }
}

/** Formats a scale factor as "2×", "1 1/2×" or "0.68×". */
export function formatFactor(factor) {
  const fraction = roundToFraction(factor)
  const isFraction = Math.abs(fraction - factor) < EPSILON
  return `${isFraction ? formatFraction(fraction) : formatDecimal(Number(factor.toPrecision(factor < 1 ? 2 : 3)))}×`
}

/**
 * Says that a recipe is scaled, or returns null if it is not.
 * @param {import('./types').ParsedRecipe} parsedRecipe
 * @param {string | null} [scaleTarget] What the cook scaled it for: "340 g flour".
 */
export function describeScale(parsedRecipe, servings, scaleTarget = null) {
  if (servings === parsedRecipe.servings) return null
  const factorText = formatFactor(servings / parsedRecipe.servings)
  if (scaleTarget) return `Scaled ${factorText} for ${scaleTarget}`
  return `Scaled ${factorText} from ${formatYield(parsedRecipe, parsedRecipe.servings)}`
}
