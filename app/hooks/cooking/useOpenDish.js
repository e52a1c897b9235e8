import { useNavigation } from '@react-navigation/native'

import { useStores } from '../../context/StoresContext'

/** Returns `openDish(recipeId)`, which opens Cook mode for a dish or its meal in progress, and otherwise Detail. */
export function useOpenDish() {
  const { cookingStore, mealCookingStore } = useStores()
  const navigation = useNavigation()

  return function openDish(recipeId) {
    const schedule = mealCookingStore.schedulesInProgress.find(({ recipeIds }) => recipeIds.includes(recipeId))
    if (schedule) navigation.navigate('CookMeal', { mealId: schedule.id })
    else navigation.navigate(cookingStore.isInProgress(recipeId) ? 'Cook' : 'RecipeDetail', { recipeId })
  }
}
