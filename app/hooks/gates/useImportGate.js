import { useNavigation } from '@react-navigation/native'

import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import ConsentSheet from '../../components/premium/ConsentSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { selectImportSource } from '../../domain/features/import/pendingImport'
import { useSignInGate } from './useSignInGate'

/**
 * Returns a function that resolves to whether the import may start. A link needs sign-in, and a confirmation if it was
 * saved before. Premium needs an answer on consent; after a refusal, the import runs without the model.
 */
export function useImportGate(importId) {
  const { accountStore, importStore, settingsStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const passSignInGate = useSignInGate()

  async function passDuplicateGate(url) {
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

  async function passConsentGate() {
    if (!accountStore.isSignedIn || !accountStore.isPremium) return true
    if (!settingsStore.isAiConsentAnswered) await openSheet(ConsentSheet)
    return settingsStore.isAiConsentAnswered
  }

  return async function passImportGate() {
    const { url, text } = selectImportSource(importStore.getImport(importId))
    if (text !== null) return passConsentGate()
    return (await passDuplicateGate(url)) && (await passSignInGate()) && passConsentGate()
  }
}
