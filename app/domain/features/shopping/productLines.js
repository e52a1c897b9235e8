import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { listIngredients } from '../../recipe/parts'
import { splitIngredient } from '../../recipe/splitIngredient'
import { describeProduct } from './describeProduct'
import { listAmountOptions } from './listAmountOptions'
import { restoreTrailingNoun } from './restoreTrailingNoun'
import { TAP_WATER_KEYWORDS } from './shoppingWords'

/** @import { ProductLine } from './types' */

function isTapWater({ ingredient, product }) {
  return product.food?.family === 'water' && [...ingredient.keywords].every(word => TAP_WATER_KEYWORDS.has(word))
}

function toProductLine(parsedIngredient) {
  const ingredient = restoreTrailingNoun(parsedIngredient)
  const product = describeProduct(ingredient)
  return { text: ingredient.text, ingredient, product, options: listAmountOptions(ingredient, product) }
}

/** @returns {ProductLine} */
export function parseProductLine(text) {
  return toProductLine(parseIngredientLine(text))
}

/**
 * Lists what a recipe needs from a shop. Tap water and what the recipe itself makes are left out.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {ProductLine[]}
 */
export function listProductLines(recipe) {
  return listIngredients(recipe)
    .filter(ingredient => !ingredient.isRecipeResult)
    .flatMap(ingredient => splitIngredient(ingredient, { isDrink: recipe.kind === 'drink' }))
    .map(toProductLine)
    .filter(line => !isTapWater(line))
}
