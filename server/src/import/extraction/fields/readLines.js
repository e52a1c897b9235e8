import { decodeHTML } from 'entities'

import { parseHtml } from '../../html/parseHtml.js'
import { renderLines } from '../../html/renderLines.js'
import { hasWords, splitLines } from '../../html/textLines.js'
import { toArray } from '../schemaOrg.js'

const HTML_TAG = /<\/?[a-z][a-z\d:]*(?:\s[^<>]*)?\/?>/i
const ESCAPED_LINE_BREAK = /\\[rn]/g
const ESCAPED_QUOTE = /\\(['"])/g
const MARKDOWN_LINK = /\[([^[\]]+)\]\((?:https?:)?\/[^\s()]*\)/g
const MARKDOWN_BOLD = /(?<!\S)\*\*([\p{L}\p{N}][^*]*)\*\*/gu

/** Removes what remains of JSON that was escaped twice, and of a content management system's Markdown. */
function removeSourceSyntax(text) {
  return text
    .replace(ESCAPED_LINE_BREAK, '\n')
    .replace(ESCAPED_QUOTE, '$1')
    .replace(MARKDOWN_LINK, '$1')
    .replace(MARKDOWN_BOLD, '$1')
}

function decodeMarkup(text) {
  return HTML_TAG.test(text) ? renderLines(parseHtml(text), { keepsNewlines: true }).join('\n') : decodeHTML(text)
}

/** Returns the plain-text lines of a property's strings and numbers, without tags or entities. */
export function readLines(value) {
  return (
    toArray(value)
      .filter(item => ['string', 'number'].includes(typeof item))
      // Two passes, because many templates escape text that is already HTML: "&amp;frac12;", "&lt;p&gt;".
      .flatMap(item => splitLines(removeSourceSyntax(decodeMarkup(decodeMarkup(String(item))))))
      .filter(hasWords)
  )
}

/** Returns the lines of the first of `values` that has any. */
export function readFirstLines(...values) {
  for (const value of values) {
    const lines = readLines(value)
    if (lines.length > 0) return lines
  }
  return []
}
