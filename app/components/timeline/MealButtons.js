import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import CookMealButton from './CookMealButton'

/** Leads from a meal that has a recipe to its timeline, and to cooking it. */
export default function MealButtons({ meal }) {
  const navigation = useNavigation()
  return (
    <View style={styles.row}>
      <Button
        variant='secondary'
        icon='timeline-clock-outline'
        label='Timeline'
        onPress={() => navigation.navigate('Timeline', { mealId: meal.id })}
        style={styles.button}
      />
      <CookMealButton meal={meal} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
