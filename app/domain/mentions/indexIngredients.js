import { findFoods, getFoodLineage } from '../lexicon/findFoods'
import { skipHyphen } from '../lexicon/phraseIndex'
import { tokenizeText } from '../text/tokenizeText'
import { DESCRIPTOR_WORDS, HEADING_FILLER_WORDS, MEAT_FAMILIES, NAMED_FAMILIES } from './mentionWords'

/**
 * One ingredient line with the words and foods by which a step can refer to it.
 * @typedef {object} IngredientEntry
 * @property {import('../recipe/types').Ingredient} ingredient
 * @property {import('../recipe/types').LineLocation} location
 * @property {string[]} sectionWords Keywords of the heading above the line.
 * @property {import('../lexicon/findFoods').Food | null} food The food that the line's name stands for.
 * @property {import('../lexicon/findFoods').Food[]} foods Every food on the line, alternatives in its note included.
 * @property {Set<string>} keywords
 * @property {Set<string>} headWords The last word of the name and of each food.
 */

const DESCRIPTOR_SUFFIX = /(?:[^e]ed|ly|...ing)$/
const REMARK_OPENERS = new Set(['for', 'not'])

const indexByRecipe = new WeakMap()

/** Whether `token` can identify an ingredient, as "Dijon" can and "chopped" cannot. */
function isKeyword(token) {
  return token.type === 'word' && !DESCRIPTOR_WORDS.has(token.lemma) && !DESCRIPTOR_SUFFIX.test(token.lemma)
}

export function listHeadingWords(tokens) {
  return tokens.filter(token => token.type === 'word' && !HEADING_FILLER_WORDS.has(token.lemma)).map(getLemma)
}

function getLemma(token) {
  return token.lemma
}

/** Of adjacent foods the last is the product: "lemon pepper seasoning". Of alternatives the first is preferred. */
function selectMainFood(matches) {
  return matches.find((match, index) => matches[index + 1]?.startIndex !== match.endIndex)?.food ?? null
}

/** Finds foods, leaving out the gluten of "gluten-free". */
export function findPresentFoods(tokens) {
  const isClaim = index => tokens[index]?.lemma === 'free' && tokens[skipHyphen(tokens, index + 1)]?.lemma !== 'range'
  return findFoods(tokens).filter(match => !isClaim(skipHyphen(tokens, match.endIndex)))
}

/** Leaves out the foods in a remark such as "for frying the chicken" or "not pie filling". */
function findSuppliedFoods(tokens) {
  const matches = findPresentFoods(tokens)
  const remarkIndex = tokens.findIndex(({ lemma }, index) => index >= matches[0]?.endIndex && REMARK_OPENERS.has(lemma))
  return remarkIndex === -1 ? matches : matches.filter(match => match.startIndex < remarkIndex)
}

function listLineageIds(food) {
  const ids = getFoodLineage(food).map(({ id }) => id)
  if (NAMED_FAMILIES.has(food.family)) ids.push(food.family)
  if (MEAT_FAMILIES.has(food.family)) ids.push('meat')
  return ids
}

function createEntry(ingredient, location, sectionWords) {
  const { tokens } = ingredient
  const matches = findSuppliedFoods(tokens)
  const nameWords = tokenizeText(ingredient.name).filter(token => token.type === 'word')
  const foodWords = matches.flatMap(match => tokens.slice(match.startIndex, match.endIndex))
  const lastWords = [...nameWords.slice(-1), ...matches.map(match => tokens[match.endIndex - 1])]
  const headWords = new Set(lastWords.map(getLemma).filter(word => !DESCRIPTOR_WORDS.has(word)))
  const keywords = new Set([...headWords, ...[...nameWords, ...foodWords].filter(isKeyword).map(getLemma)])
  if (headWords.has('garlic')) keywords.add('clove')
  const foods = matches.map(match => match.food)
  return { ingredient, location, sectionWords, food: selectMainFood(matches), foods, keywords, headWords }
}

function listEntries(part, partIndex) {
  let sectionWords = []
  return part.ingredients.flatMap((ingredient, lineIndex) => {
    if (!ingredient.isHeading) {
      return createEntry(ingredient, { partIndex, field: 'ingredients', lineIndex }, sectionWords)
    }
    sectionWords = listHeadingWords(ingredient.tokens)
    return []
  })
}

function groupEntries(entries, listKeys) {
  const entriesByKey = new Map()
  for (const entry of entries) {
    for (const key of new Set(listKeys(entry))) {
      if (entriesByKey.has(key)) entriesByKey.get(key).push(entry)
      else entriesByKey.set(key, [entry])
    }
  }
  return entriesByKey
}

function createScope(entries) {
  return {
    entries,
    entriesByFoodId: groupEntries(entries, entry => entry.foods.map(food => food.id)),
    entriesByLineageId: groupEntries(entries, entry => entry.foods.flatMap(listLineageIds)),
    entriesByKeyword: groupEntries(entries, entry => entry.keywords),
    headWords: new Set(entries.flatMap(entry => [...entry.headWords])),
    resolutionCache: new Map(),
  }
}

/**
 * Indexes the ingredients by food and by word, once for each recipe object.
 * @param {import('../recipe/types').ParsedRecipe} recipe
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
