import { jsonrepair } from 'jsonrepair'

import { parseJson } from '../parseJson.js'
import { isRecipeType, toArray } from './schemaOrg.js'

const SCRIPT_ELEMENT = /<script\b[^<>]*?ld(?:\+|&#x2b;|&#43;)json[^<>]*>([^]*?)(?:<\/script|$)/gi
const REFERENCE_PROPERTIES = ['image', 'recipeIngredient', 'recipeInstructions']

/** Templates often emit raw line breaks, trailing commas, comments or a final semicolon. */
function parseLenientJson(source) {
  return parseJson(source) ?? parseJson(source.trim().replace(/;$/, ''), jsonrepair)
}

/** Breadth first, so that the page's own recipe precedes those nested in lists of related recipes. */
function listNodes(documents) {
  const nodes = [documents]
  for (const node of nodes) {
    for (const value of Object.values(node)) {
      if (value && typeof value === 'object') nodes.push(value)
    }
  }
  return nodes
}

function isReference(value) {
  return Boolean(value['@id']) && Object.keys(value).length === 1
}

function resolveReferences(recipeNode, nodesById) {
  const resolveValue = value => (isReference(value) ? (nodesById.get(value['@id']) ?? value) : value)
  const entries = REFERENCE_PROPERTIES.map(property => [property, toArray(recipeNode[property]).map(resolveValue)])
  return { ...recipeNode, ...Object.fromEntries(entries) }
}

/** Returns the schema.org Recipe nodes of a page's JSON-LD scripts. Scans the source text and builds no DOM. */
export function findJsonLdRecipes(html) {
  const sources = Array.from(html.matchAll(SCRIPT_ELEMENT), match => match[1])
  const nodes = listNodes(sources.filter(source => /recipe"/i.test(source)).map(parseLenientJson))
  const nodesById = new Map(nodes.filter(node => node['@id'] && !isReference(node)).map(node => [node['@id'], node]))
  return nodes.filter(node => toArray(node['@type']).some(isRecipeType)).map(node => resolveReferences(node, nodesById))
}
