import { APPROXIMATION_TERMS } from '../parsing/amounts/amountWords'
import { findClosingBracket, getRangeText, getTerm, isInRange, skipTerms } from '../text/tokenQueries'
import { createWordSet } from '../text/wordLists'
import { PLUS_TERMS } from './analysis/lineWords'
import { parseIngredientLine } from './analysis/parseIngredientLine'

/** @import { Ingredient } from './types' */

const ITEM_SEPARATORS = createWordSet(', ; & + and plus')

/** Brings a second food into a line: "1/4 cup water mixed with 1 tbsp cornstarch". */
const MIXING_WORDS = createWordSet('beaten combined diluted dissolved mixed soaked stirred thinned whisked')

/** Returns the number of tokens in the separator at `index`, or 0. */
function getSeparatorLength(tokens, index) {
  if (MIXING_WORDS.has(getTerm(tokens, index)) && ['in', 'with'].includes(getTerm(tokens, index + 1))) return 2
  if (getTerm(tokens, index) === '(' && PLUS_TERMS.has(getTerm(tokens, index + 1))) return 2
  return ITEM_SEPARATORS.has(getTerm(tokens, index)) ? 1 : 0
}

/** Splits the tokens from `firstIndex` at each separator outside brackets, amounts and names ("half and half"). */
function listSegments({ tokens, phrases, amounts }, firstIndex) {
  const segments = [{ startIndex: firstIndex, endIndex: tokens.length }]
  for (let index = firstIndex; index < tokens.length; index++) {
    const separatorLength = getSeparatorLength(tokens, index)
    const isInside = range => isInRange(range, index)
    if (separatorLength > 0 && !phrases.some(isInside) && !amounts.some(({ measure }) => isInside(measure))) {
      segments.at(-1).endIndex = index
      segments.push({ startIndex: index + separatorLength, endIndex: tokens.length })
      index += separatorLength - 1
    } else {
      index = Math.max(index, findClosingBracket(tokens, index))
    }
  }
  return segments.filter(segment => segment.startIndex < segment.endIndex)
}

function findLeadingAmount({ tokens, amounts }, { startIndex }) {
  return amounts.find(({ measure }) => measure.startIndex === skipTerms(tokens, startIndex, APPROXIMATION_TERMS))
}

function findFood({ phrases }, segment) {
  return phrases.find(
    ({ role, startIndex }) => (role === 'main' || role === 'further') && isInRange(segment, startIndex),
  )?.food
}

/** Joins each segment that starts no item to the one before it: ", finely chopped". */
function listItems(ingredient, firstIndex, needsAmount) {
  const items = []
  for (const segment of listSegments(ingredient, firstIndex)) {
    const hasAmount = findLeadingAmount(ingredient, segment) !== undefined
    const isExtraAmount = hasAmount && PLUS_TERMS.has(getTerm(ingredient.tokens, segment.startIndex - 1))
    // The main food named again is a restatement: "3 oz avocado, about 1/2 avocado".
    const isFurtherFood =
      ![undefined, ingredient.food].includes(findFood(ingredient, segment)) && (hasAmount || !needsAmount)
    const startsItem = items.length === 0 || isExtraAmount || (isFurtherFood && findFood(ingredient, items[0]))
    if (startsItem) items.push(segment)
    else items.at(-1).endIndex = segment.endIndex
  }
  return items
}

/**
 * Returns one line for each food and each extra amount of `ingredient`: "2 carrots, 1 onion", "1 oz each gin and
 * Campari", "To serve: rice, limes", "1 cup flour, plus 2 tbsp for dusting".
 * @param {Ingredient} ingredient
 * @param {{ isDrink?: boolean }} [options]
 * @returns {Ingredient[]}
 */
export function splitIngredient(ingredient, options) {
  const { text, tokens, amounts, name } = ingredient
  const eachIndex = amounts.length === 1 && getTerm(tokens, amounts[0].endIndex) === 'each' ? amounts[0].endIndex : -1
  const labelEndIndex = amounts.length === 0 ? tokens.findIndex(token => token.normalized === ':') : eachIndex
  const items = listItems(ingredient, labelEndIndex + 1, amounts.length > 0 && eachIndex === -1)
  if (items.length < 2) return [ingredient]
  const sharedAmountText = eachIndex === -1 ? '' : text.slice(0, tokens[eachIndex].start)
  return items.map(item => {
    const measure = !findFood(ingredient, item) && findLeadingAmount(ingredient, item)?.measure
    const itemText = measure ? `${text.slice(measure.start, measure.end)} ${name}` : getRangeText(ingredient, item)
    return parseIngredientLine(sharedAmountText + itemText, options)
  })
}
