import { findFoods } from '../../../foods/findFoods'
import { readUnit } from '../../../parsing/units/units'
import { buildPhraseIndex, findPhrases } from '../../../text/findPhrases'
import { matchPhrase, skipHyphen } from '../../../text/phraseIndex'
import { splitSentences } from '../../../text/sentences'
import { tokenizeText } from '../../../text/tokenizeText'
import { cleanLine } from './cleanText'
import { findYieldText } from './findYieldText'
import { hasInstruction } from './instructions'
import { parseLabel } from './labels'
import {
  CONTROL_LINES,
  CONVERSATION_WORDS,
  METADATA_LABELS,
  NON_AMOUNT_WORDS,
  NUTRIENT_LABELS,
  PROMOTION_PHRASES,
} from './sectionWords'

/**
 * A line's type depends on its words alone, never on letter case, bullets or numbering.
 * - `label`: starts a section. `heading`: starts a group within one.
 * - `measured`: a food with its amount. `food`: a short line that names one. `amount`: an amount alone.
 * - `instruction`: gives an order. `prose`: any other sentence. `fragment`: any other short line.
 * - `noise`: metadata, a control, a comment or a promotion.
 * @typedef {object} Line
 * @property {string} text
 * @property {'label'|'heading'|'measured'|'food'|'amount'|'instruction'|'prose'|'fragment'|'noise'} type
 * @property {ReturnType<typeof parseLabel>} label
 * @property {string | null} yieldText
 */

