import { useNavigation } from '@react-navigation/native'

import { useStores } from '../../context/StoresContext'

/** Returns a function that opens the editor on an empty recipe. */
export function useNewRecipe() {
  const { draftStore } = useStores()
  const navigation = useNavigation()
  return () => navigation.navigate('EditRecipe', { draftId: draftStore.startDraft({ origin: 'editor' }) })
}
