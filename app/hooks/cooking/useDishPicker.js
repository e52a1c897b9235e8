import ChoiceSheet from '../../components/core/ChoiceSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatProgress } from '../../domain/features/cooking/listCookSteps'
import { useAction } from '../core/useAction'
import { useOpenDish } from './useOpenDish'

/** Returns a function that lists the dishes in progress, with any `currentRecipeId` ticked, and opens the chosen one. */
export function useDishPicker(currentRecipeId) {
  const { cookingStore } = useStores()
  const openSheet = useSheet()
  const openDish = useOpenDish()

  return useAction(async () => {
    const options = cookingStore.sessionsInProgress.map(session => ({
      value: session.recipeId,
      title: session.title,
      description: formatProgress(session),
    }))
    const recipeId = await openSheet(ChoiceSheet, {
      title: 'Dishes in progress',
      options,
      selectedValue: currentRecipeId,
    })
    if (recipeId) openDish(recipeId)
  }).run
}
