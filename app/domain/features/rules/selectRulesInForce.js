/**
 * Selects the active rules that have not ended before `fromDate`. A rule still applies on its `endsOn` date.
 * @param {import('./findRuleViolations').Rule[]} rules
 * @param {string} fromDate A local date, as YYYY-MM-DD.
 */
export function selectRulesInForce(rules, fromDate) {
  return rules.filter(rule => rule.active && !(rule.endsOn && rule.endsOn < fromDate))
}
