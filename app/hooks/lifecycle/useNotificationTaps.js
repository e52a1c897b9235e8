import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { useOpenDish } from '../cooking/useOpenDish'

/** Opens the dish of a tapped timer notification, and the schedule of a tapped reminder. */
export function useNotificationTaps() {
  const { notifications } = useServices()
  const { scheduleStore } = useStores()
  const navigation = useNavigation()
  const openDish = useOpenDish()

  const handleTap = useEffectEvent(({ kind, recipeId, scheduleId }) => {
    // A reminder from version 1.0 has no scheduleId.
    const schedule = scheduleStore.getSchedule(scheduleId) ?? scheduleStore.findRecipeSchedule(recipeId)
    if (kind !== 'reminder' || !schedule) openDish(recipeId)
    else if (!schedule.isMeal) navigation.navigate('Timeline', { recipeId })
    else navigation.navigate(schedule.progress ? 'CookMeal' : 'Timeline', { mealId: schedule.id })
  })

  useEffect(() => {
    const subscription = notifications.addTapListener(data => handleTap(data))
    return () => subscription.remove()
  }, [notifications])
}
