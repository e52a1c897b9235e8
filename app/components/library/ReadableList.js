import { StyleSheet, View } from 'react-native'

import { maxWidths, spacing } from '../../style/tokens'
import RecyclingList from './RecyclingList'

function Separator() {
  return <View style={styles.separator} />
}

/** A RecyclingList at a readable width, below `children`, which do not scroll. */
export default function ReadableList({ children, ...listProps }) {
  return (
    <View style={styles.container}>
      <View style={styles.controls}>{children}</View>
      <RecyclingList ItemSeparatorComponent={Separator} contentContainerStyle={styles.list} {...listProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: maxWidths.readable, alignSelf: 'center' },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  separator: { height: spacing.sm },
})