const MAX_HEADING_WORD_COUNT = 8
const MAX_PUNCTUATED_WORD_COUNT = 5
const MAX_SHORT_WORD_COUNT = 12
const MAX_MEASURED_WORD_COUNT = 40
const PARENTHESIS = / ?\([^()]*\)/g
const SENTENCE_END = /[.!?…]["”')]?$/
const GROUP_HEADING = /^(?:for (?:the )?[\p{L} &'’-]+|to (?:serve|finish|garnish|assemble)|optional)$/iu
const TIME_OR_TEMPERATURE = /\d ?(?:min|hour|hr|sec|°|degree)/i
const TIMING_LINE = /^(?:(?:prep|cook|total):? ?)?(?:\d+ ?(?:hours?|hrs?|h|minutes?|mins?|m)\b ?)+$/i
/** A handle and a remark. A handle and a word or two is a brand: "@acme peanut butter". */
const COMMENT = /^@[\w.]+(?:$|:|(?: \S+){4}|.*[!?])/
/** It numbers a step ("2 - Stir well") but counts an ingredient ("2 - large eggs", "(2) 14 oz cans beans"). */
const AMBIGUOUS_NUMBER = /^(?:\(\d{1,2}\.?\) ?|\d{1,2} [-–—] (?!\d))/

const promotionIndex = buildPhraseIndex([[PROMOTION_PHRASES]])
const metadataIndex = buildPhraseIndex([
  [METADATA_LABELS, 'metadata'],
  [NUTRIENT_LABELS, 'nutrient'],
])

function isPromotion(tokens) {
  return findPhrases(promotionIndex, tokens).length > 0
}

/** A sentence that starts with an amount stays, since it is an ingredient too: "1 scoop whey, use code SAM". */
function removePromotions(text) {
  return splitSentences(text.replace(PARENTHESIS, aside => (isPromotion(tokenizeText(aside)) ? '' : aside)))
    .filter(sentence => /^\p{N}/u.test(sentence) || !isPromotion(tokenizeText(sentence)))
    .join(' ')
}

function isMetadata(text, tokens) {
  const label = matchPhrase(metadataIndex, tokens, 0)
  if (!label) return TIMING_LINE.test(text)
  const valueTokens = tokens.slice(label.endIndex)
  const hasValue = valueTokens[0]?.type === 'number' || [':', 'per'].includes(valueTokens[0]?.normalized)
  return hasValue && (label.value === 'metadata' || findFoods(valueTokens).length === 0)
}

function isControl(words) {
  return words.length <= 3 && CONTROL_LINES.has(words.map(word => word.normalized).join(' '))
}

function isAmountAt(tokens, index) {
  return tokens[index].type === 'number' && !NON_AMOUNT_WORDS.has(tokens[skipHyphen(tokens, index + 1)]?.lemma)
}

function hasUnit(tokens) {
  return tokens.some((token, index) => token.type === 'number' && readUnit(tokens, index + 1))
}

/** "3 Serve warm" is a step whose number has no full stop. */
function isNumberedInstruction(text, tokens) {
  if (!SENTENCE_END.test(text) || tokens[1].type !== 'word' || readUnit(tokens, 1)) return false
  const stepTokens = tokens.slice(1)
  return hasInstruction(stepTokens, findFoods(stepTokens))
}

function isAmountOnly(tokens) {
  const hasOnlyUnits = tokens.every((token, index) => token.type !== 'word' || readUnit(tokens, index))
  return tokens[0]?.type === 'number' && hasOnlyUnits && findFoods(tokens).length === 0
}

function isSentence(text, tokens, wordCount) {
  const maxWordCount = SENTENCE_END.test(text) ? MAX_PUNCTUATED_WORD_COUNT : MAX_SHORT_WORD_COUNT
  return wordCount > maxWordCount || CONVERSATION_WORDS.has(tokens[0].normalized)
}

function classifyContent(text, tokens, wordCount) {
  const foodMatches = findFoods(tokens)
  const hasFood = foodMatches.length > 0
  const startsWithAmount = isAmountAt(tokens, 0) && wordCount <= MAX_MEASURED_WORD_COUNT
  if (startsWithAmount && isNumberedInstruction(text, tokens)) return 'instruction'
  if (startsWithAmount && (hasFood || hasUnit(tokens))) return 'measured'
  if (hasInstruction(tokens, foodMatches)) return 'instruction'
  if (isSentence(text, tokens, wordCount)) return 'prose'
  if (hasFood) return tokens.some((_, index) => isAmountAt(tokens, index)) ? 'measured' : 'food'
  if (TIME_OR_TEMPERATURE.test(text)) return 'prose'
  return startsWithAmount ? 'food' : 'fragment'
}

function classifyText(text, tokens, isMarkedHeading) {
  const words = tokens.filter(token => token.type === 'word')
  const isShort = words.length <= MAX_HEADING_WORD_COUNT
  const isHeading = isMarkedHeading || (isShort && (text.endsWith(':') || GROUP_HEADING.test(text)))
  const line = { text, label: parseLabel(tokens, isHeading), yieldText: findYieldText(text, tokens) }

  if (line.label) return { ...line, type: 'label' }
  if (isAmountOnly(tokens)) return { ...line, type: 'amount' }
  if (words.length === 0 || isMetadata(text, tokens) || isControl(words) || COMMENT.test(text))
    return { ...line, type: 'noise' }
  const type = isHeading ? 'heading' : classifyContent(text, tokens, words.length)
  const isYieldLine = line.yieldText !== null && isShort && (text.startsWith(line.yieldText) || type === 'fragment')
  return { ...line, type: isYieldLine ? 'noise' : type }
}

function classifyCleanText(text, isHeading) {
  const tokens = tokenizeText(text)
  if (!isPromotion(tokens)) return classifyText(text, tokens, isHeading)
  const remainder = removePromotions(text)
  return classifyText(remainder, tokenizeText(remainder), isHeading)
}

/** @returns {Line} */
export function classifyLine(rawLine) {
  const { text, isHeading } = cleanLine(rawLine)
  const [number = ''] = AMBIGUOUS_NUMBER.exec(text) ?? []
  const line = classifyCleanText(text.slice(number.length), isHeading)
  const isIngredient = line.type === 'measured' || line.type === 'food'
  return isIngredient && !SENTENCE_END.test(text) ? { ...line, text: number + line.text } : line
}
