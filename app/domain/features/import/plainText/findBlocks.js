/**
 * A run of lines that reads as an ingredient list or as a method.
 * @typedef {object} Block
 * @property {'ingredients' | 'steps'} field
 * @property {import('./classifyLine').Line[]} lines
 * @property {number} startIndex
 * @property {number} endIndex Exclusive.
 * @property {boolean} isLabelled
 */

// On equal scores the first wins.
const FIELDS = ['other', 'steps', 'ingredients']

/** The evidence that a line of each type gives for each field. `other` scores 0. */
const SCORES_BY_TYPE = {
  measured: { ingredients: 3, steps: -0.5 },
  food: { ingredients: 1, steps: 0.05 },
  amount: { ingredients: 0.5, steps: 0 },
  fragment: { ingredients: -0.1, steps: -0.15 },
  heading: { ingredients: -0.1, steps: -0.1 },
  instruction: { ingredients: -2, steps: 3 },
  action: { ingredients: -0.5, steps: 0.8 },
  prose: { ingredients: -1.5, steps: -0.1 },
  note: { ingredients: -1.5, steps: -0.3 },
  metadata: { ingredients: -2.5, steps: -0.3 },
}
/** Added for a line under the label of that field, or under the label of any other section. */
const SECTION_SCORES = {
  ingredients: { ingredients: 1, steps: 0 },
  steps: { ingredients: 0, steps: 1 },
  notes: { ingredients: -1.5, steps: -4 },
  other: { ingredients: -1.5, steps: -4 },
}
const LIST_ITEM_SCORE = 0.4
/** The cost of changing fields before a line, by what separates it from the line above. */
const CHANGE_COSTS = { heading: 0, group: 0.6, line: 2, listNumber: 5 }
/** A method follows its ingredients, even if no line of it is recognized. */
const MISSING_METHOD_COST = 0.4
/** Ingredients after a step usually have a heading. */
const LATE_INGREDIENT_COST = 0.8

function isRecipeSection(section) {
  return section === 'ingredients' || section === 'steps'
}

function isListItem({ marker }) {
  return marker === 'number' || marker === 'bullet'
}

function getBoundaryCost(previousLine, line) {
  if (['label', 'heading', 'note', 'metadata'].includes(line.type)) return CHANGE_COSTS.heading
  if (!previousLine) return CHANGE_COSTS.line
  if (previousLine.type === 'heading' || previousLine.type === 'label') return CHANGE_COSTS.listNumber
  const followsAside = ['note', 'metadata'].includes(previousLine.type)
  if (followsAside || line.startsGroup || line.marker !== previousLine.marker) return CHANGE_COSTS.group
  const continuesSteps = line.marker === 'number' && previousLine.type !== 'measured'
  return continuesSteps ? CHANGE_COSTS.listNumber : CHANGE_COSTS.line
}

function getChangeCost(previousField, field, boundaryCost) {
  if (previousField === field) return 0
  if (previousField === 'ingredients' && field === 'other') return boundaryCost + MISSING_METHOD_COST
  const isLateIngredient = previousField === 'steps' && field === 'ingredients' && boundaryCost > CHANGE_COSTS.heading
  return boundaryCost + (isLateIngredient ? LATE_INGREDIENT_COST : 0)
}

function endsSection(section, isList, { type, contentType, marker }) {
  if (section === 'notes' && marker === 'number' && !isList) return true
  if (section === 'ingredients') return type === 'instruction'
  return type === 'heading' && (section !== 'steps' || contentType !== 'instruction')
}

/** Returns the labelled section of each line, or null. A section that starts as a list holds only list items. */
export function listSections(lines) {
  let section = null
  let isList = false
  return lines.map((line, index) => {
    if (line.label) section = line.label.section
    else if (lines[index - 1]?.label) isList = isListItem(line)
    else if (endsSection(section, isList, line)) section = null
    return isList && !line.label && !isListItem(line) && isRecipeSection(section) ? null : section
  })
}

function scoreLine(line, section, field) {
  if (line.label) return field === (isRecipeSection(section) ? section : 'other') ? 0 : -Infinity
  if (field === 'other') return 0
  const isAside = line.type === 'note' || line.type === 'metadata'
  const isStrayWord = section === 'steps' && ['fragment', 'food'].includes(line.type) && !/[.!]$/.test(line.text)
  const sectionScore = isStrayWord ? 0 : (SECTION_SCORES[section]?.[field] ?? 0)
  const contextScore = sectionScore + (isListItem(line) ? LIST_ITEM_SCORE : 0)
  return SCORES_BY_TYPE[line.type][field] + (isAside ? Math.min(contextScore, 0) : contextScore)
}

function extendBestPath(paths, field, lineScore, boundaryCost) {
  return paths
    .map(previous => ({
      field,
      previous,
      score: previous.score + lineScore - getChangeCost(previous.field, field, boundaryCost),
    }))
    .reduce((best, path) => (path.score > best.score ? path : best))
}

/** Assigns a field to every line with the Viterbi algorithm, maximizing line scores less the costs of changing. */
function assignFields(lines) {
  const sections = listSections(lines)
  let paths = [{ field: 'other', score: 0, previous: null }]
  lines.forEach((line, index) => {
    const boundaryCost = getBoundaryCost(lines[index - 1], line)
    paths = FIELDS.map(field => extendBestPath(paths, field, scoreLine(line, sections[index], field), boundaryCost))
  })

  const fields = []
  const lastPath = extendBestPath(paths, 'other', 0, CHANGE_COSTS.group).previous
  for (let path = lastPath; path.previous; path = path.previous) fields.push(path.field)
  return fields.reverse()
}

/** @returns {Block[]} Every block, in order. */
export function findBlocks(lines) {
  const fields = assignFields(lines)
  const startIndexes = lines.flatMap((line, index) => (line.label || fields[index] !== fields[index - 1] ? index : []))
  return startIndexes
    .map((startIndex, position) => {
      const endIndex = startIndexes[position + 1] ?? lines.length
      const isLabelled = lines[startIndex].type === 'label'
      return { field: fields[startIndex], lines: lines.slice(startIndex, endIndex), startIndex, endIndex, isLabelled }
    })
    .filter(block => block.field !== 'other')
}
