import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useWindowDimensions, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { usePhotoConsent } from '../../hooks/gates/usePhotoConsent'
import { createStyles } from '../../style/createStyles'
import { durations, MAX_BAR_FONT_SCALE, radii, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import AddPhotoButton from './AddPhotoButton'
import MissingPhoto from './MissingPhoto'
import PhotoImage from './PhotoImage'

// Leaves room for the first ingredients on a phone.
const WINDOW_HEIGHT_FRACTION = 0.21
const MIN_HEIGHT = 132

/** The cover of a `recipe` that has photos. It opens the viewer. */
function CoverPhoto({ recipe }) {
  const styles = useStyles()
  const { photoStore } = useStores()
  const navigation = useNavigation()
  const requestConsent = useAction(usePhotoConsent())
  const height = Math.max(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION, MIN_HEIGHT)
  const owner = { recipeId: recipe.id }
  const photoCount = recipe.photoIds.length

  return (
    <View>
      <Touchable
        aria-label={photoCount > 1 ? `View ${photoCount} photos` : 'View photo'}
        onPress={() => navigation.navigate('Photos', { owner })}
        style={[styles.frame, { height }]}
      >
        <PhotoImage
          photoId={recipe.photoId}
          label={`Photo of ${recipe.variant.recipeText.title}`}
          fallback={<MissingPhoto />}
          transition={durations.fade}
          style={styles.image}
        />
        {photoCount > 1 && (
          <View style={styles.badge}>
            <Icon name='image-multiple-outline' color='text' size={16} />
            <Text variant='caption' isBold maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {photoCount}
            </Text>
          </View>
        )}
      </Touchable>
      <View style={styles.actions}>
        {photoStore.uploadStore.needsConsent && (
          <IconButton
            icon='cloud-upload-outline'
            label='Keep a copy in your account?'
            color='text'
            onPress={requestConsent.run}
            style={styles.button}
          />
        )}
        <AddPhotoButton owner={owner} color='text' style={styles.button} />
      </View>
    </View>
  )
}

export default observer(CoverPhoto)

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: radii.surface, backgroundColor: colors.surface, overflow: 'hidden' },
  image: { flex: 1 },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  actions: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, flexDirection: 'row', gap: spacing.sm },
  button: { backgroundColor: colors.surface },
}))
