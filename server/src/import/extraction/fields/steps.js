import { formatHeading, hasWords, removeBullet, removeHeadingPrefix } from '../../html/textLines.js'
import { toArray } from '../schemaOrg.js'
import { getFieldForLabel, STEP_WORDS } from '../sectionLabels.js'
import { normalizeHeadings } from './headings.js'
import { readFirstLines, readLines } from './readLines.js'

// "1. ", "2) ", "Step 3: ", "4.Mix", but not "1.5 cups".
const STEP_NUMBER = /^(?:(?:[Ss]tep|STEP) ?\d+(?: ?[.:)–-])?|\d{1,2}[.)])(?: |$|(?=\p{Lu}))/u
// "3", "Step 3 of 8", "Schritt 3:", "3. lépés"
const STEP_WORD = `(?:${STEP_WORDS.join('|')})`
const STEP_NUMBER_LABEL = new RegExp(`^${STEP_WORD}? ?\\d{1,2}(?: of \\d+|/\\d+)?[.:]? ?${STEP_WORD}?$`, 'iu')
// A name that only identifies the step: "soup step 2"
const STEP_IDENTIFIER = /\bstep ?\d+$/i
const INLINE_STEP_NUMBER = /(?<=[.!?]) ?(?=(?:Step )?\d{1,2}[.:)] \p{Lu})/u
// Sentences with nothing or only a comma between them, where the site stripped tags or joined an array.
const STRIPPED_LINE_BREAK = /(?<=\p{Ll}{2}[.!]),?(?=\p{Lu}\p{Ll})/u
const WRAPPED_LINE_BREAK = /(?<=[\p{L}\p{N},])\n(?=\p{Ll})/gu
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

/** Text pasted from an email or a PDF keeps that source's line breaks within its sentences. */
function joinWrappedLines(lines) {
  return lines.at(-1)?.endsWith('.') ? lines.join('\n').replace(WRAPPED_LINE_BREAK, ' ').split('\n') : lines
}

/** Most plugins fill a step's name with its text, whole or truncated. Any other is a title or a first sentence. */
function prependStepName(step, lines) {
  const name = step.name === step.text ? '' : removeNumbering(readLines(step.name).join(' '))
  if (!name || STEP_IDENTIFIER.test(name) || getFieldForLabel(name) === 'steps') return lines
  const repeatsText = getComparisonKey(removeNumbering(lines.join(' '))).startsWith(getComparisonKey(name))
  if (repeatsText) return lines
  return [name.endsWith('.') ? name : formatHeading(name), ...lines]
}

function readStep(step) {
  const lines = readFirstLines(step.text, step.description, step.name, step.textContent)
  return prependStepName(step, joinWrappedLines(lines))
}

/** Reads a section, or a step made of directions and tips. Its own text is kept unless its members repeat it. */
function readGroup(group, memberLines) {
  const memberKey = getComparisonKey(memberLines[0])
  const ownLines = readLines(group.text)
  const lines = getComparisonKey(ownLines.join(' ')).startsWith(memberKey) ? memberLines : [...ownLines, ...memberLines]
  if (group['@type'] === 'HowToStep') return prependStepName(group, lines)
  return [...readLines(group.name).map(formatHeading), ...lines]
}

function readInstruction(instruction) {
  if (typeof instruction !== 'object') return readLines(instruction)
  if (instruction.item) return toArray(instruction.item).flatMap(readInstruction)
  const members = toArray(instruction.itemListElement ?? instruction.step ?? instruction.steps)
  const memberLines = members.flatMap(readInstruction)
  return memberLines.length > 0 ? readGroup(instruction, memberLines) : readStep(instruction)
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
