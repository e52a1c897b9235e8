import { createAdvice, describeReplacements } from '../advice.mjs'
import { createRecipe } from '../recipes/createRecipe.mjs'
import { applyRules } from '../rules.mjs'

/** Returns the output of a task that revises a recipe. The model's recipe schema has no `sourceUrl`. */
export function createVariantOutput({ recipe: { sourceUrl, ...recipe }, rules, variantLabel, changeSummary }) {
  const adaptedRecipe = createRecipe(applyRules(recipe, rules))
  const text = `${changeSummary} ${describeReplacements(recipe, rules)}`.trim()
  const advice = createAdvice(adaptedRecipe, rules)
  return { text, recipe: adaptedRecipe, variantLabel, changeSummary: text, ...advice, usedPreferenceIds: [] }
}
