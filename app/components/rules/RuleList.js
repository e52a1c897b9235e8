import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import Button from '../core/Button'
import PersonSection from '../people/PersonSection'
import LabelReminder from './LabelReminder'

/** Every rule by person: those for everyone, then the members', then the guests'. */
function RuleList({ addButtonVariant = 'secondary', children }) {
  const { ruleStore } = useStores()
  const navigation = useNavigation()
  const sharedRules = ruleStore.listPersonRules(null)

  return (
    <>
      {sharedRules.length > 0 && <PersonSection rules={sharedRules} />}
      {[...ruleStore.members, ...ruleStore.guests].map(person => (
        <PersonSection key={person.id} person={person} rules={ruleStore.listPersonRules(person.id)} />
      ))}
      <Button
        variant={addButtonVariant}
        icon='plus'
        label='Add an allergy or diet'
        onPress={() => navigation.navigate('EditRule', {})}
      />
      {children}
      <LabelReminder />
    </>
  )
}

export default observer(RuleList)
