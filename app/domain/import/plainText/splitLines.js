import { tokenizeText } from '../../text/tokenizeText'
import { hasListNumber, PICTOGRAPHS, splitAtOffsets, splitSentences } from './cleanText'
import { findLabelPhrases } from './labels'
import { ADVERBS, COOKING_VERBS, PHRASE_OPENERS } from './methodWords'
import { SENTENCE_CONTEXT_WORDS } from './sectionWords'
import { splitIngredientList } from './splitIngredientList'

/** A text of at most this many lines may be a caption whose line breaks were removed. */
const MAX_RUN_ON_LINE_COUNT = 3
/** Fewer items than this are more likely one ingredient with a note: "1 cup stock, chicken or beef". */
const MIN_LIST_ITEM_COUNT = 3

const LABEL_SUFFIX = /^(?: ?\([^()]{1,30}\)| for [^:.,]{1,30}(?=:))? ?([:：])?/i
const GROUP_HEADING = /\bfor the [\p{L} ]{1,30}:/giu
const INLINE_BULLET = /[•·‣⁃|]| {2,}|(?<!\d) [-–—*](?= ?[^ ])| [-–—*](?= ?[^\d ])/g
const STEP_NUMBER = /(?<=^| )(?:step ?(\d{1,2})\b|(\d{1,2})[.)](?= ?\p{L}))/giu

function startsSection(section, token) {
  if (token?.type !== 'word') return section !== 'other' && !/^[.,!?]?$/.test(token?.text ?? '')
  return section === 'steps' && [COOKING_VERBS, ADVERBS, PHRASE_OPENERS].some(words => words.has(token.normalized))
}

/** Puts each label on a line of its own. Only in a run-on text may a label lack its colon or follow other words. */
function splitAtLabels(line, isRunOn) {
  if (!isRunOn && !line.includes(':')) return [line]
  const tokens = tokenizeText(line)
  const firstWordIndex = tokens.findIndex(token => token.type === 'word')
  const offsets = findLabelPhrases(tokens).flatMap(({ value: section, startIndex, endIndex }) => {
    const [suffix, colon] = LABEL_SUFFIX.exec(line.slice(tokens[endIndex - 1].end))
    const previous = tokens[startIndex - 1]
    const isInSentence = SENTENCE_CONTEXT_WORDS.has(previous?.normalized)
    const isLabel = colon
      ? startIndex === firstWordIndex || (isRunOn && !isInSentence)
      : isRunOn && !isInSentence && previous?.type !== 'number' && startsSection(section, tokens[endIndex])
    return isLabel
      ? [startIndex === firstWordIndex ? 0 : tokens[startIndex].start, tokens[endIndex - 1].end + suffix.length]
      : []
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

function splitAtBullets(text) {
  return text.replace(GROUP_HEADING, '\n$&\n').replace(PICTOGRAPHS, '\n').replace(INLINE_BULLET, '\n').split('\n')
}

function splitLongList(text) {
  const items = splitIngredientList(text)
  return items.length >= MIN_LIST_ITEM_COUNT ? items : [text]
}

function splitRunOnText(text) {
  return splitAtStepNumbers(text).flatMap(piece =>
    hasListNumber(piece)
      ? piece.split(PICTOGRAPHS)
      : splitAtBullets(piece).flatMap(splitSentences).flatMap(splitLongList),
  )
}

function hasContent(line) {
  return /[\p{L}\p{N}]/u.test(line)
}

/** Splits normalized text into its non-empty lines, and restores the line breaks that a caption has lost. */
export function splitLines(text) {
  const lines = text.split('\n').filter(hasContent)
  return lines
    .flatMap(line => {
      const isRunOn = lines.length <= MAX_RUN_ON_LINE_COUNT || /(?:^|[^\p{L} ]) *ingredients ?:.*\p{L}/iu.test(line)
      const pieces = splitAtLabels(line.trim(), isRunOn)
      return isRunOn || pieces.length > 1 ? pieces.flatMap(splitRunOnText) : pieces
    })
    .filter(hasContent)
}
