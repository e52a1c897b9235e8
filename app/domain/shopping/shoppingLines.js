import { Fraction } from 'fraction.js'

import { parseIngredient } from '../ingredients/parseIngredient'
import { buildIngredientLine } from '../recipe/buildDisplayLine'
import { describeProduct } from './describeProduct'
import { listMeasures } from './listMeasures'
import { listPurchaseTexts } from './listPurchaseTexts'

/**
 * One stored line of the list: an ingredient of a recipe, or a typed item.
 * @typedef {object} ShoppingLine
 * @property {string} id
 * @property {string | null} recipeId Null for a typed item.
 * @property {string | null} planEntryId The planned dinner that it was added for.
 * @property {string} text As written, for `baseServings`.
 * @property {number} servings
 * @property {number} baseServings
 * @property {boolean} isChecked
 * @property {string | null} [recipeTitle] This and the next two are joined on reading.
 * @property {'food' | 'drink' | null} [recipeKind]
 * @property {string | null} [planDate]
 */

export const MAX_TYPED_ITEM_LENGTH = 200

/** Lines with the same source were added together, and are replaced together. */
export function getSourceId({ planEntryId, recipeId }) {
  return planEntryId ?? recipeId
}

/**
 * The ids depend only on the source, so no undo or restored backup can store a line twice.
 * @param {import('../library/variant').Variant} variant
 * @returns {ShoppingLine[]}
 */
export function createRecipeLines({ recipeId, parsedRecipe }, { servings, planEntryId = null }) {
  const source = { recipeId, planEntryId, servings, baseServings: parsedRecipe.servings }
  return listPurchaseTexts(parsedRecipe).map((text, index) => {
    return { id: `${getSourceId(source)}/${index}`, ...source, text, isChecked: false }
  })
}

/** @returns {ShoppingLine} */
export function createTypedLine(id, text) {
  return { id, recipeId: null, planEntryId: null, servings: 1, baseServings: 1, text: text.trim(), isChecked: false }
}

/** Keeps the tick of each line that replaces one of `previousLines`, unless it now needs more than was bought. */
export function carryOverChecks(lines, previousLines) {
  const checkedLines = previousLines.filter(line => line.isChecked)
  const isCoveredBy = (line, checkedLine) =>
    getSourceId(checkedLine) === getSourceId(line) &&
    checkedLine.text === line.text &&
    getFactor(checkedLine).gte(getFactor(line))
  return lines.map(line => ({ ...line, isChecked: checkedLines.some(checkedLine => isCoveredBy(line, checkedLine)) }))
}

function getFactor({ servings, baseServings }) {
  return new Fraction(servings, baseServings)
}

/** A typed item merges only if it is a plain food. Any other keeps every word: "batteries (AA)", "size 4 diapers". */
function keepTypedText({ id, text }, product) {
  return { product: { ...product, key: id, name: text }, measures: [] }
}

/** Adds the parsed `ingredient`, the `product` to buy and its scaled `measures` to a ShoppingLine. */
export function parseShoppingLine(line) {
  const ingredient = parseIngredient(line.text, { isDrink: line.recipeKind === 'drink' })
  const product = describeProduct(ingredient)
  if (line.recipeId === null && !isPlainFood(ingredient, product)) {
    return { ...line, ingredient, ...keepTypedText(line, product) }
  }
  const measures = listMeasures(ingredient, { food: product.food, factor: getFactor(line) })
  return { ...line, ingredient, product, measures }
}

function isPlainFood({ name, note, quantity, unit }, product) {
  const keepsEveryWord = product.name.toLowerCase().endsWith(name.toLowerCase()) && (quantity !== null || unit === null)
  return product.food !== null && note === null && keepsEveryWord
}

/** Returns a result of parseShoppingLine as its recipe shows it. */
export function formatShoppingLine(line, units) {
  if (line.recipeId === null) return line.text
  return buildIngredientLine(line.ingredient, { factor: getFactor(line), units, isDrink: line.recipeKind === 'drink' })
    .text
}
