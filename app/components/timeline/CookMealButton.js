import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useReminderGates } from '../../hooks/gates/useReminderGates'
import Button from '../core/Button'

/** Opens Cook mode for `meal`, and turns its reminders on unless it is in progress already. */
function CookMealButton({ meal, style }) {
  const { scheduleStore } = useStores()
  const navigation = useNavigation()
  const { offerNotifications } = useReminderGates()
  const isInProgress = Boolean(scheduleStore.getSchedule(meal.id)?.progress)

  const cookMeal = useAction(async () => {
    navigation.navigate('CookMeal', { mealId: meal.id })
    if (isInProgress) return
    await scheduleStore.updateSchedule({ id: meal.id, meal }, { hasNotifications: true })
    await offerNotifications()
  })

  return (
    <Button
      icon='play'
      label={isInProgress ? 'Resume cooking' : 'Cook this meal'}
      onPress={cookMeal.run}
      style={style}
    />
  )
}

export default observer(CookMealButton)
