import { Fraction } from 'fraction.js'

import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { buildIngredientLine } from '../../recipe/buildDisplayLine'
import { listMeasures } from '../../recipe/listMeasures'
import { describeProduct } from './describeProduct'
import { listPurchaseTexts } from './listPurchaseTexts'
import { restoreTrailingNoun } from './restoreTrailingNoun'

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

export const MAX_TYPED_TEXT_LENGTH = 500

// A comma without a space is a decimal comma: "1,5 kg".
const TYPED_ITEM_SEPARATOR = /,\s+/

/** Lines with the same source were added together, and are replaced together. */
export function getSourceId({ planEntryId, recipeId }) {
  return planEntryId ?? recipeId
}

/** Whether `line` was added for a dinner that has since been cleared or swapped. */
export function isUnplanned({ planEntryId, planDate }) {
  return planEntryId !== null && planDate === null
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

/**
 * Returns one line for each food of "milk, 2 lemons", and a single line for any other text.
 * @returns {ShoppingLine[]}
 */
export function createTypedLines(typedText, createId) {
  const segments = typedText.split(TYPED_ITEM_SEPARATOR).filter(segment => segment.trim() !== '')
  const isFoodList = segments.every(segment => parseIngredientLine(segment).food !== null)
  return (isFoodList && !typedText.includes('(') ? segments : [typedText]).map(text => {
    const source = { recipeId: null, planEntryId: null, servings: 1, baseServings: 1 }
    return { id: createId(), ...source, text: text.trim(), isChecked: false }
  })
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

/** Whether the name and amount of an item can show every word of the line. */
function isPlainFood({ name, note, quantity, unit }, product) {
  const keepsName = product.name.toLowerCase().endsWith(name.toLowerCase().replace(/\s+/g, ' '))
  return product.food !== null && keepsName && note === null && (quantity !== null || unit === null)
}

function parseText({ id, text, recipeId, recipeKind }) {
  const ingredient = restoreTrailingNoun(parseIngredientLine(text, { isDrink: recipeKind === 'drink' }))
  const product = describeProduct(ingredient)
  if (recipeId !== null || isPlainFood(ingredient, product)) {
    return { ingredient, product, measures: listMeasures(ingredient) }
  }
  // Any other typed item is shown as typed: "batteries (AA)", "size 4 diapers".
  return { ingredient, product: { ...product, key: id, name: text }, measures: [] }
}

/**
 * Returns `parseLines(lines)`, which adds the parsed `ingredient`, the `product` to buy and its scaled `measures` to
 * each ShoppingLine. It caches the texts of its last call, since every tick reloads the whole list.
 */
export function createLineParser() {
  let cache = new Map()
  return function parseLines(lines) {
    const previousCache = cache
    cache = new Map()
    return lines.map(line => {
      const cacheKey = `${line.id}/${line.recipeKind}/${line.text}`
      const parsed = previousCache.get(cacheKey) ?? parseText(line)
      cache.set(cacheKey, parsed)
      const measures = parsed.measures.map(measure => ({ ...measure, value: measure.value.mul(getFactor(line)) }))
      return { ...line, ...parsed, measures }
    })
  }
}

/** Returns a parsed line as its recipe shows it. */
export function formatShoppingLine(line, units) {
  if (line.recipeId === null) return line.text
  return buildIngredientLine(line.ingredient, { factor: getFactor(line), units, isDrink: line.recipeKind === 'drink' })
    .text
}
