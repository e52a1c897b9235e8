import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'

/** Wraps its chips, or with `isScrollable` keeps them on one line that scrolls from screen edge to screen edge. */
export default function ChipRow({ isScrollable = false, children }) {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
