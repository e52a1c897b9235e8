import { findFoods } from '../../../foods/findFoods'
import { hasListNumber } from '../../../text/listMarkers'
import { splitAtOffsets, splitSentences } from '../../../text/sentences'
import { tokenizeText } from '../../../text/tokenizeText'
import { isAmountAt } from './amounts'
import { PICTOGRAPHS } from './cleanText'
import { spellFoodEmoji } from './foodEmoji'
import { hasOnlyHashtags, spellLoneHashtag } from './hashtags'
import { findLabelPhrases } from './labels'
import { flattenMarkdownTables } from './markdownTables'
import { MESSAGE_BREAK, removeMessageHeaders } from './messages'
import { ADVERBS, COOKING_VERBS, PHRASE_OPENERS } from './methodWords'
import { SENTENCE_CONTEXT_WORDS, YIELD_LABELS } from './sectionWords'
import { splitIngredientList } from './splitIngredientList'

/** @typedef {{ text: string, startsGroup: boolean }} WrittenLine `startsGroup` marks a paragraph's first line. */

/** A text of at most this many lines may be a caption whose line breaks were removed. */
const MAX_RUN_ON_LINE_COUNT = 3
/** Fewer items than this are more likely one line with a note: "1 cup stock, chicken or beef". */
const MIN_LIST_ITEM_COUNT = 3
const MAX_ROW_LENGTH = 400

