import { escapeText } from 'entities'

import { renderLines } from '../html/renderLines.js'
import { isRecipeType, normalizeTerm, removeNamespace, TERMS_BY_FIELD } from './schemaOrg.js'

// Microdata and RDFa mark up the same vocabulary with different attributes.
const SYNTAXES = [
  { typeAttribute: 'itemtype', propertyAttribute: 'itemprop' },
  { typeAttribute: 'typeof', propertyAttribute: 'property' },
]
const LIST_TERMS = [...TERMS_BY_FIELD.ingredients, ...TERMS_BY_FIELD.steps]

function readTokens(element, attribute) {
  return element.attribs[attribute]?.match(/\S+/g) ?? []
}

/** An author is an item even where the template omits its scope, since its name is not the recipe's. */
function isItem({ attribs }, syntax) {
  return syntax.typeAttribute in attribs || 'itemscope' in attribs || attribs[syntax.propertyAttribute] === 'author'
}

/** Field normalisers take HTML, since JSON-LD strings may hold it. */
function renderText(element) {
  return escapeText(renderLines(element).join('\n'))
}

/** Returns the properties below `scope`, excluding those of nested items. */
function findProperties(scope, syntax) {
  return scope.children
    .filter(child => child.attribs)
    .flatMap(element => [
      ...listOwnProperties(element, syntax),
      ...(isItem(element, syntax) ? [] : findProperties(element, syntax)),
    ])
}

function listOwnProperties(element, syntax) {
  const names = readTokens(element, syntax.propertyAttribute).map(removeNamespace)
  return names.map(name => ({ name, term: normalizeTerm(name), element }))
}

function countProperties(scope, term, syntax) {
  return findProperties(scope, syntax).filter(property => property.term === term).length
}

/** Some templates mark only the food, and leave its amount beside it in the list item or table row. */
function renderIngredient({ term, element }, syntax) {
  const text = renderText(element)
  const row = [element.parent, element.parent.parent].find(ancestor => ['li', 'tr'].includes(ancestor?.name))
  if (!row || /^\p{N}/u.test(text) || countProperties(row, term, syntax) > 1) return text
  const rowText = renderText(row)
  return /\p{N}/u.test(rowText) && !rowText.includes('\n') ? rowText : text
}

function readText(property, syntax) {
  const { content, src, href, 'data-src': lazySource } = property.element.attribs
  if (content) return content
  if (['image', 'url'].includes(property.term)) return lazySource ?? src ?? href
  const isIngredient = TERMS_BY_FIELD.ingredients.includes(property.term)
  return isIngredient ? renderIngredient(property, syntax) : renderText(property.element)
}

/** Returns null for a list whose entries repeat its property, so that each is read once. */
function readValue(property, syntax) {
  const { term, element } = property
  if (!isItem(element, syntax)) return countProperties(element, term, syntax) > 0 ? null : readText(property, syntax)
  return { textContent: readText(property, syntax), ...readItem(findProperties(element, syntax), syntax) }
}

function readItem(properties, syntax) {
  const valuesByName = new Map()
  for (const property of properties) {
    if (!valuesByName.has(property.name)) valuesByName.set(property.name, [])
    valuesByName.get(property.name).push(readValue(property, syntax))
  }
  return Object.fromEntries(valuesByName)
}

/** An `itemref`, or a stray or missing end tag, leaves the lists outside the scope of the page's only recipe. */
function readPageLists($, syntax) {
  const elements = $(`[${syntax.propertyAttribute}]`).toArray()
  const properties = elements.flatMap(element => listOwnProperties(element, syntax))
  return readItem(
    properties.filter(({ term }) => LIST_TERMS.includes(term)),
    syntax,
  )
}

/** Returns the page's microdata and RDFa Recipe items, in the shape of JSON-LD nodes. */
export function findMicrodataRecipes($) {
  return SYNTAXES.flatMap(syntax => {
    const items = $(`[${syntax.typeAttribute}]`)
      .toArray()
      .filter(element => readTokens(element, syntax.typeAttribute).some(isRecipeType))
      .map(scope => readItem(findProperties(scope, syntax), syntax))
    return items.length === 1 ? { ...readPageLists($, syntax), ...items[0] } : items
  })
}
