import { useNavigation } from '@react-navigation/native'

import { ROLE_LABELS } from '../../domain/features/rules/people'
import Chip from '../core/Chip'
import Section from '../core/Section'
import Text from '../core/Text'
import EditableRules from '../rules/EditableRules'

/** A person with their `rules`. Without `person`, the rules are those for everyone. */
export default function PersonSection({ person, rules }) {
  const navigation = useNavigation()
  const editButton = person && (
    <Chip
      label={ROLE_LABELS[person.role]}
      aria-label={`Edit ${person.name}, ${ROLE_LABELS[person.role]}`}
      trailingIcon='pencil-outline'
      onPress={() => navigation.navigate('EditPerson', { personId: person.id })}
    />
  )
  return (
    <Section title={person?.name ?? 'Everyone'} action={editButton}>
      {rules.length > 0 ? <EditableRules rules={rules} /> : <Text color='textMuted'>No allergies or diets</Text>}
    </Section>
  )
}
