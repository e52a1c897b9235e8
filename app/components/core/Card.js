import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'

export default function Card({ isOutlined = false, style, ...viewProps }) {
  const styles = useStyles()
  return <View style={[styles.card, isOutlined && styles.outlined, style]} {...viewProps} />
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.surface, backgroundColor: colors.surface },
  outlined: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.divider },
}))
