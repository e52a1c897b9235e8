import { WARNING_TITLES } from '../../domain/features/rules/warningText'
import AlertCard from '../core/AlertCard'
import Card from '../core/Card'
import Text from '../core/Text'
import ViolationList from './ViolationList'

function DietCard({ title, children }) {
  return (
    <Card role='alert' aria-live='polite'>
      <Text isBold>{title}</Text>
      {children}
    </Card>
  )
}

/** Red only when an allergy is involved. Renders nothing without violations: the app never calls a recipe safe. */
export default function RuleWarnings({ violations, children }) {
  if (violations.length === 0) return null
  const isCertain = violations.some(violation => violation.severity === 'contains')
  const WarningCard = violations.some(violation => violation.rule.kind === 'allergy') ? AlertCard : DietCard
  return (
    <WarningCard title={isCertain ? WARNING_TITLES.contains : WARNING_TITLES.check_label}>
      <ViolationList violations={violations} />
      {children}
    </WarningCard>
  )
}
