import { createRecipe } from '../recipes/createRecipe.mjs'
import { applyRules } from '../rules.mjs'

/** Returns the output of a task that revises a recipe. The model's recipe schema has no `sourceUrl`. */
export function createVariantOutput({ recipe: { sourceUrl, ...recipe }, rules, variantLabel, changeSummary }) {
  return {
    recipe: createRecipe(applyRules(recipe, rules)),
    variantLabel,
    changeSummary,
    text: changeSummary,
    usedPreferenceIds: [],
  }
}
