import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '../../style/createStyles'
import { MAX_BAR_FONT_SCALE, spacing } from '../../style/tokens'
import Text from './Text'

/** `title` is a string or an element. `children` are pinned beneath the title. */
export default function Header({ title, leading, actions, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.bar}>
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
        {actions}
      </View>
      {children && <View style={styles.pinnedContent}>{children}</View>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.xs },
  leadingTitle: { marginLeft: spacing.md },
  pinnedContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}))
