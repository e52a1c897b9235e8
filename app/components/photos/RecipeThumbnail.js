import { Image } from 'expo-image'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { usePhotoUri } from '../../hooks/photos/usePhotoUri'
import { createStyles } from '../../style/createStyles'
import { radii, sizes } from '../../style/tokens'
import RegisterTile from '../style/RegisterTile'

function RecipeThumbnail({ recipe }) {
  const styles = useStyles()
  const uri = usePhotoUri(recipe.photoId)
  // A URI in place of a flag, since a recycled row keeps its state.
  const [unreadableUri, setUnreadableUri] = useState(null)

  if (uri === null || uri === unreadableUri) return <RegisterTile register={recipe.register} kind={recipe.kind} />
  return (
    <Image
      aria-hidden
      source={uri}
      recyclingKey={recipe.photoId}
      cachePolicy='memory'
      enforceEarlyResizing
      onError={() => setUnreadableUri(uri)}
      style={styles.image}
    />
  )
}

export default observer(RecipeThumbnail)

const useStyles = createStyles(({ colors }) => ({
  image: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.divider,
  },
}))
