import { useWindowDimensions, View } from 'react-native'

import Icon from '../components/core/Icon'
import Text from '../components/core/Text'
import Touchable from '../components/core/Touchable'
import AddRecipeButton from '../components/library/AddRecipeButton'
import { createStyles } from '../style/createStyles'
import { MAX_BAR_FONT_SCALE, maxWidths, radii, sizes, spacing } from '../style/tokens'
import { useBreakpoints } from '../style/useBreakpoints'

const ADD_BUTTON_GAP = 60

const TAB_ICONS = {
  Library: 'book-open-outline',
  Ask: 'chat-outline',
  Planner: 'calendar-text-outline',
  Shopping: 'basket-outline',
}

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles()
  const { isShort } = useBreakpoints()
  const sideMargin = Math.max(insets.left, insets.right) + spacing.lg
  const width = Math.min(useWindowDimensions().width - 2 * sideMargin, maxWidths.floating)
  const marginBottom = isShort ? Math.max(insets.bottom, spacing.sm) : insets.bottom + spacing.md
  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index

    function handlePress() {
      // Lists scroll to the top on this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
      navigation.navigate(route.name)
    }

    return (
      <Touchable
        key={route.key}
        role='tab'
        aria-selected={isSelected}
        onPress={handlePress}
        style={[styles.tab, isShort && styles.shortTab, isSelected && styles.selectedTab]}
      >
        <Icon name={TAB_ICONS[route.name]} color={isSelected ? 'accent' : 'textMuted'} />
        <Text
          variant='caption'
          color={isSelected ? 'text' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {route.name}
        </Text>
      </Touchable>
    )
  })

  return (
    <View style={[styles.bar, isShort && styles.shortBar, { width, marginBottom }]}>
      <View role='tablist' style={styles.tabList}>
        <View style={styles.tabGroup}>{tabs.slice(0, 2)}</View>
        <View style={styles.tabGroup}>{tabs.slice(2)}</View>
      </View>
      <AddRecipeButton style={styles.addButton} />
    </View>
  )
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    height: sizes.tabBar,
    // Lists scroll in behind the rounded top edge.
    marginTop: -spacing.xs,
    alignSelf: 'center',
    borderRadius: radii.surface,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  shortBar: { height: sizes.touchTarget },
  tabList: { flex: 1, flexDirection: 'row', gap: ADD_BUTTON_GAP },
  tabGroup: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.surface },
  shortTab: { flexDirection: 'row' },
  selectedTab: { backgroundColor: colors.surface },
  label: { paddingHorizontal: spacing.xs, fontSize: 12 },
  addButton: { position: 'absolute', top: -spacing.xs, alignSelf: 'center' },
}))
