import { decodeHTML } from 'entities'
import { jsonrepair } from 'jsonrepair'

import { parseJson } from '../parseJson.js'
import { isRecipeType, toArray } from './schemaOrg.js'

// The greedy `[^<]*` covers most scripts whole, several times faster than the lazy part would.
const SCRIPT_ELEMENT = /<script\b[^<>]*?ld(?:\+|&#x2b;|&#43;)json[^<>]*>([^<]*[^]*?)(?:<\/script|$)/gi
const REFERENCE_PROPERTIES = ['author', 'image', 'recipeIngredient', 'recipeInstructions']
const CONTROL_CHARACTERS = /[^\P{Cc}\n\r]/gu
const STRING_OR_TRAILING_COMMA = /"[^"\\]*(?:\\[^][^"\\]*)*"?|,(?=\s*[}\]])/g
/** Applies to all scripts of a page together, since jsonrepair's time is more than linear in its input. */
export const MAX_REPAIRED_LENGTH = 30_000

/** Returns the objects in `source` as one list, without the comment, CDATA section or semicolon around them. */
function wrapObjects(source) {
  return `[${source.slice(source.indexOf('{'), source.lastIndexOf('}') + 1)}]`
}

/** Repairs the two commonest faults in linear time: raw line breaks in strings, and trailing commas. */
function repairCommonFaults(json) {
  return json.replace(STRING_OR_TRAILING_COMMA, token => (token === ',' ? '' : token.replace(/\r\n?|\n/g, '\\n')))
}

/** Templates also emit unescaped or single quotes, or escape the whole script as HTML. */
function parseScripts(sources) {
  let repairedLength = 0

  function parseMalformedJson(source) {
    const json = (source.includes('"') ? source : decodeHTML(source)).replace(CONTROL_CHARACTERS, ' ')
    const documents = parseJson(wrapObjects(json), repairCommonFaults)
    if (documents || repairedLength + json.length > MAX_REPAIRED_LENGTH) return documents
    repairedLength += json.length
    return parseJson(json, jsonrepair) ?? parseJson(wrapObjects(json), jsonrepair)
  }

  return sources.map(source => parseJson(source) ?? parseMalformedJson(source))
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
  const properties = REFERENCE_PROPERTIES.filter(property => property in recipeNode)
  const entries = properties.map(property => [property, toArray(recipeNode[property]).map(resolveValue)])
  return { ...recipeNode, ...Object.fromEntries(entries) }
}

/** Returns the schema.org Recipe nodes of a page's JSON-LD scripts. Scans the source text and builds no DOM. */
export function findJsonLdRecipes(html) {
  const sources = Array.from(html.matchAll(SCRIPT_ELEMENT), match => match[1])
  const recipeSources = sources.filter(source => /recipe["'&]/i.test(source))
  const nodes = listNodes(parseScripts(recipeSources))
  const nodesById = new Map(nodes.filter(node => node['@id'] && !isReference(node)).map(node => [node['@id'], node]))
  return nodes.filter(node => toArray(node['@type']).some(isRecipeType)).map(node => resolveReferences(node, nodesById))
}
