import { MAX_TITLE_LENGTH } from '../recipe/limits'
import { parseServings } from '../recipe/parseServings'
import { completeImportedRecipe } from './completeImportedRecipe'
import { classifyLine } from './plainText/classifyLine'
import { cleanLine, normalizeText } from './plainText/cleanText'
import { findBlocks } from './plainText/findBlocks'
import { findTitle } from './plainText/findTitle'
import { formatBlock } from './plainText/formatBlock'
import { selectRecipeBlocks } from './plainText/selectRecipeBlocks'
import { splitLines } from './plainText/splitLines'

export const MAX_TEXT_LENGTH = 100_000

/** Of several yields, the one nearest the recipe's first line is the recipe's own. */
function findNearestYield(lines, recipeIndex) {
  const [nearest] = lines
    .map(({ yieldText }, index) => ({ yieldText, distance: Math.abs(index - recipeIndex) }))
    .filter(({ yieldText }) => yieldText !== null && parseServings(yieldText) !== null)
    .sort((first, second) => first.distance - second.distance)
  return nearest?.yieldText ?? null
}

function cleanTitle(title) {
  const { text } = cleanLine(normalizeText(title ?? '').replace(/\n/g, ' '))
  return text.length <= MAX_TITLE_LENGTH ? text : ''
}

function formatField(blocks, field) {
  return blocks.filter(block => block.field === field).flatMap(formatBlock)
}

function listWrittenLines(text) {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
}

/**
 * Splits pasted text, a caption or a page's text into a recipe. When it holds no ingredient list, all of it becomes
 * the steps, so that nothing is lost.
 * @param {string} text
 * @param {{ title?: string | null }} [options] `title` is the page's or video's own, preferred to one found in `text`.
 * @returns {import('../recipe/types').RecipeText} `servings` is null and `title` is empty when unknown.
 * @throws {RangeError} When `text` is longer than MAX_TEXT_LENGTH.
 */
export function splitRecipeText(text, { title } = {}) {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RangeError(`text must have at most ${MAX_TEXT_LENGTH} characters, got ${text.length}`)
  }
  const normalizedText = normalizeText(text)
  const lines = splitLines(normalizedText).map(classifyLine)
  const blocks = selectRecipeBlocks(lines, findBlocks(lines))
  const recipeIndex = blocks[0]?.startIndex ?? 1
  const steps = blocks.length > 0 ? formatField(blocks, 'steps') : listWrittenLines(normalizedText)

  return completeImportedRecipe({
    title: cleanTitle(title) || findTitle(lines.slice(0, recipeIndex)),
    yieldText: findNearestYield(lines, recipeIndex),
    parts: [{ name: '', leadTimeMinutes: 0, ingredients: formatField(blocks, 'ingredients'), steps }],
  })
}
