import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Icon from './Icon'
import Text from './Text'

const MAX_WIDTH = 420

/** `children` are the next actions. */
export default function EmptyState({ icon, title, message, children }) {
  const { isShort } = useBreakpoints()
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {!isShort && <Icon name={icon} color='accentInverse' size={48} style={styles.centered} />}
      <Text variant='title' style={styles.centered}>
        {title}
      </Text>
      <Text color='textMuted' style={[styles.centered, styles.message]}>
        {message}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  shortContainer: { paddingVertical: 0 },
  centered: { textAlign: 'center' },
  message: { marginBottom: spacing.md, paddingHorizontal: spacing.lg },
})
