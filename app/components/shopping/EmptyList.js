import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import ScrollBody from '../core/ScrollBody'

function EmptyList() {
  const { shoppingStore } = useStores()
  const navigation = useNavigation()
  const mealIds = shoppingStore.list.unlistedMeals.map(meal => meal.id)
  const addMeals = useAction(() => shoppingStore.addMeals(mealIds))
  return (
    <ScrollBody>
      <EmptyState
        icon='basket-outline'
        title='Nothing to buy'
        message='Type an item above, or add a recipe or a planned week.'
      >
        {mealIds.length > 0 && (
          <Button
            label={`Shop for ${mealIds.length} planned ${mealIds.length === 1 ? 'meal' : 'meals'}`}
            onPress={addMeals.run}
          />
        )}
        <Button variant='secondary' label='Browse recipes' onPress={() => navigation.navigate('Library')} />
      </EmptyState>
    </ScrollBody>
  )
}

export default observer(EmptyList)
