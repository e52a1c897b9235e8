import { narrowItems } from '../../../lib/collections'
import { getFoodLineage } from '../../foods/foodTable'
import { PHRASE_BOUNDARIES } from '../../parsing/amounts/phraseWords'
import { PARTITIVE_TERMS } from '../../parsing/steps/stepWords'
import { readUnit } from '../../parsing/units/units'
import { listCoordinatedRanges } from '../../text/negation'
import { getPreviousTerm, getTokensBefore, hasLemma, skipTerm } from '../../text/tokenQueries'
import { listMeasures } from '../listMeasures'
import { DIVIDED_LINE_WORDS, PORTION_WORDS, REMAINDER_WORDS } from './referenceWords'

/** Bounds the work for a phrase. No real recipe lists one food more often. */
const MAX_LINE_COUNT = 6

const STEM_LENGTH = 3

/** From the first word to the last of "remaining 1 cup of the cheese". */
const REMAINDER_DISTANCE = 5

function hasSameAmount(line, { measure, unit }) {
  return line.amounts.some(amount => amount.unit === unit && amount.measure.value.equals(measure.value))
}

/** Whether `line` has less than a step takes: "1 cup flour" is not from "2 tsp flour". */
function isSmallerThan(line, { measure, unit }) {
  const isComparable = other => unit?.size && other.unit?.dimension === unit.dimension
  const supply = listMeasures(line).find(isComparable)
  return Boolean(supply) && supply.value * supply.unit.size < measure.value * unit.size
}

export function isDivided(line) {
  return hasLemma(line.tokens, DIVIDED_LINE_WORDS)
}

/** Returns "bru" for "1 egg, for brushing", which "brush" also starts with. Null for a line that states no purpose. */
export function getPurposeStem({ tokens }) {
  const index = tokens.findLastIndex(({ lemma }) => lemma === 'for' || lemma === 'to')
  const token = index > 0 ? tokens[skipTerm(tokens, index + 1, 'the')] : undefined
  return token?.type === 'word' ? token.lemma.slice(0, STEM_LENGTH) : null
}

function hasPurposeIn(tokens, line) {
  const stem = getPurposeStem(line)
  return stem !== null && tokens.some(token => token.lemma.startsWith(stem))
}

export function isRemainder(tokens, { startIndex }) {
  return hasLemma(getTokensBefore(tokens, startIndex, REMAINDER_DISTANCE), REMAINDER_WORDS)
}

export function isPortion(tokens, { startIndex, amount, lines }) {
  if (amount) return !lines.every(line => hasSameAmount(line, amount) && !isDivided(line))
  return PORTION_WORDS.has(getPreviousTerm(tokens, startIndex, PARTITIVE_TERMS))
}

/** A line that is the food wins over one that offers it as an alternative. */
function isOnlyAlternative({ phrases }, food) {
  return phrases.find(phrase => getFoodLineage(phrase.food).includes(food))?.role === 'alternative'
}

/** Narrows by what the step says: the words of the phrase, then its amount, then its section or purpose. */
export function narrowByText({ tokens, phrases, step, phrase }) {
  const { food, startIndex, amount, lines } = phrase
  // One list names a line once: "sour cream, nutmeg and cream".
  const otherItems = listCoordinatedRanges(tokens, phrases, phrase).filter(
    item => item.lines.length === 1 && item.lines[0].foods.length === 1,
  )
  const modifier = tokens[startIndex - 1]
  const hasModifier =
    modifier?.type === 'word' && !PHRASE_BOUNDARIES.has(modifier.lemma) && !readUnit(tokens, startIndex - 1)
  const predicates = [
    line => !isOnlyAlternative(line, food),
    line => !otherItems.some(item => item.lines[0] === line),
    hasModifier && (line => line.tokens.some(token => token.lemma === modifier.lemma)),
    isRemainder(tokens, { startIndex }) && isDivided,
    amount && (line => hasSameAmount(line, amount)),
    amount && (line => !isSmallerThan(line, amount)),
    step.sectionWords.length > 0 && (line => line.sectionWords.some(word => step.sectionWords.includes(word))),
    line => hasPurposeIn(tokens, line),
  ]
  return predicates.filter(Boolean).reduce(narrowItems, lines.slice(0, MAX_LINE_COUNT))
}
