import { removeListMarker } from '../../../text/listMarkers'
import { INCOMPLETE_ENDINGS } from './methodWords'

/** Format characters such as the byte-order mark, emoji variation selectors, and NUL. */
const INVISIBLE_CHARACTERS = /\p{Cf}|\ufe0e|\ufe0f|\0/gu
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g
// U+2800, the blank braille cell, is how Instagram captions keep an empty line.
const SPACE = /[^\S\n]|\u2800/g
const KEYCAP_NUMBER = /(\d)\u20e3/g

/** Emoji, and the arrows, shapes and dingbats that serve as bullets. */
export const PICTOGRAPHS = /[\u2190-\u21ff\u2300-\u23ff\u2460-\u27bf\u2900-\u297f\u2b00-\u2bff\u{1f000}-\u{1faff}]+/gu

const LINK = /(?:https?:\/\/|www\.)\S+/gi
const HASH_SIGN = /#(?=\d*\p{L})/gu
const HASHTAG = /^#\d*\p{L}/u
const REPLY_PREFIX = /^replying to @\S+/i
const HEADING_MARKUP = /^#{1,6} |^(\*\*|__)[^*_]+\1:?$/
const EMPHASIS_MARKUP = /^#{1,6} |\*\*|__|^\* ?/g

/** Gives text one form whatever saved it: line ends, spaces, composed accents, and "1." for a keycap emoji. */
export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE, ' ')
    .replace(KEYCAP_NUMBER, ' $1. ')
}

/** Drops the hashtags that end a line. One that the sentence needs becomes a word: "top with #peanuts", "2 #eggs". */
function removeHashtags(line) {
  const words = line.replace(HASH_SIGN, ' #').split(' ').filter(Boolean)
  let wordCount = words.length
  while (wordCount > 0 && HASHTAG.test(words[wordCount - 1])) wordCount--
  const isAmountOnly = wordCount > 0 && wordCount <= 2 && /^\p{N}/u.test(words[0]) && words.length === wordCount + 1
  const isIncomplete = isAmountOnly || INCOMPLETE_ENDINGS.has(words[wordCount - 1]?.toLowerCase())
  return words
    .slice(0, isIncomplete ? wordCount + 1 : wordCount)
    .join(' ')
    .replace(HASH_SIGN, '')
}

/**
 * Removes a line's emoji, links, hashtags, Markdown, bullet and list number.
 * @returns {{ text: string, isHeading: boolean }} `isHeading` is true for a Markdown heading or a wholly bold line.
 */
export function cleanLine(line) {
  const plainLine = removeHashtags(line.replace(PICTOGRAPHS, ' ').replace(LINK, '').replace(REPLY_PREFIX, ''))
  return {
    text: removeListMarker(plainLine.replace(EMPHASIS_MARKUP, '')).trim(),
    isHeading: HEADING_MARKUP.test(plainLine),
  }
}
