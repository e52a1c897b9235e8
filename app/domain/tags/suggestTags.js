import { getCourse, getCuisine, getMethod } from './classifyDish'
import { getDrinkType } from './getDrinkType'
import { getRecipeTraits } from './getRecipeTraits'

export function suggestTags(recipe) {
  const traits = getRecipeTraits(recipe)
  if (recipe.kind === 'drink') return [getDrinkType(traits)]
  return [getCourse(traits), getMethod(traits), getCuisine(traits)].filter(Boolean)
}
