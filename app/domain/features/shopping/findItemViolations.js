import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { matchRules } from '../rules/findRuleViolations'
import { scanIngredient } from '../rules/scanLine'

function matchIngredients(ingredients, rules) {
  return matchRules({ lines: ingredients.map(ingredient => scanIngredient(ingredient)) }, rules)
}

/**
 * Checks the name of a ShoppingItem, which is what the cook will buy. A food that only its lines name may be a
 * component or just an alternative, as in "oil (canola or peanut)", so that is a label check.
 */
export function findItemViolations({ name, lines }, rules) {
  if (rules.length === 0) return []
  const nameViolations = matchIngredients([parseIngredientLine(name)], rules)
  const otherRules = rules.filter(rule => !nameViolations.some(violation => violation.rule === rule))
  const ingredients = lines.map(line => line.ingredient)
  const lineViolations = matchIngredients(ingredients, otherRules)
  return [...nameViolations, ...lineViolations.map(violation => ({ ...violation, severity: 'check_label' }))]
}
