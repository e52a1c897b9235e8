import { getComposition } from '../../../foods/getComposition'
import { CONDITIONS } from '../../../foods/ruleGroups'

/** @import { ScannedFood, ScannedLine } from '../scanLine' */

function certainlyContains({ id, excludedIds, isUncertain }, foodId) {
  return !isUncertain && getComposition(id, excludedIds).contains.has(foodId)
}

/**
 * Returns `lines`, with the condition on each one that has dairy, if one of `dishFoods` has meat.
 * @param {ScannedLine[]} lines
 * @param {ScannedFood[]} dishFoods
 */
export function addMeatWithDairy(lines, dishFoods) {
  if (!dishFoods.some(food => certainlyContains(food, 'meat'))) return lines
  return lines.map(line => {
    const dairyFood = line.foods.find(food => certainlyContains(food, 'milk'))
    if (!dairyFood) return line
    return { ...line, foods: [...line.foods, { id: CONDITIONS.meatWithDairy, name: dairyFood.name ?? dairyFood.id }] }
  })
}
