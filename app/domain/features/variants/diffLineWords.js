import { diffArrays } from 'diff'

/** @typedef {{ text: string, isChanged: boolean }} DiffSegment */

/** A figure such as "1 1/2" or "2.5", a word, or any other character. */
const TOKEN = /\d+(?: \d+\/\d+|[.,/]\d+)?|[\p{L}\p{M}]+|[^]/gu
/** Bounds the quadratic cost of a diff. Texts that differ in more tokens count as wholly changed. */
const MAX_EDIT_LENGTH = 200
const CONTEXT_WORD_COUNT = 6

function joinSegments(runs) {
  const segments = []
  runs.forEach(({ value, added, removed }, index) => {
    const text = value.join('')
    const isGap = text === ' ' && index > 0 && index < runs.length - 1
    const isChanged = Boolean(added || removed) || (isGap && segments.at(-1).isChanged)
    if (segments.at(-1)?.isChanged === isChanged) segments.at(-1).text += text
    else segments.push({ text, isChanged })
  })
  return segments
}

/**
 * Splits each text into the words that the other one shares and those that it lacks.
 * @returns {{ before: DiffSegment[], after: DiffSegment[] }}
 */
export function diffLineWords(beforeText, afterText) {
  const runs = diffArrays(beforeText.match(TOKEN), afterText.match(TOKEN), { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { value: [beforeText], removed: true },
    { value: [afterText], added: true },
  ]
  return { before: joinSegments(runs.filter(run => !run.added)), after: joinSegments(runs.filter(run => !run.removed)) }
}

/**
 * Shortens each long unchanged segment to the words beside a change.
 * @param {DiffSegment[]} segments
 */
export function elideUnchangedWords(segments) {
  return segments.map((segment, index) => {
    const words = segment.text.split(' ')
    if (segment.isChanged || segments.length === 1 || words.length <= 3 * CONTEXT_WORD_COUNT) return segment
    const firstWords = index > 0 ? words.slice(0, CONTEXT_WORD_COUNT) : []
    const lastWords = index < segments.length - 1 ? words.slice(-CONTEXT_WORD_COUNT) : []
    return { ...segment, text: [...firstWords, '…', ...lastWords].join(' ') }
  })
}
