import { useNavigation } from '@react-navigation/native'

import { showToast } from '../../components/core/toasts'
import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'
import { useForegroundEffect } from '../lifecycle/useForegroundEffect'

function getRouteName({ recipeId, draftId }) {
  if (recipeId) return 'RecipeDetail'
  return draftId ? 'EditRecipe' : 'Import'
}

/** Adds a photo that was taken while Android destroyed the app, and reopens the screen that it was taken from. */
export function usePhotoRecovery() {
  const { photoPickerStore } = useStores()
  const navigation = useNavigation()
  const handleError = useErrorHandler()

  useForegroundEffect(async () => {
    const owner = await photoPickerStore.recoverImages().catch(handleError)
    if (!owner) return
    navigation.navigate(getRouteName(owner), owner)
    showToast('Photo added')
  })
}
