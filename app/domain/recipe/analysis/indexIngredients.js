import { groupByKeys } from '../../../lib/collections'
import { getFoodLineage } from '../../foods/findFoods'
import { describeIngredient } from './describeIngredient'
import { HEADING_FILLER_WORDS, MEAT_FAMILIES, NAMED_FAMILIES } from './mentionWords'

/**
 * `sectionWords` are the words of the heading above the line.
 * @typedef {import('./describeIngredient').IngredientDescription & {
 *   ingredient: import('../types').Ingredient,
 *   location: import('../types').LineLocation,
 *   sectionWords: string[],
 * }} IngredientEntry
 */

const indexByRecipe = new WeakMap()

/** Returns the lemmas that name a heading's section: "sauce" for "To make the sauce". */
export function listHeadingWords(tokens) {
  return tokens
    .filter(({ type, lemma }) => type === 'word' && !HEADING_FILLER_WORDS.has(lemma))
    .map(token => token.lemma)
}

function listLineageIds(food) {
  const ids = getFoodLineage(food).map(({ id }) => id)
  if (NAMED_FAMILIES.has(food.family)) ids.push(food.family)
  if (MEAT_FAMILIES.has(food.family)) ids.push('meat')
  return ids
}

function listEntries(part, partIndex) {
  let sectionWords = []
  return part.ingredients.flatMap((ingredient, lineIndex) => {
    if (!ingredient.isHeading) {
      const location = { partIndex, field: 'ingredients', lineIndex }
      return { ingredient, location, sectionWords, ...describeIngredient(ingredient) }
    }
    sectionWords = listHeadingWords(ingredient.tokens)
    return []
  })
}

function createScope(entries) {
  return {
    entries,
    entriesByFoodId: groupByKeys(entries, entry => entry.foods.map(food => food.id)),
    entriesByLineageId: groupByKeys(entries, entry => entry.foods.flatMap(listLineageIds)),
    entriesByKeyword: groupByKeys(entries, entry => entry.keywords),
    headWords: new Set(entries.flatMap(entry => [...entry.headWords])),
    resolutionCache: new Map(),
  }
}

/**
 * Indexes the ingredients by food and by word, once for each recipe object.
 * @param {import('../types').ParsedRecipe} recipe
 * @returns One scope of look-up tables for each part, and one for the whole recipe.
 */
export function indexIngredients(recipe) {
  if (!indexByRecipe.has(recipe)) {
    const partScopes = recipe.parts.map(listEntries).map(createScope)
    const recipeScope =
      partScopes.length === 1 ? partScopes[0] : createScope(partScopes.flatMap(scope => scope.entries))
    indexByRecipe.set(recipe, { partScopes, recipeScope })
  }
  return indexByRecipe.get(recipe)
}
