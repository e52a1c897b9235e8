import { parseIngredient } from '../parsing/ingredients/parseIngredient'
import { createStepContext } from '../parsing/steps/createStepContext'
import { parseStep } from '../parsing/steps/parseStep'

/**
 * Parses every line of a recipe. Parts and lines keep their indexes, headings included.
 * @param {import('./types').RecipeText} recipeText
 * @returns {import('./types').ParsedRecipe}
 */
export function parseRecipe(recipeText) {
  const isDrink = recipeText.kind === 'drink'
  const ingredientLists = recipeText.parts.map(part => part.ingredients.map(text => parseIngredient(text, { isDrink })))
  const stepContext = createStepContext(ingredientLists.flat(), isDrink)
  const parts = recipeText.parts.map((part, partIndex) => ({
    ...part,
    ingredients: ingredientLists[partIndex],
    steps: part.steps.map(text => parseStep(text, stepContext)),
  }))
  return { ...recipeText, parts }
}
