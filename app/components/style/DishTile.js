import { StyleSheet, View } from 'react-native'

import { radii, sizes } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import Icon from '../core/Icon'
import { getDishAppearance } from './dishAppearance'

const TINT_ALPHA_HEX = '22'

/**
 * Stands in for the photo of a recipe that has none: the icon of its kind of dish, in the color of its register.
 * `style` replaces the size and shape of a thumbnail.
 */
export default function DishTile({ register, kind, tags = [], iconSize = 28, style = styles.thumbnail }) {
  const { registerColors } = useTheme()
  const { icon, colorKey } = getDishAppearance({ kind, tags })
  const color = registerColors[register ?? colorKey]
  return (
    <View style={[styles.tile, style, { backgroundColor: color + TINT_ALPHA_HEX }]}>
      <Icon name={icon} size={iconSize} style={{ color }} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
})
