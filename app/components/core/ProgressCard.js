import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import Button from './Button'
import Card from './Card'
import Text from './Text'

export default function ProgressCard({ message, detail, onCancel }) {
  const { colors } = useTheme()
  return (
    <Card aria-live='polite' style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View style={styles.message}>
        <Text>{message}</Text>
        {Boolean(detail) && (
          <Text variant='caption' color='textMuted'>
            {detail}
          </Text>
        )}
      </View>
      {onCancel && <Button variant='text' label='Cancel' onPress={onCancel} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  message: { flex: 1, paddingVertical: spacing.md },
})
