import { narrowItems } from '../../../lib/collections'
import { getFoodLineage } from '../../foods/foodTable'
import { PHRASE_BOUNDARIES } from '../../parsing/amounts/phraseWords'
import { PARTITIVE_TERMS } from '../../parsing/steps/stepWords'
import { readUnit } from '../../parsing/units/units'
import { getPreviousTerm, getTokensBefore, hasLemma, isPlural, skipTerm } from '../../text/tokenQueries'
import { DIVIDED_LINE_WORDS, PORTION_WORDS, REMAINDER_WORDS } from './referenceWords'

/** @import { Ingredient, Sentence } from '../types' */

/**
 * What the steps do with the listed lines.
 * @typedef {object} LineUsage
 * @property {Set<Ingredient>} namedLines The lines that some phrase singles out by its own words.
 * @property {Map<Ingredient, object>} lastPhrasesByLine The last phrase that may mean each line.
 * @property {Set<Ingredient>} portionedLines The lines of which a step has taken a part.
 * @property {Map<Ingredient, object>} stepsBySpentLine The step that took each line whole, or took the rest of it.
 */

/** Bounds the work for a phrase. No real recipe lists one food more often. */
const MAX_LINE_COUNT = 6
const STEM_LENGTH = 3
/** From the first word to the last of "remaining 1 cup of the cheese". */
const REMAINDER_DISTANCE = 5

function isReference({ role }) {
  return role === 'reference'
}

function hasSameAmount(line, { measure, unit }) {
  return line.amounts.some(amount => amount.unit === unit && amount.measure.value.equals(measure.value))
}

function isDivided(line) {
  return hasLemma(line.tokens, DIVIDED_LINE_WORDS)
}

/** Returns "bru" for "1 egg, for brushing", which "brush" also starts with. Null for a line that states no purpose. */
function getPurposeStem({ tokens }) {
  const index = tokens.findLastIndex(({ lemma }) => lemma === 'for' || lemma === 'to')
  const token = index > 0 ? tokens[skipTerm(tokens, index + 1, 'the')] : undefined
  return token?.type === 'word' ? token.lemma.slice(0, STEM_LENGTH) : null
}

function hasPurposeIn(tokens, line) {
  const stem = getPurposeStem(line)
  return stem !== null && tokens.some(token => token.lemma.startsWith(stem))
}

function isRemainder(tokens, { startIndex }) {
  return hasLemma(getTokensBefore(tokens, startIndex, REMAINDER_DISTANCE), REMAINDER_WORDS)
}

function isPortion(tokens, { startIndex, amount, lines }) {
  if (amount) return !lines.every(line => hasSameAmount(line, amount) && !isDivided(line))
  return PORTION_WORDS.has(getPreviousTerm(tokens, startIndex, PARTITIVE_TERMS))
}

/** Narrows by what the step says: the words of the phrase, then its amount, then its section or purpose. */
function narrowByText({ tokens, step }, { food, startIndex, amount, lines }) {
  const modifier = tokens[startIndex - 1]
  const hasModifier =
    modifier?.type === 'word' && !PHRASE_BOUNDARIES.has(modifier.lemma) && !readUnit(tokens, startIndex - 1)
  const predicates = [
    line => getFoodLineage(line.food).includes(food) || line.foods.length === 1,
    hasModifier && (line => line.tokens.some(token => token.lemma === modifier.lemma)),
    isRemainder(tokens, { startIndex }) && isDivided,
    amount && (line => hasSameAmount(line, amount)),
    step.sectionWords.length > 0 && (line => line.sectionWords.some(word => step.sectionWords.includes(word))),
    line => hasPurposeIn(tokens, line),
  ]
  return predicates.filter(Boolean).reduce(narrowItems, lines.slice(0, MAX_LINE_COUNT))
}

