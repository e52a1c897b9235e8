import { decodeHTML } from 'entities'

import { parseHtml } from '../../html/parseHtml.js'
import { renderLines } from '../../html/renderLines.js'
import { hasWords, splitLines } from '../../html/textLines.js'
import { toArray } from '../schemaOrg.js'

const HTML_TAG = /<\/?[a-z][a-z\d:]*(?:\s[^<>]*)?\/?>/i

function decodeMarkup(text) {
  return HTML_TAG.test(text) ? renderLines(parseHtml(text), { keepsNewlines: true }).join('\n') : decodeHTML(text)
}

/** Returns the plain-text lines of a property's strings and numbers, without tags or entities. */
export function readLines(value) {
  return (
    toArray(value)
      .filter(item => ['string', 'number'].includes(typeof item))
      // Two passes, because many templates escape text that is already HTML: "&amp;frac12;", "&lt;p&gt;".
      .flatMap(item => splitLines(decodeMarkup(decodeMarkup(String(item)))))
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
