import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'
import { usePhotoConsent } from '../gates/usePhotoConsent'
import { usePhotoPicker } from './usePhotoPicker'

/** `addPhotos` picks images for `target`, up to a total of `maxCount`. `isSaving` is true while they are stored. */
export function useAddPhotos(target, { maxCount = Infinity, onAdded } = {}) {
  const { photoPickerStore, photoStore } = useStores()
  const pickImages = usePhotoPicker()
  const requestConsent = usePhotoConsent()
  const [isSaving, setIsSaving] = useState(false)

  const action = useAction(async () => {
    const previousCount = photoPickerStore.getPhotoIds(target).length
    const sourceUris = await pickImages({ target, limit: maxCount - previousCount })
    if (sourceUris.length === 0) return
    setIsSaving(true)
    await photoPickerStore.addImages(target, sourceUris).finally(() => setIsSaving(false))
    onAdded?.(photoPickerStore.getPhotoIds(target).slice(previousCount))
    if (target.recipeId && photoStore.uploadStore.needsConsent) await requestConsent()
  })

  return { addPhotos: action.run, isSaving }
}
