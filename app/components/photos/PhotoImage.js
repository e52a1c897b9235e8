import { Image } from 'expo-image'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { usePhotoUri } from '../../hooks/photos/usePhotoUri'
import { useTheme } from '../../style/useTheme'

/** A stored photo, or `fallback` if `photoId` is null or its file is missing or unreadable. Decorative without `label`. */
function PhotoImage({ photoId, label, fallback, onLoad, style, ...imageProps }) {
  const { colors } = useTheme()
  const uri = usePhotoUri(photoId)
  // URIs in place of flags, since a recycled row keeps its state.
  const [loadedUri, setLoadedUri] = useState(null)
  const [unreadableUri, setUnreadableUri] = useState(null)

  function handleLoad(event) {
    setLoadedUri(uri)
    onLoad?.(event)
  }

  if (uri === null || uri === unreadableUri) return fallback
  return (
    <Image
      accessible={Boolean(label)}
      aria-hidden={!label}
      accessibilityLabel={label ?? ''}
      source={uri}
      recyclingKey={photoId}
      cachePolicy='memory'
      onLoad={handleLoad}
      onError={() => setUnreadableUri(uri)}
      style={[style, { backgroundColor: uri === loadedUri ? colors.photoMatte : colors.surface }]}
      {...imageProps}
    />
  )
}

export default observer(PhotoImage)
