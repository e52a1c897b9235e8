import { reaction } from 'mobx'
import { useEffect } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { useForegroundEffect } from './useForegroundEffect'

/** Syncs photos at launch, in the foreground, on reconnecting, and after each change that may queue work. */
export function usePhotoSync() {
  const { database, photoStore } = useStores()
  const { network } = useServices()

  useForegroundEffect(() => photoStore.syncPhotos())

  useEffect(() => {
    const { uploadStore } = photoStore
    // Returns no promise, so that a write never waits for the network.
    const syncPhotos = () => void photoStore.syncPhotos()
    const unsubscribe = database.subscribe(['recipePhotos', 'photoDownloads'], syncPhotos)
    const subscription = network.addReconnectListener(syncPhotos)
    // A reaction, so that a sign-in does not re-render the navigator that calls this hook.
    const disposeReaction = reaction(() => [uploadStore.accountId, uploadStore.consent], syncPhotos)
    return () => {
      unsubscribe()
      subscription.remove()
      disposeReaction()
    }
  }, [database, network, photoStore])
}
