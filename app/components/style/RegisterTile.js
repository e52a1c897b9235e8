import { StyleSheet, View } from 'react-native'

import { radii, sizes } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import Icon from '../core/Icon'

const REGISTER_ICONS = {
  weeknight: 'pot-steam-outline',
  sunday_supper: 'food-turkey',
  backyard_fire: 'grill-outline',
  diner: 'hamburger',
  bistro: 'glass-wine',
  chefs_table: 'chef-hat',
}

const TINT_ALPHA_HEX = '22'

/** Stands in for the photo of a recipe that has none. */
export default function RegisterTile({ register, kind }) {
  const { colors, registerColors } = useTheme()
  const color = registerColors[register] ?? colors.textMuted
  const icon = kind === 'drink' ? 'glass-cocktail' : (REGISTER_ICONS[register] ?? 'silverware-fork-knife')
  return (
    <View style={[styles.tile, { backgroundColor: color + TINT_ALPHA_HEX }]}>
      <Icon name={icon} size={26} style={{ color }} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
})
