import { useNavigation } from '@react-navigation/native'

import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'

/** Takes the place of a screen whose recipe is deleted. It stays blank for the few milliseconds of loading. */
export default function MissingRecipe({ isLoading }) {
  const navigation = useNavigation()
  return (
    <Screen>
      {!isLoading && (
        <ScrollBody>
          <EmptyState
            icon='book-remove-outline'
            title='This recipe is gone'
            message='It was deleted from your library.'
          >
            <Button label='Back to the library' onPress={() => navigation.popTo('Tabs', { screen: 'Library' })} />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  )
}
