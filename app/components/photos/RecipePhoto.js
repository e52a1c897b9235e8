import { StyleSheet, View } from 'react-native'

import { sizes, typography } from '../../style/tokens'
import AddPhotoButton from './AddPhotoButton'
import CoverPhoto from './CoverPhoto'

/** Shows the cover above `children`, the title. Without a photo, a button beside the title adds one. */
export default function RecipePhoto({ recipe, children }) {
  return (
    <>
      {recipe.photoId && <CoverPhoto recipe={recipe} />}
      <View style={styles.titleRow}>
        <View style={styles.title}>{children}</View>
        {!recipe.photoId && <AddPhotoButton owner={{ recipeId: recipe.id }} />}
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
