import { MAX_TITLE_LENGTH } from '../../recipe/limits'
import { completeImportedRecipe } from './completeImportedRecipe'
import { classifyLine, reviseHeadings } from './plainText/classifyLine'
import { cleanLine, normalizeText } from './plainText/cleanText'
import { findBlocks } from './plainText/findBlocks'
import { countTitleLines, findTitle } from './plainText/findTitle'
import { formatBlock } from './plainText/formatBlock'
import { placeRemainingLines } from './plainText/placeRemainingLines'
import { readDetails } from './plainText/readDetails'
import { selectRecipeBlocks } from './plainText/selectRecipeBlocks'
import { removeSignOffs } from './plainText/signOffs'
import { listWrittenLines, splitLines } from './plainText/splitLines'

export const MAX_TEXT_LENGTH = 100_000

function cleanTitle(title) {
  const { text } = cleanLine(normalizeText(title ?? '').replace(/\n/g, ' '))
  return text.length <= MAX_TITLE_LENGTH ? text : ''
}

function removeTitleLines(lines, [firstBlock, ...laterBlocks], knownTitle) {
  if (!firstBlock) return []
  const titleLineCount = countTitleLines(lines, firstBlock, knownTitle)
  if (titleLineCount === firstBlock.lines.length) return laterBlocks
  const startIndex = firstBlock.startIndex + titleLineCount
  return [{ ...firstBlock, lines: firstBlock.lines.slice(titleLineCount), startIndex }, ...laterBlocks]
}

function createParts(contents) {
  const [ingredients, steps] = ['ingredients', 'steps'].map(field => contents.flatMap(content => content[field]))
  return [{ name: '', leadTimeMinutes: 0, ingredients, steps }]
}

/**
 * Splits pasted text, a caption or a page's text into a recipe. Only the preamble, sign-offs and trailing hashtags are
 * dropped: any other line that fits no field goes to `authorNotes`. Text with no ingredient list becomes the steps.
 * @param {string} text
 * @param {{ title?: string | null, isPage?: boolean }} [options] `title` is the page's or video's own, preferred to one
 *   found in `text`. With `isPage`, the site's text around the recipe and its notes is dropped too.
 * @returns {import('../../recipe/types').RecipeText & { unplacedLineCount: number }} `servings` is null and `title` is
 *   empty when unknown.
 * @throws {RangeError} When `text` is longer than MAX_TEXT_LENGTH.
 */
export function splitRecipeText(text, { title: givenTitle, isPage = false } = {}) {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RangeError(`text must have at most ${MAX_TEXT_LENGTH} characters, got ${text.length}`)
  }
  const writtenLines = listWrittenLines(normalizeText(text))
  const lines = reviseHeadings(removeSignOffs(splitLines(writtenLines).map(classifyLine)))
  const knownTitle = cleanTitle(givenTitle)
  const blocks = removeTitleLines(lines, selectRecipeBlocks(lines, findBlocks(lines), isPage), knownTitle)

  const recipeIndex = blocks[0]?.startIndex ?? 1
  const title = knownTitle || findTitle(lines.slice(0, recipeIndex))
  const details = readDetails(lines, recipeIndex)
  const body =
    blocks.length > 0
      ? {
          parts: createParts(blocks.map(formatBlock)),
          ...placeRemainingLines(lines, blocks, { title, details, isPage }),
        }
      : { parts: createParts([{ ingredients: [], steps: writtenLines.map(line => line.text) }]), unplacedLineCount: 0 }
  return completeImportedRecipe({ title, ...details, ...body })
}
