import { findFoods, isKindOf } from '../../foods/findFoods'
import { getBaseValue } from '../../parsing/units/units'
import { listMeasures } from '../../recipe/listMeasures'
import { tokenizeText } from '../../text/tokenizeText'
import {
  BAR_UNIT_SIZES,
  CARBONATED_FOOD_IDS,
  GARNISH_WORDS,
  LIQUID_FAMILIES,
  LIQUID_WORDS,
  SOLID_FAMILIES,
  SOLID_WORDS,
  TOPPER_WORDS,
} from './drinkWords'
import { hasWord } from './hasWord'

/** Drops the remark in "30 ml lime juice, plus a wedge to garnish", which is not about the measured amount. */
function getMainTokens({ tokens, amounts }) {
  const amountEndIndex = amounts[0]?.endIndex ?? 0
  const remarkIndex = tokens.findIndex((token, index) => index >= amountEndIndex && token.normalized === 'plus')
  return remarkIndex === -1 ? tokens : tokens.slice(0, remarkIndex)
}

function isSolidFood(food) {
  return SOLID_FAMILIES.has(food.family) || food.id === 'ice' || isKindOf(food, 'sugar')
}

/** Returns null if no measure states a volume. A gram of liquid counts as a milliliter. */
function getVolumeMl(measures, isLiquid) {
  for (const { value, unit } of measures) {
    if (unit?.dimension === 'volume' || (unit?.dimension === 'mass' && isLiquid)) return getBaseValue(value, unit)
    if (BAR_UNIT_SIZES.has(unit?.name)) return value.valueOf() * BAR_UNIT_SIZES.get(unit.name)
  }
  const packageVolumeMl = measures[0]?.sizes && getVolumeMl(measures[0].sizes, isLiquid)
  return packageVolumeMl ? measures[0].value.valueOf() * packageVolumeMl : null
}

function isAddedAtServing(food) {
  return food.family === 'egg' || CARBONATED_FOOD_IDS.some(foodId => isKindOf(food, foodId))
}

/**
 * Gives the role of an ingredient in a batch. A `topper` is added at serving. Ice, solids and garnishes are
 * `excluded`. `unmeasured` is a liquid whose amount has no known volume, such as "2 parts gin".
 * @param {import('../../recipe/types').Ingredient} ingredient
 * @returns {{ role: 'liquid' | 'water' | 'topper' | 'excluded' | 'unmeasured', volumeMl?: number, food?: object }}
 */
export function classifyIngredient(ingredient) {
  const mainTokens = getMainTokens(ingredient)
  const nameTokens = tokenizeText(ingredient.name)
  if (hasWord(mainTokens, GARNISH_WORDS) || SOLID_WORDS.has(nameTokens.at(-1)?.lemma)) return { role: 'excluded' }

  const foods = findFoods(nameTokens).map(match => match.food)
  const isLiquid = hasWord(mainTokens, LIQUID_WORDS) || foods.some(({ family }) => LIQUID_FAMILIES.has(family))
  if (!isLiquid && foods.length > 0 && foods.every(isSolidFood)) return { role: 'excluded' }

  const food = foods.at(-1)
  if ((food && isAddedAtServing(food)) || hasWord(mainTokens, TOPPER_WORDS)) return { role: 'topper', food }

  const measures = listMeasures(ingredient, food)
  const volumeMl = getVolumeMl(measures, isLiquid)
  if (volumeMl === null) return isLiquid && measures.length > 0 ? { role: 'unmeasured', food } : { role: 'excluded' }
  return { role: foods.length === 1 && isKindOf(food, 'water') ? 'water' : 'liquid', volumeMl, food }
}
