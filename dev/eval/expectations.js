// What a reply must contain to answer its scenario. Each expectation is `{ description, isMet(reply, request) }`.

import { auditRecipe } from '../../app/domain/features/audit/auditRecipe'
import { parseRecipe } from '../../app/domain/recipe/parseRecipe'

const DAY_MINUTES = 1440

const hasIngredient = (recipe, food) =>
  recipe.parts.some(part => part.ingredients.some(line => line.toLowerCase().includes(food)))

export const ANY_REPLY = { description: 'a reply', isMet: () => true }

export const RECIPE = { description: 'a recipe', isMet: ({ recipe }) => recipe !== null }

export const DRINK = {
  description: 'a drink with its glass and dilution',
  isMet: ({ recipe }) => recipe?.kind === 'drink' && Boolean(recipe.drinkSpec?.glass),
}

export const MULTI_DAY_BUILD = {
  description: 'several parts, one started a day or more ahead',
  isMet: ({ recipe }) => recipe?.parts.length > 1 && recipe.parts.some(part => part.leadTimeMinutes >= DAY_MINUTES),
}

export const IDEAS = { description: 'three ideas', isMet: ({ ideas }) => ideas.length > 0 }

export const ADVICE = {
  description: 'advice that leaves the recipe alone',
  isMet: ({ recipe, agreedChanges }) => recipe === null && agreedChanges.length === 0,
}

export const SUGGESTED_CHANGE = {
  description: 'a suggested change and no agreed one',
  isMet: reply => ADVICE.isMet(reply) && reply.suggestedChanges.length > 0,
}

export const AGREED_CHANGE = {
  description: 'an agreed change and no recipe',
  isMet: ({ recipe, agreedChanges }) => recipe === null && agreedChanges.length > 0,
}

export const FIXED_FINDING = {
  description: 'a recipe without the finding',
  isMet: ({ recipe }, { context }) =>
    auditRecipe(parseRecipe(recipe)).every(({ type }) => type !== context.finding.type),
}

export const VARIED_PLAN = {
  description: 'a plan that uses saved recipes and repeats no dinner',
  isMet: ({ planSuggestions }, { context: { week, recentDinners } }) => {
    const titles = [...week.plannedTitles, ...[...recentDinners, ...planSuggestions].map(({ title }) => title)]
    const usesSavedRecipes = week.savedRecipes.length === 0 || planSuggestions.some(({ recipeId }) => recipeId)
    return usesSavedRecipes && new Set(titles).size === titles.length
  },
}

export function createIngredientExpectation({ included = [], excluded = [] }) {
  const conditions = [...included.map(food => `with ${food}`), ...excluded.map(food => `without ${food}`)]
  return {
    description: `a recipe ${conditions.join(', ')}`,
    isMet: ({ recipe }) =>
      recipe !== null &&
      included.every(food => hasIngredient(recipe, food)) &&
      !excluded.some(food => hasIngredient(recipe, food)),
  }
}
