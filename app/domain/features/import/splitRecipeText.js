import { MAX_TITLE_LENGTH } from '../../recipe/limits'
import { parseServings } from '../../recipe/parseServings'
import { completeImportedRecipe } from './completeImportedRecipe'
import { classifyLine } from './plainText/classifyLine'
import { cleanLine, normalizeText } from './plainText/cleanText'
import { findBlocks } from './plainText/findBlocks'
import { findTitle, isTitleLine } from './plainText/findTitle'
import { formatBlock } from './plainText/formatBlock'
import { selectRecipeBlocks } from './plainText/selectRecipeBlocks'
import { splitLines } from './plainText/splitLines'

export const MAX_TEXT_LENGTH = 100_000

/** A table puts "Servings" and its figure on separate lines. */
function getYieldText(lines, index) {
  const [line, nextLine] = [lines[index], lines[index + 1]]
  const isSplit = /^(serves|servings|makes|yields?):?$/i.test(line.text) && nextLine
  return isSplit ? `${line.text} ${nextLine.text}` : line.yieldText
}

/** Of several yields, the one nearest the recipe's first line is the recipe's own. */
function findNearestYield(lines, recipeIndex) {
  const [nearest] = lines
    .map((_, index) => ({ yieldText: getYieldText(lines, index), distance: Math.abs(index - recipeIndex) }))
    .filter(({ yieldText }) => yieldText !== null && parseServings(yieldText) !== null)
    .sort((first, second) => first.distance - second.distance)
  return nearest?.yieldText ?? null
}

function cleanTitle(title) {
  const { text } = cleanLine(normalizeText(title ?? '').replace(/\n/g, ' '))
  return text.length <= MAX_TITLE_LENGTH ? text : ''
}

function removeFirstLine(block) {
  return { ...block, lines: block.lines.slice(1), startIndex: block.startIndex + 1 }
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
 * @returns {import('../../recipe/types').RecipeText} `servings` is null and `title` is empty when unknown.
 * @throws {RangeError} When `text` is longer than MAX_TEXT_LENGTH.
 */
export function splitRecipeText(text, { title } = {}) {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RangeError(`text must have at most ${MAX_TEXT_LENGTH} characters, got ${text.length}`)
  }
  const normalizedText = normalizeText(text)
  const lines = splitLines(normalizedText).map(classifyLine)
  const blocks = selectRecipeBlocks(lines, findBlocks(lines))
  const knownTitle = cleanTitle(title)
  if (blocks.length > 0 && isTitleLine(lines, blocks[0].startIndex, knownTitle)) blocks[0] = removeFirstLine(blocks[0])

  const recipeIndex = blocks[0]?.startIndex ?? 1
  const ingredients = formatField(blocks, 'ingredients')
  const steps = ingredients.length > 0 ? formatField(blocks, 'steps') : listWrittenLines(normalizedText)
  return completeImportedRecipe({
    title: knownTitle || findTitle(lines.slice(0, recipeIndex)),
    yieldText: findNearestYield(lines, recipeIndex),
    parts: [{ name: '', leadTimeMinutes: 0, ingredients, steps }],
  })
}
