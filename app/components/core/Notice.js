import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'

/** Muted informational text with a leading `icon`. */
export default function Notice({ icon = 'information-outline', color = 'textMuted', children }) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} color={color} size={18} />
      <Text variant='caption' color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
})
