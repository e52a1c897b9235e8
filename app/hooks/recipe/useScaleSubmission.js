import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'

/** `submit` applies `scale` if it is valid, and closes the screen. A form shows its errors once `isSubmitted`. */
export function useScaleSubmission(recipeId, scale) {
  const { recipeStore } = useStores()
  const navigation = useNavigation()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const action = useAction(async () => {
    setIsSubmitted(true)
    if (!scale?.servings) return
    await recipeStore.selectServings(recipeId, scale.servings, scale.scaleTarget)
    navigation.goBack()
  })
  return { submit: action.run, isSubmitted }
}
