import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { matchRules } from '../rules/findRuleViolations'
import { scanIngredient } from '../rules/scanLine'

function matchTexts(texts, rules) {
  if (rules.length === 0) return []
  return matchRules({ lines: texts.map(text => scanIngredient(parseIngredientLine(text))) }, rules)
}

/**
 * Checks the name of a ShoppingItem, which is what the cook will buy. A food that only its lines name may be a
 * component or just an alternative, as in "oil (canola or peanut)", so that is a label check.
 */
export function findItemViolations({ name, lines }, rules) {
  const nameViolations = matchTexts([name], rules)
  const otherRules = rules.filter(rule => !nameViolations.some(violation => violation.rule === rule))
  const lineTexts = lines.map(line => line.text)
  const lineViolations = matchTexts(lineTexts, otherRules)
  return [...nameViolations, ...lineViolations.map(violation => ({ ...violation, severity: 'check_label' }))]
}
