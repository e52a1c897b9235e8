import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'

/** `children` are the next actions. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} color='accentInverse' size={48} style={styles.centered} />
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
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  centered: { textAlign: 'center' },
  message: { marginBottom: spacing.md, paddingHorizontal: spacing.lg },
})
