import { StyleSheet } from 'react-native'

import { radii, spacing } from '../../style/tokens'
import Card from '../core/Card'
import Touchable from '../core/Touchable'

/** An outlined card that is one touch target, with its children in a row. */
export default function PressableCard(touchableProps) {
  return (
    <Card isOutlined style={styles.card}>
      <Touchable style={styles.content} {...touchableProps} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.surface,
  },
})
