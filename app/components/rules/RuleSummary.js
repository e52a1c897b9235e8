import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { formatRule } from '../../domain/features/rules/ruleText'
import { formatLocalDate } from '../../lib/localDate'
import ListRow from '../core/ListRow'
import { RULE_ICONS } from './ruleAppearance'

function describeScope({ endsOn, member }, personRole) {
  const lastDay = endsOn && formatLocalDate(endsOn)
  if (personRole === 'guest') return `Applies when you cook for ${member}${lastDay ? `, through ${lastDay}` : ''}`
  if (lastDay) return `Applies through ${lastDay}`
  // The role is unknown for a person in a backup that is not restored yet.
  return personRole ? 'Always applies' : undefined
}

/** A rule as a ListRow. `personRole` is for a rule whose person is not stored yet. */
function RuleSummary({ rule, personRole, ...rowProps }) {
  const { clockStore, ruleStore } = useStores()
  const storedRole = rule.personId ? ruleStore.getPerson(rule.personId)?.role : 'member'
  const hasEnded = Boolean(rule.endsOn) && rule.endsOn < clockStore.today
  const kindColor = rule.kind === 'allergy' ? 'error' : 'text'
  return (
    <ListRow
      icon={RULE_ICONS[rule.kind]}
      title={formatRule(rule)}
      description={hasEnded ? `Ended ${formatLocalDate(rule.endsOn)}` : describeScope(rule, personRole ?? storedRole)}
      color={hasEnded ? 'textMuted' : kindColor}
      {...rowProps}
    />
  )
}

export default observer(RuleSummary)
