/**
 * A run of lines that reads as an ingredient list or as a method.
 * @typedef {object} Block
 * @property {'ingredients' | 'steps'} field
 * @property {import('./classifyLine').Line[]} lines
 * @property {number} startIndex
 * @property {number} endIndex Exclusive.
 * @property {boolean} isLabelled
 */

/** The evidence that a line of each type gives for a block going on. A block ends where their sum peaks. */
const LINE_SCORES = {
  ingredients: {
    measured: 2,
    food: 1,
    amount: 0,
    heading: -0.3,
    fragment: -0.3,
    noise: -0.5,
    prose: -1.5,
    instruction: -3,
  },
  steps: {
    instruction: 2,
    amount: 0,
    prose: -0.3,
    heading: -0.5,
    food: -0.5,
    fragment: -0.5,
    measured: -0.5,
    noise: -1,
  },
}
const OPENING_FIELDS = { measured: 'ingredients', food: 'ingredients', instruction: 'steps' }
/** A block without a label ends once its score is this far below its peak. */
const MAX_SCORE_DROP = { ingredients: 2, steps: 1.2 }
const MAX_LABELLED_SCORE_DROP = 8

/** Unrecognized lines directly after a block are kept when few: an unknown spice, or a step with no verb. */
const TRAILING_TYPES = { ingredients: ['fragment', 'amount'], steps: ['prose', 'food', 'fragment'] }
const MAX_TRAILING_LINE_COUNT = 2

function findPeakIndex(lines, field, startIndex, isLabelled) {
  const maxDrop = isLabelled ? MAX_LABELLED_SCORE_DROP : MAX_SCORE_DROP[field]
  let peakIndex = startIndex
  let drop = 0
  for (let index = startIndex; index < lines.length && !lines[index].label && drop <= maxDrop; index++) {
    if (field === 'steps' && lines[index].type === 'measured' && lines[index + 1]?.type === 'measured') break
    const score = LINE_SCORES[field][lines[index].type]
    drop -= score
    if (score > 0 && (drop <= 0 || peakIndex === startIndex)) {
      peakIndex = index + 1
      drop = 0
    }
  }
  return peakIndex
}

function skipTypes(lines, startIndex, types) {
  let index = startIndex
  while (types.includes(lines[index]?.type)) index++
  return index
}

function findEndIndex(lines, field, startIndex, isLabelled) {
  // A line that only names a food may be a title or a remark, so it joins a list only when directly above it.
  const foodEndIndex = isLabelled ? startIndex : skipTypes(lines, startIndex, ['food'])
  if (foodEndIndex > startIndex && !['measured', 'amount'].includes(lines[foodEndIndex]?.type)) return foodEndIndex

  const peakIndex = findPeakIndex(lines, field, startIndex, isLabelled)
  const contentEndIndex = skipTypes(lines, peakIndex, ['prose', 'food', 'fragment', 'amount'])
  const isClosedByLabel = lines[contentEndIndex]?.label?.section === 'steps'
  if (isLabelled && (peakIndex === startIndex || isClosedByLabel)) return contentEndIndex

  const takesProse = field === 'steps' && (isLabelled || peakIndex === startIndex)
  const proseEndIndex = takesProse ? skipTypes(lines, peakIndex, ['prose']) : peakIndex
  const trailingEndIndex = skipTypes(lines, proseEndIndex, TRAILING_TYPES[field])
  return trailingEndIndex - proseEndIndex <= MAX_TRAILING_LINE_COUNT ? trailingEndIndex : proseEndIndex
}

function readBlock(lines, index, field) {
  const isLabelled = lines[index].type === 'label'
  const endIndex = findEndIndex(lines, field, isLabelled ? index + 1 : index, isLabelled)
  const hasGroupHeading = !isLabelled && lines[index - 1]?.type === 'heading' && /^for /i.test(lines[index - 1].text)
  const startIndex = hasGroupHeading ? index - 1 : index
  return { field, lines: lines.slice(startIndex, endIndex), startIndex, endIndex, isLabelled }
}

/**
 * Finds every block, in order. Under a label such as "Notes" or "Comments", an instruction starts none.
 * @returns {Block[]}
 */
export function findBlocks(lines) {
  const blocks = []
  let isInOtherSection = false
  for (let index = 0; index < lines.length;) {
    const { label, type } = lines[index]
    if (label || type === 'heading') isInOtherSection = label?.section === 'other'
    // A method may be narrated, with no instruction in it: "I fry the onion first".
    const isNarration = type === 'prose' && blocks.at(-1)?.field === 'ingredients' && blocks.at(-1).endIndex === index
    const field = label?.section ?? (isNarration ? 'steps' : OPENING_FIELDS[type])
    const startsBlock = field === 'ingredients' || (field === 'steps' && !isInOtherSection)
    if (startsBlock) blocks.push(readBlock(lines, index, field))
    index = startsBlock ? blocks.at(-1).endIndex : index + 1
  }
  return blocks
}
