import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import AddPhotoButton from './AddPhotoButton'
import PhotoImage from './PhotoImage'

const TILE_SIZE = 72

/** Thumbnails of the photos of `owner`, each opening the viewer, and a tile that adds more up to `maxCount`. */
function PhotoStrip({ owner, maxCount = Infinity }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const photoIds = useStores().photoPickerStore.getPhotoIds(owner)

  return (
    <View role='group' aria-label='Photos' style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={`View photo ${index + 1}`}
          onPress={() => navigation.navigate('Photos', { owner, photoId })}
          style={styles.tile}
        >
          <PhotoImage
            photoId={photoId}
            fallback={<Icon name='image-off-outline' />}
            enforceEarlyResizing
            style={styles.image}
          />
        </Touchable>
      ))}
      {photoIds.length < maxCount && <AddPhotoButton owner={owner} maxCount={maxCount} style={styles.tile} />}
    </View>
  )
}

export default observer(PhotoStrip)

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  image: { width: TILE_SIZE, height: TILE_SIZE },
}))
