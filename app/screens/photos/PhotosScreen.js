import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import Button from '../../components/core/Button'
import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import Text from '../../components/core/Text'
import AddPhotoButton from '../../components/photos/AddPhotoButton'
import PhotoGallery from '../../components/photos/PhotoGallery'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { spacing } from '../../style/tokens'

const REMOVAL_TEXTS = {
  title: 'Remove this photo?',
  message: "It's deleted from Saltbox for good. The recipe stays.",
  confirmLabel: 'Remove',
}

/** The full-screen view of the photos of `owner`, starting at `photoId` or else the cover. */
function PhotosScreen({ navigation, route }) {
  const { owner } = route.params
  const { photoPickerStore } = useStores()
  const openSheet = useSheet()
  const [selectedPhotoId, setSelectedPhotoId] = useState(route.params.photoId)
  const photoIds = photoPickerStore.getPhotoIds(owner)
  const index = Math.max(photoIds.indexOf(selectedPhotoId), 0)
  const hasSeveralPhotos = photoIds.length > 1

  const setCover = useAction(() => photoPickerStore.setCover(owner, photoIds[index]))
  const removePhoto = useAction(async () => {
    if (!(await openSheet(ConfirmationSheet, { ...REMOVAL_TEXTS, isDestructive: true }))) return
    await photoPickerStore.removePhoto(owner, photoIds[index])
    if (hasSeveralPhotos) setSelectedPhotoId(photoIds[index + 1] ?? photoIds[index - 1])
    else navigation.goBack()
  })

  const actions = (
    <>
      {index > 0 && <Button variant='text' label='Make cover' onPress={setCover.run} />}
      {index === 0 && hasSeveralPhotos && (
        <Text color='textMuted' style={styles.coverLabel}>
          Cover
        </Text>
      )}
      {owner.recipeId && <AddPhotoButton owner={owner} onAdded={([photoId]) => setSelectedPhotoId(photoId)} />}
      <IconButton icon='trash-can-outline' label='Remove photo' onPress={removePhoto.run} />
    </>
  )

  return (
    <Screen isModal title={hasSeveralPhotos ? `${index + 1} of ${photoIds.length}` : 'Photo'} actions={actions}>
      {photoIds.length > 0 && (
        <PhotoGallery photoIds={photoIds} selectedPhotoId={selectedPhotoId} onSelect={setSelectedPhotoId} />
      )}
    </Screen>
  )
}

export default observer(PhotosScreen)

const styles = StyleSheet.create({
  coverLabel: { paddingHorizontal: spacing.md },
})
