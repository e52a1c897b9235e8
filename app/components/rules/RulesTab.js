import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Text from '../core/Text'
import RuleList from './RuleList'

function RulesTab() {
  const { ruleStore } = useStores()
  const navigation = useNavigation()
  const ruleList = (
    <RuleList addButtonVariant='primary'>
      <Button
        variant='secondary'
        icon='account-plus-outline'
        label='Add a person'
        onPress={() => navigation.navigate('EditPerson', {})}
      />
    </RuleList>
  )

  if (ruleStore.rules.length + ruleStore.people.length === 0) {
    return (
      <EmptyState
        icon='shield-alert-outline'
        title='No rules yet'
        message='Record an allergy or a diet once, and Saltbox flags it in every recipe.'
      >
        {ruleList}
      </EmptyState>
    )
  }
  return (
    <>
      <Text color='textMuted'>
        While a rule applies, it is flagged in every recipe and sent in full with every request to the assistant.
      </Text>
      {ruleList}
    </>
  )
}

export default observer(RulesTab)
