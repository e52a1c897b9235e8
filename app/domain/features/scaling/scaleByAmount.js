import { readNumber } from '../../parsing/quantities/readNumber'
import { getBaseValue } from '../../parsing/units/units'
import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { applyRegionalUnits } from '../../recipe/applyRegionalUnits'
import { buildIngredientLine } from '../../recipe/buildDisplayLine'
import { createDisplayOptions } from '../../recipe/buildDisplayRecipe'
import { listMeasures } from '../../recipe/listMeasures'
import { weighMeasure } from '../../recipe/weighMeasure'
import { tokenizeText } from '../../text/tokenizeText'
import { createScale } from './createScale'

/** @import { Scale } from './createScale' */

/** Returns the positive number that is all of `text` ("1 1/2", "0,5"), as a Fraction, or null. */
export function parseTypedNumber(text) {
  const tokens = tokenizeText(text)
  const number = readNumber(tokens, 0)
  return number?.endIndex === tokens.length && number.value.gt(0) ? number.value : null
}

/** @returns {Scale} */
export function scaleByServings(input) {
  const servings = parseTypedNumber(input)
  return servings ? createScale(servings.valueOf()) : { error: 'Enter a number of servings, such as 6.' }
}

/** Parses `text` as a further ingredient line of `recipe`. */
function parseLine(recipe, text) {
  const line = parseIngredientLine(text, { isDrink: recipe.kind === 'drink' })
  applyRegionalUnits({ ...recipe, parts: [{ ingredients: [line], steps: [] }] })
  return line
}

/** Adds the total of "2 (14 oz) cans" to the measures of a line. */
function listComparableMeasures(line) {
  return listMeasures(line).flatMap(measure => [
    measure,
    ...(measure.sizes ?? []).map(size => ({ value: size.value.mul(measure.value), unit: size.unit })),
  ])
}

function getSize({ value, unit }) {
  return getBaseValue(value, unit)
}

/** Returns `targetMeasure` as a multiple of the amount of `line`, or null if they cannot be compared. */
function getRatio(line, targetMeasure) {
  const measures = listComparableMeasures(line)
  const sameUnit = measures.find(({ unit }) => unit?.name === targetMeasure.unit?.name)
  if (sameUnit) return targetMeasure.value.div(sameUnit.value).valueOf()
  const sameDimension = measures.filter(({ unit }) => unit?.system && unit.dimension === targetMeasure.unit?.dimension)
  const sourceMeasure = sameDimension.find(({ unit }) => unit.system === targetMeasure.unit.system) ?? sameDimension[0]
  if (sourceMeasure) return getSize(targetMeasure) / getSize(sourceMeasure)
  const targetGrams = weighMeasure(line, targetMeasure)
  const sourceGrams = measures.map(measure => weighMeasure(line, measure)).find(Boolean)
  return targetGrams && sourceGrams ? targetGrams / sourceGrams : null
}

function sharesKeyword(typedLine, line) {
  return [...typedLine.keywords].some(keyword => line.tokens.some(token => token.lemma === keyword))
}

function formatWithoutNote(recipe, line, options) {
  const { segments } = buildIngredientLine(line, createDisplayOptions(recipe, options))
  return segments.map(({ type, text }) => (type === 'note' ? '' : text)).join('')
}

/**
 * Scales `recipe` so that `line` has the amount that the cook typed. A bare number is in the unit that is on screen.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @param {import('../../recipe/types').Ingredient} line An ingredient, or the result of parseYield.
 * @param {string} input Such as "340 g" or "3".
 * @param {import('../../recipe/buildDisplayRecipe').FormatOptions} viewOptions
 * @returns {Scale}
 */
export function scaleByAmount(recipe, line, input, viewOptions) {
  const shownLine = parseLine(recipe, formatWithoutNote(recipe, line, viewOptions))
  const shownUnitText = shownLine.amounts.find(amount => !amount.isFixed)?.measure.unitText ?? shownLine.unit
  const amountText = parseTypedNumber(input) && shownUnitText ? `${input.trim()} ${shownUnitText}` : input.trim()
  const typedLine = parseLine(recipe, amountText)
  // The food decides whether an ounce is a weight and a stick is butter.
  const targetLine = typedLine.name && typedLine.unit ? typedLine : parseLine(recipe, `${amountText} ${line.name}`)
  const targetMeasure = listComparableMeasures(targetLine).find(measure => !measure.sizes)
  if (!typedLine.quantity || !targetMeasure || /^[-−]/.test(amountText))
    return { error: 'Enter an amount, such as 340 g or 3.' }

  const isUnknownUnit = !targetMeasure.unit && typedLine.name !== '' && !sharesKeyword(typedLine, line)
  const ratio = isUnknownUnit ? null : getRatio(line, targetMeasure)
  if (!ratio) return { error: `Saltbox can’t compare that with “${shownLine.text}”. Use the same unit.` }
  const scale = createScale(ratio * recipe.servings, targetLine.text.trim())
  if (scale.error || targetMeasure.unit?.system) return scale
  return { ...scale, scaleTarget: formatWithoutNote(recipe, line, { ...viewOptions, servings: scale.servings }) }
}
