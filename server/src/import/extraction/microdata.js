import { escapeText } from 'entities'
import { DomUtils } from 'htmlparser2'

import { renderLines } from '../html/renderLines.js'
import { isRecipeType, normalizeTerm, removeNamespace, TERMS_BY_FIELD } from './schemaOrg.js'

// Microdata and RDFa mark up the same vocabulary with different attributes.
const SYNTAXES = [
  { typeAttribute: 'itemtype', propertyAttribute: 'itemprop' },
  { typeAttribute: 'typeof', propertyAttribute: 'property' },
]
const LIST_TERMS = [...TERMS_BY_FIELD.ingredients, ...TERMS_BY_FIELD.steps]
const NESTED_ITEM_TERMS = 'text item itemlistelement url contenturl width height value amount quantity unit unittext'
// With MAX_ITEM_DEPTH and MAX_RECIPE_COUNT, reading only known terms bounds how often any element is rendered.
const KNOWN_TERMS = new Set([...Object.values(TERMS_BY_FIELD).flat(), ...NESTED_ITEM_TERMS.split(' ')])
// A list, a section, a step and a direction
const MAX_ITEM_DEPTH = 4
const MAX_RECIPE_COUNT = 10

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

/** An item takes only its first known property, so that it is read once. */
function listOwnProperties(element, syntax) {
  const names = readTokens(element, syntax.propertyAttribute).map(removeNamespace)
  const namesByTerm = new Map(names.map(name => [normalizeTerm(name), name]))
  const properties = Array.from(namesByTerm, ([term, name]) => ({ name, term, element, isList: false }))
  return properties.filter(({ term }) => KNOWN_TERMS.has(term)).slice(0, isItem(element, syntax) ? 1 : undefined)
}

/**
 * Returns the properties below `scope` in one walk. `isList` marks an element whose descendants repeat its property.
 * @param {(itemProperties: object[]) => boolean} [entersItem] Whether to include the properties of a nested item.
 */
function findProperties(scope, syntax, entersItem = () => false) {
  const properties = []
  const visitChildren = (parent, ancestorsByTerm) => {
    for (const element of parent.children.filter(child => child.attribs)) {
      const ownProperties = listOwnProperties(element, syntax)
      const nextAncestorsByTerm = ownProperties.length > 0 ? new Map(ancestorsByTerm) : ancestorsByTerm
      for (const property of ownProperties) {
        if (ancestorsByTerm.has(property.term)) ancestorsByTerm.get(property.term).isList = true
        nextAncestorsByTerm.set(property.term, property)
        properties.push(property)
      }
      if (!isItem(element, syntax) || entersItem(ownProperties)) visitChildren(element, nextAncestorsByTerm)
    }
  }
  visitChildren(scope, new Map())
  return properties
}

function isRow(element) {
  return ['li', 'tr'].includes(element?.name)
}

function findIngredientRow({ term, element }) {
  if (!TERMS_BY_FIELD.ingredients.includes(term)) return null
  return [element.parent, element.parent.parent].find(isRow) ?? null
}

/** Some templates mark only the food, and leave its amount beside it in the list item or table row. */
function renderIngredient(element, row) {
  const text = renderText(element)
  if (/^\p{N}/u.test(text) || DomUtils.existsOne(isRow, row.children)) return text
  const rowText = renderText(row)
  return /\p{N}/u.test(rowText) && !rowText.includes('\n') ? rowText : text
}

/** @param {object | null} row The row in which the property is the only ingredient. */
function readText({ term, element }, row) {
  const { content, datetime, src, href, 'data-src': lazySource } = element.attribs
  if (content || datetime) return content || datetime
  if (['image', 'url'].includes(term)) return lazySource ?? src ?? href
  return row ? renderIngredient(element, row) : renderText(element)
}

function readItem(properties, syntax, depth = 0) {
  const rows = properties.map(findIngredientRow)
  const countsByRow = new Map()
  for (const row of rows) countsByRow.set(row, (countsByRow.get(row) ?? 0) + 1)

  function readValue(property, row) {
    const { element, isList } = property
    if (!isItem(element, syntax)) return isList ? null : readText(property, row)
    const members = depth < MAX_ITEM_DEPTH ? readItem(findProperties(element, syntax), syntax, depth + 1) : {}
    return { textContent: readText(property, row), ...members }
  }

  const item = {}
  properties.forEach((property, index) => {
    item[property.name] ??= []
    item[property.name].push(readValue(property, countsByRow.get(rows[index]) === 1 ? rows[index] : null))
  })
  return item
}

/** An `itemref`, or a stray or missing end tag, leaves the lists outside the scope of the page's only recipe. */
function readPageLists($, syntax) {
  const isListProperty = ({ term }) => LIST_TERMS.includes(term)
  const properties = findProperties($.root()[0], syntax, itemProperties => !itemProperties.some(isListProperty))
  return readItem(properties.filter(isListProperty), syntax)
}

/** Returns the page's microdata and RDFa Recipe items, in the shape of JSON-LD nodes. */
export function findMicrodataRecipes($) {
  return SYNTAXES.flatMap(syntax => {
    const items = $(`[${syntax.typeAttribute}]`)
      .toArray()
      .filter(element => readTokens(element, syntax.typeAttribute).some(isRecipeType))
      .slice(0, MAX_RECIPE_COUNT)
      .map(scope => readItem(findProperties(scope, syntax), syntax))
    return items.length === 1 ? { ...readPageLists($, syntax), ...items[0] } : items
  })
}
