import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { parseProductLine } from './productLines'

export const MAX_TYPED_ITEM_LENGTH = 500
export const MAX_TYPED_ITEM_COUNT = 500

// A comma without a space is a decimal comma: "1,5 kg".
const FOOD_SEPARATOR = /,\s+/
const LINE_BREAK = /[\n\r\u2028\u2029]/
const LIST_MARKER = /^(?:(?:[-–*]\s|[•◦☐▢☑✅✓✔]\uFE0F?|\[[ xX]?\]|\d+[.)]\s)\s*)+/
// The two forms that formatShoppingList gives an item.
const SHARED_WARNING = / \((?:Contains|Check the label for) [^()]*\)$/
const NAME_AND_AMOUNT = /^(.+?): (\d.*)$/

/** Gives one item for each food of "milk, 2 lemons", and a single item for any other text. */
function splitFoodList(text) {
  const segments = text.split(FOOD_SEPARATOR)
  const isFoodList = !text.includes('(') && segments.every(segment => parseIngredientLine(segment).food !== null)
  return isFoodList ? segments : [text]
}

/** A heading ends with a colon, or starts a block of marked lines without being marked. */
function isHeading(line, index, lines) {
  return (
    line.endsWith(':') || (!LIST_MARKER.test(line) && !lines[index - 1] && LIST_MARKER.test(lines[index + 1] ?? ''))
  )
}

/** Splits typed text or a pasted list into the texts of its items. */
export function splitTypedText(text) {
  const lines = text
    .trim()
    .replaceAll('\r\n', '\n')
    .split(LINE_BREAK)
    .map(line => line.trim())
  const texts = lines
    .filter((line, index) => !isHeading(line, index, lines) || lines.length === 1)
    .map(line => line.replace(LIST_MARKER, '').replace(SHARED_WARNING, ''))
    .filter(line => line !== '')
  return lines.length === 1 && text.length <= MAX_TYPED_ITEM_LENGTH ? texts.flatMap(splitFoodList) : texts
}

/** Keeps the cook's words. They are parsed only for the aisle and the warnings. */
export function describeTypedText(text) {
  const [, name = text, amountText = ''] = NAME_AND_AMOUNT.exec(text) ?? []
  const line = parseProductLine(`${amountText} ${name}`.trim())
  return { name, amountText, product: line.product, lines: [line] }
}
