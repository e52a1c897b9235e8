import { applyChange } from './changes.mjs'
import { listIngredients } from './recipeLines.mjs'
import { containsPhrase } from './text.mjs'

/** Leaves out disliked foods other than the one that the dish is named for, and credits the liked foods that it has. */
export function applyPreferences(recipe, preferences) {
  const ingredientText = listIngredients(recipe).join('\n')
  const usedPreferences = preferences.filter(
    ({ kind, subject }) =>
      containsPhrase(ingredientText, subject) && (kind === 'like' || !containsPhrase(recipe.title, subject)),
  )
  const dislikedFoods = usedPreferences.filter(({ kind }) => kind === 'dislike').map(({ subject }) => subject)
  return {
    recipe: dislikedFoods.map(food => ({ type: 'remove', food })).reduce(applyChange, recipe),
    note: dislikedFoods.length > 0 ? `I left out the ${dislikedFoods.join(' and ')}, knowing your taste.` : null,
    usedPreferenceIds: usedPreferences.map(({ id }) => id),
  }
}
