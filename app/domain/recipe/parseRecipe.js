import { parseIngredient } from '../ingredients/parseIngredient'
import { parseStep } from '../steps/parseStep'

export function parseRecipe(recipeText) {
  const parts = recipeText.parts.map(part => ({
    ...part,
    ingredients: part.ingredients.map(parseIngredient),
    steps: part.steps.map(parseStep),
  }))
  return { ...recipeText, parts }
}
