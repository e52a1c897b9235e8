import { useState } from 'react'
import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { createStyles } from '../../style/createStyles'
import { useBreakpoints } from '../../style/useBreakpoints'
import PhotoGallery from './PhotoGallery'

/** Keeps an imported `draft`'s pictures in view for typing from: above the fields, or beside them when wide. */
export default function DraftPhotoPanel({ draft }) {
  const styles = useStyles()
  const { isWide } = useBreakpoints()
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const [photoId, setPhotoId] = useState()

  if (draft.origin !== 'import' || draft.photoIds.length === 0) return null
  return (
    <View style={[styles.panel, isWide ? styles.sidePanel : { height: isKeyboardVisible ? '22%' : '38%' }]}>
      <PhotoGallery photoIds={draft.photoIds} selectedPhotoId={photoId} onSelect={setPhotoId} />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: { backgroundColor: colors.divider },
  sidePanel: { width: '45%' },
}))
