import { findFoods } from '../../../foods/findFoods'
import { readUnit } from '../../../parsing/units/units'
import { buildPhraseIndex } from '../../../text/findPhrases'
import { matchPhrase } from '../../../text/phraseIndex'
import { tokenizeText } from '../../../text/tokenizeText'
import { hasNumberWithUnit, isAmountAt } from './amounts'
import { cleanLine } from './cleanText'
import { findYieldText } from './findYieldText'
import { describesAction, hasInstruction, hasTimeOrTemperature } from './instructions'
import { parseLabel, startsWithNoteLabel } from './labels'
import { readTimes } from './readTimes'
import { COMPONENT_WORDS, CONVERSATION_WORDS, METADATA_LABELS, NUTRIENT_LABELS } from './sectionWords'
import { removePromotions } from './signOffs'

/**
 * What a line's words say, whatever their letter case, bullet or number.
 * - `measured`: a food with its amount. `food`: a short line that names one. `amount`: an amount alone.
 * - `instruction`: has an imperative verb. `action`: describes a step without one.
 * - `prose`: any other sentence. `fragment`: any other short line.
 * @typedef {'measured' | 'food' | 'amount' | 'instruction' | 'action' | 'prose' | 'fragment'} ContentType
 */

/**
 * @typedef {object} Line
 * @property {string} text
 * @property {string} writtenText `text` before cleanLine.
 * @property {ContentType} contentType
 * @property {ContentType | 'label' | 'heading' | 'metadata' | 'note'} type A `label` starts a section, and a `heading`
 *   a group within one. `metadata` is a time, yield, source or nutrient. A `note` is a tip, question or comment.
 * @property {'heading' | 'emphasis' | 'number' | 'bullet' | null} marker
 * @property {boolean} startsGroup Whether the layout separates it from the line above.
 * @property {boolean} hasLink Whether a link was removed from it.
 * @property {boolean} hasUnit
 * @property {boolean} hasBareNumber Whether it is a step after a number with no punctuation.
 * @property {boolean} isConversational Whether it starts by addressing the reader.
 * @property {ReturnType<typeof parseLabel>} label
 * @property {string | null} yieldText
 * @property {string | null} sourceName
 * @property {ReturnType<typeof readTimes>} times
 */

const MAX_HEADING_WORD_COUNT = 8
const MAX_PUNCTUATED_WORD_COUNT = 5
const MAX_SHORT_WORD_COUNT = 12
const MAX_MEASURED_WORD_COUNT = 40
const SENTENCE_END = /[.!?…]["”')]?$/
const GROUP_HEADING = /^(?:for (?:the )?[\p{L}&'’-]+(?: [\p{L}&'’-]+){0,3}|to (?:serve|finish|garnish|assemble))$/iu
const TIMING_LABEL = /^(?:prep|total|cook ?:)/i
const SOURCE_NAME = /^\(?(?:source:|author:|from the kitchen of:?|recipe (?:by|from):?) ([^()]{2,80})\)?$/i
const QUESTION = /\?$|^(?:wh?ats|what's|how (?:do|did)|wasn'?t|anyone)\b/i
/** A handle and a remark. A handle and a word or two is a brand: "@acme peanut butter". */
const COMMENT = /^@[\w.]+(?:$|:|(?: \S+){4}|.*[!?])/
/** It numbers a step ("2 - Stir well") but counts an ingredient ("2 - large eggs", "(2) 14 oz cans beans"). */
const AMBIGUOUS_NUMBER = /^(?:\(\d{1,2}\.?\) ?|\d{1,2} [-–—] (?!\d))/

const metadataIndex = buildPhraseIndex([
  [METADATA_LABELS, 'metadata'],
  [NUTRIENT_LABELS, 'nutrient'],
])

/** "21g protein per serving", but not "30 g protein powder". */
function isNutrientAmount(tokens) {
  const label = tokens[0]?.type === 'number' && tokens.length > 2 && matchPhrase(metadataIndex, tokens, 2)
  return Boolean(label) && ['per', '|', '!'].includes(tokens[label.endIndex]?.normalized)
}

function hasMetadataLabel(tokens) {
  const label = matchPhrase(metadataIndex, tokens, 0)
  if (!label) return isNutrientAmount(tokens)
  const valueTokens = tokens.slice(label.endIndex)
  const hasValue = valueTokens[0]?.type === 'number' || [':', 'per'].includes(valueTokens[0]?.normalized)
  return hasValue && (label.value === 'metadata' || findFoods(valueTokens).length === 0)
}

/** "3 Serve warm." is a step whose number has no full stop. */
function isNumberedInstruction(text, tokens) {
  if (tokens[0]?.type !== 'number' || !SENTENCE_END.test(text)) return false
  if (tokens[1].type !== 'word' || readUnit(tokens, 1) || !isAmountAt(tokens, 0)) return false
  const stepTokens = tokens.slice(1)
  const foodMatches = findFoods(stepTokens)
  return foodMatches[0]?.startIndex !== 0 && hasInstruction(stepTokens, foodMatches)
}

function isSentence(text, tokens) {
  const wordCount = text.replace(/\([^()]*\)/g, '').match(/\p{L}\S*/gu)?.length ?? 0
  const maxWordCount = SENTENCE_END.test(text) ? MAX_PUNCTUATED_WORD_COUNT : MAX_SHORT_WORD_COUNT
  return wordCount > maxWordCount || CONVERSATION_WORDS.has(tokens[0].normalized)
}

