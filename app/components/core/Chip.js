import { selectionAsync } from 'expo-haptics'
import { Pressable, StyleSheet, View } from 'react-native'

import { radii, sizes, spacing } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import Icon from './Icon'
import Text from './Text'

/** A toggle when `isSelected` is given, otherwise a button. `isRaised` is for a chip on a surface. */
export default function Chip({
  label,
  isSelected,
  selectedColor,
  isRaised = false,
  icon,
  trailingIcon,
  onPress,
  ...pressableProps
}) {
  const { colors } = useTheme()
  const foreground = isSelected ? 'textInverse' : 'text'
  const unselectedColor = isRaised ? colors.raised : colors.surface
  const leadingIcon = isSelected ? 'check' : icon

  function handlePress() {
    selectionAsync()
    onPress()
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
      {...pressableProps}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? (selectedColor ?? colors.text) : unselectedColor }]}>
        {leadingIcon && <Icon name={leadingIcon} color={foreground} size={16} />}
        <Text color={foreground} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={foreground} size={16} />}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  pressed: { opacity: 0.6 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 14 },
})
