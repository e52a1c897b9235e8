import { findFoods } from '../../../foods/findFoods'
import { tokenizeText } from '../../../text/tokenizeText'
import { isRecipeTerm } from './labels'

/** The line that stands for the header of a message. */
export const MESSAGE_BREAK = '\f'

const DATE = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{2,4})?`
const TIME = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]\.? ?m\.?)?`
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME},? ${DATE})`
const SENDER = '[^:]{1,40}:(?: |$)'
/** "[09:47] Ann: " and "3/9/24, 5:41 PM - Ann: ". */
const TIMESTAMP_PREFIX = new RegExp(
  String.raw`^(?:\[(?:${TIMESTAMP}|${TIME})\] ?|${TIMESTAMP} [-–—] )(?:${SENDER})?|^${TIME} [-–—] \p{L}+: `,
  'iu',
)
/** "Ann — Today at 8:14 PM", "Ann, [03.09.24 17:41]" and a note's "March 3, 2024 at 4:18 PM". */
const TIMESTAMP_LINE = new RegExp(
  String.raw`^[^:]{0,40}(?:\[${TIMESTAMP}\]|${TIMESTAMP}|(?:today|yesterday|\d{4}),?(?: at)? ${TIME})$`,
  'i',
)
const NAME_PREFIX = /^(\p{L}[\p{L}'’.-]*(?: \p{L}[\p{L}'’.-]*){0,2}): /u
const QUOTE_PREFIX = /^(?:> ?)+/
const MAIL_HEADER =
  /^(?:(?:from|to|cc|bcc|date|sent|reply-to): .{0,100}|on .{6,100} wrote:|-* ?(?:begin )?(?:forwarded|original) message[ :-]*)$/i
const SUBJECT_PREFIX = /^subject: (?:(?:re|fwd?): ?)*/i

function hasRecipeWords(text) {
  const tokens = tokenizeText(text)
  return isRecipeTerm(tokens) || findFoods(tokens).length > 0
}

/** "Date: 100 g" and "Feed the starter today at 9:00" have the form of a header too. */
function isHeaderLine(line) {
  return (MAIL_HEADER.test(line) || TIMESTAMP_LINE.test(line)) && (/@|\d{4}/.test(line) || !hasRecipeWords(line))
}

function getNamePrefix(line) {
  const name = NAME_PREFIX.exec(line)?.[1]
  return name && !hasRecipeWords(name) ? name.toLowerCase() : null
}

/** Names before a colon are senders only in a text that starts with one, and where one of them repeats. */
function hasSenderNames(lines) {
  const names = lines.filter(line => line.trim() !== '').map(getNamePrefix)
  const senders = names.filter(Boolean)
  return Boolean(names[0]) && new Set(senders).size < senders.length
}

/**
 * Removes the timestamps, sender names, quote marks and headers that chat and mail apps add. MESSAGE_BREAK precedes
 * each message.
 * @param {string[]} lines Trimmed, and empty between paragraphs.
 */
export function removeMessageHeaders(lines) {
  const bodyLines = lines
    .map(line => line.replace(QUOTE_PREFIX, '').replace(SUBJECT_PREFIX, ''))
    .map(line => (isHeaderLine(line) ? MESSAGE_BREAK : line))
  const removesNames = hasSenderNames(bodyLines)
  return bodyLines.flatMap(line => {
    const prefix = removesNames && getNamePrefix(line) ? NAME_PREFIX : TIMESTAMP_PREFIX
    return prefix.test(line) ? [MESSAGE_BREAK, line.replace(prefix, '')] : line
  })
}
