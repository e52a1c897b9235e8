import ConsentSheet from '../../components/premium/ConsentSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useDuplicateGate } from './useDuplicateGate'
import { useSignInGate } from './useSignInGate'

/**
 * Returns a function that resolves to whether an ImportSource may be read. A link needs sign-in, and a confirmation if
 * it was saved before. Premium needs an answer on consent; after a refusal, the import runs without the model.
 */
export function useImportGate(importId) {
  const { accountStore, settingsStore } = useStores()
  const openSheet = useSheet()
  const passDuplicateGate = useDuplicateGate(importId)
  const passSignInGate = useSignInGate()

  async function passConsentGate() {
    if (!accountStore.isSignedIn || !accountStore.isPremium) return true
    if (!settingsStore.isAiConsentAnswered) await openSheet(ConsentSheet)
    return settingsStore.isAiConsentAnswered
  }

  return async function passImportGate(source, { skipsModel }) {
    if (source.kind === 'link' && !((await passDuplicateGate(source.url)) && (await passSignInGate()))) return false
    return skipsModel || passConsentGate()
  }
}
