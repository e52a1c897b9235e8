import { formatHeading, hasWords, removeBullet, removeHeadingPrefix } from '../../html/textLines.js'
import { toArray } from '../schemaOrg.js'
import { normalizeHeadings } from './headings.js'
import { readFirstLines, readLines } from './readLines.js'

// "1. ", "2) ", "Step 3: ", but not "1.5 cups".
const STEP_NUMBER = /^(?:step ?\d+(?: ?[.:)–-])?|\d{1,2}[.)])(?: |$)/i
// "3", "Step 3", "Schritt 3:"
const STEP_NUMBER_LABEL = /^(?:(?:step|stap|steg|schritt|étape|paso|passo) ?)?\d{1,2}[.:]?$/i
// A name that only identifies the step: "soup step 2"
const STEP_IDENTIFIER = /\bstep ?\d+$/i
const INLINE_STEP_NUMBER = /(?<=[.!?]) ?(?=\d{1,2}[.)] \p{Lu})/u
// Sentences with nothing or only a comma between them, where the site stripped tags or joined an array.
const STRIPPED_LINE_BREAK = /(?<=\p{Ll}{2}[.!]),?(?=\p{Lu}\p{Ll})/u
const COMPARED_PREFIX_LENGTH = 30

function removeNumbering(line) {
  return STEP_NUMBER_LABEL.test(removeHeadingPrefix(line)) ? '' : removeBullet(line).replace(STEP_NUMBER, '')
}

function getComparisonKey(text) {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '')
    .slice(0, COMPARED_PREFIX_LENGTH)
}

/** Most plugins fill a step's name with its text, whole or truncated. Any other is a title or a first sentence. */
function readStep(step) {
  const lines = readFirstLines(step.text, step.description, step.name, step.textContent)
  const name = step.name === step.text ? '' : removeNumbering(readLines(step.name).join(' '))
  if (!name || STEP_IDENTIFIER.test(name)) return lines
  const repeatsText = getComparisonKey(removeNumbering(lines.join(' '))).startsWith(getComparisonKey(name))
  if (repeatsText) return lines
  return [name.endsWith('.') ? name : formatHeading(name), ...lines]
}

function readSection(section) {
  const lines = toArray(section.itemListElement).flatMap(readInstruction)
  return lines.length > 0 ? [...readLines(section.name).map(formatHeading), ...lines] : readStep(section)
}

function readInstruction(instruction) {
  if (typeof instruction !== 'object') return readLines(instruction)
  if (instruction.item) return toArray(instruction.item).flatMap(readInstruction)
  return instruction.itemListElement ? readSection(instruction) : readStep(instruction)
}

/** "1. Mix. 2. Bake." and "Mix.Bake." each hold two steps. */
function splitJoinedSteps(line) {
  const numberedSteps = STEP_NUMBER.test(line) ? line.split(INLINE_STEP_NUMBER) : [line]
  return numberedSteps.flatMap(step => step.split(STRIPPED_LINE_BREAK))
}

/** Returns one unnumbered line per step, from strings or HowToStep, HowToSection and ItemList nodes. */
export function normalizeSteps(value) {
  const lines = toArray(value).flatMap(readInstruction).flatMap(splitJoinedSteps)
  return normalizeHeadings(lines.map(removeNumbering).filter(hasWords))
}
