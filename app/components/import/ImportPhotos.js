import { getFallbackText, MAX_PHOTO_COUNT } from '../../domain/features/import/pendingImport'
import { useAddPhotos } from '../../hooks/photos/useAddPhotos'
import Button from '../core/Button'
import PhotoStrip from '../photos/PhotoStrip'

/** The photos of `pendingImport`, or an offer to add some while it is empty or its link has failed. */
export default function ImportPhotos({ pendingImport }) {
  const owner = { importId: pendingImport.id }
  const { addPhotos, isSaving } = useAddPhotos(owner, { maxCount: MAX_PHOTO_COUNT })
  if (pendingImport.photoIds.length > 0) return <PhotoStrip owner={owner} maxCount={MAX_PHOTO_COUNT} />

  const hasFailedLink = getFallbackText(pendingImport) === ''
  if (pendingImport.input !== '' && !hasFailedLink) return null
  return (
    <Button
      variant='secondary'
      icon='camera-outline'
      label={hasFailedLink ? 'Use a screenshot' : 'Use a photo of a card or page'}
      isBusy={isSaving}
      onPress={addPhotos}
    />
  )
}
