import { reaction } from 'mobx'
import { useEffect } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { useForegroundEffect } from './useForegroundEffect'

/** Syncs photos at launch, in the foreground, on reconnecting, and after each change that may queue work. */
export function usePhotoSync() {
  const { photoStore, recipeStore } = useStores()
  const { network } = useServices()

  useForegroundEffect(() => photoStore.syncPhotos())

  useEffect(() => {
    const { uploadStore } = photoStore
    const syncPhotos = () => photoStore.syncPhotos()
    const subscription = network.addReconnectListener(syncPhotos)
    // A reaction, so that a save does not re-render the navigator that calls this hook.
    const disposeReaction = reaction(
      () => [recipeStore.revision, photoStore.queueRevision, uploadStore.accountId, uploadStore.consent],
      syncPhotos,
    )
    return () => {
      subscription.remove()
      disposeReaction()
    }
  }, [network, photoStore, recipeStore])
}
