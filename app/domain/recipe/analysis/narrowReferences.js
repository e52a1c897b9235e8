import { narrowItems } from '../../../lib/collections'
import { GENERAL_NAMES_BY_FOOD_ID } from '../../foods/data/products'
import { PARTITIVE_TERMS } from '../../parsing/steps/stepWords'
import { getPreviousTerm, isPlural } from '../../text/tokenQueries'
import { getPurposeStem, isDivided, isPortion, isRemainder, narrowByText } from './narrowByText'
import { CONDITION_WORDS } from './referenceWords'
import { listPrecedingWords } from './wordSenses'

/** @import { Ingredient, Sentence, StepPhrase } from '../types' */

/**
 * What the steps do with the listed lines.
 * @typedef {object} LineUsage
 * @property {Map<number, { sentenceIndex: number, startIndex: number }>} firstUsesByPosition Where a phrase first
 *   singles out each line, by `getListPosition`.
 * @property {Map<Ingredient, StepPhrase>} lastPhrasesByLine The last phrase that may mean each line.
 * @property {Map<Ingredient, { sentenceIndex: number, step: object, isSpent: boolean }>} latestUsesByLine Up to the current phrase.
 */

// Costs are in sentences.
const NEIGHBOR_OFFSETS = [-3, -2, -1, 1, 2, 3]
const COST_PER_LINE = 0.5
const OUT_OF_ORDER_COST = 0.75
const UNKNOWN_POSITION_COST = 2
const MAX_POSITION_COST = 8
/** For a line that is spent, or that follows an unused line of the same food. */
const OUT_OF_TURN_COST = 2
const OTHER_KIND_COST = 1
const LAST_CHANCE_COST = -2
const MAX_GROUP_DISTANCE = 2
const MAX_PART_LINE_COUNT = 10_000

function isReference({ role }) {
  return role === 'reference'
}

function getListPosition({ location }) {
  return location.partIndex * MAX_PART_LINE_COUNT + location.lineIndex
}

function findCheapest(lines, getCost) {
  const costs = lines.map(getCost)
  return lines[costs.indexOf(Math.min(...costs))]
}

/** A recipe lists its lines in the order of use, so a line is due when its neighbours in the list are first used. */
function getPositionCost(line, { sentenceIndex, phrase }, { firstUsesByPosition }) {
  let minCost = Infinity
  for (const offset of NEIGHBOR_OFFSETS) {
    const use = firstUsesByPosition.get(getListPosition(line) + offset)
    if (!use) continue
    const delay = use.sentenceIndex - sentenceIndex
    const isInOrder = (delay || use.startIndex - phrase.startIndex) * offset > 0
    minCost = Math.min(
      minCost,
      Math.abs(delay) + Math.abs(offset) * COST_PER_LINE + (isInOrder ? 0 : OUT_OF_ORDER_COST),
    )
  }
  return minCost === Infinity ? UNKNOWN_POSITION_COST : Math.min(minCost, MAX_POSITION_COST)
}

function areAdjacent(lines) {
  return getListPosition(lines.at(-1)) - getListPosition(lines[0]) < lines.length
}

/** "The sugars" and "both kinds of sugar" are several lines. "The onions" may be one. */
function namesSeveralKinds({ tokens, phrase: { startIndex, endIndex, lines } }) {
  if (listPrecedingWords(tokens, { startIndex }).includes('both')) return true
  const noun = tokens[endIndex - 1]
  const isCountable = line => line.unit === null || line.tokens.some(token => token.normalized === noun.normalized)
  return isPlural(noun) && !lines.some(isCountable)
}

/** Returns `line` with the other kinds of its food that stand beside it, if the phrase can mean several. */
function expandToGroup(line, reference) {
  const { tokens, phrase } = reference
  const otherLines = phrase.lines.filter(other => other.name !== line.name && other.food?.family === line.food?.family)
  const getDistance = other => Math.abs(getListPosition(other) - getListPosition(line))
  const isGroup = namesSeveralKinds(reference)
  if (!isGroup && !isPlural(tokens[phrase.endIndex - 1])) return [line]
  const maxDistance = Math.max(MAX_GROUP_DISTANCE, isGroup ? Math.min(...otherLines.map(getDistance)) : 0)
  return phrase.lines.filter(
    other => other === line || (otherLines.includes(other) && getDistance(other) <= maxDistance),
  )
}

/** "Sugar" is more likely the granulated sugar than the brown. */
function isPlainKind({ foods }, { food }) {
  return foods.some(kind => kind === food || GENERAL_NAMES_BY_FOOD_ID.get(kind.id) === food?.id)
}

