import { Fraction } from 'fraction.js'

import { getTerm, skipTerm, skipTerms } from '../../text/tokenQueries'
import { ARTICLES, RANGE_CONNECTORS } from './numberWords'
import { readNumber } from './readNumber'

/**
 * @typedef {object} Quantity
 * @property {Fraction} value Greater than zero. The lower bound of a range.
 * @property {Fraction | null} maxValue
 * @property {string | null} rangeSeparator
 * @property {number} startIndex
 * @property {number} endIndex Index after the last token.
 */

export const ONE = new Fraction(1)

function formatRangeSeparator(tokens, startIndex, endIndex) {
  const connectors = tokens.slice(startIndex, endIndex)
  const word = connectors.find(token => token.type === 'word')
  return word ? ` ${word.normalized} ` : connectors[0].text
}

/** Skips the filler in "half a cup" and "1/4 of an onion". */
function skipPartitive(tokens, index) {
  const articleIndex = skipTerm(tokens, index, 'of')
  return ARTICLES.has(getTerm(tokens, articleIndex)) ? articleIndex + 1 : index
}

/**
 * Reads the number or range that starts at token `startIndex`.
 * @returns {Quantity | null}
 */
export function readQuantity(tokens, startIndex) {
  const lower = readNumber(tokens, startIndex)
  if (!lower || lower.value.valueOf() === 0) return null
  const { value } = lower
  const upperIndex = skipTerms(tokens, lower.endIndex, RANGE_CONNECTORS)
  const upper = upperIndex > lower.endIndex ? readNumber(tokens, upperIndex) : null
  if (upper?.value.gt(value)) {
    const rangeSeparator = formatRangeSeparator(tokens, lower.endIndex, upperIndex)
    return { value, maxValue: upper.value, rangeSeparator, startIndex, endIndex: upper.endIndex }
  }
  const endIndex = value.valueOf() < 1 ? skipPartitive(tokens, lower.endIndex) : lower.endIndex
  return { value, maxValue: null, rangeSeparator: null, startIndex, endIndex }
}

/**
 * Reads "a" or "an" as the quantity 1.
 * @returns {Quantity | null}
 */
export function readArticle(tokens, startIndex) {
  if (!ARTICLES.has(getTerm(tokens, startIndex))) return null
  return { value: ONE, maxValue: null, rangeSeparator: null, startIndex, endIndex: startIndex + 1 }
}
