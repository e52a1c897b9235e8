import { useNavigation } from '@react-navigation/native'

import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'

/**
 * Returns a function that resolves to whether `url` may be imported. If it was saved before, the cook may open that
 * recipe instead, which discards the import.
 */
export function useDuplicateGate(importId) {
  const { importStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()

  return async function passDuplicateGate(url) {
    const recipe = await importStore.findSavedRecipe(url)
    if (!recipe) return true
    const opensSavedRecipe = await openSheet(ConfirmationSheet, {
      title: 'Already in your library',
      message: `You saved this link as “${recipe.title}”.`,
      confirmLabel: 'Open it',
      cancelLabel: 'Import again',
    })
    if (opensSavedRecipe) {
      await importStore.discardImport(importId)
      navigation.replace('RecipeDetail', { recipeId: recipe.id })
    }
    return opensSavedRecipe === false
  }
}
