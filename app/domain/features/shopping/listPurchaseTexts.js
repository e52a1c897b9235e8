import { listIngredients } from '../../recipe/parts'
import { splitIngredient } from '../../recipe/splitIngredient'
import { describeProduct, isTapWater } from './describeProduct'

/**
 * Lists the ingredient lines to shop for, one product a line. Tap water and what the recipe makes are left out.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {string[]}
 */
export function listPurchaseTexts(recipe) {
  return listIngredients(recipe)
    .filter(ingredient => !ingredient.isRecipeResult)
    .flatMap(ingredient => splitIngredient(ingredient, { isDrink: recipe.kind === 'drink' }))
    .filter(ingredient => !isTapWater(describeProduct(ingredient)))
    .map(ingredient => ingredient.text)
}
