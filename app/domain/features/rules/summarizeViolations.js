import { groupItems } from '../../../lib/collections'
import { sortViolations } from './ruleOrder'
import { formatRule, summarizeViolation } from './ruleText'

/**
 * Gives each allergy its own line, and all diets one line after them. A line names its most serious violation and
 * counts the others.
 * @returns {{ violation: import('./findRuleViolations').Violation, text: string }[]}
 */
export function summarizeViolations(violations) {
  const groups = groupItems(sortViolations(violations), ({ rule }) => (rule.kind === 'allergy' ? formatRule(rule) : ''))
  return groups.map(([violation, ...otherViolations]) => {
    // A step is too long to quote here.
    const source = violation.location?.field === 'ingredients' ? violation.lineText : violation.foodName
    const details = [`${summarizeViolation(violation)}: ${source}`, formatRule(violation.rule)]
    if (otherViolations.length > 0) details.push(`${otherViolations.length} more`)
    return { violation, text: details.join(' · ') }
  })
}
