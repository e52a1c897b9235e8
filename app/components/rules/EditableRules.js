import { useNavigation } from '@react-navigation/native'

import { useSheet } from '../../context/SheetContext'
import { formatRule } from '../../domain/features/rules/ruleText'
import IconButton from '../core/IconButton'
import RuleRemovalSheet from './RuleRemovalSheet'
import RuleSummary from './RuleSummary'

/** The `rules` of one person, without the name, each with controls to change and remove it. */
export default function EditableRules({ rules }) {
  const navigation = useNavigation()
  const openSheet = useSheet()
  return rules.map(rule => (
    <RuleSummary
      key={rule.id}
      rule={rule}
      title={formatRule({ ...rule, member: null })}
      onPress={() => navigation.navigate('EditRule', { ruleId: rule.id })}
      action={
        <IconButton
          icon='trash-can-outline'
          label={`Remove ${formatRule(rule)}`}
          onPress={() => openSheet(RuleRemovalSheet, { rule })}
        />
      }
    />
  ))
}
