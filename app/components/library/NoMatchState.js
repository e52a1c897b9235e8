import { StyleSheet, View } from 'react-native'

import { countKnownFoods } from '../../domain/features/pantry/parseFoodNames'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'

export default function NoMatchState({ query, onClear, onOpenPantry }) {
  const offersPantry = Boolean(onOpenPantry) && countKnownFoods(query) > 1
  const message = offersPantry
    ? 'No recipe here has all of these, but some may come close.'
    : 'Try another word, or fewer filters.'
  return (
    <EmptyState icon='magnify' title='Nothing matches' message={message}>
      <View style={styles.buttons}>
        {offersPantry && (
          <Button icon='fridge-outline' label='What can I make with these?' onPress={() => onOpenPantry(query)} />
        )}
        <Button variant='secondary' label='Clear search and filters' onPress={onClear} />
      </View>
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'center', gap: spacing.sm },
})
