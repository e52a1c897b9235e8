import { load } from 'cheerio/slim'
import { DomHandler, DomUtils, Parser } from 'htmlparser2'

/** Parsing time is quadratic in the nesting depth, and every tree walk recurses on it. */
export const MAX_ELEMENT_DEPTH = 1000
/** Bounds the memory of a tree: 5 MB of markup can hold a million elements. */
export const MAX_ELEMENT_COUNT = 100_000

const LIST_TAGS = new Set(['li', 'ul', 'ol', 'menu'])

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
    if (name === 'li') this.closePreviousItem()
  }

  /** The parser implies an </li> only where no other tag is open in the item, and would nest the next item in it. */
  closePreviousItem() {
    const item = this.tagStack.at(-1)
    let ancestor = item.parent
    while (ancestor && !LIST_TAGS.has(ancestor.name)) ancestor = ancestor.parent
    if (ancestor?.name === 'li') DomUtils.appendChild(ancestor.parent, item)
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
