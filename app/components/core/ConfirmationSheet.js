import { StyleSheet } from 'react-native'

import { spacing } from '../../style/tokens'
import Button from './Button'
import ButtonRow from './ButtonRow'
import Sheet from './Sheet'
import Text from './Text'

/** Closes with true when confirmed, false when cancelled, and no result when dismissed. */
export default function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Text style={styles.message}>{message}</Text>
      <ButtonRow>
        <Button variant='secondary' label={cancelLabel} onPress={() => onClose(false)} />
        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onClose(true)} />
      </ButtonRow>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
})
