import { getTerm, isAttached, skipTerm, skipTerms } from '../../text/tokenQueries'
import { RANGE_CONNECTORS } from '../quantities/numberWords'
import { readFractionalPart, readNumber } from '../quantities/readNumber'
import { readArticle, readQuantity } from '../quantities/readQuantity'
import { DURATION_MODIFIERS, SECONDS_BY_UNIT } from './timerWords'

const SECONDS_PER_MINUTE = 60

/** Reads how many time units there are: "10–12", "a couple of", "an", "another". */
function readCount(tokens, index) {
  const quantity = readQuantity(tokens, index)
  if (quantity) {
    const { value, maxValue, endIndex } = quantity
    return { min: value.valueOf(), max: (maxValue ?? value).valueOf(), endIndex, isArticle: false }
  }
  if (!readArticle(tokens, index) && getTerm(tokens, index) !== 'another') return null
  if (getTerm(tokens, index + 1) !== 'couple') return { min: 1, max: 1, endIndex: index + 1, isArticle: true }
  return { min: 2, max: 2, endIndex: skipTerm(tokens, index + 2, 'of'), isArticle: false }
}

function readSingleUnitDuration(tokens, index) {
  const count = readCount(tokens, index)
  if (!count) return null
  const unitIndex = skipTerms(tokens, count.endIndex, DURATION_MODIFIERS)
  const unitSeconds = SECONDS_BY_UNIT.get(tokens[unitIndex]?.lemma)
  // "A second batch" and "twice a day" are no durations.
  const isIdiom = count.isArticle && ['second', 'day'].includes(getTerm(tokens, unitIndex))
  if (!unitSeconds || isIdiom) return null
  return { min: count.min * unitSeconds, max: count.max * unitSeconds, unitSeconds, endIndex: unitIndex + 1 }
}

/** Reads what follows the first unit in "1 hour and 15 minutes", "an hour and a half" or "1h30". */
function readRemainder(tokens, { unitSeconds, endIndex }) {
  const smaller = readSingleUnitDuration(tokens, skipTerm(tokens, skipTerm(tokens, endIndex, ','), 'and'))
  if (smaller) return smaller.unitSeconds < unitSeconds && smaller.max < unitSeconds ? smaller : null
  const fraction = getTerm(tokens, endIndex + 2) === 'half' ? readFractionalPart(tokens, endIndex) : null
  if (fraction) return { min: unitSeconds / 2, max: unitSeconds / 2, endIndex: fraction.endIndex }
  const minutes = getTerm(tokens, endIndex - 1) === 'h' ? readNumber(tokens, endIndex) : null
  if (!minutes || (!isAttached(tokens, endIndex) && getTerm(tokens, minutes.endIndex) !== 'm')) return null
  const seconds = minutes.value.valueOf() * SECONDS_PER_MINUTE
  return { min: seconds, max: seconds, endIndex: minutes.endIndex }
}

function readCompoundDuration(tokens, index) {
  const first = readSingleUnitDuration(tokens, index)
  const remainder = first && readRemainder(tokens, first)
  if (!remainder) return first
  return { ...first, min: first.min + remainder.min, max: first.max + remainder.max, endIndex: remainder.endIndex }
}

/** Reads the upper bound in "45 minutes to 1 hour" or "a minute or two". */
function readUpperBound(tokens, { unitSeconds, endIndex }) {
  const connector = getTerm(tokens, endIndex)
  // "10 minutes or 15 minutes if frozen" gives two alternatives and no range.
  if (connector !== 'or') return RANGE_CONNECTORS.has(connector) ? readCompoundDuration(tokens, endIndex + 1) : null
  return getTerm(tokens, endIndex + 1) === 'two' ? { max: 2 * unitSeconds, endIndex: endIndex + 2 } : null
}

/**
 * Reads the duration that starts at token `index`.
 * @returns {{ min: number, max: number, endIndex: number } | null} Bounds in seconds, equal unless it is a range.
 */
export function readDuration(tokens, index) {
  const lower = readCompoundDuration(tokens, index)
  const upper = lower && readUpperBound(tokens, lower)
  return upper && upper.max > lower.max ? { min: lower.min, max: upper.max, endIndex: upper.endIndex } : lower
}
