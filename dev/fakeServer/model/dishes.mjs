import { describeReplacements } from './advice.mjs'
import { MAIN_FOODS, VEGETABLES } from './foods.mjs'
import { getIngredientName, listIngredients } from './recipeLines.mjs'
import { BAKES } from './recipes/bakes.mjs'
import { DINNERS } from './recipes/dinners.mjs'
import { DRINKS } from './recipes/drinks.mjs'
import { createTemplateDishes } from './recipes/templates.mjs'
import { applyRules, isRecipeAllowed } from './rules.mjs'
import { containsPhrase } from './text.mjs'

/** @typedef {{ keywords: string[], introduction: string, recipe: object, adaptationNote?: string }} Dish */

const MAIN_FOOD_COUNT = 4

// On a tie between keywords the earlier dish wins, so "a drink with lemon" is a drink.
const DISHES = [...DRINKS, ...BAKES, ...DINNERS, ...MAIN_FOODS.flatMap(createTemplateDishes)]

export const listMainFoods = recipe => listIngredients(recipe).slice(0, MAIN_FOOD_COUNT).map(getIngredientName)

/** Adapts `dishes` to `rules`, and drops those that cannot be adapted. */
export function adaptDishes(dishes, rules) {
  return dishes
    .map(dish => ({
      ...dish,
      recipe: applyRules(dish.recipe, rules),
      adaptationNote: describeReplacements(dish.recipe, rules),
    }))
    .filter(dish => isRecipeAllowed(dish.recipe, rules))
}

/** Sorts `items` so that those in the register come first, then those at the effort level. */
export function sortByStyle(items, style, getItemStyle = item => item) {
  const getScore = item => {
    const { register, effort } = getItemStyle(item)
    return (register && register === style.register ? 2 : 0) + (effort && effort === style.effort ? 1 : 0)
  }
  return items.toSorted((first, second) => getScore(second) - getScore(first))
}

function hasDislikedFood({ recipe }, preferences) {
  const ingredientText = listIngredients(recipe).join('\n')
  return preferences.some(({ kind, subject }) => kind === 'dislike' && containsPhrase(ingredientText, subject))
}

/** Returns the dinners that keep the rules and were not cooked recently, closest to the style first. */
export function listDinners({ style, rules, context }) {
  const recentTitles = context.recentDinners.map(({ title }) => title)
  // Each round offers every vegetable once, and neighbors use different templates.
  const vegetableDinners = [0, 1, 2].flatMap(round =>
    VEGETABLES.map(createTemplateDishes).map((dishes, index) => dishes[(index + round) % dishes.length]),
  )
  const dinners = [...sortByStyle(DINNERS, style, dish => dish.recipe), ...vegetableDinners]
  return adaptDishes(dinners, rules).filter(dish => !recentTitles.includes(dish.recipe.title))
}

/** Returns the dish whose whole title is in `input`, as after a tap on an idea or a plan suggestion. */
export function findDishByTitle({ input, rules }) {
  const hasTitle = ({ recipe }) => input.toLowerCase().includes(recipe.title.toLowerCase())
  const [dish] = adaptDishes(DISHES.filter(hasTitle), rules)
  return dish ?? adaptDishes(DINNERS, rules).find(hasTitle)
}

/** Returns the dish that best answers `request`, or undefined if the rules exclude every dish. */
export function selectDish(request) {
  const { input, style, rules, context } = request
  const countKeywords = dish => dish.keywords.filter(keyword => containsPhrase(input, keyword)).length
  const keywordMatches = DISHES.filter(countKeywords).sort(
    (first, second) => countKeywords(second) - countKeywords(first),
  )
  const multiDayDishes = style.effort === 'multi_day' ? BAKES.filter(dish => dish.recipe.effort === 'multi_day') : []
  const dish = findDishByTitle(request) ?? adaptDishes([...keywordMatches, ...multiDayDishes], rules)[0]
  if (dish) return dish

  const dinners = listDinners(request)
  const dinner = dinners.find(candidate => !hasDislikedFood(candidate, context.preferences)) ?? dinners[0]
  return dinner && { ...dinner, introduction: `How about this instead? ${dinner.introduction}` }
}
