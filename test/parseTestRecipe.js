import { parseRecipe } from '../app/domain/recipe/parseRecipe'

/** Parses a one-part recipe made of the given lines. `fields` are further RecipeText fields. */
export function parseTestRecipe({ kind = 'food', baseServings = 4, ingredients = [], steps = [], ...fields }) {
  const parts = [{ name: '', leadTimeMinutes: 0, ingredients, steps }]
  return parseRecipe({ title: 'Test recipe', kind, servings: baseServings, parts, ...fields })
}
