import { useNavigation } from '@react-navigation/native'

import { showToast } from '../../components/core/toasts'
import { useStores } from '../../context/StoresContext'
import { usePremiumGate } from './usePremiumGate'

/** Returns a function that resolves to true once the cook is signed in, has Premium and has given AI consent. */
export function useAiGate() {
  const { accountStore, settingsStore } = useStores()
  const navigation = useNavigation()
  const passPremiumGate = usePremiumGate()

  return async function passAiGate() {
    const initialAccount = accountStore.account
    if (!(await passPremiumGate())) return false
    // Another account that signed in on the Paywall has yet to answer on consent.
    if (initialAccount && initialAccount.id !== accountStore.account.id) return passAiGate()
    if (!settingsStore.hasAiConsent) {
      const action = { label: 'Settings', onPress: () => navigation.navigate('Settings') }
      showToast('The assistant is off, so nothing was sent.', { action })
    }
    return settingsStore.hasAiConsent
  }
}
