import { createStepContext } from '../parsing/steps/createStepContext'
import { parseStep } from '../parsing/steps/parseStep'
import { analyzeRecipe } from './analysis/analyzeRecipe'
import { parseIngredientLine } from './analysis/parseIngredientLine'

/**
 * Parses every line of a recipe, and decides once which foods each line names and what each step refers to.
 * Parts and lines keep their indexes, headings included.
 * @param {import('./types').RecipeText} recipeText
 * @returns {import('./types').ParsedRecipe}
 */
export function parseRecipe(recipeText) {
  const isDrink = recipeText.kind === 'drink'
  const ingredientLists = recipeText.parts.map(part =>
    part.ingredients.map(text => parseIngredientLine(text, { isDrink })),
  )
  const stepContext = createStepContext(ingredientLists.flat(), isDrink)
  const parts = recipeText.parts.map((part, partIndex) => ({
    ...part,
    ingredients: ingredientLists[partIndex],
    steps: part.steps.map(text => parseStep(text, stepContext)),
  }))
  const recipe = { ...recipeText, parts }
  return { ...recipe, sentences: analyzeRecipe(recipe) }
}
