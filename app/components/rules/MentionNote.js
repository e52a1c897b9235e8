import { sortViolations } from '../../domain/features/rules/ruleOrder'
import { getSourceLabel } from '../../domain/features/rules/ruleText'
import Notice from '../core/Notice'
import ViolationSummary from './ViolationSummary'

/** The `check_label` violations of prose: "Mentions sesame", and a label check for a recommended product. */
export default function MentionNote({ violations }) {
  const labelChecks = violations.filter(violation => violation.severity === 'check_label' && !violation.isMention)
  const labels = new Set(sortViolations(violations.filter(violation => violation.isMention)).map(getSourceLabel))
  return (
    <>
      <ViolationSummary violations={labelChecks} />
      {labels.size > 0 && <Notice>Mentions {[...labels].join(', ')}</Notice>}
    </>
  )
}
