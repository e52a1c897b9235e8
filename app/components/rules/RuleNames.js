import { sortRules } from '../../domain/features/rules/ruleOrder'
import { formatRule } from '../../domain/features/rules/ruleText'
import { groupItems } from '../../lib/collections'
import Notice from '../core/Notice'
import { RULE_ICONS } from './ruleAppearance'

/** Names all of `rules`: a line of allergies, then a line of diets. */
export default function RuleNames({ rules }) {
  return groupItems(sortRules(rules), rule => rule.kind).map(group => {
    const { kind } = group[0]
    return (
      <Notice key={kind} icon={RULE_ICONS[kind]} color={kind === 'allergy' ? 'error' : 'textMuted'}>
        {group.map(formatRule).join(', ')}
      </Notice>
    )
  })
}
