import { getFood, hasTrait } from '../../foods/foodTable'
import { getComposition } from '../../foods/getComposition'
import { RULE_GROUPS } from '../../foods/ruleGroups'

/** @typedef {{ isCertain: boolean, sourceName: string }} FoodVerdict */

const verdictsByComposition = new WeakMap()

/** @returns {FoodVerdict | null} For the first of `foodIds` that `composition` has, or else may have. */
function matchComposition({ contains, mayContain }, foodIds) {
  const certainId = foodIds.find(id => contains.has(id))
  const sourceName = certainId ?? foodIds.find(id => mayContain.has(id))
  return sourceName ? { isCertain: certainId !== undefined, sourceName } : null
}

function matchGroup({ foodIds, conditionIds, exemptTrait }, id, composition) {
  if (conditionIds?.includes(id)) return { isCertain: true, sourceName: id }
  return exemptTrait && hasTrait(getFood(id), exemptTrait) ? null : matchComposition(composition, foodIds)
}

/**
 * @param {import('./scanLine').ScannedFood} food
 * @returns {Map<string, FoodVerdict>} By the key of each of RULE_GROUPS that `food` breaks or may break.
 */
export function matchGroups({ id, excludedIds, exemptGroupKey }) {
  const composition = getComposition(id, excludedIds)
  if (!verdictsByComposition.has(composition)) {
    const entries = Object.entries(RULE_GROUPS).map(([key, group]) => [key, matchGroup(group, id, composition)])
    verdictsByComposition.set(composition, new Map(entries.filter(([, verdict]) => verdict)))
  }
  const verdicts = verdictsByComposition.get(composition)
  return exemptGroupKey ? new Map([...verdicts].filter(([key]) => key !== exemptGroupKey)) : verdicts
}

/** @returns {FoodVerdict | null} */
export function matchFoodIds({ id, excludedIds }, foodIds) {
  return foodIds.length === 0 ? null : matchComposition(getComposition(id, excludedIds), foodIds)
}
