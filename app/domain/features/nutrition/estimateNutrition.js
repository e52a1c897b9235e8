import { NUTRIENT_NAMES } from '../../foods/figures/figureTable'
import { hasTrait, isKindOf } from '../../foods/foodTable'
import { isPerServing } from '../../recipe/listMeasures'
import { listIngredients } from '../../recipe/parts'
import { splitIngredient } from '../../recipe/splitIngredient'
import { tokenizeText } from '../../text/tokenizeText'
import { hasLemma } from '../../text/tokenQueries'
import { guessCalories } from './guessCalories'
import { ACCOMPANIMENT_WORDS, DISCARDED_SALT_WORDS, FRYING_WORDS, REMARK_INTRODUCERS } from './nutritionWords'
import { weighLine } from './weighLine'

/**
 * @import { Ingredient, ParsedRecipe } from '../../recipe/types'
 * @typedef {Record<'calories' | 'protein' | 'fat' | 'carbohydrate' | 'fiber' | 'sugar' | 'sodium', number>} Nutrition
 *   Calories are in kcal, sodium in milligrams and the rest in grams.
 */

/** The most that uncounted lines may add to the counted calories for an estimate to be given. */
const MAX_UNCOUNTED_SHARE = 0.25
const MIN_DEEP_FRYING_GRAMS = 200
const ABSORBED_FAT_SHARE = 0.1

/** Returns the tokens that say what a line's amount is for, which excludes "plus more to serve" and "per serving". */
function getOwnTokens(tokens) {
  const endIndex = tokens.findIndex(({ lemma }) => REMARK_INTRODUCERS.has(lemma))
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex)
}

/** Whether a line is optional or served beside the dish. */
function isAccompaniment({ tokens, sectionWords = [] }) {
  return hasLemma(getOwnTokens(tokens), ACCOMPANIMENT_WORDS) || sectionWords.some(word => ACCOMPANIMENT_WORDS.has(word))
}

function isDiscardedSalt({ food, tokens, sectionWords = [] }) {
  if (!food || !isKindOf(food, 'salt')) return false
  return hasLemma(getOwnTokens(tokens), DISCARDED_SALT_WORDS) || sectionWords.includes('brine')
}

function isDeepFryingFat(recipe, { food, tokens }, grams) {
  if (grams < MIN_DEEP_FRYING_GRAMS || !hasTrait(food, 'fryingFat')) return false
  const tokenLists = [tokens, tokenizeText(recipe.title), ...recipe.sentences.map(sentence => sentence.tokens)]
  return tokenLists.some(tokenList => hasLemma(tokenList, FRYING_WORDS))
}

function getEatenGrams(recipe, line, grams) {
  if (isPerServing(line)) return grams * recipe.servings
  return isDeepFryingFat(recipe, line, grams) ? grams * ABSORBED_FAT_SHARE : grams
}

function listFoodLines(ingredient, isDrink) {
  const hasFurtherFood = ingredient.phrases.some(phrase => phrase.role === 'further')
  return hasFurtherFood && ingredient.amounts.length > 0 ? splitIngredient(ingredient, { isDrink }) : [ingredient]
}

/**
 * Adds up the nutrients of a recipe from the food table.
 * @param {ParsedRecipe} recipe
 * @returns {{ perServing: Nutrition | null, uncountedLines: Ingredient[] }} `perServing` is null if the uncounted lines
 *   could change it much. Optional lines and accompaniments are never counted, and never withhold it.
 */
export function analyzeNutrition(recipe) {
  const totals = NUTRIENT_NAMES.map(() => 0)
  const uncountedLines = []
  let uncountedCalories = 0
  for (const ingredient of listIngredients(recipe)) {
    if (ingredient.isRecipeResult) continue
    if (isAccompaniment(ingredient) || isDiscardedSalt(ingredient)) {
      uncountedLines.push(ingredient)
      continue
    }
    for (const line of listFoodLines(ingredient, recipe.kind === 'drink')) {
      const weight = weighLine(line)
      if (weight) {
        const grams = getEatenGrams(recipe, line, weight.grams)
        weight.figures.nutrients.forEach((value, index) => (totals[index] += (value * grams) / 100))
      } else {
        uncountedLines.push(line)
        uncountedCalories += guessCalories(line, recipe.servings)
      }
    }
  }
  const [calories] = totals
  if (calories === 0 || uncountedCalories > calories * MAX_UNCOUNTED_SHARE) return { perServing: null, uncountedLines }
  const entries = NUTRIENT_NAMES.map((name, index) => [name, totals[index] / recipe.servings])
  return { perServing: Object.fromEntries(entries), uncountedLines }
}

/** @returns {Nutrition | null} Per serving. */
export function estimateNutrition(recipe) {
  return analyzeNutrition(recipe).perServing
}
