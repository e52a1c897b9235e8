import { buildAmountEdits, createIdentityEdit } from '../parsing/amounts/buildAmountEdits'
import { ONE } from '../parsing/quantities/readQuantity'
import { buildTemperatureEdits } from '../parsing/steps/buildTemperatureEdits'
import { getHeadingTitle } from '../text/headings'

/**
 * @import { DisplayOptions } from '../parsing/amounts/buildAmountEdits'
 * @import { DisplayLine, Ingredient, Step } from './types'
 */

function appendSegment(segments, type, text) {
  if (text === '') return
  const lastSegment = segments.at(-1)
  if (lastSegment?.type === type) lastSegment.text += text
  else segments.push({ type, text })
}

/** Applies `edits` to the text of `line`. Everything from the line's `noteStart` on becomes one note segment. */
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
    appendSegment(segments, edit.start < noteStart ? edit.type : 'note', edit.text)
    appliedEdits.push(edit)
    offset = edit.end
  }
  appendSourceUpTo(line.text.length)
  return { text: segments.map(segment => segment.text).join(''), isHeading: false, segments, edits: appliedEdits }
}

function createHeadingLine(title) {
  return { text: title, isHeading: true, segments: [{ type: 'text', text: title }], edits: [] }
}

function buildEditedLine(line, options) {
  const amountEdits = line.amounts.flatMap(amount => buildAmountEdits(line, amount, options))
  return applyEdits(line, [...amountEdits, ...buildTemperatureEdits(line, options.units)])
}

/**
 * @param {Ingredient} ingredient
 * @param {DisplayOptions} options
 * @returns {DisplayLine}
 */
export function buildIngredientLine(ingredient, options) {
  if (ingredient.isHeading) return createHeadingLine(ingredient.name)
  const ownSystem = ingredient.amounts.find(amount => amount.unit?.system)?.unit.system
  const isAsWritten = options.factor.equals(ONE) && ownSystem === options.units
  if (!isAsWritten) return buildEditedLine(ingredient, options)
  const edits = ingredient.amounts.map(amount => createIdentityEdit(ingredient, amount))
  return applyEdits(ingredient, edits)
}

/**
 * @param {Step} step
 * @param {DisplayOptions} options
 * @returns {DisplayLine}
 */
export function buildStepLine(step, options) {
  return step.isHeading ? createHeadingLine(getHeadingTitle(step.text)) : buildEditedLine(step, options)
}

/** Converts an `offset` in the text as written to the same position in the text of `displayLine`. */
export function getDisplayOffset(displayLine, offset) {
  const earlierEdits = displayLine.edits.filter(edit => edit.start < offset)
  return earlierEdits.reduce((sum, { start, end, text }) => sum + text.length - (Math.min(end, offset) - start), offset)
}
