import { hasListNumber } from '../../../text/listMarkers'
import { splitAtOffsets, splitSentences } from '../../../text/sentences'
import { tokenizeText } from '../../../text/tokenizeText'
import { PICTOGRAPHS } from './cleanText'
import { findLabelPhrases } from './labels'
import { ADVERBS, COOKING_VERBS, PHRASE_OPENERS } from './methodWords'
import { SENTENCE_CONTEXT_WORDS, YIELD_LABELS } from './sectionWords'
import { splitIngredientList } from './splitIngredientList'

/** A text of at most this many lines may be a caption whose line breaks were removed. */
const MAX_RUN_ON_LINE_COUNT = 3
/** Fewer items than this are more likely one line with a note: "1 cup stock, chicken or beef". */
const MIN_LIST_ITEM_COUNT = 3

const LABEL_SUFFIX = /^(?: ?\([^()]{1,30}\)| for [^:.,]{1,30}(?=:))? ?([:：])?/i
const INLINE_INGREDIENTS_LABEL = /(?:^|[^\p{L} ]) ?ingredients ?: ?\S/iu
const GROUP_HEADING = /\bfor the [\p{L} ]{1,30}:/giu
const INLINE_BULLET = /[\n•·‣⁃|]| {2,}/
/** A dash between two numbers is a range. */
const INLINE_DASH = /(?<!\d) [-–—*]| [-–—*](?! ?\d)/
const STEP_NUMBER = /(?<=^| )(?:step ?(\d{1,2})\b|(\d{1,2})[.)](?= ?\p{L}))/giu

function hasContent(text) {
  return /[\p{L}\p{N}]/u.test(text)
}

function canStartSection(section, token) {
  if (token?.type !== 'word') return !/^[.,!?]?$/.test(token?.text ?? '')
  return section === 'steps' && [COOKING_VERBS, ADVERBS, PHRASE_OPENERS].some(words => words.has(token.normalized))
}

/** Whether a label phrase amid other words starts a section, unlike "the dry ingredients:" or "5 ingredients". */
function isInlineLabel(tokens, { value: section, startIndex, endIndex }) {
  const previous = tokens[startIndex - 1]
  const isCounted = previous?.type === 'number' && !YIELD_LABELS.has(tokens[startIndex - 2]?.normalized)
  if (SENTENCE_CONTEXT_WORDS.has(previous?.normalized)) return false
  return tokens[endIndex]?.text === ':' || (!isCounted && canStartSection(section, tokens[endIndex]))
}

/** Puts each label of ingredients or steps on a line of its own. "Tip: …" stays whole, since more steps may follow. */
function splitAtLabels(line, isRunOn) {
  if (!isRunOn && !line.includes(':')) return [line]
  const tokens = tokenizeText(line)
  const firstWordIndex = tokens.findIndex(token => token.type === 'word')
  const offsets = findLabelPhrases(tokens)
    .filter(match => match.value !== 'other')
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

/** Splits normalized text into its non-empty lines, and restores the line breaks that a caption has lost. */
export function splitLines(text) {
  const lines = text
    .split('\n')
    .filter(hasContent)
    .map(line => line.trim())
  return lines
    .flatMap(line => {
      const isRunOn = lines.length <= MAX_RUN_ON_LINE_COUNT || INLINE_INGREDIENTS_LABEL.test(line)
      const pieces = splitAtLabels(line, isRunOn)
      return isRunOn || pieces.length > 1 ? pieces.flatMap(splitRunOnText) : pieces
    })
    .filter(hasContent)
}
