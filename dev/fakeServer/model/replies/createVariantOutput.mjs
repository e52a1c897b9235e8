import { createRecipe } from '../recipes/createRecipe.mjs'
import { applyRules, isRecipeAllowed } from '../rules.mjs'

/** Returns the output of a task that revises a recipe. The model's recipe schema has no `sourceUrl`. */
export function createVariantOutput({ recipe: { sourceUrl, ...recipe }, rules, variantLabel, changeSummary }) {
  const adaptedRecipe = createRecipe(applyRules(recipe, rules))
  const isAdapted = !isRecipeAllowed(recipe, rules) && isRecipeAllowed(adaptedRecipe, rules)
  const text = isAdapted ? `${changeSummary} Replaced what your household's rules exclude.` : changeSummary
  return { recipe: adaptedRecipe, variantLabel, changeSummary: text, text, usedPreferenceIds: [] }
}
