import { Image } from 'expo-image'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { usePhotoConsent } from '../../hooks/gates/usePhotoConsent'
import { usePhotoUri } from '../../hooks/photos/usePhotoUri'
import { createStyles } from '../../style/createStyles'
import { durations, radii, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import PhotoButton from './PhotoButton'

/** The photo of a `recipe` that has one. `menu` comes from usePhotoMenu. */
function PhotoFrame({ recipe, menu }) {
  const styles = useStyles()
  const { photoStore } = useStores()
  const uri = usePhotoUri(recipe.photoId)
  const [unreadableUri, setUnreadableUri] = useState(null)
  const requestConsent = useAction(usePhotoConsent())
  const buttonProps = { menu, icon: 'camera-outline', label: 'Change photo', color: 'text' }

  if (uri === null || uri === unreadableUri) {
    const title = uri === null ? "The photo isn't on this phone" : "This photo can't be shown"
    return <ListRow icon='image-off-outline' title={title} action={<PhotoButton {...buttonProps} />} />
  }
  return (
    <View style={styles.frame}>
      <View>
        <Image
          accessible
          accessibilityLabel={`Photo of ${recipe.variant.recipeText.title}`}
          source={uri}
          cachePolicy='memory'
          transition={durations.fade}
          onError={() => setUnreadableUri(uri)}
          style={styles.image}
        />
        <PhotoButton {...buttonProps} style={styles.button} />
      </View>
      {photoStore.uploadStore.needsConsent && (
        <ListRow
          icon='cloud-upload-outline'
          title='Keep a copy in your account?'
          trailing={<Icon name='chevron-right' />}
          onPress={requestConsent.run}
        />
      )}
    </View>
  )
}

export default observer(PhotoFrame)

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: radii.surface, backgroundColor: colors.surface, overflow: 'hidden' },
  image: { width: '100%', aspectRatio: 16 / 10 },
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, backgroundColor: colors.raised },
}))
