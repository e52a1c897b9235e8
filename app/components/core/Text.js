import { StyleSheet, Text as NativeText } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { fonts, MAX_DISPLAY_FONT_SCALE, typography } from '../../style/tokens'

/**
 * Text in a serif `variant` is announced as a heading.
 * @param {{ variant?: keyof typeof typography, color?: keyof typeof colors, isBold?: boolean }} props
 */
export default function Text({ variant = 'body', color = 'text', isBold = false, style, ...textProps }) {
  const colorStyles = useColorStyles()
  const isHeading = typography[variant].fontFamily === fonts.title
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[styles[variant], colorStyles[color], isBold && styles.bold, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({ ...typography, bold: { fontFamily: fonts.bold } })

const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
)
