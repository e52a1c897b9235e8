import { StyleSheet, View } from 'react-native'

import { MAX_RATING } from '../../domain/recipe/limits'
import { formatCount } from '../../domain/text/formatCount'
import IconButton from '../core/IconButton'

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1)

/** Pressing the selected star calls `onChange` with null. */
export default function RatingInput({ value, onChange }) {
  return (
    <View role='radiogroup' aria-label='Rating' style={styles.stars}>
      {RATINGS.map(rating => (
        <IconButton
          key={rating}
          role='radio'
          aria-checked={rating === value}
          label={formatCount(rating, 'star')}
          accessibilityHint={rating === value ? 'Clears the rating' : undefined}
          icon={rating <= value ? 'star' : 'star-outline'}
          color={rating <= value ? 'accent' : 'textMuted'}
          onPress={() => onChange(rating === value ? null : rating)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
})
