import { useStores } from '../../context/StoresContext'
import { usePresentScreen } from '../core/usePresentScreen'

/**
 * Returns a function for after a 401 or 403. It shows the Paywall, and resolves to whether the cook signed in or got
 * Premium there.
 */
export function useRefusalGate() {
  const { accountStore } = useStores()
  const presentScreen = usePresentScreen()

  return async function passRefusalGate() {
    await accountStore.refreshAccount()
    const { accessVersion } = accountStore
    await presentScreen('Paywall', { closesOnSignIn: true })
    return accountStore.accessVersion !== accessVersion
  }
}
