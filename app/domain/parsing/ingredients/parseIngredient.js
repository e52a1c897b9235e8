import { getHeadingTitle } from '../../text/headings'
import { tokenizeText } from '../../text/tokenizeText'
import { getTerm, isAttached, skipTerm, skipTerms } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { readCountedItem } from '../amounts/readCountedItem'
import { findTemperatures } from '../steps/findTemperatures'
import { readUnit } from '../units/units'
import { findIngredientAmounts } from './findIngredientAmounts'
import { LEAD_IN_TERMS, MEASURE_CONNECTORS, SOURCE_PREPOSITIONS, VAGUE_QUANTIFIERS } from './ingredientWords'
import { splitNameAndNote } from './splitNameAndNote'

const LIST_NUMBER_SUFFIXES = createWordSet('. )')
const EMPTY_AMOUNT_FIELDS = { quantity: null, quantityMax: null, unit: null }

function isBullet(tokens, index) {
  const isDecimalPoint = getTerm(tokens, index) === '.' && isAttached(tokens, index + 1)
  return tokens[index]?.type === 'symbol' && tokens[index].normalized !== '(' && !isDecimalPoint
}

/** Returns the index after a leading bullet, check box or list number. */
function skipListMarker(tokens) {
  const isListNumber =
    tokens[0]?.type === 'number' && LIST_NUMBER_SUFFIXES.has(getTerm(tokens, 1)) && isAttached(tokens, 1)
  let index = isListNumber ? 2 : 0
  while (isBullet(tokens, index)) index++
  return index
}

function toRational(fraction) {
  return fraction ? { num: Number(fraction.n), den: Number(fraction.d) } : null
}

/** Outside a drink, `unit` is the one written: "12 oz beer" is in ounces, although its amount converts as a volume. */
function getAmountFields({ isDrink }, { measure, unit }) {
  const writtenUnit = !isDrink && unit?.name === 'fluid ounce' ? readUnit(tokenizeText(measure.unitText), 0).unit : unit
  const { value, maxValue } = measure
  return { quantity: toRational(value), quantityMax: toRational(maxValue), unit: writtenUnit?.name ?? null }
}

/** Describes the food that `item` counts. In "6 cloves" the unit word is itself the food. */
function describeCountedFood(line, item, itemIndex) {
  const { tokens } = line
  const isUnitFoodName =
    item.unit !== null &&
    item.unitIndex < item.foodIndex &&
    (item.foodIndex >= tokens.length || getTerm(tokens, item.foodIndex) === ',')
  if (isUnitFoodName)
    return { unit: null, ...splitNameAndNote(line, { startIndex: Math.min(itemIndex, item.unitIndex) }) }
  return {
    unit: item.unit?.name ?? null,
    ...splitNameAndNote(line, { startIndex: item.foodIndex, unitIndex: item.unitIndex }),
  }
}

/** Describes a line with no quantity, which may still have a unit: "Pinch of salt". */
function describeUnquantifiedLine(line, leadIndex) {
  const itemIndex = skipTerm(line.tokens, skipTerms(line.tokens, leadIndex, VAGUE_QUANTIFIERS), 'of')
  return { ...EMPTY_AMOUNT_FIELDS, ...describeCountedFood(line, readCountedItem(line, itemIndex), itemIndex) }
}

/** Returns the index after `amount` and any measures chained to it: "1 cup minus 2 tbsp". */
function skipChainedMeasures(tokens, amount, amounts) {
  return amounts.reduce((endIndex, other) => {
    const isChained = !other.item && other.measure.startIndex === skipTerms(tokens, endIndex, MEASURE_CONNECTORS)
    return isChained ? other.endIndex : endIndex
  }, amount.endIndex)
}

function describeFood(line, amount, { amounts, leadIndex }) {
  const { startIndex } = amount.measure
  const isAfterFood = startIndex > leadIndex && !SOURCE_PREPOSITIONS.has(getTerm(line.tokens, startIndex - 1))
  const food = amount.item
    ? describeCountedFood(line, amount.item, amount.endIndex)
    : splitNameAndNote(line, { startIndex: skipChainedMeasures(line.tokens, amount, amounts) })
  // "Topping: 2 tbsp sugar" names its food after the amount, and "Sugar: 2 tbsp" before it.
  const isAfterLabel = getTerm(line.tokens, startIndex - 1) === ':' && line.tokens[amount.endIndex]?.type === 'word'
  return isAfterFood && !isAfterLabel ? splitNameAndNote(line, { startIndex: leadIndex, endIndex: startIndex }) : food
}

function describeLine(line, amounts, leadIndex) {
  const mainAmount = amounts.find(amount => !amount.isFixed)
  if (!mainAmount) return describeUnquantifiedLine(line, leadIndex)
  const food = describeFood(line, mainAmount, { amounts, leadIndex })
  if (!mainAmount.isImplicit) return { ...getAmountFields(line, mainAmount), ...food }
  // "400g tin tomatoes" and "Handful of dill (20 g)" state a weight and no count.
  const statedAmount = amounts.find(
    ({ isImplicit, isFixed, measure }) => !isImplicit && (!isFixed || measure.start === mainAmount.measure.start),
  )
  return { ...EMPTY_AMOUNT_FIELDS, ...food, ...(statedAmount && getAmountFields(line, statedAmount)) }
}

/**
 * Parses one ingredient line. It accepts any text: a line without a readable amount has a null quantity.
 * @param {string} text
 * @param {{ isDrink?: boolean }} [options] In a drink, an ounce of liquid is a fluid ounce.
 * @returns {import('../../recipe/types').Ingredient}
 */
export function parseIngredient(text, { isDrink = false } = {}) {
  const tokens = tokenizeText(text)
  const line = { text, tokens, isDrink }
  const headingTitle = getHeadingTitle(text)
  if (headingTitle !== null) {
    return {
      text,
      tokens,
      isHeading: true,
      ...EMPTY_AMOUNT_FIELDS,
      name: headingTitle,
      nameTokens: tokenizeText(headingTitle),
      note: null,
      noteStart: null,
      amounts: [],
      temperatures: [],
    }
  }
  const startIndex = skipListMarker(tokens)
  const leadIndex = skipTerms(tokens, startIndex, LEAD_IN_TERMS)
  const amounts = findIngredientAmounts(line, { startIndex, leadIndex })
  const temperatures = findTemperatures(tokens, null)
  const { quantity, quantityMax, unit, name, nameTokens, note, noteStart } = describeLine(line, amounts, leadIndex)
  return {
    text,
    tokens,
    isHeading: false,
    quantity,
    quantityMax,
    unit,
    name,
    nameTokens,
    note,
    noteStart,
    amounts,
    temperatures,
  }
}
