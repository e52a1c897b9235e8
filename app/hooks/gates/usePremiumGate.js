import ConsentSheet from '../../components/premium/ConsentSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { usePresentScreen } from '../core/usePresentScreen'

/**
 * Returns a function that shows a free user the Paywall, and resolves to whether the cook is then Premium.
 * Unanswered consent opens over the Paywall, so that nobody pays before knowing what is sent.
 */
export function usePremiumGate() {
  const { accountStore, settingsStore } = useStores()
  const presentScreen = usePresentScreen()
  const openSheet = useSheet()

  return async function passPremiumGate() {
    await Promise.all([
      accountStore.isPremium || presentScreen('Paywall'),
      settingsStore.isAiConsentAnswered || openSheet(ConsentSheet),
    ])
    return accountStore.isPremium
  }
}
