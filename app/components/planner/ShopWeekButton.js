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
  const entries = plannerStore.days.flatMap(day => day.entry ?? [])

  const addWeek = useAction(async () => {
    const selectedEntries = await openSheet(ShopWeekSheet, { entries, today: clockStore.today })
    if (!selectedEntries) return
    await shoppingStore.addPlanEntries(selectedEntries)
    navigation.navigate('Shopping')
  })

  return (
    <Button
      variant='secondary'
      icon='basket-plus-outline'
      label='Shop week'
      isDisabled={entries.length === 0}
      onPress={addWeek.run}
    />
  )
}

export default observer(ShopWeekButton)
