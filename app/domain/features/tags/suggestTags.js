import { getCourse, getCuisine, getMethod } from './classifyDish'
import { getDrinkType } from './getDrinkType'
import { getBaseAlcoholTag, getFeaturedTag, getPastaTag, getProteinTag } from './getMainIngredient'
import { getRecipeTraits } from './getRecipeTraits'

function listDrinkTags(traits) {
  return [getBaseAlcoholTag(traits) ?? getFeaturedTag(traits), getDrinkType(traits)]
}

function listFoodTags(traits) {
  const stapleTags = [getProteinTag(traits), getPastaTag(traits)].filter(Boolean)
  const ingredientTags = stapleTags.length > 0 ? stapleTags : [getFeaturedTag(traits)]
  return [...ingredientTags, getCourse(traits), getMethod(traits), getCuisine(traits)]
}

/**
 * Suggests tags for the main ingredient, then the course, method and cuisine of a dish or the type of a drink. Tags say
 * what a recipe has, never what it is free of: that would read as allergy advice.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {string[]} In lower case.
 */
export function suggestTags(recipe) {
  const traits = getRecipeTraits(recipe)
  const tags = recipe.kind === 'drink' ? listDrinkTags(traits) : listFoodTags(traits)
  return [...new Set(tags.filter(Boolean))]
}
