import { formatServings } from '../../recipe/servings'
import { capitalizeText } from '../../text/strings'
import { formatShortDate } from '../planner/weeks'
import { summarizeViolation } from '../rules/ruleText'
import { findItemViolations } from './findItemViolations'

export const STAPLES_TITLE = 'Check you have'

/** @param {import('./types').ShoppingSource} source */
export function describeSource({ slot, recipes }) {
  const servingsText = formatServings(recipes[0].servings)
  return {
    title: recipes.map(({ variant }) => variant.recipeText.title).join(', '),
    description: slot
      ? `${capitalizeText(slot.kind)} on ${formatShortDate(slot.date)} · ${servingsText}`
      : servingsText,
  }
}

function formatItem(item, rules) {
  const { name, amountText } = item
  const text = amountText ? `- ${name}: ${amountText}` : `- ${name}`
  const warnings = [...new Set(findItemViolations(item, rules).map(summarizeViolation))]
  return warnings.length > 0 ? `${text} (${warnings.join('. ')})` : text
}

/**
 * Formats what is still needed as plain text, which splitTypedText reads back. Its warnings name no person.
 * @param {{ name: string, items: import('./types').ShoppingItem[] }[]} sections
 * @param {(item: object) => object[]} getItemRules
 */
export function formatShoppingList(sections, getItemRules) {
  return sections
    .map(({ name, items }) => ({ name, items: items.filter(item => item.status === 'needed') }))
    .filter(({ items }) => items.length > 0)
    .map(({ name, items }) => [name, ...items.map(item => formatItem(item, getItemRules(item)))].join('\n'))
    .join('\n\n')
}
