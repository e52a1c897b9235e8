import { useNavigation } from '@react-navigation/native'

import { useStores } from '../../context/StoresContext'

/** Returns `openDish(recipeId)`, which opens Cook mode for a dish in progress and Detail for a finished one. */
export function useOpenDish() {
  const { cookingStore } = useStores()
  const navigation = useNavigation()

  return function openDish(recipeId) {
    navigation.navigate(cookingStore.isInProgress(recipeId) ? 'Cook' : 'RecipeDetail', { recipeId })
  }
}
