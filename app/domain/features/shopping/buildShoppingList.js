import { groupItems } from '../../../lib/collections'
import { AISLES } from '../../foods/data/aisles'
import { formatServings } from '../../recipe/servings'
import { inflectWord } from '../../text/inflection'
import { formatShortDate } from '../planner/weeks'
import { summarizeViolation } from '../rules/ruleText'
import { getAisle } from './aisles'
import { findItemViolations } from './findItemViolations'
import { getSourceId, isUnplanned } from './shoppingLines'
import { sumMeasures } from './sumMeasures'

/**
 * One thing to buy.
 * @typedef {object} ShoppingItem
 * @property {string} id The id of its first line.
 * @property {string} name
 * @property {string} amountText Empty if no line states an amount.
 * @property {string} aisle
 * @property {boolean} isChecked
 * @property {string[]} recipeTitles
 * @property {object[]} lines The parsed lines that it merges.
 */

const LAST_WORD = /\p{L}+$/u

/** Makes the name of a counted line agree with `count`. */
function inflectName({ product, ingredient }, count) {
  const { num, den } = ingredient.quantityMax ?? ingredient.quantity ?? { num: 1, den: 1 }
  const wasPlural = num > den
  const isPlural = count > 1
  return wasPlural === isPlural ? product.name : product.name.replace(LAST_WORD, word => inflectWord(word, count))
}

/** Prefers the longest name, which is the most specific: "Extra-virgin olive oil" over "Olive oil". */
function selectName(lines, count) {
  const candidates = count === null ? lines : lines.filter(line => line.measures.some(({ unit }) => unit === null))
  const line = candidates.reduce((best, next) => (next.product.name.length > best.product.name.length ? next : best))
  return count === null ? line.product.name : inflectName(line, count)
}

function createItem(lines, units) {
  const isDrink = lines.every(line => line.recipeKind === 'drink')
  const measureLists = lines.map(line => line.measures)
  const { amountText, count } = sumMeasures(measureLists, { units, isDrink })
  return {
    id: lines[0].id,
    name: selectName(lines, count),
    amountText,
    aisle: getAisle(lines[0].product),
    isChecked: lines.every(line => line.isChecked),
    recipeTitles: [...new Set(lines.map(line => line.recipeTitle).filter(Boolean))],
    lines,
  }
}

/** Puts herbs next to herbs, red onions next to yellow onions, and lemon juice next to lemons. */
function getSortKey({ food, key }) {
  const baseFoodId = (food?.family === 'fruit' && food.containsIds[0]) || food?.id
  return [food?.family, baseFoodId?.split(' ').at(-1), key].join(' ')
}

/**
 * Merges the lines that need the same product.
 * @param {object[]} lines Parsed lines; see createLineParser.
 * @returns {ShoppingItem[]}
 */
export function mergeLines(lines, units) {
  return groupItems(lines, line => line.product.key)
    .map(group => ({ group, sortKey: getSortKey(group[0].product) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ group }) => createItem(group, units))
}

/** @returns {{ title: string, items: ShoppingItem[] }[]} Only the aisles that have an item. */
export function groupByAisle(items) {
  return AISLES.map(title => ({ title, items: items.filter(item => item.aisle === title) })).filter(
    aisle => aisle.items.length > 0,
  )
}

/** Lists the recipes and planned dinners that `lines` came from. */
export function listSources(lines) {
  const recipeLines = lines.filter(line => line.recipeId !== null)
  return groupItems(recipeLines, getSourceId).map(sourceLines => {
    const [{ recipeId, recipeTitle, servings, planEntryId, planDate }] = sourceLines
    return {
      id: getSourceId(sourceLines[0]),
      recipeId,
      recipeTitle,
      servings,
      planEntryId,
      planDate,
      lines: sourceLines,
    }
  })
}

/** "4 servings for Fri, Mar 12". */
export function describeSource(source) {
  const servingsText = formatServings(source.servings)
  if (isUnplanned(source)) return `${servingsText}, no longer planned`
  return source.planDate ? `${servingsText} for ${formatShortDate(source.planDate)}` : servingsText
}

function formatItem(item, rules) {
  const { name, amountText } = item
  const text = amountText ? `- ${name}: ${amountText}` : `- ${name}`
  const warnings = [...new Set(findItemViolations(item, rules).map(summarizeViolation))]
  return warnings.length > 0 ? `${text} (${warnings.join('. ')})` : text
}

/** Formats the result of groupByAisle as plain text for sharing. Its warnings name no household member. */
export function formatShoppingList(aisles, rules) {
  return aisles
    .map(({ title, items }) => [title, ...items.map(item => formatItem(item, rules))].join('\n'))
    .join('\n\n')
}
