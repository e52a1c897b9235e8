import { StyleSheet } from 'react-native'

import { useTargetStyle } from '../../context/TargetSizeContext'
import { radii, sizes } from '../../style/tokens'
import Icon from './Icon'
import Touchable from './Touchable'

export default function IconButton({ icon, label, color, iconSize = 24, isDisabled, style, ...touchableProps }) {
  const targetStyle = useTargetStyle()
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, targetStyle, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={isDisabled ? 'divider' : color} size={iconSize} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
})
