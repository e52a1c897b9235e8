import { hasTrait } from '../foodTable'
import { findFigures } from './figureTable'
import {
  FORMS_BY_TRAILING_WORD,
  FORMS_BY_WORD,
  PREPARATIONS_BY_WORD,
  PRODUCT_WORDS,
  SIZES_BY_WORD,
} from './figureWords'

/**
 * A food with the words that describe it. A parsed ingredient line is one.
 * @typedef {object} DescribedFood
 * @property {import('../buildLexicon').Food | null} food
 * @property {import('../../text/tokenizeText').Token[]} tokens
 * @property {{ food: object, endIndex: number }[]} [phrases] Without them, the name ends with `tokens`.
 */

/** Used where the table has only the weight of a medium piece. */
const SIZE_FACTORS = { small: 0.7, large: 1.35 }

/** A food with the trait weighs so differently in that form that its usual figures do not apply. */
const TRAITS_BY_FORM = { cooked: 'swellsWhenCooked', dried: 'shrinksWhenDried', ground: 'liquid' }

function findWordValue(valuesByWord, tokens, endIndex = tokens.length) {
  for (let index = 0; index < endIndex; index++) {
    const value = valuesByWord.get(tokens[index].lemma)
    if (value) return value
  }
  return null
}

function getNameEndIndex({ food, tokens, phrases }) {
  return phrases?.find(phrase => phrase.food === food)?.endIndex ?? tokens.length
}

/**
 * Returns the figures of a food in the form in which it is measured: "cooked rice" is cooked, "rice, cooked" is dry.
 * @param {DescribedFood} describedFood
 * @param {string} [defaultForm] Applies if no word states a form.
 * @returns {import('./figureTable').FoodFigures | null}
 */
export function getFoodFigures(describedFood, defaultForm = 'usual') {
  const { food, tokens } = describedFood
  if (!food) return null
  const nameEndIndex = getNameEndIndex(describedFood)
  if (PRODUCT_WORDS.has(tokens[nameEndIndex]?.lemma) && !hasTrait(food, 'soldProcessed')) return null
  const form =
    findWordValue(FORMS_BY_WORD, tokens, nameEndIndex) ?? findWordValue(FORMS_BY_TRAILING_WORD, tokens) ?? defaultForm
  const figures = findFigures(food, form)
  if (figures || (form in TRAITS_BY_FORM && hasTrait(food, TRAITS_BY_FORM[form]))) return figures
  return findFigures(food, 'usual')
}

/**
 * Returns the grams of dry grain, pasta or pulse in one gram of it as measured. Absorbed water adds no energy, so this is
 * the ratio of their calories.
 * @param {DescribedFood} describedFood
 * @returns {number | null} Null for any other food, and if the table lacks either form.
 */
export function getDryWeightRatio(describedFood) {
  const { food } = describedFood
  if (!hasTrait(food, 'swellsWhenCooked')) return null
  const [figures, dryFigures] = [getFoodFigures(describedFood), findFigures(food, 'usual')]
  if (!figures || !dryFigures) return null
  return figures === findFigures(food, 'cooked') ? figures.nutrients[0] / dryFigures.nutrients[0] : 1
}

/** Returns the figures of a food that is measured by volume. A cup of chicken is cooked meat. */
export function getVolumeFigures(describedFood) {
  return getFoodFigures(describedFood, hasTrait(describedFood.food, 'meat') ? 'cooked' : 'usual')
}

/**
 * @param {DescribedFood} describedFood
 * @returns {number | null} Grams in a US cup, or null if the table has no figure.
 */
export function getGramsPerCup(describedFood) {
  const gramsByMeasure = getVolumeFigures(describedFood)?.gramsByMeasure
  if (!gramsByMeasure?.has('cup')) return null
  const { tokens } = describedFood
  for (let index = 0; index < tokens.length; index++) {
    const preparation = PREPARATIONS_BY_WORD.get(tokens[index].lemma)
    // "1 cup sugar, sifted" is measured before it is sifted.
    if (preparation === 'sifted' && index >= getNameEndIndex(describedFood)) continue
    if (gramsByMeasure.has(preparation)) return gramsByMeasure.get(preparation)
  }
  return gramsByMeasure.get('cup')
}

/**
 * @param {DescribedFood} describedFood
 * @param {string | null} [unitName] A counted unit such as "clove". Without one, the piece is the whole food.
 * @returns {number | null} Edible grams in one, or null if the table has no figure.
 */
export function getGramsPerPiece(describedFood, unitName) {
  const gramsByMeasure = getFoodFigures(describedFood)?.gramsByMeasure
  const grams = gramsByMeasure?.get(!unitName || unitName === 'fillet' ? 'piece' : unitName)
  if (!grams) return null
  const size = findWordValue(SIZES_BY_WORD, describedFood.tokens, getNameEndIndex(describedFood))
  if (!size) return grams
  const isWholeFood = grams === gramsByMeasure.get('piece')
  return (isWholeFood && gramsByMeasure.get(size)) || grams * SIZE_FACTORS[size]
}
