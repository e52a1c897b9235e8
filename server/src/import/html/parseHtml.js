import { load } from 'cheerio/slim'
import { DomHandler, Parser } from 'htmlparser2'

export const MAX_ELEMENT_DEPTH = 1000

/** Parsing time is quadratic in the nesting depth, and every tree walk recurses on it. */
class DepthLimitedHandler extends DomHandler {
  onopentag(name, attributes) {
    if (this.tagStack.length > MAX_ELEMENT_DEPTH) {
      throw new RangeError(`Element depth exceeds MAX_ELEMENT_DEPTH (${MAX_ELEMENT_DEPTH})`)
    }
    super.onopentag(name, attributes)
  }
}

/**
 * Returns the root node of a page or fragment.
 * @throws {RangeError} If elements nest deeper than MAX_ELEMENT_DEPTH.
 */
export function parseHtml(html) {
  const handler = new DepthLimitedHandler()
  new Parser(handler).end(html)
  return handler.root
}

/** Returns the cheerio document of a page. */
export function parseDocument(html) {
  return load(parseHtml(html))
}

/** Returns a function that parses `html` on its first call and returns the same cheerio document on every call. */
export function createDocumentLoader(html) {
  let $
  return () => ($ ??= parseDocument(html))
}
