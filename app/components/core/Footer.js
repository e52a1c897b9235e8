import { StyleSheet, View } from 'react-native'

import { maxWidths, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'

/** A screen's main actions, at the width of its ScrollBody. */
export default function Footer({ children }) {
  const { isShort } = useBreakpoints()
  return <View style={[styles.footer, isShort && styles.shortFooter]}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: maxWidths.readable,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shortFooter: { paddingVertical: spacing.sm },
})
