import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ShopWeekSheet from './ShopWeekSheet'

function ShopWeekButton() {
  const { clockStore, plannerStore, shoppingStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const meals = plannerStore.days
    .flatMap(day => day.meals)
    .filter(meal => meal.date >= clockStore.today && meal.dishes.some(dish => dish.sourceDishId === null))

  const shopWeek = useAction(async () => {
    const selectedIds = await openSheet(ShopWeekSheet, { meals })
    if (!selectedIds) return
    const skippedIds = meals.map(meal => meal.id).filter(id => !selectedIds.includes(id))
    await shoppingStore.addMeals(selectedIds, { skippedIds })
    navigation.navigate('Shopping')
  })

  return (
    <Button
      variant='secondary'
      icon='basket-plus-outline'
      label='Shop week'
      isDisabled={meals.length === 0}
      onPress={shopWeek.run}
    />
  )
}

export default observer(ShopWeekButton)
