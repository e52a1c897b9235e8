import { useNavigation } from '@react-navigation/native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatRule } from '../../domain/features/rules/ruleText'
import { formatTaste, isTaste } from '../../domain/features/taste/tasteText'
import { useAction } from '../../hooks/core/useAction'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import ChoiceSheet from '../core/ChoiceSheet'
import Text from '../core/Text'
import { showToast } from '../core/toasts'
import RuleRemovalSheet from '../rules/RuleRemovalSheet'
import TasteSheet from '../taste/TasteSheet'

const RULE_OPTIONS = [
  { value: 'change', icon: 'pencil-outline', title: 'Change this rule' },
  { value: 'remove', icon: 'trash-can-outline', title: 'Remove this rule', color: 'error' },
]

/** The rules and tastes that shaped a recipe, as they were then. A chip opens the preference as it is now. */
export default function ShapedBy({ preferences }) {
  const { ruleStore, tasteStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()

  async function openRuleMenu(rule) {
    const choice = await openSheet(ChoiceSheet, { title: formatRule(rule), options: RULE_OPTIONS })
    if (choice === 'change') navigation.navigate('EditRule', { ruleId: rule.id })
    if (choice === 'remove') await openSheet(RuleRemovalSheet, { rule })
  }

  const openPreference = useAction(async preferenceId => {
    const rule = ruleStore.getRule(preferenceId)
    const taste = tasteStore.getTaste(preferenceId)
    if (rule) await openRuleMenu(rule)
    else if (taste) await openSheet(TasteSheet, { taste })
    else showToast('That’s no longer in your preferences, so it won’t shape new recipes.')
  })

  if (preferences.length === 0) return null
  return (
    <ChipRow>
      <Text variant='caption' color='textMuted'>
        Shaped by
      </Text>
      {preferences.map(preference => (
        <Chip
          key={preference.id}
          label={isTaste(preference) ? formatTaste(preference) : formatRule(preference)}
          accessibilityHint='Correct or remove this preference'
          onPress={() => openPreference.run(preference.id)}
        />
      ))}
    </ChipRow>
  )
}
