import { DomUtils } from 'htmlparser2'

/** Returns the elements below `node`, in document order. */
export function listElements(node) {
  return DomUtils.findAll(() => true, node.children)
}

/** Returns the lower-case words of an element's class and id: "recipeCard__step" gives recipe, card, step. */
export function getIdentifierWords({ attribs }) {
  const words = `${attribs.class ?? ''} ${attribs.id ?? ''}`.match(/[A-Z]?[a-z]+|[A-Z]+/g) ?? []
  return words.map(word => word.toLowerCase())
}
