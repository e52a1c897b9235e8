import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '../../style/tokens'
import Text from '../core/Text'

export default function PartHeader({ title, caption, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant='title'>{title}</Text>
        {caption && (
          <Text variant='caption' color='textMuted'>
            {caption}
          </Text>
        )}
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.accentLight,
  },
  texts: { flex: 1 },
})
