import { formatRule, summarizeViolation } from '../../domain/features/rules/ruleText'
import Notice from '../core/Notice'

/** The most serious of `violations` in one line, for a row in a list. */
export default function ViolationSummary({ violations }) {
  if (violations.length === 0) return null
  const violation = violations.find(({ severity }) => severity === 'contains') ?? violations[0]
  const isCertain = violation.severity === 'contains'
  // A step is too long to quote here.
  const source = violation.location?.field === 'ingredients' ? violation.lineText : violation.foodName
  const details = [`${summarizeViolation(violation)}: ${source}`, formatRule(violation.rule)]
  if (violations.length > 1) details.push(`${violations.length - 1} more`)
  return (
    <Notice icon={isCertain ? 'alert-outline' : 'tag-search-outline'} color={isCertain ? 'error' : 'textMuted'}>
      {details.join(' · ')}
    </Notice>
  )
}
