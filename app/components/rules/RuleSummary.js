import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { formatRule } from '../../domain/features/rules/ruleText'
import { formatLocalDate } from '../../lib/localDate'
import ListRow from '../core/ListRow'

function describeEndDate(endsOn, today) {
  if (!endsOn) return 'Always applies'
  return `${endsOn < today ? 'Ended' : 'Applies through'} ${formatLocalDate(endsOn)}`
}

/** A rule as a ListRow. */
function RuleSummary({ rule, ...rowProps }) {
  const { clockStore } = useStores()
  return (
    <ListRow
      icon={rule.kind === 'allergy' ? 'alert-octagon-outline' : 'leaf'}
      title={formatRule(rule)}
      description={describeEndDate(rule.endsOn, clockStore.today)}
      {...rowProps}
    />
  )
}

export default observer(RuleSummary)
