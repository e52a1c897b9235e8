import { WARNING_TITLES } from '../../domain/features/rules/warningText'
import AlertCard from '../core/AlertCard'
import ViolationList from './ViolationList'

/** Renders nothing without violations: the app never calls a recipe safe. */
export default function RuleWarnings({ violations, children }) {
  if (violations.length === 0) return null
  const certainViolations = violations.filter(violation => violation.severity === 'contains')
  const labelChecks = violations.filter(violation => violation.severity !== 'contains')
  return (
    <AlertCard title={certainViolations.length > 0 ? WARNING_TITLES.contains : WARNING_TITLES.check_label}>
      <ViolationList violations={[...certainViolations, ...labelChecks]} />
      {children}
    </AlertCard>
  )
}
