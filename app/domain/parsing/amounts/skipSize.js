import { findClosingBracket, getTerm, isAttached, isCompoundHyphen, skipTerm, skipTerms } from '../../text/tokenQueries'
import { readQuantity } from '../quantities/readQuantity'
import { DIMENSION_CONNECTORS, LENGTH_UNITS } from './amountWords'
import { readAdjacentEquivalents } from './readEquivalents'
import { readMeasure } from './readMeasure'

const MAX_DIMENSION_COUNT = 6

function isLengthUnit(tokens, index) {
  // "4in" and "4 in." are lengths, and "4 in a row" is not.
  if (getTerm(tokens, index) === 'in') return isAttached(tokens, index) || tokens[index + 1]?.type === 'symbol'
  return LENGTH_UNITS.has(tokens[index]?.lemma)
}

/** Returns the index after the length ("2-inch", "9 x 13 inch", "5cm/2in") at `startIndex`, or `startIndex`. */
export function skipLength(tokens, startIndex) {
  let endIndex = startIndex
  let index = startIndex
  for (let count = 0; count < MAX_DIMENSION_COUNT; count++) {
    const quantity = readQuantity(tokens, index)
    if (!quantity) break
    const unitIndex = skipTerm(tokens, quantity.endIndex, '-')
    if (isLengthUnit(tokens, unitIndex)) endIndex = unitIndex + 1
    const connectorIndex = Math.max(endIndex, quantity.endIndex)
    index = skipTerms(tokens, connectorIndex, DIMENSION_CONNECTORS)
    if (index === connectorIndex) break
  }
  // The suffix of "1-inch-thick".
  return endIndex > startIndex && isCompoundHyphen(tokens, endIndex) ? endIndex + 2 : endIndex
}

/** Returns the index after the size of one item ("(14 oz)", "400g/14oz", "3-inch") at `index`, or `index`. */
export function skipSize(line, index) {
  const measure = readMeasure(line, index)
  if (measure) return (readAdjacentEquivalents(line, measure) ?? measure).endIndex
  const lengthEndIndex = skipLength(line.tokens, index)
  return Math.max(lengthEndIndex, findClosingBracket(line.tokens, lengthEndIndex) + 1)
}
