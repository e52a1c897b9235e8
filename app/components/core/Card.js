import { StyleSheet, View } from 'react-native'

import { colors, radii, spacing } from '../../style/tokens'

export default function Card({ isOutlined = false, style, ...viewProps }) {
  return <View style={[styles.card, isOutlined && styles.outlined, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.surface, backgroundColor: colors.surface },
  outlined: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.divider },
})