/** A sentence takes lines that stand together in the list, usually in the list's order. */
function selectNearestLines(lines, phrase, anchors) {
  const getDistance = (line, anchor) => {
    const offset = line.location.lineIndex - anchor.lines[0].location.lineIndex
    const isInOrder = offset * (phrase.startIndex - anchor.startIndex) >= 0
    return Math.abs(offset) * (isInOrder ? 1 : 2)
  }
  const distances = lines.map(line => anchors.reduce((sum, anchor) => sum + getDistance(line, anchor), 0))
  const minDistance = Math.min(...distances)
  return lines.filter((line, index) => distances[index] === minDistance)
}

/** Narrows by order: a recipe lists its lines in the order of use, and a line that a step has taken whole is spent. */
function narrowByOrder({ tokens, step }, phrase, anchors, usage) {
  const { namedLines, lastPhrasesByLine, portionedLines, stepsBySpentLine } = usage
  const hasSeveralNames = phrase.lines.some(line => line.name !== phrase.lines[0].name)
  const isGroup = hasSeveralNames && isPlural(tokens[phrase.endIndex - 1])
  const unspentLines = phrase.lines.filter(line => !stepsBySpentLine.has(line))
  const stepLines = phrase.lines.filter(line => stepsBySpentLine.get(line) === step)
  // "Add the butter. Stir until the butter melts."
  if (stepLines.length > 0 && anchors.length === 0 && !phrase.amount) return { lines: stepLines }
  if (unspentLines.length === 0) return { lines: isGroup ? phrase.lines : phrase.lines.slice(-1) }

  const startedLines = unspentLines.filter(line => portionedLines.has(line))
  if (startedLines.length > 0) return { lines: startedLines.slice(0, 1) }

  const lines = narrowItems(unspentLines, line => !namedLines.has(line))
  if (isGroup || lines.length === 1) return { lines }
  const isLastUse = lines.every(line => lastPhrasesByLine.get(line) === phrase)
  const areAdjacent = lines.at(-1).location.lineIndex - lines[0].location.lineIndex < lines.length
  const nearbyLines = areAdjacent ? lines : selectNearestLines(lines, phrase, anchors)
  const nearestLines = narrowItems(nearbyLines, line => getPurposeStem(line) === null)
  if (isLastUse && nearestLines.length > 1) return { lines: nearestLines, isChoice: true }
  return { lines: nearestLines.slice(0, 1) }
}

function narrowSentence(sentence, usage) {
  const references = sentence.phrases.filter(isReference)
  const anchors = references.filter(({ lines }) => lines.length === 1 && !usage.stepsBySpentLine.has(lines[0]))
  for (const phrase of references) {
    if (phrase.lines.length > 1) Object.assign(phrase, narrowByOrder(sentence, phrase, anchors, usage))
    phrase.isPortion = isPortion(sentence.tokens, phrase)
  }
  for (const phrase of references.filter(({ isChoice }) => !isChoice)) {
    for (const line of phrase.lines) {
      const leavesSome =
        (phrase.isPortion || isDivided(line)) &&
        !usage.portionedLines.has(line) &&
        !isRemainder(sentence.tokens, phrase)
      if (leavesSome) usage.portionedLines.add(line)
      else usage.stepsBySpentLine.set(line, sentence.step)
    }
  }
}

/**
 * Narrows `lines` of each reference, in place, to the fewest lines that explain it.
 * @param {Sentence[]} sentences
 */
export function narrowReferences(sentences) {
  /** @type {LineUsage} */
  const usage = {
    namedLines: new Set(),
    lastPhrasesByLine: new Map(),
    portionedLines: new Set(),
    stepsBySpentLine: new Map(),
  }
  for (const sentence of sentences) {
    for (const phrase of sentence.phrases.filter(isReference)) {
      if (phrase.lines.length > 1) phrase.lines = narrowByText(sentence, phrase)
      if (phrase.lines.length === 1) usage.namedLines.add(phrase.lines[0])
      for (const line of phrase.lines) usage.lastPhrasesByLine.set(line, phrase)
    }
  }
  for (const sentence of sentences) narrowSentence(sentence, usage)
}
