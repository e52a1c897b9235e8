import { useNavigation } from '@react-navigation/native'

import ChoiceSheet from '../../components/core/ChoiceSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatProgress } from '../../domain/features/cooking/listCookSteps'
import { formatCount } from '../../domain/text/formatCount'
import { useAction } from '../core/useAction'
import { useTimeFormats } from './useTimeFormats'

/**
 * For observer components. `options` are the meals and dishes in progress. `pickDish` lists them, with any `currentId`
 * ticked, and opens the chosen one.
 */
export function useDishPicker(currentId) {
  const { cookingStore, mealCookingStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const { formatTime } = useTimeFormats()

  const options = [
    ...mealCookingStore.schedulesInProgress.map(({ id, serveAt, progress }) => ({
      value: id,
      title: `${formatTime(serveAt)} meal`,
      description: `${formatCount(progress.doneKeys.length, 'step')} done`,
      open: () => navigation.navigate('CookMeal', { mealId: id }, { pop: true }),
    })),
    ...cookingStore.sessionsInProgress.map(session => ({
      value: session.recipeId,
      title: session.title,
      description: formatProgress(session),
      open: () => navigation.navigate('Cook', { recipeId: session.recipeId }, { pop: true }),
    })),
  ]

  const pickDish = useAction(async () => {
    const id = await openSheet(ChoiceSheet, {
      title: 'Dishes in progress',
      options: options.map(({ open, ...option }) => option),
      selectedValue: currentId,
    })
    options.find(option => option.value === id)?.open()
  })

  return { options, pickDish: pickDish.run }
}
