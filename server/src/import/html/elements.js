import { DomUtils } from 'htmlparser2'

// Classes such as "has-sidebar" and "tag-menu" describe an element's context, not the element.
const MODIFIER_CLASS = /(?<!\S)(?:category|has|no|tag|with)-\S+/g

/** Returns the elements below `node`, in document order. */
export function listElements(node) {
  return DomUtils.findAll(() => true, node.children)
}

/** Returns the lower-case words of an element's class and id: "recipeCard__step" gives recipe, card, step. */
export function getIdentifierWords({ attribs }) {
  const identifiers = `${attribs.class ?? ''} ${attribs.id ?? ''}`.replace(MODIFIER_CLASS, '')
  const words = identifiers.match(/[A-Z]?[a-z]+|[A-Z]+/g) ?? []
  return words.map(word => word.toLowerCase())
}
