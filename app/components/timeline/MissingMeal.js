import { useNavigation } from '@react-navigation/native'

import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'

/** Takes the place of a screen whose meal was cleared or has no steps. */
export default function MissingMeal() {
  const navigation = useNavigation()
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon='timeline-clock-outline'
          title='No steps to follow'
          message='This meal has no saved recipe with steps left to cook.'
        >
          <Button label='Back to the planner' onPress={() => navigation.popTo('Tabs', { screen: 'Planner' })} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  )
}
