import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '../../style/createStyles'
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Text from './Text'

/** `title` is a string or an element. `children` are pinned beneath the title, or beside it in a short window. */
export default function Header({ title, leading, actions, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { isShort } = useBreakpoints()
  const rowStyle = [styles.row, isShort && styles.shortRow]
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.bar}>
        <View style={[rowStyle, styles.titleRow]}>
          {leading}
          <View style={[styles.title, !leading && styles.leadingTitle]}>
            {typeof title === 'string' ? (
              <Text variant='title' numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
        </View>
        {isShort && children && <View style={styles.inlineContent}>{children}</View>}
        <View style={rowStyle}>{actions}</View>
      </View>
      {!isShort && children && <View style={styles.pinnedContent}>{children}</View>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  bar: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: spacing.xs },
  row: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center' },
  shortRow: { minHeight: sizes.touchTarget },
  titleRow: { flex: 2 },
  title: { flex: 1, marginHorizontal: spacing.xs },
  leadingTitle: { marginLeft: spacing.md },
  inlineContent: { flex: 3, paddingHorizontal: spacing.lg },
  pinnedContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}))
