import { buildAvoidList, findAvoidedConventions } from '../assistant/avoidLists'
import { checkIdea } from '../assistant/checkProposals'
import { findCookedTextViolations } from '../rules/findCookedTextViolations'
import { getSlotMeal, isMealDecided } from './meals'
import { listWeekDates } from './weeks'

/** A dinner this many days before a week, or fewer, is not suggested for it. */
export const REPEAT_INTERVAL_DAYS = 14

/** Lists the dinners of a week that are undecided, from `today` on. */
export function listFillableDinners({ weekStart, meals }, today) {
  return listWeekDates(weekStart)
    .map(date => getSlotMeal(meals, { date, kind: 'dinner' }))
    .filter(meal => meal.date >= today && !isMealDecided(meal))
}

/** Lists the main courses that are cooked for `meals`, in the form of the cook log's recent dinners. */
export function listPlannedMains(meals) {
  return meals.flatMap(({ date, dishes }) =>
    dishes
      .filter(dish => dish.isMain && dish.sourceDishId === null)
      .map(({ recipeId, name }) => ({ recipeId, title: name, date })),
  )
}

function breaksRule(title, rules) {
  return findCookedTextViolations(title, rules).some(violation => violation.severity === 'contains')
}

/** Leaves out the recipes whose titles the check of the reply would reject. */
export function selectOfferedRecipes(recipes, { style, rules }) {
  const avoidList = buildAvoidList(style.register)
  return recipes.filter(
    ({ title }) => !breaksRule(title, rules) && findAvoidedConventions([title], avoidList).length === 0,
  )
}

/** Joins the planned dinners to the cooked ones. A dinner that was both appears once. */
export function listRecentDinners(plannedDinners, cookedDinners) {
  const uncookedDinners = plannedDinners.filter(
    dinner => !cookedDinners.some(({ recipeId, date }) => recipeId === dinner.recipeId && date === dinner.date),
  )
  return [...cookedDinners, ...uncookedDinners].map(({ title, date }) => ({ title, date }))
}

/** Keeps the suggestions that are for one of `week.dates`, break no rule, and link only to an offered recipe. */
export function selectValidSuggestions(suggestions, { week, rules }) {
  return suggestions.filter(({ date, recipeId, title, mainFoods }) => {
    const isOffered = recipeId === null || week.savedRecipes.some(recipe => recipe.id === recipeId)
    // Only the title is stored, so it must also pass alone, or the plan would show a warning for it.
    const keepsRules = checkIdea({ title, mainFoods }, rules).isUsable && !breaksRule(title, rules)
    return week.dates.includes(date) && isOffered && keepsRules
  })
}
