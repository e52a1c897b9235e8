import { Text as NativeText } from 'react-native'

import { colors, fonts } from '../../style/tokens'

/** A run inside a Text. It inherits everything that it does not set. */
export default function Span({ color, isBold = false, children }) {
  return (
    <NativeText style={[color && { color: colors[color] }, isBold && { fontFamily: fonts.bold }]}>
      {children}
    </NativeText>
  )
}
