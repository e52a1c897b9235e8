import { parseIngredient } from '../../parsing/ingredients/parseIngredient'
import { formatCount } from '../../text/formatCount'
import { parseSharedText } from './parseSharedText'
import { MAX_TEXT_LENGTH, splitRecipeText } from './splitRecipeText'

/**
 * Typed or shared input that has not become a draft yet.
 * @typedef {object} PendingImport
 * @property {string} id
 * @property {string} input A link, a recipe's text, or both, exactly as entered.
 * @property {string | null} fallbackText Text that replaces the page at the link. Null until that page proves unreadable.
 * @property {string | null} fallbackUrl The link that `fallbackText` was asked for.
 * @property {string[]} photoIds
 * @property {string | null} sharedTitle The title that the sharing app sent with `input`. Only version 1.0 stored one.
 * @property {string} createdAt
 */

/**
 * @typedef {object} ImportSource
 * @property {'link' | 'text' | 'photos'} kind What the recipe is read from.
 * @property {string | null} url The page to fetch, or for another `kind` the recipe's source link.
 * @property {string | null} text
 * @property {string} [unreadUrl] A link beside ingredients with no method, which the cook may prefer to import.
 */

/** The limit of POST /import. */
export const MAX_PHOTO_COUNT = 6

const RECIPE_LINK_LABEL = /\b(?:recipe|method|instructions|directions|steps)\b/i
const SOURCE_LINK_LABEL = /\b(?:source|from|via|original|video)\b/i
// A title such as "5 minute noodles" reads as one ingredient.
const MIN_INGREDIENT_COUNT = 2
const MAX_LABEL_LENGTH = 60

/** Returns the field message for `text` if it is longer than MAX_TEXT_LENGTH, and otherwise undefined. */
export function getLengthError(text) {
  if (text.length <= MAX_TEXT_LENGTH) return undefined
  return `That's over ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters. Keep just the recipe.`
}

/** @param {PendingImport} pendingImport */
export function hasContent({ input, fallbackText, photoIds }) {
  return Boolean(input.trim() || fallbackText?.trim()) || photoIds.length > 0
}

/**
 * Returns `fallbackText`, or null while `input` has another link than the one that it replaces.
 * @param {PendingImport} pendingImport
 */
export function getFallbackText({ input, fallbackText, fallbackUrl }) {
  if (fallbackText === null) return null
  const { url } = parseSharedText(input)
  return (input.trim() === '' && fallbackText !== '') || (url !== null && url === fallbackUrl) ? fallbackText : null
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

/** Returns the other text on the line of the first link in `input`, or null. */
function getLinkLabel(input) {
  return input
    .split(/[\r\n]/)
    .map(parseSharedText)
    .find(({ url }) => url !== null).text
}

/** A teaser such as "Bananas, oats, honey. Mix and bake!" has ingredients and a step, but no amounts. */
function selectLinkOrText(input, url) {
  const [{ ingredients, steps }] = splitRecipeText(input).parts
  const label = getLinkLabel(input)
  const linksToRecipe = RECIPE_LINK_LABEL.test(label ?? '')
  const hasAmounts = ingredients.filter(hasAmount).length >= MIN_INGREDIENT_COUNT
  if (!hasAmounts || (steps.length === 0 && linksToRecipe)) return { kind: 'link', url, text: null }

  const isSourceLink = label === null || linksToRecipe || SOURCE_LINK_LABEL.test(label) || !input.includes('\n')
  return { kind: 'text', url: isSourceLink ? url : null, text: input, ...(steps.length === 0 && { unreadUrl: url }) }
}

/**
 * A link is fetched unless the text around it lists ingredients, or text or photos replace its unreadable page. Photos
 * are read only where there is neither such a link nor a list, and are otherwise just attached.
 * @param {PendingImport} pendingImport
 * @returns {ImportSource | null} Null if `pendingImport` is empty or a field is too long.
 */
export function selectImportSource(pendingImport) {
  const { input, photoIds } = pendingImport
  const fallbackText = getFallbackText(pendingImport)
  if (!hasContent(pendingImport) || getLengthError(input) || getLengthError(fallbackText ?? '')) return null

  const { url, text } = parseSharedText(input)
  if (fallbackText?.trim()) {
    const fallback = parseSharedText(fallbackText)
    return fallback.text === null ? { kind: 'link', ...fallback } : { kind: 'text', url, text: fallbackText }
  }
  const hasUntriedLink = url !== null && fallbackText === null
  if (photoIds.length > 0 && !hasUntriedLink && suggestFallbackText(input) === '') return { kind: 'photos', url, text }
  if (url === null) return { kind: 'text', url, text: input }
  return text === null ? { kind: 'link', url, text } : selectLinkOrText(input, url)
}

/** The initial `fallbackText`: the text around the link in `input` if it lists ingredients, and otherwise empty. */
export function suggestFallbackText(input) {
  const { text } = parseSharedText(input)
  return text !== null && hasIngredientList(splitRecipeText(text)) ? text : ''
}

export function isLinkOrRecipe(input) {
  return !getLengthError(input) && (parseSharedText(input).url !== null || suggestFallbackText(input) !== '')
}

/**
 * Adds what `extraction` was not read from: a shared title where it has none, and the text that came with its link.
 * @param {import('./importResult').Extraction} extraction
 * @param {PendingImport} pendingImport
 */
export function mergeUnreadInput({ recipeText, source }, { input, sharedTitle }) {
  const { text } = parseSharedText(input)
  const isUnread =
    source !== null && text !== null && !source.text.includes(input.trim()) && !source.text.includes(text)
  return {
    recipeText: { ...recipeText, title: recipeText.title || (sharedTitle ?? '') },
    source: isUnread ? { ...source, text: `${text}\n\n${source.text}` } : source,
  }
}

/**
 * One short line that identifies `pendingImport` in a list.
 * @param {PendingImport} pendingImport
 */
export function formatImportLabel({ input, fallbackText, sharedTitle, photoIds }) {
  const { url, text } = parseSharedText(sharedTitle || input.trim() || (fallbackText ?? ''))
  if (url === null && text === null) return formatCount(photoIds.length, 'photo')
  const [firstLine] = (text ?? url.replace(/^https?:\/\/(www\.)?/, '')).split(/[\r\n]/, 1)
  const characters = [...firstLine.trim()]
  return characters.slice(0, MAX_LABEL_LENGTH).join('') + (characters.length > MAX_LABEL_LENGTH ? '…' : '')
}
