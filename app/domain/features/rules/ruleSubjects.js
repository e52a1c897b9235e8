import { listFoods } from '../../foods/foodTable'
import { parseSubject } from '../../foods/parseSubject'
import { RULE_GROUPS } from '../../foods/ruleGroups'

const EXAMPLE_COUNT = 3

/** The US and EU major allergens and the usual diets, for the rule picker. */
export const COMMON_RULES = [
  { kind: 'allergy', subject: 'peanut', label: 'Peanut' },
  { kind: 'allergy', subject: 'tree nuts', label: 'Tree nuts' },
  { kind: 'allergy', subject: 'milk', label: 'Milk' },
  { kind: 'allergy', subject: 'egg', label: 'Egg' },
  { kind: 'allergy', subject: 'sesame', label: 'Sesame' },
  { kind: 'allergy', subject: 'wheat', label: 'Wheat' },
  { kind: 'allergy', subject: 'gluten', label: 'Gluten' },
  { kind: 'allergy', subject: 'soy', label: 'Soy' },
  { kind: 'allergy', subject: 'fish', label: 'Fish' },
  { kind: 'allergy', subject: 'shellfish', label: 'Shellfish' },
  { kind: 'allergy', subject: 'mustard', label: 'Mustard' },
  { kind: 'allergy', subject: 'celery', label: 'Celery' },
  { kind: 'allergy', subject: 'lupin', label: 'Lupin' },
  { kind: 'allergy', subject: 'sulfites', label: 'Sulfites' },
  { kind: 'diet', subject: 'vegetarian', label: 'Vegetarian' },
  { kind: 'diet', subject: 'vegan', label: 'Vegan' },
  { kind: 'diet', subject: 'pescatarian', label: 'Pescatarian' },
  { kind: 'diet', subject: 'gluten-free', label: 'Gluten-free' },
  { kind: 'diet', subject: 'dairy-free', label: 'Dairy-free' },
  { kind: 'diet', subject: 'no pork', label: 'No pork' },
  { kind: 'diet', subject: 'no alcohol', label: 'No alcohol' },
  { kind: 'diet', subject: 'halal', label: 'Halal' },
  { kind: 'diet', subject: 'kosher', label: 'Kosher' },
  { kind: 'diet', subject: 'pregnancy', label: 'Pregnancy' },
  { kind: 'diet', subject: 'low FODMAP', label: 'Low FODMAP' },
]

/** Lists kinds and products of a food. Those whose names don't reveal it come first: porcini, then mushroom stock. */
function listFoodExamples(foodId) {
  const ids = listFoods()
    .filter(food => (food.parentId === foodId && !food.hasNominalParent) || food.containsIds.includes(foodId))
    .map(food => food.id)
  return [...ids.filter(id => !id.includes(foodId)), ...ids.filter(id => id.includes(foodId))].slice(0, EXAMPLE_COUNT)
}

/**
 * Describes what a rule will match, for its confirmation. `isKnown` is false if any part of the subject can be found
 * only as the exact words, and `hasKnownFood` is false if all of it can.
 * @returns {{ isKnown: boolean, hasKnownFood: boolean, hasException: boolean, examples: string[] }}
 */
export function describeSubject({ subject }) {
  const { isKnown, hasException, foodIds, groupKeys, typedFoodIds } = parseSubject(subject)
  const examples = [...groupKeys.flatMap(key => RULE_GROUPS[key].examples), ...typedFoodIds.flatMap(listFoodExamples)]
  return { isKnown, hasKnownFood: foodIds.length > 0, hasException, examples: [...new Set(examples)] }
}
