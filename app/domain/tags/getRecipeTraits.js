import { indexIngredients } from '../mentions/indexIngredients'
import { tokenizeText } from '../text/tokenizeText'
import { DISH_NAME_BOUNDARIES } from './tagWords'
import { findFoods } from '../lexicon/findFoods'
import { selectPresentFoods } from '../mentions/describeIngredient'

/**
 * What tags and styles are suggested from.
 * @typedef {object} RecipeTraits
 * @property {import('../text/tokenizeText').Token[]} titleTokens
 * @property {import('../text/tokenizeText').Token[]} dishTokens The title up to its accompaniment or subtitle.
 * @property {import('../lexicon/findFoods').Food[]} titleFoods
 * @property {import('../mentions/indexIngredients').IngredientEntry[]} entries The lines that name a known food.
 * @property {import('../recipe/types').Step[]} steps
 */

/** @returns {RecipeTraits} */
export function getRecipeTraits(recipe) {
  const titleTokens = tokenizeText(recipe.title)
  const boundaryIndex = titleTokens.findIndex((token, index) => index > 0 && DISH_NAME_BOUNDARIES.has(token.lemma))
  return {
    titleTokens,
    dishTokens: boundaryIndex === -1 ? titleTokens : titleTokens.slice(0, boundaryIndex),
    titleFoods: selectPresentFoods(titleTokens, findFoods(titleTokens)).map(match => match.food),
    entries: indexIngredients(recipe).recipeScope.entries.filter(entry => entry.food !== null),
    steps: recipe.parts.flatMap(part => part.steps),
  }
}
