import { findFoods } from '../../../foods/findFoods'
import { splitAtOffsets } from '../../../text/sentences'
import { tokenizeText } from '../../../text/tokenizeText'
import { isAmountAt } from './amounts'
import { hasInstruction, isCookingVerb } from './instructions'
import { AMOUNT_CONNECTORS, OBJECT_WORDS } from './methodWords'

const TRAILING_SEPARATOR = /[,;]?(?: and| [&|/])?\.?$/i
const DEPTH_CHANGES = new Map([
  ['(', 1],
  [')', -1],
])

/** In "1 cup flour 2 eggs" the 2 starts an item; in "1 1/2 cups", "2 to 3" and "1 can 14 oz" no later number does. */
function startsAmount(tokens, index, itemHasName) {
  const previous = tokens[index - 1]
  const isSpacedSlash = previous.text === '/' && previous.end < tokens[index].start
  if (isSpacedSlash || previous.normalized === 'and') {
    return itemHasName && (isAmountAt(tokens, index) || ['about', 'some'].includes(tokens[index].normalized))
  }
  const isContinuation = previous.type === 'number' || AMOUNT_CONNECTORS.has(previous.normalized)
  return tokens[index].type === 'number' && itemHasName && !isContinuation && tokens[index + 1]?.text !== '%'
}

/** After a comma, a food starts an item ("2 eggs, sea salt") and anything else is a note ("2 eggs, beaten"). */
function startsListItem(tokens, foodMatches, index) {
  if (![',', ';'].includes(tokens[index - 1].text) || AMOUNT_CONNECTORS.has(tokens[index].normalized)) return false
  const food = foodMatches.find(match => match.startIndex >= index)
  const hasFood =
    food && tokens.slice(index, food.startIndex).every(token => token.type === 'word' || token.text === '-')
  return tokens[index].type === 'number' || hasFood
}

/** Splits ingredients written on one line. A method that follows them without a full stop becomes the last item. */
export function splitIngredientList(text) {
  const tokens = tokenizeText(text)
  const foodMatches = findFoods(tokens)
  if (hasInstruction(tokens, foodMatches)) return [text]

  const foodEndIndexes = new Set(foodMatches.map(match => match.endIndex))
  const offsets = []
  let depth = 0
  let itemHasName = false
  for (let index = 1; index < tokens.length; index++) {
    depth += DEPTH_CHANGES.get(tokens[index - 1].text) ?? 0
    itemHasName ||= foodEndIndexes.has(index)
    if (depth > 0) continue
    const startsMethod =
      foodEndIndexes.has(index) &&
      OBJECT_WORDS.has(tokens[index + 1]?.normalized) &&
      tokens[index + 1].normalized !== 'in' &&
      isCookingVerb(tokens, foodMatches, index)
    if (startsMethod || startsAmount(tokens, index, itemHasName) || startsListItem(tokens, foodMatches, index)) {
      offsets.push(tokens[index].start)
      itemHasName = false
    }
    if (startsMethod) break
  }
  return splitAtOffsets(text, offsets).map(item => item.replace(TRAILING_SEPARATOR, ''))
}