const LABEL_SUFFIX = /^(?: ?\([^()]{1,30}\)| for [^:.,]{1,30}(?=:))? ?([:：])?/i
const INLINE_INGREDIENTS_LABEL = /(?:^|[^\p{L} ]) ?ingredients ?: ?[^\s*_]|^you(?: will|['’]ll)? need .+, /iu
const ROW_SEPARATOR = /[,;] | [|/] /
const GROUP_HEADING = /\bfor the [\p{L} ]{1,30}:/giu
const INLINE_BULLET = /[\n•·‣⁃|]| {2,}/
/** A dash between two numbers is a range. */
const INLINE_DASH = /(?<!\d) [-–—*]| [-–—*](?! ?\d)/
const STEP_NUMBER = /(?<=^| )(?:step ?(\d{1,2})\b|(\d{1,2})[.)](?= ?\p{L}))/giu

function hasContent(text) {
  return /[\p{L}\p{N}]/u.test(text)
}

function canStartSection(section, tokens, index) {
  const token = tokens[index]
  if (token?.type !== 'word') return !/^[.,!?]?$/.test(token?.text ?? '')
  if (section === 'ingredients') return isAmountAt(tokens, index)
  return [COOKING_VERBS, ADVERBS, PHRASE_OPENERS].some(words => words.has(token.normalized))
}

/** Whether a label phrase amid other words starts a section, unlike "the dry ingredients:" or "5 ingredients". */
function isInlineLabel(tokens, { value: section, startIndex, endIndex }) {
  const previous = tokens[startIndex - 1]
  const isCounted = previous?.type === 'number' && !YIELD_LABELS.has(tokens[startIndex - 2]?.normalized)
  if (SENTENCE_CONTEXT_WORDS.has(previous?.normalized)) return false
  return tokens[endIndex]?.text === ':' || (!isCounted && canStartSection(section, tokens, endIndex))
}

/** Puts each label of ingredients or steps on a line of its own. "Tip: …" stays whole, since more steps may follow. */
function splitAtLabels(line, isRunOn) {
  if (!isRunOn && !line.includes(':')) return [line]
  const tokens = tokenizeText(line)
  const firstWordIndex = tokens.findIndex(token => token.type === 'word')
  const offsets = findLabelPhrases(tokens)
    .filter(match => match.value === 'ingredients' || match.value === 'steps')
    .flatMap(match => {
      const { end } = tokens[match.endIndex - 1]
      const [suffix, colon] = LABEL_SUFFIX.exec(line.slice(end))
      if (colon && match.startIndex === firstWordIndex) return [end + suffix.length]
      return isRunOn && isInlineLabel(tokens, match) ? [tokens[match.startIndex].start, end + suffix.length] : []
    })
  return splitAtOffsets(line, offsets)
}

/** Only numbers that count up from 1 are step numbers, which leaves "gas mark 6. Bake" whole. */
function splitAtStepNumbers(text) {
  const offsets = []
  for (const match of text.matchAll(STEP_NUMBER)) {
    if (Number(match[1] ?? match[2]) === offsets.length + 1) offsets.push(match.index)
  }
  return offsets.length > 1 ? splitAtOffsets(text, offsets) : [text]
}

function splitAtDashes(text) {
  const items = ` ${text}`.split(INLINE_DASH)
  return items.length >= MIN_LIST_ITEM_COUNT ? items : [text]
}

/** Where bullets already mark the items, only further amounts show that one of them is itself a list. */
function splitAtIngredients(text, hasBullets) {
  const items = splitIngredientList(text)
  const hasSeveralAmounts = items.filter(item => /^\p{N}/u.test(item)).length > 1
  return items.length >= MIN_LIST_ITEM_COUNT && (hasSeveralAmounts || !hasBullets) ? items : [text]
}

function splitUnnumberedText(text) {
  const markedText = text.replace(GROUP_HEADING, '\n$&\n').replace(PICTOGRAPHS, '\n')
  const items = markedText.split(INLINE_BULLET).flatMap(splitAtDashes).filter(hasContent)
  const hasBullets = items.length >= MIN_LIST_ITEM_COUNT
  return items.flatMap(splitSentences).flatMap(sentence => splitAtIngredients(sentence, hasBullets))
}

function splitRunOnText(text) {
  return splitAtStepNumbers(text).flatMap(piece =>
    hasListNumber(piece) ? piece.split(PICTOGRAPHS) : splitUnnumberedText(piece),
  )
}

/** Splits a line that holds several measured ingredients: "1 onion, 2 tsp cumin, 4 eggs", "1 cup oats | 2 eggs". */
function splitIngredientRow(line) {
  if (line.length > MAX_ROW_LENGTH || !ROW_SEPARATOR.test(line)) return [line]
  const items = splitIngredientList(line)
  const itemTokens = items.map(tokenizeText)
  const isList =
    items.length >= MIN_LIST_ITEM_COUNT &&
    itemTokens.filter(tokens => tokens.some((_, index) => isAmountAt(tokens, index))).length > 1 &&
    itemTokens.every(tokens => findFoods(tokens).length > 0)
  return isList && !hasListNumber(line) ? items : [line]
}

function splitLine(line, isShortText) {
  const isRunOn = isShortText || INLINE_INGREDIENTS_LABEL.test(line)
  const pieces = splitAtLabels(line, isRunOn)
  return isRunOn || pieces.length > 1 ? pieces.flatMap(splitRunOnText) : splitIngredientRow(line)
}

/**
 * Lists the non-empty lines of normalized text as its author wrote them.
 * @returns {WrittenLine[]}
 */
export function listWrittenLines(text) {
  const texts = flattenMarkdownTables(removeMessageHeaders(text.split('\n').map(line => line.trim())))
  const indexes = texts.flatMap((line, index) => (hasContent(line) ? index : []))
  const gaps = indexes.map((index, position) => index - (indexes[position - 1] ?? -Infinity))
  // In double-spaced text, only a wider gap separates paragraphs.
  const lineGap = gaps.reduce((minGap, gap) => Math.min(minGap, gap), Infinity)
  return indexes.map((index, position) => ({
    text: texts[index],
    startsGroup: gaps[position] > lineGap || texts[index - 1] === MESSAGE_BREAK,
  }))
}

/**
 * Restores the line breaks that a caption has lost, and drops the lines of hashtags that end it.
 * @param {WrittenLine[]} writtenLines
 * @returns {WrittenLine[]}
 */
export function splitLines(writtenLines) {
  const lines = writtenLines.slice(0, writtenLines.findLastIndex(line => !hasOnlyHashtags(line.text)) + 1)
  return lines.flatMap(({ text, startsGroup }) =>
    splitLine(spellFoodEmoji(spellLoneHashtag(text)), lines.length <= MAX_RUN_ON_LINE_COUNT)
      .filter(hasContent)
      .map((piece, index) => ({ text: piece.trim(), startsGroup: startsGroup && index === 0 })),
  )
}
