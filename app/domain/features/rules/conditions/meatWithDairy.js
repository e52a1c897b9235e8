import { getComposition } from '../../../foods/getComposition'
import { CONDITIONS } from '../../../foods/ruleGroups'

/** @import { ScannedFood, ScannedLine } from '../scanLine' */

function certainlyContains({ id, excludedIds, isUncertain }, foodId) {
  return !isUncertain && getComposition(id, excludedIds).contains.has(foodId)
}

/** @param {ScannedFood[]} foods */
export function hasMeat(foods) {
  return foods.some(food => certainlyContains(food, 'meat'))
}

/** @returns {ScannedFood[]} The condition that the dairy of `line`, if any, has when it is served with meat. */
export function listDairyConditions(line) {
  const dairyFood = line.foods.find(food => certainlyContains(food, 'milk'))
  return dairyFood ? [{ id: CONDITIONS.meatWithDairy, name: dairyFood.name ?? dairyFood.id }] : []
}

/**
 * Returns `lines`, with the condition on each one that has dairy, if one of `dishFoods` has meat.
 * @param {ScannedLine[]} lines
 * @param {ScannedFood[]} dishFoods
 */
export function addMeatWithDairy(lines, dishFoods) {
  if (!hasMeat(dishFoods)) return lines
  return lines.map(line => ({ ...line, foods: line.foods.concat(listDairyConditions(line)) }))
}
