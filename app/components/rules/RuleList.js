import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatRule } from '../../domain/features/rules/ruleText'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import LabelReminder from './LabelReminder'
import RuleRemovalSheet from './RuleRemovalSheet'
import RuleSummary from './RuleSummary'

/** The household's rules, with controls to add, change and remove them. */
function RuleList({ addButtonVariant = 'secondary' }) {
  const { ruleStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()

  return (
    <>
      {ruleStore.rules.map(rule => (
        <RuleSummary
          key={rule.id}
          rule={rule}
          color={ruleStore.rulesInForce.includes(rule) ? undefined : 'textMuted'}
          onPress={() => navigation.navigate('EditRule', { ruleId: rule.id })}
          action={
            <IconButton
              icon='trash-can-outline'
              label={`Remove ${formatRule(rule)}`}
              onPress={() => openSheet(RuleRemovalSheet, { rule })}
            />
          }
        />
      ))}
      <Button
        variant={addButtonVariant}
        icon='plus'
        label='Add an allergy or diet'
        onPress={() => navigation.navigate('EditRule', {})}
      />
      <LabelReminder />
    </>
  )
}

export default observer(RuleList)
