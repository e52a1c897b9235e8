import { removeListMarker } from '../../../text/listMarkers'
import { removeHashtags } from './hashtags'

/** Format characters such as the byte-order mark, emoji variation selectors, and NUL. */
const INVISIBLE_CHARACTERS = /\p{Cf}|\ufe0e|\ufe0f|\0/gu
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g
// U+2800, the blank braille cell, is how Instagram captions keep an empty line.
const SPACE = /[^\S\n]|\u2800/g
const KEYCAP_NUMBER = /(\d)\u20e3/g
const CIRCLED_NUMBER = /[①-⑳]/g
const MARKDOWN_LINK = /!?\[([^[\]\n]*)\]\([^\s()]*\)/g

/** Emoji, and the arrows, shapes and dingbats that serve as bullets. */
export const PICTOGRAPHS = /[\u2190-\u21ff\u2300-\u23ff\u2460-\u27bf\u2900-\u297f\u2b00-\u2bff\u{1f000}-\u{1faff}]+/gu

const LINK = /(?:https?:\/\/|www\.)\S+|(?<!\S)[a-z\d.-]{2,60}\.(?:com|org|net|ly)\/\S*/gi
const REPLY_PREFIX = /^replying to @\S+/i
const MARKDOWN_HEADING = /^#{1,6} /
/** "**Sauce**", "*Sauce*", "— Sauce —", "▬▬ Sauce ▬▬". */
const ENCLOSED_LINE = /^([*_=~▬━─—–-]{1,12}) ?([^*_=~▬━─]+?) ?\1(:?)$/
const BOLD_MARKUP = /\*\*|__/g
const ITALIC_MARKUP = /(?<![^ (])([*_])(?! )([^*_]+)\1(?![\p{L}\p{N}])/gu
/** "1/ Brown the butter". */
const SLASHED_NUMBER = /^(\d{1,2})\/ (?=\p{L})/u

/** Gives text one form whatever saved it: line ends, spaces, composed accents, link text, and "1." for "①". */
export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE, ' ')
    .replace(KEYCAP_NUMBER, ' $1. ')
    .replace(CIRCLED_NUMBER, number => ` ${number.normalize('NFKC')}. `)
    .replace(MARKDOWN_LINK, '$1')
}

function getMarker(line, listMarker) {
  if (/\d/.test(listMarker)) return 'number'
  return listMarker !== '' || line.search(PICTOGRAPHS) === 0 ? 'bullet' : null
}

/**
 * Removes a line's emoji, links, hashtags, Markdown, bullet and list number.
 * @returns {{ text: string, marker: import('./classifyLine').Line['marker'], hasLink: boolean }}
 */
export function cleanLine(line) {
  const unlinkedLine = line.replace(LINK, '')
  const markedLine = removeHashtags(unlinkedLine.replace(PICTOGRAPHS, ' ').replace(REPLY_PREFIX, ''))
  const plainLine = markedLine
    .replace(MARKDOWN_HEADING, '')
    .replace(ENCLOSED_LINE, '$2$3')
    .replace(BOLD_MARKUP, '')
    .replace(ITALIC_MARKUP, '$2')
    .replace(/^\* ?/, '• ')
    .replace(SLASHED_NUMBER, '$1. ')
  const text = removeListMarker(plainLine)
  const isEmphasized = ENCLOSED_LINE.test(line) || ENCLOSED_LINE.test(markedLine)
  const markup = MARKDOWN_HEADING.test(markedLine) ? 'heading' : isEmphasized && 'emphasis'
  return {
    text: text.trim(),
    marker: markup || getMarker(line, plainLine.slice(0, plainLine.length - text.length)),
    hasLink: unlinkedLine !== line,
  }
}
