import { createStepContext } from '../parsing/steps/createStepContext'
import { parseStep } from '../parsing/steps/parseStep'
import { analyzeRecipe } from './analysis/analyzeRecipe'
import { parseIngredientLine } from './analysis/parseIngredientLine'
import { applyRegionalUnits, isMetricRecipe } from './applyRegionalUnits'
import { parseServings } from './parseServings'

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
  const ingredients = ingredientLists.flat()
  const yieldCounts = [recipeText.servings, parseServings(recipeText.yieldText)]
  const stepContext = createStepContext(ingredients, isDrink, yieldCounts)
  const parts = recipeText.parts.map((part, partIndex) => ({
    ...part,
    ingredients: ingredientLists[partIndex],
    steps: part.steps.map(text => parseStep(text, stepContext)),
  }))
  const recipe = { ...recipeText, parts, isMetric: isMetricRecipe(ingredients) }
  return { ...recipe, ...applyRegionalUnits(recipe), sentences: analyzeRecipe(recipe) }
}
