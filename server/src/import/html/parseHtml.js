import { load } from 'cheerio/slim'
import { DomHandler, Parser } from 'htmlparser2'

/** Parsing time is quadratic in the nesting depth, and every tree walk recurses on it. */
export const MAX_ELEMENT_DEPTH = 1000
/** Bounds the memory of a tree: 5 MB of markup can hold a million elements. */
export const MAX_ELEMENT_COUNT = 100_000

class LimitedDomHandler extends DomHandler {
  elementCount = 0

  onopentag(name, attributes) {
    if (this.tagStack.length > MAX_ELEMENT_DEPTH) {
      throw new RangeError(`Element depth exceeds MAX_ELEMENT_DEPTH (${MAX_ELEMENT_DEPTH})`)
    }
    if (++this.elementCount > MAX_ELEMENT_COUNT) {
      throw new RangeError(`Element count exceeds MAX_ELEMENT_COUNT (${MAX_ELEMENT_COUNT})`)
    }
    super.onopentag(name, attributes)
  }
}

/**
 * Returns the root node of a page or fragment.
 * @throws {RangeError} If `html` exceeds MAX_ELEMENT_DEPTH or MAX_ELEMENT_COUNT.
 */
export function parseHtml(html) {
  const handler = new LimitedDomHandler()
  new Parser(handler).end(html)
  return handler.root
}

/** Returns the cheerio document of a page. */
export function parseDocument(html) {
  // A selector takes time quadratic in the number of top-level elements, so the page gets a single one.
  return load(parseHtml(`<page-root>${html}`))
}

/** Returns a function that parses `html` on its first call and returns the same cheerio document on every call. */
export function createDocumentLoader(html) {
  let $
  return () => ($ ??= parseDocument(html))
}
