import { escapeText } from 'entities'

import { getIdentifierWords, listElements } from '../html/elements.js'
import { readOpenGraph } from '../html/readOpenGraph.js'
import { renderLines } from '../html/renderLines.js'
import { isHeading } from '../html/textLines.js'
import { readPageTitle } from './pageTitle.js'
import { getFieldForLabel, getLabelledField } from './sectionLabels.js'
import { selectContent } from './selectContent.js'

const MAX_CANDIDATE_COUNT = 20
const MIN_ENTRY_COUNT = 2
const LOWEST_HEADING_LEVEL = 6
const MAX_HEADER_LENGTH = 100
const MIN_STEP_LENGTH = 30
// Labels also head tabs, tables of contents and prose about the ingredients.
const IS_TYPICAL_ENTRY = {
  ingredients: line => /^.{0,30}\p{N}/u.test(line),
  steps: line => line.length >= MIN_STEP_LENGTH,
}

function getHeadingLevel(node) {
  return /^h[1-6]$/.test(node.name) ? Number(node.name[1]) : null
}

function listSubtree(node) {
  return node.attribs ? [node, ...listElements(node)] : []
}

function isLabel(element) {
  return getLabelledField(element) !== null && renderLines(element).length === 1
}

/** Returns the siblings after `start`, up to the next label or the next heading of at least the same rank. */
function listSectionNodes(start, headingLevel) {
  const endsSection = element => isLabel(element) || (getHeadingLevel(element) ?? Infinity) <= headingLevel
  const nodes = []
  for (let node = start.next; node && !listSubtree(node).some(endsSection); node = node.next) nodes.push(node)
  return nodes
}

function findOutermost(nodes, predicate) {
  return nodes
    .filter(node => node.attribs)
    .flatMap(node => (predicate(node) ? node : findOutermost(node.children, predicate)))
}

function isListOf(field, lines) {
  const entries = lines.filter(line => !isHeading(line))
  return entries.filter(IS_TYPICAL_ENTRY[field]).length >= Math.max(MIN_ENTRY_COUNT, entries.length / 2)
}

/** The text around a section's list items is controls and notes, unless it is most of a method. Null if no list. */
function readEntries(nodes, field) {
  const listNodes = findOutermost(nodes, element => element.name === 'li' || getHeadingLevel(element))
  const [itemLines, allLines] = [listNodes, nodes].map(entryNodes => entryNodes.flatMap(node => renderLines(node)))
  const isMostlyProse = field === 'steps' && itemLines.join('').length * 2 < allLines.join('').length
  const hasNumberedList = findOutermost(nodes, element => element.name === 'ol').length > 0
  const candidates = isMostlyProse && !hasNumberedList ? [allLines, itemLines] : [itemLines, allLines]
  return candidates.find(lines => isListOf(field, lines)) ?? null
}

/** The section follows the label itself, or the wrapper that holds the label and its controls. */
function* listLabelledSections(content, field) {
  const labels = listElements(content).filter(element => getLabelledField(element) === field)
  for (const label of labels.slice(0, MAX_CANDIDATE_COUNT).filter(isLabel)) {
    const headingLevel = getHeadingLevel(label) ?? getHeadingLevel(label.parent) ?? LOWEST_HEADING_LEVEL
    for (let node = label; node.parent && renderLines(node).join('').length <= MAX_HEADER_LENGTH; node = node.parent) {
      yield listSectionNodes(node, headingLevel)
    }
  }
}

/** Returns groups of sibling elements whose class names mention `field` and not the other list. */
function listNamedSections(content, field) {
  const getFields = element => getIdentifierWords(element).map(getFieldForLabel).filter(Boolean)
  const isNamed = element =>
    getFields(element).includes(field) &&
    listSubtree(element)
      .flatMap(getFields)
      .every(name => name === field)
  const containers = findOutermost(content.children, isNamed)
  const parents = [...new Set(containers.map(container => container.parent))].slice(0, MAX_CANDIDATE_COUNT)
  return parents.map(parent => containers.filter(container => container.parent === parent))
}

function readList(content, field) {
  for (const listSections of [listLabelledSections, listNamedSections]) {
    for (const nodes of listSections(content, field)) {
      const entries = readEntries(nodes, field)
      if (entries) return entries.map(escapeText)
    }
  }
  return []
}

/**
 * Builds a schema.org Recipe node from what the page displays, for markup that declares a recipe and omits its lists.
 * Each list is found under its label ("Ingredients", "Method"), else by its class name.
 */
export function readVisibleRecipe($) {
  const content = selectContent($)
  return {
    name: readPageTitle($),
    image: readOpenGraph($, 'image'),
    recipeIngredient: readList(content, 'ingredients'),
    recipeInstructions: readList(content, 'steps'),
  }
}
