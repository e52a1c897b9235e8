import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { fitContainer, Gallery } from 'react-native-zoom-toolkit'

import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import IconButton from '../core/IconButton'
import MissingPhoto from './MissingPhoto'
import PhotoImage from './PhotoImage'

/** Gallery limits panning to the size of its child, so the child must be exactly as large as the image. */
function FittedPhoto({ photoId, label, containerSize }) {
  const [aspectRatio, setAspectRatio] = useState(1)
  return (
    <PhotoImage
      photoId={photoId}
      label={label}
      fallback={<MissingPhoto />}
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, containerSize)}
    />
  )
}

/** Fills its parent with one zoomable photo, by default the first. A swipe or an arrow selects another. */
export default function PhotoGallery({ photoIds, selectedPhotoId, onSelect }) {
  const styles = useStyles()
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 })
  const galleryRef = useRef(null)
  const selectedIndex = Math.max(photoIds.indexOf(selectedPhotoId), 0)

  useEffect(() => {
    galleryRef.current.setIndex(selectedIndex)
  }, [selectedIndex])

  function renderArrow(offset, { style, ...buttonProps }) {
    const photoId = photoIds[selectedIndex + offset]
    return (
      photoId && (
        <IconButton color='text' onPress={() => onSelect(photoId)} style={[styles.arrow, style]} {...buttonProps} />
      )
    )
  }

  return (
    <View style={styles.container} onLayout={event => setContainerSize(event.nativeEvent.layout)}>
      <Gallery
        // Gallery keeps its index when `data` changes, which would show another photo.
        key={photoIds.join()}
        ref={galleryRef}
        data={photoIds}
        keyExtractor={photoId => photoId}
        initialIndex={selectedIndex}
        windowSize={3}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onIndexChange={index => onSelect(photoIds[index])}
        renderItem={(photoId, index) => (
          <FittedPhoto
            photoId={photoId}
            label={index === selectedIndex ? `Photo ${index + 1}` : undefined}
            containerSize={containerSize}
          />
        )}
      />
      {renderArrow(-1, { icon: 'chevron-left', label: 'Previous photo', style: styles.previousArrow })}
      {renderArrow(1, { icon: 'chevron-right', label: 'Next photo', style: styles.nextArrow })}
    </View>
  )
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { flex: 1 },
  arrow: { position: 'absolute', bottom: spacing.sm, backgroundColor: colors.raised, boxShadow: shadows.floating },
  previousArrow: { left: spacing.lg },
  nextArrow: { right: spacing.lg },
}))
