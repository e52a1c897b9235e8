// These read single facts from a page's source text, since building its DOM takes some 20 times as long as JSON-LD.

import { parseHtml } from '../html/parseHtml.js'
import { renderLines } from '../html/renderLines.js'
import { hasWords, removeHeadingPrefix } from '../html/textLines.js'

const NOTES_CLASS_END = /[Nn]otes(?=["' ])/g
// The start of a tag such as <div class="wprm-recipe-notes">, up to "notes"
const NOTES_TAG_START = /^<(div|section|aside)\s[^>]*class=["'](?:[^"']*(?:recipes?|card|create|chef|ERS)[-_]{0,2})?$/i
const NOTES_LABEL = /^(?:[\p{L}'’]+ )?notes?:?$/iu
const MAX_TAG_LENGTH = 500
const MAX_NOTES_HTML_LENGTH = 30_000
const OPEN_GRAPH_IMAGE_TAG = /<meta\s[^<>]{0,2000}?og:image["'\s][^<>]{0,2000}>/
const TAGS = String.raw`\s*(?:<[^<>]*>\s*){0,6}`
const MEASURED_ITEM = new RegExp(
  String.raw`<li\b[^<>]*>${TAGS}[\d¼-¾][\d¼-¾./ ]{0,6}${TAGS}(?:k?g|ml|oz|lbs?|cups?|tsp|tbsp|teaspoon|tablespoon)`,
  'y',
)

/** Skips the head, whose inline styles and scripts are much of a page. */
function sliceBody(html) {
  return html.slice(Math.max(html.indexOf('<body'), 0))
}

/** Returns the source of the `tagName` element at the start of `html`, or null if it has no end tag. */
function sliceElement(html, tagName) {
  let depth = 0
  for (const match of html.matchAll(new RegExp(`<(/?)${tagName}\\b`, 'gi'))) {
    depth += match[1] ? -1 : 1
    if (depth === 0) return html.slice(0, match.index)
  }
  return null
}

/** Returns the text of the recipe card's notes, which schema.org has no property for, or null. */
export function scanCardNotes(pageHtml) {
  const html = sliceBody(pageHtml)
  for (const { index } of html.matchAll(NOTES_CLASS_END)) {
    const precedingText = html.slice(Math.max(0, index - MAX_TAG_LENGTH), index)
    const tagStart = precedingText.slice(precedingText.lastIndexOf('<'))
    const tagName = NOTES_TAG_START.exec(tagStart)?.[1]
    if (!tagName) continue
    const source = sliceElement(html.slice(index - tagStart.length, index + MAX_NOTES_HTML_LENGTH), tagName)
    const lines = renderLines(parseHtml(source ?? '')).map(removeHeadingPrefix)
    return lines.filter(line => hasWords(line) && !NOTES_LABEL.test(line)).join('\n') || null
  }
  return null
}

export function scanOpenGraphImage(html) {
  const [tag = ''] = OPEN_GRAPH_IMAGE_TAG.exec(html) ?? []
  return parseHtml(tag).firstChild?.attribs.content?.trim() || null
}

/** Counts the list items that start with an amount and a common unit. */
export function countMeasuredItems(html) {
  let itemCount = 0
  // indexOf finds the tags several times faster than a global pattern does.
  for (let index = html.indexOf('<li'); index !== -1; index = html.indexOf('<li', index + 1)) {
    MEASURED_ITEM.lastIndex = index
    if (MEASURED_ITEM.test(html)) itemCount++
  }
  return itemCount
}
