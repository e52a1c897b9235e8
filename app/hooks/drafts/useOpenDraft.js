import { useNavigation } from '@react-navigation/native'

import { useStores } from '../../context/StoresContext'
import { validateRecipeForm } from '../../domain/features/drafts/validateRecipeForm'

/** Returns `openDraft(draftId)`. A typed or incomplete draft opens in the editor, any other in Audit. */
export function useOpenDraft() {
  const { draftStore } = useStores()
  const navigation = useNavigation()

  return function openDraft(draftId) {
    const { origin, form } = draftStore.getDraft(draftId)
    const needsEditing = origin === 'editor' || validateRecipeForm(form).recipeText === null
    navigation.navigate(needsEditing ? 'EditRecipe' : 'Audit', { draftId })
  }
}
