import { capitalizeText } from '../../text/strings'
import { combineDateAndTime } from '../schedule/schedule'
import { formatWeekday } from './weeks'

/**
 * @import { LocalDate } from '../../../lib/localDate'
 * @typedef {{ date: LocalDate, kind: 'breakfast' | 'lunch' | 'dinner' }} MealSlot Holds at most one meal.
 */

/**
 * @typedef {MealSlot & object} Meal
 * @property {string | null} id Kept when the meal moves. Null until something is stored in its slot.
 * @property {string | null} serveTime A local time, as HH:MM.
 * @property {string} note
 * @property {string[]} guestIds
 * @property {Dish[]} dishes Mains first.
 */

/**
 * Exactly one of `recipeId`, `title` and `sourceDishId` is set.
 * @typedef {object} Dish
 * @property {string} id Kept by a swap, so that its leftovers follow.
 * @property {string} mealId
 * @property {number} position
 * @property {boolean} isMain
 * @property {string | null} recipeId The saved recipe to cook, at its current variant.
 * @property {number | null} servings Set with `recipeId`.
 * @property {string | null} title
 * @property {string | null} draftId The draft that was written for `title`.
 * @property {string | null} sourceDishId The dish whose leftovers this is.
 * @property {string} name This and the next two are joined on reading. Leftovers have those of their source.
 * @property {PlannedRecipe | null} recipe
 * @property {MealSlot} cookingSlot The slot for which it is cooked.
 */

/**
 * @typedef {object} PlannedRecipe
 * @property {string} id
 * @property {string} title
 * @property {'food' | 'drink'} kind
 * @property {string | null} register
 * @property {string | null} photoId
 * @property {string} variantId The current variant.
 * @property {number} baseServings
 * @property {string[]} tags
 * @property {number | null} lineCount Of ingredients and steps. Null until the recipe is re-indexed.
 * @property {number} leadTimeMinutes The longest of its parts.
 * @property {import('../rules/scanRecipeFoods').FoodScan} foodScan
 */

/** In the order of the day. */
export const MEAL_KINDS = ['breakfast', 'lunch', 'dinner']

export const MAX_NOTE_LENGTH = 500

/** A recipe with one of these tags is a main course. */
export const DINNER_TAGS = ['curry', 'dinner', 'main', 'pizza', 'sandwich', 'soup', 'stew']

const SIDE_TAGS = ['appetizer', 'bread', 'dessert', 'preserve', 'sauce', 'side', 'snack']

/** A recipe with one of these tags is never suggested as a dinner. */
export const NON_DINNER_TAGS = [...SIDE_TAGS, 'breakfast']

const DEFAULT_SERVE_TIMES = { breakfast: '08:00', lunch: '13:00', dinner: '19:00' }

/** @returns {Meal} The one of `meals` that is in `slot`, or an empty one. */
export function getSlotMeal(meals, { date, kind }) {
  const storedMeal = meals.find(meal => meal.date === date && meal.kind === kind)
  return storedMeal ?? { id: null, date, kind, serveTime: null, note: '', guestIds: [], dishes: [] }
}

/** Whether the cook has decided what `meal` is. A note alone, such as "Eating out", decides it. */
export function isMealDecided({ dishes, note }) {
  return dishes.length > 0 || note.trim() !== ''
}

export function isMealEmpty(meal) {
  return !isMealDecided(meal) && meal.guestIds.length === 0 && meal.serveTime === null
}

export function isSlotBefore(first, second) {
  if (first.date !== second.date) return first.date < second.date
  return MEAL_KINDS.indexOf(first.kind) < MEAL_KINDS.indexOf(second.kind)
}

/** The default of `isMain` for a dish that joins `meal`. `recipe` is null for a title or leftovers. */
export function isLikelyMain(meal, recipe) {
  const hasTag = tags => recipe?.tags.some(tag => tags.includes(tag))
  if (recipe?.kind === 'drink' || hasTag(SIDE_TAGS)) return false
  return hasTag(DINNER_TAGS) || !meal.dishes.some(dish => dish.isMain)
}

/** The assistant suggests only dinners, so it can replace only a dinner's main course. */
export function isSwappable(meal, dish) {
  return meal.kind === 'dinner' && dish.isMain && dish.sourceDishId === null
}

/** Returns the serve time of `meal`, or the default for its kind. */
export function getServeTimeOfDay({ kind, serveTime }) {
  const [hours, minutes] = (serveTime ?? DEFAULT_SERVE_TIMES[kind]).split(':').map(Number)
  return { hours, minutes }
}

/** Returns getServeTimeOfDay on the meal's date, in milliseconds since the epoch. */
export function getServeInstant(meal) {
  return combineDateAndTime(meal.date, getServeTimeOfDay(meal))
}

export function toServeTime({ hours, minutes }) {
  return [hours, minutes].map(value => String(value).padStart(2, '0')).join(':')
}

/** "Dinner on Friday". */
export function formatSlot({ date, kind }) {
  return `${capitalizeText(kind)} on ${formatWeekday(date)}`
}

export function formatDishName({ name, sourceDishId }) {
  return sourceDishId ? `Leftovers: ${name}` : name
}

export function formatMealTitle({ dishes, note }) {
  return dishes.length > 0 ? formatDishName(dishes[0]) : note.trim() || 'No dishes yet'
}
