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

  const handleTap = useEffectEvent(({ kind, recipeId }) => {
    if (kind === 'reminder' && scheduleStore.getSchedule(recipeId)) navigation.navigate('BuildSchedule', { recipeId })
    else openDish(recipeId)
  })

  useEffect(() => {
    const subscription = notifications.addTapListener(data => handleTap(data))
    return () => subscription.remove()
  }, [notifications])
}
