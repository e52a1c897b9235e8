import { parseIngredient } from '../../parsing/ingredients/parseIngredient'
import { parseSharedText } from './parseSharedText'
import { MAX_TEXT_LENGTH, splitRecipeText } from './splitRecipeText'

/**
 * Typed or shared input that has not become a draft yet.
 * @typedef {object} PendingImport
 * @property {string} id
 * @property {string} input A link, a recipe's text, or both, exactly as entered.
 * @property {string | null} fallbackText Text that replaces the page at the link. Null until that page proves unreadable.
 * @property {string | null} sharedTitle The title that the sharing app sent with `input`.
 * @property {string} createdAt
 */

/**
 * What an import reads. The page at `url` is fetched only when `text` is null.
 * @typedef {{ url: string | null, text: string | null }} ImportSource
 */

// A title such as "5 minute noodles" reads as one ingredient.
const MIN_INGREDIENT_COUNT = 2
const MAX_LABEL_LENGTH = 60

/** Returns the field message for `text` if it is longer than MAX_TEXT_LENGTH, and otherwise undefined. */
export function getLengthError(text) {
  if (text.length <= MAX_TEXT_LENGTH) return undefined
  return `That's over ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters. Keep just the recipe.`
}

/** @param {PendingImport} pendingImport */
export function hasContent({ input, fallbackText }) {
  return Boolean(input.trim() || fallbackText?.trim())
}

function hasAmount(ingredientText) {
  return parseIngredient(ingredientText).quantity !== null
}

/**
 * Requires an amount or a step, since a list of dish names also splits into ingredients.
 * @param {import('../../recipe/types').RecipeText} recipeText A result of splitRecipeText.
 */
export function hasIngredientList({ parts: [{ ingredients, steps }] }) {
  if (ingredients.length < MIN_INGREDIENT_COUNT) return false
  return steps.length > 0 || ingredients.some(hasAmount)
}

/** A teaser such as "Bananas, oats, honey. Mix and bake!" has ingredients and a step, but no amounts. */
function isCompleteRecipe(text) {
  const [{ ingredients, steps }] = splitRecipeText(text).parts
  return steps.length > 0 && ingredients.filter(hasAmount).length >= MIN_INGREDIENT_COUNT
}

/**
 * A link is fetched unless the text around it is a complete recipe, or `fallbackText` replaces its page.
 * @param {PendingImport} pendingImport
 * @returns {ImportSource | null} Null if `pendingImport` is empty or a field is too long.
 */
export function selectImportSource(pendingImport) {
  const { input, fallbackText } = pendingImport
  if (!hasContent(pendingImport) || getLengthError(input) || getLengthError(fallbackText ?? '')) return null

  const { url, text } = parseSharedText(input)
  if (fallbackText?.trim()) {
    const fallback = parseSharedText(fallbackText)
    return fallback.text === null ? fallback : { url, text: fallbackText }
  }
  const needsPage = url !== null && (text === null || !isCompleteRecipe(input))
  return { url, text: needsPage ? null : input }
}

/** The initial `fallbackText`: the text around the link in `input` if it lists ingredients, and otherwise empty. */
export function suggestFallbackText(input) {
  const { text } = parseSharedText(input)
  return text !== null && hasIngredientList(splitRecipeText(text)) ? text : ''
}

/**
 * Adds what `extraction` was not read from: a shared title where it has none, and the text that came with its link.
 * @param {import('./importResult').Extraction} extraction
 * @param {PendingImport} pendingImport
 */
export function mergeUnreadInput({ recipeText, source }, { input, sharedTitle }) {
  const { text } = parseSharedText(input)
  const isUnread = text !== null && !source.text.includes(input.trim()) && !source.text.includes(text)
  return {
    recipeText: { ...recipeText, title: recipeText.title || (sharedTitle ?? '') },
    source: isUnread ? { ...source, text: `${text}\n\n${source.text}` } : source,
  }
}

/**
 * One short line that identifies `pendingImport` in a list.
 * @param {PendingImport} pendingImport
 */
export function formatImportLabel({ input, fallbackText, sharedTitle }) {
  const { url, text } = parseSharedText(sharedTitle || input.trim() || fallbackText)
  const [firstLine] = (text ?? url.replace(/^https?:\/\/(www\.)?/, '')).split(/[\r\n]/, 1)
  const characters = [...firstLine.trim()]
  return characters.slice(0, MAX_LABEL_LENGTH).join('') + (characters.length > MAX_LABEL_LENGTH ? '…' : '')
}
