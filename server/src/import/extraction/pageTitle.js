import { readOpenGraph } from '../html/readOpenGraph.js'
import { normalizeWhitespace } from '../html/textLines.js'

// The app's limit. A longer value is a whole post or description, which social sites put in their title tags.
const MAX_TITLE_LENGTH = 200
const SITE_NAME_SEPARATOR = / [|–—•·-] /

/** Returns `text` on one line, or null if it is empty or too long for a title. */
export function normalizeTitle(text) {
  const title = normalizeWhitespace(text)
  return title !== '' && title.length <= MAX_TITLE_LENGTH ? title : null
}

/** Prefers the <h1> that the document's title repeats, since other <h1> elements hold logos and promotions. */
export function readPageTitle($) {
  const documentTitle = normalizeWhitespace(readOpenGraph($, 'title') || $('title').first().text())
  const siteName = readOpenGraph($, 'site_name')
  const headings = $('h1')
    .toArray()
    .map(heading => normalizeWhitespace($(heading).text()))
    .filter(Boolean)
  const getOffset = heading => documentTitle.toLowerCase().indexOf(heading.toLowerCase())
  const [repeatedHeading] = headings
    .filter(heading => getOffset(heading) >= 0 && heading !== siteName)
    .sort((first, second) => getOffset(first) - getOffset(second))
  return normalizeTitle(repeatedHeading || documentTitle.split(SITE_NAME_SEPARATOR)[0] || headings[0] || '')
}
