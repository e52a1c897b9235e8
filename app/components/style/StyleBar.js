import { useEffect, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { EFFORT_LABELS, EMPTY_STYLE, REGISTER_LABELS } from '../../domain/recipe/styles'
import { spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Chip from '../core/Chip'
import Text from '../core/Text'
import RegisterBadge from './RegisterBadge'
import StyleChips from './StyleChips'

/** Belongs in a Screen's `pinnedContent`, so that the chosen style and Clear are always in view. */
export default function StyleBar({ value, onChange, isInitiallyExpanded = false }) {
  const { isShort } = useBreakpoints()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded && !isShort)
  const labels = [REGISTER_LABELS[value.register], EFFORT_LABELS[value.effort]].filter(Boolean)

  // A small phone has no room for both the chips and the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => setIsExpanded(false))
    return () => subscription.remove()
  }, [])

  function toggleChips() {
    Keyboard.dismiss()
    setIsExpanded(!isExpanded)
  }

  return (
    <View>
      <View style={styles.bar}>
        <View accessible role='status' aria-label={`Style: ${labels.join(', ') || 'any'}`} style={styles.summary}>
          {labels.length === 0 && <Text color='textMuted'>Any style</Text>}
          <RegisterBadge register={value.register} />
          {value.effort && <Text isBold>{EFFORT_LABELS[value.effort]}</Text>}
        </View>
        {labels.length > 0 && <Chip isRaised label='Clear' onPress={() => onChange(EMPTY_STYLE)} />}
        <Chip
          isRaised
          label='Style'
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          onPress={toggleChips}
        />
      </View>
      {isExpanded && (
        <>
          <Divider style={styles.divider} />
          <StyleChips isRaised isScrollable value={value} onChange={onChange} />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  divider: { marginVertical: spacing.xs },
})
