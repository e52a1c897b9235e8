import { parseRecipe } from '../app/domain/recipe/parseRecipe'

export const SERVE_AT = new Date('2027-02-06T19:00').getTime()

/** Returns a TimelineDish with one part of `steps`, unless `fields` has `parts`. */
export function createDish(title, steps, fields) {
  const parts = [{ name: '', leadTimeMinutes: 0, ingredients: [], steps }]
  const parsedRecipe = parseRecipe({ title, kind: 'food', servings: 4, parts, ...fields })
  return { recipeId: title, variantId: title, parsedRecipe, units: 'original' }
}
