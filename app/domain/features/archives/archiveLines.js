import { formatHeading } from '../../text/headings'
import { splitLines } from '../drafts/splitLines'
import { normalizeText } from '../import/plainText/cleanText'

/** Paprika's links to its own recipes and photos. */
const RECIPE_LINK = /\[recipe:([^[\]]*)\]/gi
const PHOTO_LINK = /\[photo:[^[\]]*\]/gi
const MARKDOWN_LINK = /\[([^[\]]+)\]\(\w+:[^\s()]*\)/g
const BOLD_MARKER = /\*\*/g

// Each pattern captures the title. A heading is not checked against rules, so none matches a line with an amount.
const HASH_HEADING = /^#+(?: |(?=\p{L}))(.+)$/u
const BOLD_HEADING = /^\*\*([^*\p{N}]{1,60})(?::\*\*|\*\*:)$/u
const INGREDIENT_HEADINGS = [HASH_HEADING, BOLD_HEADING, /^([^\p{N}]{1,60}):$/u]
const STEP_HEADINGS = [HASH_HEADING, BOLD_HEADING, /^((?:for|to) [^\p{N},.]{1,40}|\p{L}+):$/iu]

function removeMarkup(line) {
  return line
    .replace(RECIPE_LINK, '$1')
    .replace(PHOTO_LINK, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(BOLD_MARKER, '')
    .trim()
}

function convertLine(line, headingPatterns) {
  const title = headingPatterns.map(pattern => pattern.exec(line)?.[1]).find(Boolean)
  return title ? formatHeading(removeMarkup(title).replace(/ ?:$/, '')) : removeMarkup(line)
}

export function convertIngredients(text) {
  return splitLines(normalizeText(text)).map(line => convertLine(line, INGREDIENT_HEADINGS))
}

export function convertSteps(text) {
  return splitLines(normalizeText(text)).map(line => convertLine(line, STEP_HEADINGS))
}
