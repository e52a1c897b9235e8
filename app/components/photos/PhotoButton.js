import { ActivityIndicator, StyleSheet } from 'react-native'

import { radii, sizes } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import IconButton from '../core/IconButton'

/** `menu` comes from usePhotoMenu. */
export default function PhotoButton({ menu, style, ...buttonProps }) {
  const { colors } = useTheme()
  if (menu.isSaving) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel='Saving the photo'
        color={colors.accent}
        style={[styles.indicator, style]}
      />
    )
  }
  return <IconButton onPress={menu.openMenu} style={style} {...buttonProps} />
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
})
