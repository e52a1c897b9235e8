import { Fraction } from 'fraction.js'

import { buildIngredientLine, buildStepLine } from './buildDisplayLine'
import { MAX_SERVINGS, MIN_SERVINGS } from './limits'

/**
 * @import { DisplayRecipe, ParsedRecipe } from './types'
 * @typedef {{ servings: number, units: 'imperial' | 'metric' }} FormatOptions
 */

function assertServings(name, value) {
  if (!(value >= MIN_SERVINGS && value <= MAX_SERVINGS)) {
    throw new RangeError(`${name} must be between ${MIN_SERVINGS} and ${MAX_SERVINGS}, received ${value}`)
  }
}

/**
 * Scales and converts every line of `recipe`, as segments that screens style separately.
 * @param {ParsedRecipe} recipe
 * @param {FormatOptions} options
 * @returns {DisplayRecipe}
 * @throws {RangeError} If `servings` or `recipe.servings` is outside 1 to 100.
 */
export function buildDisplayRecipe(recipe, { servings, units }) {
  assertServings('servings', servings)
  assertServings('recipe.servings', recipe.servings)
  const options = { factor: new Fraction(servings).div(recipe.servings), units, isDrink: recipe.kind === 'drink' }
  const parts = recipe.parts.map(part => ({
    ...part,
    ingredients: part.ingredients.map(ingredient => buildIngredientLine(ingredient, options)),
    steps: part.steps.map(step => buildStepLine(step, options)),
  }))
  return { ...recipe, servings, parts }
}
