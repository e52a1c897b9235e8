import { hasTrait } from '../../foods/foodTable'
import { getTerm, hasLemma, isPlural, skipTerm } from '../../text/tokenQueries'
import { isPackageSize } from '../amounts/amountRoles'
import { createCountAmount } from '../amounts/findAmounts'
import { FRUIT_PARTS } from '../amounts/phraseWords'
import { findCountedFood, readCountedItem } from '../amounts/readCountedItem'
import { createUnitlessMeasure } from '../amounts/readMeasure'
import { readNounPhrase } from '../amounts/readNounPhrase'
import { skipLength } from '../amounts/skipSize'
import { ONE, readArticle, readQuantity } from '../quantities/readQuantity'
import { INDIVISIBLE_UNIT_NAMES } from '../units/unitDefinitions'
import { SOURCE_PREPOSITIONS, VAGUE_QUANTIFIERS } from './ingredientWords'

function isLeadingSize(tokens, amount) {
  if (amount.item) return false
  return isPackageSize(tokens, amount) || (amount.unit.dimension === 'mass' && amount.measure.infix.includes('-'))
}

function markImplicit(count) {
  const isTrace = INDIVISIBLE_UNIT_NAMES.has(count.unit?.name)
  return { ...count, isImplicit: true, isTrace, isFixed: isTrace }
}

/** Returns the zero-width count of a line that starts with a size: "400g tin tomatoes", "2-inch piece ginger". */
function createSizeCount(line, index) {
  const { start } = line.tokens[index]
  const item = readCountedItem(line, index)
  const measure = { value: ONE, maxValue: null, unit: null, start, end: start, startIndex: index, endIndex: index }
  return markImplicit({ measure, unit: item.unit, equivalents: null, item, endIndex: index })
}

/** Reads the figures of "1 inch" or "2.5cm/1in", which ends at `endIndex`. Returns null for "10 x 10 cm". */
function readLengths(line, startIndex, endIndex) {
  const quantity = readQuantity(line.tokens, startIndex)
  if (!quantity) return null
  const length = createUnitlessMeasure(line, quantity)
  const nextIndex = skipTerm(line.tokens, quantity.endIndex, '-') + 1
  if (nextIndex === endIndex) return [length]
  const otherLengths = getTerm(line.tokens, nextIndex) === '/' ? readLengths(line, nextIndex + 1, endIndex) : null
  return otherLengths && [length, ...otherLengths]
}

/** The length is the amount in "1 inch ginger", and the size of one item in "9-inch pie crust". */
function createLengthCount(line, index) {
  const count = createSizeCount(line, index)
  const isAmount = count.unit === null && hasTrait(findCountedFood(line.tokens, count.item), 'measuredByLength')
  const lengths = isAmount ? readLengths(line, index, count.item.foodIndex) : null
  return lengths ? { ...count, lengths } : count
}

/** Reads "an onion", "a 28-ounce can" and "a pinch" as counts, but not "a little oil" or "a mix of herbs". */
function readArticleCount(line, index) {
  const { tokens } = line
  const article = readArticle(tokens, index)
  if (!article || hasLemma(tokens, VAGUE_QUANTIFIERS)) return null
  const amount = createCountAmount(line, article)
  if (amount.unit) return amount.unit.countType === 'approximate' ? markImplicit(amount) : amount
  const { nounIndexes } = amount.item
  return nounIndexes.length > 0 && getTerm(tokens, nounIndexes[0] + 1) !== 'of' ? amount : null
}

/** Reads the fruit in "Juice of a lemon". */
function readFruitCount(line) {
  const partIndex = line.tokens.findIndex(
    ({ lemma }, index) => FRUIT_PARTS.has(lemma) && SOURCE_PREPOSITIONS.has(getTerm(line.tokens, index + 1)),
  )
  return partIndex === -1 ? null : readArticleCount(line, partIndex + 2)
}

/** Reads the singular unit in "Small bunch dill" and "Can of beans", but not the one in "Glass noodles". */
function readBareUnitCount(line, startIndex) {
  const { text, tokens } = line
  const item = readCountedItem(line, startIndex)
  const { unit, unitIndex } = item
  const endIndex = unitIndex + 1
  if (!unit || item.foodIndex !== endIndex || isPlural(tokens[unitIndex])) return null
  const precedesFood = unit.countType === 'approximate' && readNounPhrase(tokens, endIndex).headIndex >= 0
  if (!precedesFood && getTerm(tokens, endIndex) !== 'of') return null
  const { start } = tokens[startIndex]
  const { start: unitStart, end, normalized: unitText } = tokens[unitIndex]
  const infix = ` ${text.slice(start, unitStart).toLowerCase()}`
  const measure = { value: ONE, maxValue: null, unit, unitText, infix, start, end, startIndex, endIndex }
  return markImplicit({ measure, unit, equivalents: null, item, endIndex })
}

/**
 * Returns the count of 1 that a line states without a number, or null.
 * @param {import('../amounts/findAmounts').Amount} [firstAmount] The first amount that has a number.
 * @returns {import('../amounts/findAmounts').Amount | null}
 */
export function findNumberlessCount(line, { startIndex, leadIndex }, firstAmount) {
  const { tokens } = line
  const leadingAmount = firstAmount?.measure.startIndex <= leadIndex ? firstAmount : null
  if (leadingAmount && !isLeadingSize(tokens, leadingAmount)) return null
  const articleCount = leadingAmount?.measure.startIndex === startIndex ? null : readArticleCount(line, startIndex)
  if (articleCount) return articleCount
  if (leadingAmount) return createSizeCount(line, leadingAmount.measure.startIndex)
  if (skipLength(tokens, leadIndex) > leadIndex) return createLengthCount(line, leadIndex)
  return readBareUnitCount(line, startIndex) ?? (firstAmount ? null : readFruitCount(line))
}
