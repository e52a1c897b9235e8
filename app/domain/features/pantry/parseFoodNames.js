import { getFood } from '../../foods/foodTable'
import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { getUnknownFoodName } from './requirements'

const ITEM_SEPARATOR = /[,;，、\n]/

function parseItem(text) {
  const { name, phrases, absentRanges } = parseIngredientLine(text)
  if (phrases.length > 0 || absentRanges.length > 0) return phrases.map(phrase => phrase.food.id)
  return [getUnknownFoodName(name)]
}

/** Returns the food names in a list as people type it: "2 Leeks, tinned tomatoes and feta", "eggs milk flour". */
export function parseFoodNames(text) {
  const items = text.split(ITEM_SEPARATOR).filter(item => item.trim() !== '')
  return [...new Set(items.flatMap(item => parseItem(item.trim())))].filter(Boolean)
}

/** Returns the food name of one product of the shopping list. */
export function parseProductName(text) {
  return parseIngredientLine(text).food?.id ?? getUnknownFoodName(text)
}

export function countKnownFoods(text) {
  return parseFoodNames(text).filter(getFood).length
}
