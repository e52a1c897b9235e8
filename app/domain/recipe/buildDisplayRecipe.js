import { groupByKeys } from '../../lib/collections'
import { getRegionalUnit } from '../parsing/units/units'
import { buildIngredientLine, buildStepLine } from './buildDisplayLine'
import { MAX_SERVINGS, MIN_SERVINGS } from './limits'
import { getScaleFactor, isScalableTo, MAX_SCALED_SERVINGS, MIN_SCALED_SERVINGS } from './servings'

/**
 * @import { DisplayRecipe, ParsedRecipe } from './types'
 * @typedef {{ servings: number, units: import('../parsing/units/unitViews').UnitView }} FormatOptions
 */

/**
 * @param {ParsedRecipe} recipe
 * @param {FormatOptions} options
 * @returns {import('../parsing/amounts/measureEdits').DisplayOptions}
 * @throws {RangeError} If `recipe.servings` is outside 1 to 100, or `servings` fails isScalableTo.
 */
export function createDisplayOptions(recipe, { servings, units }) {
  if (!(recipe.servings >= MIN_SERVINGS && recipe.servings <= MAX_SERVINGS)) {
    throw new RangeError(`recipe.servings must be from ${MIN_SERVINGS} to ${MAX_SERVINGS}, received ${recipe.servings}`)
  }
  if (!isScalableTo(servings)) {
    throw new RangeError(`servings must be from ${MIN_SCALED_SERVINGS} to ${MAX_SCALED_SERVINGS}, received ${servings}`)
  }
  return {
    factor: getScaleFactor(servings, recipe.servings),
    isScaled: servings !== recipe.servings,
    units,
    isDrink: recipe.kind === 'drink',
    isMetricRecipe: recipe.isMetric,
    tablespoon: getRegionalUnit(recipe.region, 'tablespoon') ?? undefined,
    gramsPerCup: null,
  }
}

/**
 * Scales and converts every line of `recipe`, as segments that screens style separately.
 * @param {ParsedRecipe} recipe
 * @param {FormatOptions} formatOptions `servings` need not be whole.
 * @returns {DisplayRecipe}
 */
export function buildDisplayRecipe(recipe, formatOptions) {
  const options = createDisplayOptions(recipe, formatOptions)
  const sentencesByStep = groupByKeys(recipe.sentences, sentence => [sentence.step])
  const parts = recipe.parts.map(part => ({
    ...part,
    ingredients: part.ingredients.map(ingredient => buildIngredientLine(ingredient, options)),
    steps: part.steps.map(step => buildStepLine(step, options, sentencesByStep.get(step))),
  }))
  return { ...recipe, servings: formatOptions.servings, units: formatOptions.units, parts }
}
