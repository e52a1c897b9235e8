import { findCookedTextViolations } from './findCookedTextViolations'

/** Whether the food that `foodName` names certainly breaks one of `rules`. */
export function isRuledOut(foodName, rules) {
  return findCookedTextViolations(foodName, rules).some(violation => violation.severity === 'contains')
}
