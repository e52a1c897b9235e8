import { Text as NativeText } from 'react-native'

import { fonts } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'

/** A run inside a Text. It inherits everything that it does not set. */
export default function Span({ color, isBold = false, children }) {
  const { colors } = useTheme()
  return (
    <NativeText style={[color && { color: colors[color] }, isBold && { fontFamily: fonts.bold }]}>
      {children}
    </NativeText>
  )
}
