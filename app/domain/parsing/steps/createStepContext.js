import { readNounPhrase } from '../amounts/readNounPhrase'
import { getTemperatureScale } from '../units/temperature'
import { getUnit } from '../units/units'

/**
 * What parsing a step needs to know about its recipe.
 * @typedef {object} StepContext
 * @property {boolean} isDrink
 * @property {Set<string>} ingredientTerms Every term in the names of the ingredients.
 * @property {Map<string, import('../../recipe/types').Ingredient>} ingredientsByNoun Keyed by the lemma of the head noun.
 * @property {'F' | 'C' | null} defaultScale The scale that the recipe's weights and volumes imply.
 * @property {'F' | 'C' | null} ovenScale The scale of the first oven setting. parseStep sets it.
 * @property {number[]} yieldCounts How many servings or pieces the recipe makes.
 */

// Cooks use spoons in both systems.
const SPOON_UNIT_NAMES = ['teaspoon', 'tablespoon']

function inferTemperatureScale(ingredients) {
  const systems = ingredients
    .filter(({ unit }) => !SPOON_UNIT_NAMES.includes(unit))
    .map(({ unit }) => getUnit(unit)?.system)
  const metricCount = systems.filter(system => system === 'metric').length
  const imperialCount = systems.filter(system => system === 'imperial').length
  if (metricCount === imperialCount) return null
  return getTemperatureScale(metricCount > imperialCount ? 'metric' : 'imperial')
}

/**
 * @param {import('../../recipe/types').Ingredient[]} ingredients The parsed lines of every part.
 * @returns {StepContext}
 */
export function createStepContext(ingredients, isDrink, yieldCounts = []) {
  const ingredientTerms = new Set()
  const ingredientsByNoun = new Map()
  for (const ingredient of ingredients) {
    if (ingredient.isHeading) continue
    const { nameTokens } = ingredient
    nameTokens.forEach(token => ingredientTerms.add(token.normalized))
    const { headIndex } = readNounPhrase(nameTokens, 0)
    if (headIndex >= 0) ingredientsByNoun.set(nameTokens[headIndex].lemma, ingredient)
  }
  const defaultScale = inferTemperatureScale(ingredients)
  return { isDrink, ingredientTerms, ingredientsByNoun, defaultScale, ovenScale: null, yieldCounts }
}
