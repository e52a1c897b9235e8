import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'
import { usePhotoConsent } from '../gates/usePhotoConsent'
import { usePhotoPicker } from './usePhotoPicker'

/** `addPhotos` picks images for `owner`, up to a total of `maxCount`. `isSaving` is true while they are stored. */
export function useAddPhotos(owner, { maxCount = Infinity, onAdded } = {}) {
  const { photoPickerStore, photoStore } = useStores()
  const pickImages = usePhotoPicker()
  const requestConsent = usePhotoConsent()
  const [isSaving, setIsSaving] = useState(false)

  const action = useAction(async () => {
    const previousCount = photoPickerStore.getPhotoIds(owner).length
    const sourceUris = await pickImages({ owner, limit: maxCount - previousCount })
    if (sourceUris.length === 0) return
    setIsSaving(true)
    await photoPickerStore.addImages(owner, sourceUris).finally(() => setIsSaving(false))
    onAdded?.(photoPickerStore.getPhotoIds(owner).slice(previousCount))
    if (owner.recipeId && photoStore.uploadStore.needsConsent) await requestConsent()
  })

  return { addPhotos: action.run, isSaving }
}
