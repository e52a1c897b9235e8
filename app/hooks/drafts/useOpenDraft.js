import { useNavigation } from '@react-navigation/native'

import { useStores } from '../../context/StoresContext'
import { hasLines } from '../../domain/features/drafts/recipeForm'
import { validateRecipeForm } from '../../domain/features/drafts/validateRecipeForm'

function needsEditing({ origin, form, source }) {
  const { recipeText } = validateRecipeForm(form)
  // An import without a source is typed from its photos.
  const isTyped = origin === 'editor' || (origin === 'import' && !source)
  return isTyped || !recipeText || (origin === 'import' && !hasLines(recipeText))
}

/** Returns `openDraft(draftId)`. A typed or incomplete draft opens in the editor, any other in Audit. */
export function useOpenDraft() {
  const { draftStore } = useStores()
  const navigation = useNavigation()

  return function openDraft(draftId) {
    navigation.navigate(needsEditing(draftStore.getDraft(draftId)) ? 'EditRecipe' : 'Audit', { draftId })
  }
}
