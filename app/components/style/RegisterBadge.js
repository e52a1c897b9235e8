import { StyleSheet, View } from 'react-native'

import { REGISTER_LABELS } from '../../domain/recipe/styles'
import { radii, spacing } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import Text from '../core/Text'

export default function RegisterBadge({ register }) {
  const { registerColors } = useTheme()
  if (!register) return null
  return (
    <View style={[styles.badge, { backgroundColor: registerColors[register] }]}>
      <Text variant='caption' color='textInverse'>
        {REGISTER_LABELS[register]}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: radii.pill },
})
