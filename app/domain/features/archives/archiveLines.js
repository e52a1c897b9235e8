import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { formatHeading, getHeadingTitle } from '../../text/headings'
import { splitLines } from '../drafts/splitLines'
import { normalizeText } from '../import/plainText/cleanText'

/** Paprika's and Crouton's links to their own recipes and photos. */
const RECIPE_LINK = /\[recipe:([^[\]]*)\]/gi
const EMBEDDED_PHOTO = /\[photo:[^[\]]*\]|!\[[^[\]]*\]\([^\s()]*\)|<img\s[^<>]*>/gi
const MARKDOWN_LINK = /\[([^[\]]+)\]\(\w+:[^\s()]*\)/g
const BOLD_MARKER = /\*\*/g

// Each pattern captures the title. A heading is not checked against rules, so none matches a line with an amount.
const HASH_HEADING = /^#+(?: |(?=\p{L}))(.+)$/u
const BOLD_HEADING = /^\*\*([^*\p{N}]{1,60})(?::\*\*|\*\*:)$/u
const INGREDIENT_HEADINGS = [HASH_HEADING, BOLD_HEADING, /^([^\p{N}]{1,60}):$/u]
const STEP_HEADINGS = [HASH_HEADING, BOLD_HEADING, /^((?:for|to) [^\p{N},.]{1,40}|\p{L}+):$/iu]
/** Among the steps: a bold line of words, or a short line of words right above a step numbered 1. */
const SECTION_LABEL = /^(?:\*\*[\p{L} ]{1,60}\*\*(?= *\n)|[\p{L} ]{1,30}(?=\n ?1[.)] ))/gmu

const SOURCE_HEADING = /^# source$/i
const MAX_SOURCE_LINE_COUNT = 2

/** Keeps Markdown links, since a note would lose their address. */
export function removeAppMarkup(text) {
  return text.replace(RECIPE_LINK, '$1').replace(EMBEDDED_PHOTO, '').replace(BOLD_MARKER, '').trim()
}

function removeMarkup(line) {
  return removeAppMarkup(line).replace(MARKDOWN_LINK, '$1')
}

/** Lists the lines that label a section without being marked as a heading. One that names a food stays a line. */
function listSectionLabels(stepsText) {
  const labels = (stepsText.match(SECTION_LABEL) ?? []).map(label => label.trim())
  return labels.filter(label => parseIngredientLine(removeMarkup(label)).foods.length === 0)
}

function convertText(text, headingPatterns, sectionLabels) {
  function convertLine(line) {
    const title = sectionLabels.includes(line)
      ? line
      : headingPatterns.map(pattern => pattern.exec(line)?.[1]).find(Boolean)
    return title ? formatHeading(removeMarkup(title).replace(/ ?:$/, '')) : removeMarkup(line)
  }
  return splitLines(text).map(convertLine).filter(Boolean)
}

/** In an app without a source field, cooks end the steps with a section that gives the source's name or address. */
function splitSourceSection(lines) {
  const headingIndex = lines.findLastIndex(line => getHeadingTitle(line) !== null)
  const sourceLines = lines.slice(headingIndex + 1)
  const hasSource = SOURCE_HEADING.test(lines[headingIndex]) && sourceLines.length <= MAX_SOURCE_LINE_COUNT
  return hasSource ? { steps: lines.slice(0, headingIndex), sourceLines } : { steps: lines, sourceLines: [] }
}

/** @returns {{ ingredients: string[], steps: string[], sourceLines: string[] }} */
export function convertLines({ ingredients, steps }) {
  const stepsText = normalizeText(steps)
  const sectionLabels = listSectionLabels(stepsText)
  return {
    ingredients: convertText(normalizeText(ingredients), INGREDIENT_HEADINGS, sectionLabels),
    ...splitSourceSection(convertText(stepsText, STEP_HEADINGS, sectionLabels)),
  }
}
