import { getTerm, isAttached, isCapitalized, skipTerm, skipTerms } from '../../text/tokenQueries'
import { DEGREE_RANGE_CONNECTORS, DEGREE_SUBSTITUTES, DEGREE_TERMS, SCALES_BY_TERM } from './stepWords'

const DEGREES = /^\d{1,3}(\.\d{1,2})?$/
// Below this, "C" without a degree sign means cups.
const MIN_UNMARKED_DEGREES = 21

/** Skips the extra word in "375F degrees" and the mid-sentence period in "350 F. and". */
function skipScaleSuffix(tokens, index) {
  const nextToken = tokens[index + 1]
  const isAbbreviationPeriod = getTerm(tokens, index) === '.' && nextToken?.type === 'word' && !isCapitalized(nextToken)
  return isAbbreviationPeriod ? index + 1 : skipTerms(tokens, index, DEGREE_TERMS)
}

function isDegreeMark(tokens, index) {
  const term = getTerm(tokens, index)
  return DEGREE_TERMS.has(term) || (DEGREE_SUBSTITUTES.has(term) && SCALES_BY_TERM.has(getTerm(tokens, index + 1)))
}

/** Pasted text turns a superscript degree sign into a letter: "180oC". */
function getScaleTerm(tokens, index) {
  const term = getTerm(tokens, index)
  return tokens[index]?.text === 'oC' || tokens[index]?.text === 'oF' ? term.slice(1) : term
}

function readFigure(tokens, startIndex) {
  const followsValue =
    isAttached(tokens, startIndex) &&
    tokens[startIndex - 1].normalized !== '(' &&
    tokens[startIndex - 1].normalized !== '/'
  const isNegative = getTerm(tokens, startIndex) === '-' && isAttached(tokens, startIndex + 1) && !followsValue
  const numberIndex = isNegative ? startIndex + 1 : startIndex
  if (!DEGREES.test(getTerm(tokens, numberIndex))) return null
  const degrees = Number(tokens[numberIndex].normalized) * (isNegative ? -1 : 1)
  const markIndex = skipTerm(tokens, numberIndex + 1, '-')
  const hasDegreeMark = isDegreeMark(tokens, markIndex)
  const scaleIndex = hasDegreeMark ? skipTerms(tokens, markIndex + 1, DEGREE_TERMS) : numberIndex + 1
  const scaleTerm = getScaleTerm(tokens, scaleIndex)
  const isCups = scaleTerm === 'c' && !hasDegreeMark && !isNegative && degrees < MIN_UNMARKED_DEGREES
  const scale = isCups ? null : (SCALES_BY_TERM.get(scaleTerm) ?? null)
  const endIndex = scale ? skipScaleSuffix(tokens, scaleIndex + 1) : scaleIndex
  return { degrees, maxDegrees: null, rangeSeparator: null, scale, hasDegreeMark, startIndex, endIndex }
}

/**
 * Reads the figure or range that starts at token `startIndex`, with any degree sign and scale: "350°F", "125-130
 * degrees", "400". The caller decides whether a figure without a scale is a temperature.
 */
export function readTemperature(tokens, startIndex) {
  const lower = readFigure(tokens, startIndex)
  if (!lower) return null
  const connector = tokens[lower.endIndex]
  const upper = DEGREE_RANGE_CONNECTORS.has(connector?.normalized) ? readFigure(tokens, lower.endIndex + 1) : null
  const isRange = upper !== null && upper.degrees > lower.degrees && (!lower.scale || lower.scale === upper.scale)
  if (!isRange) return lower
  return {
    ...upper,
    degrees: lower.degrees,
    maxDegrees: upper.degrees,
    rangeSeparator: connector.type === 'word' ? ` ${connector.text} ` : connector.text,
    startIndex,
  }
}
