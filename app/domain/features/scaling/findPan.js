import { skipDescriptors } from '../../parsing/amounts/readNounPhrase'
import { readNumber } from '../../parsing/quantities/readNumber'
import { tokenizeText } from '../../text/tokenizeText'
import { getTerm, getTermsBefore, getTermsFrom, hasLemma, skipTerm, skipTerms } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { MAX_PAN_COUNT, PAN_SHAPES, SIDE_LIMITS_BY_UNIT } from './pans'

const PAN_NOUNS = createWordSet(`
  casserole dish dishes mold mould pan pans plate plates pyrex skillet springform tin tins tray
`)
/** Between a size and a pan, these show that the size is not the pan's: "2-inch balls on a tray". */
const SIZE_BOUNDARIES = createWordSet(`
  apart balls chunks cubes from inside into of on onto over pieces slices strips the then thick to up with
`)

/** Onions are softened and nuts toasted in these before the dish goes into its own pan. */
const PREPARATION_PAN_WORDS = createWordSet('frying sheet skillet')
const INCH_TERMS = createWordSet(`in inch inches " ” ″ ' ’`)
const CENTIMETER_TERMS = createWordSet('cm centimeter centimeters centimetre centimetres')
const SIDE_SEPARATORS = createWordSet('x × by')
const PUNCTUATION = createWordSet('- .')
const COUNT_SEPARATORS = createWordSet('( x × -')
const MAX_NOUN_DISTANCE = 14
const MAX_PRECEDING_NOUN_DISTANCE = 4
// With no unit, "9x13" is in inches and "20x30" in centimeters.
const MAX_UNMARKED_INCHES = 18
// A smaller side is a count or a depth: "2 x 20cm tins", "9 x 2 inch round pan".
const MIN_SIDE_BY_UNIT = { inch: 3.5, cm: 8 }

function findLengthUnit(term) {
  if (INCH_TERMS.has(term)) return 'inch'
  return CENTIMETER_TERMS.has(term) ? 'cm' : null
}

/** Reads "9-inch", "9x13", "13 by 9 by 2 in." or "20cm x 30cm" at token `startIndex`. */
function readSize(tokens, startIndex) {
  const size = { sides: [], unit: null, endIndex: startIndex }
  for (let number = readNumber(tokens, startIndex); number;) {
    size.sides.push(number.value.valueOf())
    const unitIndex = skipTerm(tokens, number.endIndex, '-')
    const unit = findLengthUnit(getTerm(tokens, unitIndex))
    size.unit ??= unit
    size.endIndex = unit ? skipTerms(tokens, unitIndex + 1, INCH_TERMS) : number.endIndex
    const separatorIndex = skipTerms(tokens, size.endIndex, PUNCTUATION)
    const hasNextSide = SIDE_SEPARATORS.has(getTerm(tokens, separatorIndex))
    number = hasNextSide && readNumber(tokens, skipTerm(tokens, separatorIndex + 1, '-'))
  }
  return size
}

/** Returns the words from a size to the pan that it describes, or null if it describes something else. */
function findPanTerms(tokens, startIndex, endIndex) {
  const termsBefore = getTermsBefore(tokens, startIndex).slice(0, MAX_PRECEDING_NOUN_DISTANCE)
  const termsAfter = getTermsFrom(tokens, skipTerm(tokens, endIndex, '.')).slice(0, MAX_NOUN_DISTANCE)
  const boundaryIndex = termsAfter.findIndex(term => PAN_NOUNS.has(term) || SIZE_BOUNDARIES.has(term) || term === 'a')
  if (PAN_NOUNS.has(termsAfter[boundaryIndex])) return [...termsBefore, ...termsAfter.slice(0, boundaryIndex + 1)]
  const isNote = termsBefore.includes('(') || termsBefore.includes('measuring')
  return isNote && termsBefore.some(term => PAN_NOUNS.has(term)) ? termsBefore : null
}

/** Reads the count in "two 9-inch pans" and "2 greased (8x4) loaf pans". */
function findPanCount(tokens, sizeIndex) {
  for (let index = Math.max(0, sizeIndex - MAX_PRECEDING_NOUN_DISTANCE); index < sizeIndex; index++) {
    const number = readNumber(tokens, index)
    const nextIndex = number && skipTerms(tokens, skipDescriptors(tokens, number.endIndex), COUNT_SEPARATORS)
    if (nextIndex === sizeIndex && number.value.divisible(1)) return number.value.valueOf()
  }
  return 1
}

function getShape(terms, [width, length]) {
  if (terms.includes('loaf') || terms.at(-2) === 'bread') return 'loaf'
  if (terms.includes('square') || width === length) return 'square'
  return length && !terms.includes('round') ? 'rectangular' : 'round'
}

function createPan(tokens, startIndex, size) {
  if (!size.unit && size.sides.length < 2) return null
  const terms = findPanTerms(tokens, startIndex, size.endIndex)
  const unit = size.unit ?? (Math.max(...size.sides) > MAX_UNMARKED_INCHES ? 'cm' : 'inch')
  const sides = size.sides.filter(side => side >= MIN_SIDE_BY_UNIT[unit] && side <= SIDE_LIMITS_BY_UNIT[unit].max)
  if (!terms || sides.length === 0) return null
  const shape = getShape(terms, sides)
  const length = PAN_SHAPES[shape].hasLength ? sides[1] : null
  const count = size.sides[0] === sides[0] ? findPanCount(tokens, startIndex) : size.sides[0]
  const isComplete = length !== undefined && Number.isInteger(count) && count <= MAX_PAN_COUNT
  return isComplete ? { shape, width: sides[0], length, unit, count } : null
}

function findLinePan(tokens) {
  let index = 0
  while (index < tokens.length) {
    const size = readSize(tokens, index)
    const pan = createPan(tokens, index, size)
    if (pan) return pan
    index = Math.max(size.endIndex, index + 1)
  }
  return null
}

/**
 * Returns the first pan whose size the steps, the ingredients or the yield of `recipe` state.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {import('./pans').Pan | null}
 */
export function findPan({ parts, yieldText }) {
  const lines = [...parts.flatMap(part => part.steps), ...parts.flatMap(part => part.ingredients)]
  const tokenLists = [...lines.map(line => line.tokens), tokenizeText(yieldText ?? '')]
  const isPreparation = tokens => hasLemma(tokens, PREPARATION_PAN_WORDS)
  const orderedLists = [...tokenLists.filter(tokens => !isPreparation(tokens)), ...tokenLists.filter(isPreparation)]
  return orderedLists.map(findLinePan).find(Boolean) ?? null
}
