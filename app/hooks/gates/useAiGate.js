import { useNavigation } from '@react-navigation/native'

import { showToast } from '../../components/core/toasts'
import { useStores } from '../../context/StoresContext'
import { usePremiumGate } from './usePremiumGate'
import { useSignInGate } from './useSignInGate'

/** Guards every AI action. Returns a function that resolves to true once Premium, consent and sign-in all hold. */
export function useAiGate() {
  const { settingsStore } = useStores()
  const navigation = useNavigation()
  const passPremiumGate = usePremiumGate()
  const passSignInGate = useSignInGate()

  return async function passAiGate() {
    if (!(await passPremiumGate())) return false
    if (!settingsStore.hasAiConsent) {
      const action = { label: 'Settings', onPress: () => navigation.navigate('Settings') }
      showToast('The assistant is off, so nothing was sent.', { action })
      return false
    }
    return passSignInGate()
  }
}
