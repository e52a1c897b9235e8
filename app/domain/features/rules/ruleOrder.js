const getKindRank = rule => (rule.kind === 'allergy' ? 0 : 1)
const getSeverityRank = violation => (violation.severity === 'contains' ? 0 : 1)

/** Returns a copy with allergies before diets. The sort is stable. */
export function sortRules(rules) {
  return [...rules].sort((first, second) => getKindRank(first) - getKindRank(second))
}

/** Returns a copy with allergies before diets, and within each kind `contains` before `check_label`. */
export function sortViolations(violations) {
  return [...violations].sort(
    (first, second) =>
      getKindRank(first.rule) - getKindRank(second.rule) || getSeverityRank(first) - getSeverityRank(second),
  )
}
