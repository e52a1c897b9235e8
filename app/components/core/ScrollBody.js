import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { maxWidths, sizes, spacing } from '../../style/tokens'

// Room for a Screen's footer and a field's message between the caret and the keyboard.
const KEYBOARD_OFFSET = sizes.control + 2 * spacing.md + spacing.xxl + spacing.lg

/**
 * A Screen's padded, scrolling body. It keeps the focused field above the keyboard, and its content at a readable width
 * unless it `hasColumns`.
 */
export default function ScrollBody({ hasColumns = false, children, ...scrollViewProps }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, { maxWidth: hasColumns ? maxWidths.columns : maxWidths.readable }]}
      {...scrollViewProps}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
  },
})
