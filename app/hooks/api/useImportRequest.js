import { CommonActions, useNavigation, useRoute } from '@react-navigation/native'

import { useStores } from '../../context/StoresContext'
import { isSameLink } from '../../domain/features/import/identifyLink'
import { useOpenDraft } from '../drafts/useOpenDraft'
import { useDuplicateGate } from '../gates/useDuplicateGate'
import { useImportGate } from '../gates/useImportGate'
import { useRequest } from './useRequest'

/**
 * The useRequest that turns a pending import into a draft, and replaces the calling screen with that draft.
 * `start` takes `{ source: ImportSource, skipsModel?: boolean, extraction?: Extraction }`; with `extraction`, the
 * source is not read again.
 */
export function useImportRequest(importId) {
  const { importStore } = useStores()
  const navigation = useNavigation()
  const route = useRoute()
  const openDraft = useOpenDraft()
  const passDuplicateGate = useDuplicateGate(importId)
  const passImportGate = useImportGate(importId)

  function removeScreen() {
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ key }) => key !== route.key)
      return CommonActions.reset({ ...state, index: routes.length - 1, routes })
    })
  }

  /** A short link or a caption may lead to a page that was saved under its own address. */
  function passRedirectGate({ kind, url }, { sourceUrl }) {
    const isRedirected = kind === 'link' && !isSameLink(url, sourceUrl)
    return !isRedirected || !navigation.isFocused() || passDuplicateGate(sourceUrl)
  }

  async function importRecipe({ source, ...options }, signal) {
    const useModel = importStore.canUseModel && !options.skipsModel
    const extraction = options.extraction ?? (await importStore.extractRecipe(importId, source, { useModel, signal }))
    if (!(await passRedirectGate(source, extraction.recipeText))) return
    const draftId = await importStore.convertToDraft(importId, extraction)
    // If the cook has moved on to another screen, the draft waits in the Library.
    if (navigation.isFocused()) openDraft(draftId)
    removeScreen()
  }

  const passGate = ({ source, extraction, skipsModel }) => Boolean(extraction) || passImportGate(source, { skipsModel })
  return useRequest(importRecipe, { passGate })
}
