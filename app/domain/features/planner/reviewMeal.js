import { groupItems, narrowItems } from '../../../lib/collections'
import { findMealViolations } from '../rules/findMealViolations'
import { isSlotBefore } from './meals'

/**
 * @import { Violation } from '../rules/findRuleViolations'
 * @import { Dish, Meal } from './meals'
 */

/**
 * @typedef {Dish & object} ReviewedDish
 * @property {Violation[]} violations
 * @property {{ personName: string, violations: Violation[] }[]} conflicts One for each person who cannot eat it.
 * @property {boolean} precedesSource Whether it is the leftovers of a dish that is not cooked before it.
 */

/**
 * @typedef {Meal & object} ReviewedMeal
 * @property {ReviewedDish[]} dishes
 * @property {string[]} namesWithoutMain The people who can eat none of its main courses.
 */

const UNNAMED_MEMBER = 'Someone at home'

function reviewDish(meal, dish, violations) {
  const getPersonName = violation => violation.rule.member ?? UNNAMED_MEMBER
  const certainViolations = violations.filter(violation => violation.severity === 'contains')
  const conflicts = groupItems(certainViolations, getPersonName).map(group => {
    return { personName: getPersonName(group[0]), violations: group }
  })
  const precedesSource = dish.sourceDishId !== null && !isSlotBefore(dish.cookingSlot, meal)
  return { ...dish, violations, conflicts, precedesSource }
}

function listNamesWithoutMain(dishes) {
  const nameLists = narrowItems(dishes, dish => dish.isMain).map(dish =>
    dish.conflicts.map(({ personName }) => personName),
  )
  return (nameLists[0] ?? []).filter(name => nameLists.every(names => names.includes(name)))
}

/**
 * @param {Meal} meal
 * @param {import('../rules/findRuleViolations').Rule[]} rules Those of the household and of the meal's guests.
 * @returns {ReviewedMeal}
 */
export function reviewMeal(meal, rules) {
  const violationLists = findMealViolations(meal.dishes, rules)
  const dishes = meal.dishes.map((dish, index) => reviewDish(meal, dish, violationLists[index]))
  return { ...meal, dishes, namesWithoutMain: listNamesWithoutMain(dishes) }
}
