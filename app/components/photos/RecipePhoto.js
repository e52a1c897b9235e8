import { StyleSheet, View } from 'react-native'

import { usePhotoMenu } from '../../hooks/photos/usePhotoMenu'
import { sizes, typography } from '../../style/tokens'
import PhotoButton from './PhotoButton'
import PhotoFrame from './PhotoFrame'

/** Shows the photo above `children`, the title. Without a photo, a button beside the title adds one. */
export default function RecipePhoto({ recipe, children }) {
  const menu = usePhotoMenu(recipe)
  return (
    <>
      {recipe.photoId && <PhotoFrame recipe={recipe} menu={menu} />}
      <View style={styles.titleRow}>
        <View style={styles.title}>{children}</View>
        {!recipe.photoId && <PhotoButton menu={menu} icon='camera-plus-outline' label='Add a photo' />}
      </View>
    </>
  )
}

// The button is taller than a line of the title. The row overlaps its neighbors' gaps by the difference.
const BUTTON_OVERFLOW = (sizes.touchTarget - typography.display.lineHeight) / 2

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', marginVertical: -BUTTON_OVERFLOW },
  title: { flex: 1, paddingVertical: BUTTON_OVERFLOW },
})
