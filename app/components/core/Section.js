import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import Text from './Text'

export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant='heading' style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
})
