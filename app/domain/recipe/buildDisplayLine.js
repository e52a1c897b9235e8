import { hasTrait } from '../foods/foodTable'
import { buildAmountEdits, isOwnView, removeScale } from '../parsing/amounts/buildAmountEdits'
import { createIdentityEdit } from '../parsing/amounts/measureEdits'
import { buildTemperatureEdits } from '../parsing/steps/buildTemperatureEdits'
import { getHeadingTitle } from '../text/headings'
import { describePartialEgg } from './describePartialEgg'
import { findDensity } from './findDensity'

/**
 * @import { DisplayOptions } from '../parsing/amounts/measureEdits'
 * @import { DisplayLine, Ingredient, Sentence, Step } from './types'
 */

/** Weight weighs volumes, and Imperial turns small weights into spoons. */
const CONVERTED_DIMENSIONS_BY_VIEW = { weight: 'volume', imperial: 'mass' }

function appendSegment(segments, type, text, isApproximate) {
  if (text === '') return
  const lastSegment = segments[segments.length - 1]
  if (isApproximate) segments.push({ type, text, isApproximate })
  else if (lastSegment?.type === type && !lastSegment.isApproximate) lastSegment.text += text
  else segments.push({ type, text })
}

/** Applies `edits` to the text of `line`. Everything from the line's `noteStart` on is a note. */
function applyEdits(line, edits) {
  const noteStart = line.noteStart ?? line.text.length
  const segments = []
  const appliedEdits = []
  let offset = 0
  const appendSourceUpTo = end => {
    appendSegment(segments, 'text', line.text.slice(offset, Math.min(end, noteStart)))
    appendSegment(segments, 'note', line.text.slice(Math.max(offset, noteStart), end))
  }
  for (const edit of edits.sort((first, second) => first.start - second.start)) {
    // Two readings can claim the same characters, as in "1/25 C"; the first one wins.
    if (edit.start < offset) continue
    appendSourceUpTo(edit.start)
    appendSegment(segments, edit.start < noteStart ? edit.type : 'note', edit.text, edit.isApproximate)
    appliedEdits.push(edit)
    offset = edit.end
  }
  appendSourceUpTo(line.text.length)
  return { text: segments.map(segment => segment.text).join(''), isHeading: false, segments, edits: appliedEdits }
}

function createHeadingLine(title) {
  return { text: title, isHeading: true, segments: [{ type: 'text', text: title }], edits: [] }
}

/** Adds the density of the food to `options`, where the view has a use for it. A drink's liquids are never weighed. */
function addDensity(options, line, amount, sentences) {
  const isConverted = !amount.item && amount.unit.dimension === CONVERTED_DIMENSIONS_BY_VIEW[options.units]
  if (!isConverted || amount.isFixed || (options.isDrink && !hasTrait(line.food, 'solid'))) return options
  return { ...options, gramsPerCup: findDensity(line, amount, sentences) }
}

function buildEdits(line, amounts, options, sentences) {
  const edits = buildTemperatureEdits(line, options.units)
  for (const amount of amounts) {
    edits.push(...buildAmountEdits(line, amount, addDensity(options, line, amount, sentences)))
  }
  return edits
}

function isShownAsWritten({ amounts }, { isScaled, units }) {
  const unit = !isScaled && amounts.find(amount => amount.unit?.system)?.unit
  return Boolean(unit) && isOwnView(unit, units)
}

/**
 * @param {Ingredient} ingredient
 * @param {DisplayOptions} displayOptions
 * @returns {DisplayLine}
 */
export function buildIngredientLine(ingredient, displayOptions) {
  if (ingredient.isHeading) return createHeadingLine(ingredient.name)
  const isRate = Boolean(ingredient.amounts[0]?.rateBasis)
  const options = isRate ? removeScale(displayOptions) : displayOptions
  const edits = isShownAsWritten(ingredient, options)
    ? ingredient.amounts.map(amount => createIdentityEdit(ingredient, amount))
    : buildEdits(ingredient, ingredient.amounts, options)
  const line = applyEdits(ingredient, edits)
  line.hint = describePartialEgg(ingredient, options)
  line.scalableLocation = ingredient.quantity && !isRate ? ingredient.location : null
  return line
}

/**
 * @param {Step} step
 * @param {DisplayOptions} options
 * @param {Sentence[]} [sentences] Those of `step`.
 * @returns {DisplayLine}
 */
export function buildStepLine(step, options, sentences = []) {
  if (step.isHeading) return createHeadingLine(getHeadingTitle(step.text))
  return applyEdits(step, buildEdits(step, step.amounts.concat(step.yieldAmounts), options, sentences))
}

/** Converts an `offset` in the text as written to the same position in the text of `displayLine`. */
export function getDisplayOffset(displayLine, offset) {
  const earlierEdits = displayLine.edits.filter(edit => edit.start < offset)
  return earlierEdits.reduce((sum, { start, end, text }) => sum + text.length - (Math.min(end, offset) - start), offset)
}
