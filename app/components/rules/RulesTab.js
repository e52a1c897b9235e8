import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import EmptyState from '../core/EmptyState'
import Text from '../core/Text'
import RuleList from './RuleList'

function RulesTab() {
  const { ruleStore } = useStores()

  if (ruleStore.rules.length === 0) {
    return (
      <EmptyState
        icon='shield-alert-outline'
        title='No rules yet'
        message='Record an allergy or a diet once, and Saltbox flags it in every recipe.'
      >
        <RuleList addButtonVariant='primary' />
      </EmptyState>
    )
  }
  return (
    <>
      <Text color='textMuted'>Flagged in every recipe, and sent in full with every request to the assistant.</Text>
      <RuleList />
    </>
  )
}

export default observer(RulesTab)
