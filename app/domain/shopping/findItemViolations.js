import { matchRules } from '../rules/findRuleViolations'
import { analyzeLine, createScannedLine } from '../rules/scanLine'

/** Checks the `name` of a ShoppingItem, since that is what the cook will buy, whatever its lines say. */
export function findItemViolations(name, rules) {
  if (rules.length === 0) return []
  return matchRules({ lines: [createScannedLine(analyzeLine(name, 'ingredient'), null)] }, rules)
}
