import { buildAvoidList, findAvoidedConventions } from '../assistant/avoidLists'
import { findTextViolations } from '../rules/findTextViolations'
import { getEntryTitle } from './planEntries'

/** A dinner this many days before a week, or fewer, is not suggested for it. */
export const REPEAT_INTERVAL_DAYS = 14

/** A saved recipe with one of these tags is never offered as a dinner. */
export const NON_DINNER_TAGS = ['appetizer', 'bread', 'breakfast', 'dessert', 'preserve', 'sauce', 'side', 'snack']

/** A saved recipe with one of these tags is offered ahead of one whose course is unknown. */
export const DINNER_TAGS = ['curry', 'dinner', 'main', 'pizza', 'sandwich', 'soup', 'stew']

function breaksRule(title, rules) {
  return findTextViolations(title, rules).some(violation => violation.severity === 'contains')
}

/** Leaves out the recipes whose titles the check of the reply would reject. */
export function selectOfferedRecipes(recipes, { style, rules }) {
  const avoidList = buildAvoidList(style.register)
  return recipes.filter(
    ({ title }) => !breaksRule(title, rules) && findAvoidedConventions([title], avoidList).length === 0,
  )
}

/** Joins the planned dinners to the cooked ones. A dinner that was both appears once. */
export function listRecentDinners(earlierEntries, cookedDinners) {
  const plannedDinners = earlierEntries
    .filter(entry => !cookedDinners.some(({ recipeId, date }) => recipeId === entry.recipeId && date === entry.date))
    .map(entry => ({ title: getEntryTitle(entry), date: entry.date }))
  return [...cookedDinners.map(({ title, date }) => ({ title, date })), ...plannedDinners]
}

/** Keeps the suggestions that are for one of `week.dates`, break no rule, and link only to an offered recipe. */
export function selectValidSuggestions(suggestions, { week, rules }) {
  return suggestions.filter(({ date, recipeId, title }) => {
    const isOffered = recipeId === null || week.savedRecipes.some(recipe => recipe.id === recipeId)
    return week.dates.includes(date) && isOffered && !breaksRule(title, rules)
  })
}
