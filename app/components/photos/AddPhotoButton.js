import { ActivityIndicator, StyleSheet } from 'react-native'

import { useAddPhotos } from '../../hooks/photos/useAddPhotos'
import { radii, sizes } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import IconButton from '../core/IconButton'

/** `owner`, `maxCount` and `onAdded` are those of useAddPhotos. */
export default function AddPhotoButton({ owner, maxCount, onAdded, color, style }) {
  const { colors } = useTheme()
  const { addPhotos, isSaving } = useAddPhotos(owner, { maxCount, onAdded })
  if (isSaving) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel='Saving the photo'
        color={colors.accent}
        style={[styles.indicator, style]}
      />
    )
  }
  return <IconButton icon='camera-plus-outline' label='Add a photo' color={color} onPress={addPhotos} style={style} />
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
})
