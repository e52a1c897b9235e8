import { View } from 'react-native'

import Icon from '../components/core/Icon'
import Text from '../components/core/Text'
import Touchable from '../components/core/Touchable'
import AddRecipeButton from '../components/library/AddRecipeButton'
import { createStyles } from '../style/createStyles'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../style/tokens'

const TAB_ICONS = {
  Library: 'book-open-outline',
  Ask: 'chat-outline',
  Planner: 'calendar-text-outline',
  Preferences: 'heart-outline',
}

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles()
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
        style={[styles.tab, isSelected && styles.selectedTab]}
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
    <View role='tablist' style={[styles.bar, { marginBottom: insets.bottom + spacing.md }]}>
      <View style={styles.tabGroup}>{tabs.slice(0, 2)}</View>
      <AddRecipeButton style={styles.addButton} />
      <View style={styles.tabGroup}>{tabs.slice(2)}</View>
    </View>
  )
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    gap: spacing.xs,
    // Lists scroll in behind the rounded top edge.
    marginTop: -spacing.xs,
    marginHorizontal: spacing.lg,
    borderRadius: radii.surface,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  tabGroup: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.surface },
  selectedTab: { backgroundColor: colors.surface },
  label: { paddingHorizontal: spacing.xs, fontSize: 12 },
  addButton: { marginTop: -spacing.xs },
}))
