import { escapeText } from 'entities'

import { renderLines } from '../html/renderLines.js'
import { isRecipeType, removeNamespace } from './schemaOrg.js'

// Microdata and RDFa mark up the same vocabulary with different attributes.
const SYNTAXES = [
  { typeAttribute: 'itemtype', propertyAttribute: 'itemprop' },
  { typeAttribute: 'typeof', propertyAttribute: 'property' },
]

function readTokens(element, attribute) {
  return element.attribs[attribute]?.match(/\S+/g) ?? []
}

function readValue(element, propertyName, syntax) {
  const { content, src, href, 'data-src': lazySource } = element.attribs
  const value = content ?? (['image', 'url'].includes(propertyName) ? (lazySource ?? src ?? href) : renderText(element))
  return syntax.typeAttribute in element.attribs ? { textContent: value, ...readItem(element, syntax) } : value
}

/** Field normalisers take HTML, since JSON-LD strings may hold it. */
function renderText(element) {
  return escapeText(renderLines(element).join('\n'))
}

/** Returns the elements that hold the properties of `scope`, excluding those of nested items. */
function findPropertyElements(scope, syntax) {
  return scope.children
    .filter(child => child.attribs)
    .flatMap(child => [
      ...(syntax.propertyAttribute in child.attribs ? [child] : []),
      ...(syntax.typeAttribute in child.attribs ? [] : findPropertyElements(child, syntax)),
    ])
}

function readItem(scope, syntax) {
  const valuesByName = new Map()
  for (const element of findPropertyElements(scope, syntax)) {
    for (const name of readTokens(element, syntax.propertyAttribute).map(removeNamespace)) {
      if (!valuesByName.has(name)) valuesByName.set(name, [])
      valuesByName.get(name).push(readValue(element, name, syntax))
    }
  }
  return Object.fromEntries(valuesByName)
}

/** Returns the page's microdata and RDFa Recipe items, in the shape of JSON-LD nodes. */
export function findMicrodataRecipes($) {
  return SYNTAXES.flatMap(syntax =>
    $(`[${syntax.typeAttribute}]`)
      .toArray()
      .filter(element => readTokens(element, syntax.typeAttribute).some(isRecipeType))
      .map(scope => readItem(scope, syntax)),
  )
}
