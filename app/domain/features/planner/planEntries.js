/**
 * The dinner of one date: a saved recipe with its servings, or a suggestion that is only a title.
 * @typedef {object} PlanEntry
 * @property {string} id Kept when the dinner moves, and new when another dinner takes the slot.
 * @property {import('../../../lib/localDate').LocalDate} date
 * @property {string | null} recipeId
 * @property {number | null} servings
 * @property {string | null} suggestionTitle
 * @property {string | null} draftId The draft that was written for `suggestionTitle`.
 * @property {PlannedRecipe | null} [recipe] Joined on reading.
 */

/**
 * @typedef {object} PlannedRecipe
 * @property {string} id
 * @property {string} title
 * @property {'food' | 'drink'} kind
 * @property {string | null} register
 * @property {string | null} photoId
 * @property {number} baseServings
 * @property {number} leadTimeMinutes The longest of its parts.
 * @property {import('../rules/scanRecipeFoods').FoodScan} foodScan
 */

/** @returns {PlanEntry} Only the stored fields. */
export function createPlanEntry({
  id,
  date,
  recipeId = null,
  servings = null,
  suggestionTitle = null,
  draftId = null,
}) {
  return { id, date, recipeId, servings, suggestionTitle, draftId }
}

export function getEntryTitle(entry) {
  return entry.recipe?.title ?? entry.suggestionTitle
}