/** Whether the phrase describes a food that is already in use: "until the sugar dissolves". */
function isBackReference({ tokens, phrase }) {
  return phrase.amount === null && CONDITION_WORDS.has(getPreviousTerm(tokens, phrase.startIndex, PARTITIVE_TERMS))
}

/** In "mix the glaze ingredients until the sugar dissolves", the sugar is a new line. */
function addsUnnamedLines(tokens) {
  return tokens.some(token => token.normalized === 'ingredients')
}

/** Returns the most likely line, or several if nothing tells them apart. */
function selectLikelyLines(reference, usage) {
  const { phrase, sentenceIndex, step, tokens } = reference
  const { firstUsesByPosition, lastPhrasesByLine, latestUsesByLine } = usage
  const usedLines = phrase.lines.filter(line => latestUsesByLine.has(line))
  const getAge = line => sentenceIndex - latestUsesByLine.get(line).sentenceIndex
  const latestLine = findCheapest(usedLines, getAge)
  if (latestLine && isBackReference(reference) && !addsUnnamedLines(tokens)) return [latestLine]
  const startedLine = usedLines.find(line => !latestUsesByLine.get(line).isSpent)
  if (startedLine && isRemainder(tokens, phrase)) return [startedLine]

  // Every line is used somewhere, so one that no later phrase can mean is probably used here.
  const unusedLines = narrowItems(
    phrase.lines.filter(line => !firstUsesByPosition.has(getListPosition(line))),
    line => getPurposeStem(line) === null || !areAdjacent(phrase.lines),
  )
  const dueLines = unusedLines.filter(line => lastPhrasesByLine.get(line) === phrase)
  const isEquallyPlain = line => isPlainKind(line, phrase) === isPlainKind(dueLines[0], phrase)
  if (dueLines.length > 1 && areAdjacent(dueLines) && dueLines.every(isEquallyPlain)) return dueLines

  const getCost = line => {
    const isRepeated = line === latestLine && phrase.amount === null && latestUsesByLine.get(line).step === step
    if (isRepeated) return Math.min(getAge(line), MAX_POSITION_COST)
    const turnCost = line === startedLine || line === unusedLines[0] ? 0 : OUT_OF_TURN_COST
    const kindCost = isPlainKind(line, phrase) ? 0 : OTHER_KIND_COST
    return getPositionCost(line, reference, usage) + kindCost + (dueLines.includes(line) ? LAST_CHANCE_COST : turnCost)
  }
  return [findCheapest(phrase.lines, getCost)]
}

function narrowByOrder(reference, usage) {
  const lines = selectLikelyLines(reference, usage)
  const groupLines = expandToGroup(lines[0], reference)
  return groupLines.length > 1 ? { lines: groupLines } : { lines, isChoice: lines.length > 1 }
}

function recordFirstUse({ sentenceIndex, phrase }, { firstUsesByPosition }) {
  for (const position of phrase.lines.map(getListPosition)) {
    if (!firstUsesByPosition.has(position))
      firstUsesByPosition.set(position, { sentenceIndex, startIndex: phrase.startIndex })
  }
}

function recordUse(reference, usage) {
  const { sentenceIndex, step, tokens, phrase } = reference
  recordFirstUse(reference, usage)
  for (const line of phrase.lines) {
    const isSpent = !(phrase.isPortion || isDivided(line)) || isRemainder(tokens, phrase)
    usage.latestUsesByLine.set(line, { sentenceIndex, step, isSpent })
  }
}

/**
 * Narrows `lines` of each reference, in place, to the fewest lines that explain it.
 * @param {Sentence[]} sentences
 */
export function narrowReferences(sentences) {
  const references = sentences.flatMap(({ step, tokens, phrases }, sentenceIndex) =>
    phrases.filter(isReference).map(phrase => ({ step, tokens, phrases, sentenceIndex, phrase })),
  )
  /** @type {LineUsage} */
  const usage = { firstUsesByPosition: new Map(), lastPhrasesByLine: new Map(), latestUsesByLine: new Map() }
  for (const reference of references) {
    const { phrase } = reference
    if (phrase.lines.length > 1) phrase.lines = narrowByText(reference)
    if (phrase.lines.length === 1) recordFirstUse(reference, usage)
    else if (!isBackReference(reference)) phrase.lines.forEach(line => usage.lastPhrasesByLine.set(line, phrase))
  }
  for (const reference of references) {
    const { tokens, phrase } = reference
    if (phrase.lines.length > 1) Object.assign(phrase, narrowByOrder(reference, usage))
    phrase.isPortion = isPortion(tokens, phrase)
    if (!phrase.isChoice) recordUse(reference, usage)
  }
}
