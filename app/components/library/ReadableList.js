import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { maxWidths, spacing } from '../../style/tokens'

// FlashList would otherwise keep a new first row out of view.
const SCROLL_ANCHORING = { disabled: true }

function Separator() {
  return <View style={styles.separator} />
}

/** A FlashList at a readable width, below `children`, which do not scroll. */
export default function ReadableList({ children, ...listProps }) {
  return (
    <View style={styles.container}>
      <View style={styles.controls}>{children}</View>
      <FlashList
        ItemSeparatorComponent={Separator}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        contentContainerStyle={styles.list}
        {...listProps}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: maxWidths.readable, alignSelf: 'center' },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  separator: { height: spacing.sm },
})
