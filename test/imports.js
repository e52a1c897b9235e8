import { ApiError } from '../app/api/ApiError'
import { createRecipeText } from './recipes'

export const PAGE_URL = 'https://recipes.test/pancakes'
export const INGREDIENT_LIST = '1 1/2 cups flour\n1 cup milk'
export const PLAIN_RECIPE = `Pancakes\nServes 4\n\n${INGREDIENT_LIST}\n\nWhisk the flour and milk.`

/** A result of POST /import for PLAIN_RECIPE. */
export function createImportResult(method, fields) {
  const hasRecipe = method === 'markup' || method === 'model'
  const recipe = hasRecipe ? createRecipeText({ servings: null, yieldText: 'Serves 4' }) : null
  return { method, recipe, title: null, text: PLAIN_RECIPE, sourceUrl: PAGE_URL, imageUrl: null, ...fields }
}

export function createImportError(code) {
  return new ApiError(code, { status: 422, message: `Message for ${code}` })
}
