import { Text as NativeText } from 'react-native'

import { colors, fonts, typography } from '../../style/tokens'

/**
 * Text in a serif `variant` is announced as a heading.
 * @param {{ variant?: keyof typeof typography, color?: keyof typeof colors, isBold?: boolean }} props
 */
export default function Text({ variant = 'body', color = 'text', isBold = false, style, ...textProps }) {
  const isHeading = typography[variant].fontFamily === fonts.title
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      style={[typography[variant], { color: colors[color] }, isBold && { fontFamily: fonts.bold }, style]}
      {...textProps}
    />
  )
}
