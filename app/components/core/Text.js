import { Text as NativeText } from 'react-native'

import { fonts, MAX_DISPLAY_FONT_SCALE, typography } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'

/**
 * Text in a serif `variant` is announced as a heading.
 * @param {{ variant?: keyof typeof typography, color?: keyof typeof colors, isBold?: boolean }} props
 */
export default function Text({ variant = 'body', color = 'text', isBold = false, style, ...textProps }) {
  const { colors } = useTheme()
  const isHeading = typography[variant].fontFamily === fonts.title
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[typography[variant], { color: colors[color] }, isBold && { fontFamily: fonts.bold }, style]}
      {...textProps}
    />
  )
}