/** @returns {ContentType} */
function classifyContent(text, tokens, wordCount) {
  if (tokens.length === 0) return 'fragment'
  const foodMatches = findFoods(tokens)
  const hasFood = foodMatches.length > 0
  const hasOnlyUnits = tokens.every((token, index) => token.type !== 'word' || readUnit(tokens, index))
  if (tokens[0].type === 'number' && hasOnlyUnits && !hasFood) return 'amount'

  const startsWithAmount = isAmountAt(tokens, 0) && wordCount <= MAX_MEASURED_WORD_COUNT
  const hasMeasure = hasNumberWithUnit(tokens) && !hasTimeOrTemperature(text)
  if (isNumberedInstruction(text, tokens)) return 'instruction'
  if (startsWithAmount && tokens[0].type === 'number' && (hasFood || hasMeasure)) return 'measured'
  if (hasInstruction(tokens, foodMatches)) return 'instruction'
  if (describesAction(text, tokens, foodMatches)) return 'action'
  if (isSentence(text, tokens)) return 'prose'
  if (hasFood) return tokens.some((_, index) => isAmountAt(tokens, index)) ? 'measured' : 'food'
  return startsWithAmount ? 'food' : 'fragment'
}

/** "Toppings", "Top layer" and "Sauce is", but not the ingredient "Soy sauce". */
function isComponentName(tokens) {
  const nameTokens = tokens.filter(token => !['the', 'is', 'just'].includes(token.normalized))
  if (nameTokens.length > 2 || !COMPONENT_WORDS.has(nameTokens.at(-1)?.lemma)) return false
  return nameTokens.length === 1 || (nameTokens[0].type === 'word' && findFoods(nameTokens).length === 0)
}

function isHeading({ text, marker, contentType }, tokens, isShort) {
  if (contentType === 'measured' && (tokens[0].type === 'number' || hasNumberWithUnit(tokens))) return false
  if (marker === 'heading') return true
  if (marker === 'emphasis') return !SENTENCE_END.test(text)
  return isShort && (text.endsWith(':') || GROUP_HEADING.test(text) || isComponentName(tokens))
}

function getType(line, tokens, { isShort, hasHeadingForm }) {
  const { text, contentType, yieldText, times } = line
  if (line.label) return 'label'
  const isYieldLine = yieldText !== null && isShort && (text.startsWith(yieldText) || contentType === 'fragment')
  if (
    isYieldLine ||
    line.sourceName !== null ||
    hasMetadataLabel(tokens) ||
    (times.length > 0 && TIMING_LABEL.test(text))
  )
    return 'metadata'
  const isQuestion = QUESTION.test(text) && !['measured', 'instruction'].includes(contentType)
  if (isQuestion || COMMENT.test(text) || startsWithNoteLabel(tokens)) return 'note'
  return hasHeadingForm ? 'heading' : contentType
}

function classifyText(writtenText, marker) {
  const writtenTokens = tokenizeText(writtenText)
  const text = removePromotions(writtenText, writtenTokens)
  const tokens = text === writtenText ? writtenTokens : tokenizeText(text)
  const wordCount = tokens.filter(token => token.type === 'word').length
  const contentType = classifyContent(text, tokens, wordCount)
  const isShort = wordCount <= MAX_HEADING_WORD_COUNT
  const hasHeadingForm = isHeading({ text, marker, contentType }, tokens, isShort)
  const line = {
    text,
    contentType,
    label: parseLabel(tokens, hasHeadingForm && contentType !== 'instruction'),
    yieldText: findYieldText(text, tokens),
    times: readTimes(text, tokens),
    sourceName: SOURCE_NAME.exec(text)?.[1] ?? null,
    hasUnit: hasNumberWithUnit(tokens),
    hasBareNumber: isNumberedInstruction(text, tokens),
    isConversational: CONVERSATION_WORDS.has(tokens[0]?.normalized),
  }
  return { ...line, type: tokens.length === 0 ? contentType : getType(line, tokens, { isShort, hasHeadingForm }) }
}

/**
 * @param {import('./splitLines').WrittenLine} writtenLine
 * @returns {Line}
 */
export function classifyLine({ text: writtenText, startsGroup }) {
  const { text, marker, hasLink } = cleanLine(writtenText)
  const [number = ''] = AMBIGUOUS_NUMBER.exec(text) ?? []
  const line = { ...classifyText(text.slice(number.length), marker), writtenText, marker, hasLink, startsGroup }
  if (number === '') return line
  const isIngredient = (line.type === 'measured' || line.type === 'food') && !SENTENCE_END.test(text)
  return isIngredient ? { ...line, text: number + line.text } : { ...line, marker: 'number' }
}

/**
 * Gives a heading that heads nothing the type of its content, so that "**Peanuts**" in a bold list is an ingredient.
 * Above ingredients, "How to make dal" is no label.
 * @param {Line[]} lines
 */
export function reviseHeadings(lines) {
  return lines.map((line, index) => {
    const nextLine = lines[index + 1]
    const isTitle = line.label?.section === 'steps' && !line.label.isBare && nextLine?.type === 'measured'
    if (isTitle) return { ...line, type: index === 0 ? 'fragment' : 'heading', label: null }
    const isEmpty =
      !nextLine ||
      ['heading', 'label', 'metadata'].includes(nextLine.type) ||
      (line.marker === 'emphasis' && nextLine.marker === 'emphasis')
    return line.type === 'heading' && isEmpty ? { ...line, type: line.contentType } : line
  })
}
