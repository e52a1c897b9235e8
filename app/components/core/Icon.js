import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'

import { sizes } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'

/** A decorative icon, hidden from screen readers. `color` is a key of the color tokens. */
export default function Icon({ name, color = 'textMuted', size = sizes.icon, style }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} style={style} />
}
