import { useEffect } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'

/** For observer components. Returns undefined while loading, and null if `photoId` is null or its file is missing. */
export function usePhotoUri(photoId) {
  const { photoStore } = useStores()
  const { errorReporter } = useServices()

  useEffect(() => {
    if (photoId) photoStore.loadPhoto(photoId).catch(errorReporter.reportError)
  }, [photoStore, photoId, errorReporter])

  return photoId ? photoStore.urisByPhotoId.get(photoId) : null
}
