import { findTextViolations } from '../rules/findTextViolations'

/**
 * Checks the texts of a change or an idea. It can be used unless one of them certainly breaks one of `rules`.
 * @returns {{ violations: import('../rules/findRuleViolations').Violation[], isUsable: boolean }}
 */
export function checkProposal(texts, rules) {
  const violations = texts.flatMap(text => findTextViolations(text, rules))
  return { violations, isUsable: violations.every(violation => violation.severity !== 'contains') }
}
