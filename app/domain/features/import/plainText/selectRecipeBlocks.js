const LABEL_SCORE = 6
/** A site's menu is a long list of foods too, so foods without amounts count only up to this many. */
const MAX_UNMEASURED_SCORE = 3
const MIN_INGREDIENTS_SCORE = 3
/** A method loses one point for this many lines between it and the ingredients. */
const LINES_PER_POINT = 10
const MAX_INSTRUCTION_SCORE = 5
const MAX_GAP_LINE_COUNT = 3

function countLines(block, type) {
  return block.lines.filter(line => line.type === type).length
}

/** "Preheat the oven." is a step even above the ingredients, where "Roast chicken" is a title. */
function isPunctuatedInstruction({ type, text, isConversational }) {
  return type === 'instruction' && text.endsWith('.') && !isConversational
}

function scoreLabel(block) {
  return block.isLabelled && block.lines.length > 1 ? LABEL_SCORE : 0
}

function scoreIngredients(block) {
  return (
    scoreLabel(block) + 2 * countLines(block, 'measured') + Math.min(countLines(block, 'food'), MAX_UNMEASURED_SCORE)
  )
}

function scoreSteps(block, ingredients) {
  const isAfter = block.startIndex >= ingredients.endIndex
  if (!isAfter && !block.isLabelled && countLines(block, 'instruction') < 2) return -Infinity
  const distance = isAfter ? block.startIndex - ingredients.endIndex : 2 * (ingredients.startIndex - block.startIndex)
  return (
    scoreLabel(block) + Math.min(countLines(block, 'instruction'), MAX_INSTRUCTION_SCORE) - distance / LINES_PER_POINT
  )
}

function findBestBlock(blocks, field, computeScore) {
  let best = { block: null, score: -Infinity }
  for (const block of blocks.filter(candidate => candidate.field === field)) {
    const score = computeScore(block)
    if (score > best.score) best = { block, score }
  }
  return best
}

/** Whether only a few remarks stand between two blocks. */
function areAdjacent(lines, first, second) {
  const gap = lines.slice(first.endIndex, second.startIndex)
  return gap.length <= MAX_GAP_LINE_COUNT && gap.every(line => line.label?.section !== 'other')
}

/** Returns the unbroken sequence of blocks around `block`. A recipe in components has several lists and methods. */
function listAdjacentBlocks(lines, blocks, block) {
  let firstIndex = blocks.indexOf(block)
  let lastIndex = firstIndex
  while (firstIndex > 0 && areAdjacent(lines, blocks[firstIndex - 1], blocks[firstIndex])) firstIndex--
  while (lastIndex + 1 < blocks.length && areAdjacent(lines, blocks[lastIndex], blocks[lastIndex + 1])) lastIndex++
  return blocks.slice(firstIndex, lastIndex + 1)
}

/** Pages often print their recipe twice, for two screen sizes. Two components may share a list or a short method. */
function removeRepeatedBlocks(blocks) {
  const seenTexts = new Set()
  return blocks.filter(block => {
    const texts = block.lines.filter(line => !line.label?.isBare).map(line => line.text.toLowerCase())
    const isRepeated = block.isLabelled && texts.length > 1 && texts.every(text => seenTexts.has(text))
    texts.forEach(text => seenTexts.add(text))
    return !isRepeated
  })
}

/** Whether `block` is strong enough to start the recipe before its best ingredient list. */
function isComponent(block, ingredients) {
  if (block.field === 'steps') return !ingredients.isLabelled && block.lines.some(isPunctuatedInstruction)
  return countLines(block, 'measured') >= (ingredients.isLabelled && !block.isLabelled ? 2 : 1)
}

/** A page surrounds its recipe card with links and prose, and may repeat ingredients under each step. */
function selectCardBlocks(blocks, ingredients, steps) {
  const stepTexts = new Set(steps?.lines.map(line => line.text))
  const isNewInstruction = line => line.type === 'instruction' && !stepTexts.has(line.text)
  return blocks.filter(block => {
    if (block === ingredients || block === steps) return true
    if (block.field === 'steps') return block.startIndex > ingredients.startIndex && block.lines.some(isNewInstruction)
    const hasTitle = block.isLabelled || block.lines[0].type === 'heading'
    const precedesSteps = block.startIndex < (steps?.startIndex ?? Infinity)
    return (hasTitle || precedesSteps) && isComponent(block, ingredients)
  })
}

/**
 * Selects the blocks that form the recipe: the best ingredient list, the best method near it, and those that continue
 * either.
 * @param {boolean} isPage Whether `lines` are the text of a whole web page.
 * @returns {import('./findBlocks').Block[]} In text order. Empty when no block is a credible ingredient list.
 */
export function selectRecipeBlocks(lines, blocks, isPage) {
  const { block: ingredients, score } = findBestBlock(blocks, 'ingredients', scoreIngredients)
  if (score < MIN_INGREDIENTS_SCORE) return []
  const { block: steps } = findBestBlock(blocks, 'steps', block => scoreSteps(block, ingredients))

  const neighbors = new Set(
    [ingredients, steps].filter(Boolean).flatMap(block => listAdjacentBlocks(lines, blocks, block)),
  )
  const candidates = blocks.filter(block => neighbors.has(block))
  const isCredible = block => block === ingredients || block === steps || isComponent(block, ingredients)
  const selectedBlocks = candidates.slice(candidates.findIndex(isCredible))
  return removeRepeatedBlocks(isPage ? selectCardBlocks(selectedBlocks, ingredients, steps) : selectedBlocks)
}
