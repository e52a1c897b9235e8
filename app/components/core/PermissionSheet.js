import { StyleSheet } from 'react-native'

import { spacing } from '../../style/tokens'
import Button from './Button'
import Sheet from './Sheet'
import Text from './Text'

/** Explains the system prompt that follows. App Review requires a single button here, and no way to skip the prompt. */
export default function PermissionSheet({ title, message, onClose }) {
  return (
    <Sheet title={title} hasCloseButton={false} onClose={onClose}>
      <Text style={styles.message}>{message}</Text>
      <Button label='Continue' onPress={onClose} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
})
