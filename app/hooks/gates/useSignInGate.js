import { useStores } from '../../context/StoresContext'
import { usePresentScreen } from '../core/usePresentScreen'

/** Returns a function that asks for sign-in if needed, and resolves to whether the cook is then signed in. */
export function useSignInGate() {
  const { accountStore } = useStores()
  const presentScreen = usePresentScreen()

  return async function passSignInGate() {
    if (!accountStore.isSignedIn) await presentScreen('SignIn')
    return accountStore.isSignedIn
  }
}
