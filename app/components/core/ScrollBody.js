import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { sizes, spacing } from '../../style/tokens'

// Room for a Screen's footer and a field's message between the caret and the keyboard.
const KEYBOARD_OFFSET = sizes.control + 2 * spacing.md + spacing.xxl + spacing.lg

/** A Screen's padded, scrolling body. It keeps the focused field above the keyboard. */
export default function ScrollBody({ children, ...scrollViewProps }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl },
})
