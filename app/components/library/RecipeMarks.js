import { StyleSheet, View } from 'react-native'

import Icon from '../core/Icon'
import Text from '../core/Text'

const ICON_SIZE = 14

/** The heart and the rating of a recipe in a list. Renders nothing without either. */
export default function RecipeMarks({ isFavorite, rating }) {
  const label = [isFavorite && 'Favorite', rating && `Rated ${rating}`].filter(Boolean).join(', ')
  if (!label) return null
  return (
    <View role='img' aria-label={label} style={styles.marks}>
      {isFavorite && <Icon name='heart' color='accent' size={ICON_SIZE} />}
      {rating && (
        <>
          <Icon name='star' color='accent' size={ICON_SIZE} />
          <Text variant='caption'>{rating}</Text>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', gap: 1 },
})
