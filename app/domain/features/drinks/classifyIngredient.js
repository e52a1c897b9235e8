import { hasTrait, isKindOf } from '../../foods/foodTable'
import { getFoodState } from '../../foods/getFoodState'
import { getBaseValue } from '../../parsing/units/units'
import { listMeasures } from '../../recipe/listMeasures'
import { tokenizeText } from '../../text/tokenizeText'
import { hasLemma } from '../../text/tokenQueries'
import { BAR_UNIT_SIZES, CARBONATION_WORDS, GARNISH_WORDS, TOPPER_WORDS } from './drinkWords'

/** Returns null if no measure states a volume. A gram of liquid counts as a milliliter. */
function getVolumeMl(measures, isLiquid) {
  for (const { value, unit } of measures) {
    if (unit?.dimension === 'volume' || (unit?.dimension === 'mass' && isLiquid)) return getBaseValue(value, unit)
    if (BAR_UNIT_SIZES.has(unit?.name)) return value.valueOf() * BAR_UNIT_SIZES.get(unit.name)
  }
  const packageVolumeMl = measures[0]?.sizes && getVolumeMl(measures[0].sizes, isLiquid)
  return packageVolumeMl ? measures[0].value.valueOf() * packageVolumeMl : null
}

/**
 * Returns the words that can say how a line is used. That excludes a brand after an amount ("2 oz top-shelf tequila"),
 * and the remark in "30 ml lime juice, plus a wedge to garnish".
 */
function getUsageTokens({ tokens, amounts, phrases }) {
  const amountEndIndex = amounts[0]?.endIndex ?? 0
  const nameEndIndex = amounts[0]?.unit?.system && phrases.find(phrase => phrase.role === 'main')?.endIndex
  const laterTokens = tokens.slice(Math.max(amountEndIndex, nameEndIndex || 0))
  const remarkIndex = laterTokens.findIndex(token => token.normalized === 'plus')
  return tokens.slice(0, amountEndIndex).concat(remarkIndex === -1 ? laterTokens : laterTokens.slice(0, remarkIndex))
}

function isAddedAtServing({ food, tokens }) {
  return food?.family === 'egg' || hasTrait(food, 'carbonated') || hasLemma(tokens, CARBONATION_WORDS)
}

/**
 * Gives the role of an ingredient in a batch. A `topper` is added at serving. Ice, solids and garnishes are
 * `excluded`. `unmeasured` is a liquid whose amount has no known volume, such as "2 parts gin".
 * @param {import('../../recipe/types').Ingredient} ingredient
 * @returns {{ role: 'liquid' | 'water' | 'topper' | 'excluded' | 'unmeasured', volumeMl?: number }}
 */
export function classifyIngredient(ingredient) {
  const { food, foods, name } = ingredient
  const usageTokens = getUsageTokens(ingredient)
  const measures = listMeasures(ingredient)
  const isCitrusJuice = food !== null && isKindOf(food, 'citrus') && measures[0]?.unit?.dimension === 'volume'
  const state = isCitrusJuice ? 'liquid' : getFoodState(food, [...usageTokens, ...tokenizeText(name)])
  if (state === 'solid' || hasLemma(usageTokens, GARNISH_WORDS)) return { role: 'excluded' }
  if (isAddedAtServing(ingredient) || hasLemma(usageTokens, TOPPER_WORDS)) return { role: 'topper' }

  const volumeMl = getVolumeMl(measures, state === 'liquid')
  if (volumeMl === null) return { role: state === 'liquid' && measures.length > 0 ? 'unmeasured' : 'excluded' }
  return { role: foods.length === 1 && isKindOf(food, 'water') ? 'water' : 'liquid', volumeMl }
}
