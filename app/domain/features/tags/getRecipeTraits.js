import { findFoods } from '../../foods/findFoods'
import { selectPresentFoods } from '../../foods/selectPresentFoods'
import { listIngredients } from '../../recipe/parts'
import { tokenizeText } from '../../text/tokenizeText'
import { DISH_NAME_BOUNDARIES } from './tagWords'

/**
 * What tags and styles are suggested from.
 * @typedef {object} RecipeTraits
 * @property {import('../../text/tokenizeText').Token[]} titleTokens
 * @property {import('../../text/tokenizeText').Token[]} dishTokens The title up to its accompaniment or subtitle.
 * @property {import('../../foods/findFoods').Food[]} titleFoods
 * @property {import('../../recipe/types').Ingredient[]} lines The lines that name a known food.
 * @property {import('../../recipe/types').Step[]} steps
 */

/** @returns {RecipeTraits} */
export function getRecipeTraits(recipe) {
  const titleTokens = tokenizeText(recipe.title)
  const boundaryIndex = titleTokens.findIndex((token, index) => index > 0 && DISH_NAME_BOUNDARIES.has(token.lemma))
  return {
    titleTokens,
    dishTokens: boundaryIndex === -1 ? titleTokens : titleTokens.slice(0, boundaryIndex),
    titleFoods: selectPresentFoods(titleTokens, findFoods(titleTokens), 'step').matches.map(match => match.food),
    lines: listIngredients(recipe).filter(line => line.food !== null),
    steps: recipe.parts.flatMap(part => part.steps),
  }
}
