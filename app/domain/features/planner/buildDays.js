import { toLocalDate } from '../../../lib/localDate'
import { listPartStarts } from '../schedule/schedule'
import { getServeInstant, getSlotMeal, isMealEmpty, MEAL_KINDS } from './meals'
import { reviewMeal } from './reviewMeal'
import { listWeekDates } from './weeks'

/**
 * @import { Dish, Meal } from './meals'
 * @typedef {{ meal: Meal, dish: Dish, startsAt: number, serveAt: number }} DishStart
 */

/**
 * @typedef {object} PlanDay
 * @property {string} date
 * @property {import('./reviewMeal').ReviewedMeal[]} meals In the order of the day. Only the dinner may be empty.
 * @property {DishStart[]} dishStarts The dishes of later days whose first part starts on `date`.
 */

/** @returns {DishStart[]} One for each recipe of `meal` that has a lead time. */
export function listDishStarts(meal) {
  return meal.dishes
    .filter(dish => dish.recipeId !== null && dish.recipe.leadTimeMinutes > 0)
    .map(dish => {
      const serveAt = getServeInstant(meal)
      const [{ startsAt }] = listPartStarts({ parts: [{ leadTimeMinutes: dish.recipe.leadTimeMinutes }] }, serveAt)
      return { meal, dish, startsAt, serveAt }
    })
}

/**
 * @param {{ weekStart: string, meals: Meal[] }} week `meals` includes later ones whose dishes may start in it.
 * @returns {PlanDay[]}
 */
export function buildDays({ weekStart, meals }, { getRules }) {
  const dishStarts = meals.flatMap(listDishStarts)
  return listWeekDates(weekStart).map(date => ({
    date,
    meals: MEAL_KINDS.map(kind => getSlotMeal(meals, { date, kind }))
      .filter(meal => meal.kind === 'dinner' || !isMealEmpty(meal))
      .map(meal => reviewMeal(meal, getRules(meal))),
    dishStarts: dishStarts.filter(start => toLocalDate(start.startsAt) === date && start.meal.date !== date),
  }))
}
