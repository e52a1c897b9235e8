import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'

export default function MissingPhoto() {
  return (
    <View style={styles.message}>
      <Icon name='image-off-outline' />
      <Text color='textMuted'>{"This photo isn't available on this phone"}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
})
