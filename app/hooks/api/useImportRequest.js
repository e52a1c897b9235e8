import { CommonActions, useNavigation, useRoute } from '@react-navigation/native'

import { useStores } from '../../context/StoresContext'
import { useOpenDraft } from '../drafts/useOpenDraft'
import { useImportGate } from '../gates/useImportGate'
import { useRequest } from './useRequest'

/**
 * The useRequest that turns a pending import into a draft, and replaces the calling screen with that draft.
 * `start` takes `{ skipsModel?: boolean, extraction?: Extraction }`; with `extraction`, the source is not read again.
 */
export function useImportRequest(importId) {
  const { accountStore, importStore } = useStores()
  const navigation = useNavigation()
  const route = useRoute()
  const openDraft = useOpenDraft()
  const passImportGate = useImportGate(importId)

  function showDraft(draftId, { isStructured }) {
    if (isStructured && accountStore.isPremium) openDraft(draftId)
    else navigation.navigate('EditRecipe', { draftId })
  }

  function removeScreen() {
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ key }) => key !== route.key)
      return CommonActions.reset({ ...state, index: routes.length - 1, routes })
    })
  }

  async function importRecipe(options, signal) {
    const useModel = importStore.canUseModel && !options.skipsModel
    const extraction = options.extraction ?? (await importStore.extractRecipe(importId, { useModel, signal }))
    const draftId = await importStore.convertToDraft(importId, extraction)
    // If the cook has moved on to another screen, the draft waits in the Library.
    if (navigation.isFocused()) showDraft(draftId, extraction)
    removeScreen()
  }

  return useRequest(importRecipe, { passGate: options => Boolean(options.extraction) || passImportGate() })
}
