import { use } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { useTargetStyle } from '../../context/TargetSizeContext'
import { radii, sizes, spacing } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import { IsInButtonRowContext } from './ButtonRow'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const VARIANTS = {
  primary: { background: 'accent', foreground: 'textInverse' },
  secondary: { background: 'surface', foreground: 'text' },
  /** A secondary button on a card. */
  raised: { background: 'raised', foreground: 'text' },
  danger: { background: 'error', foreground: 'textInverse' },
  text: { background: 'transparent', foreground: 'accent' },
}

/** Unlike Paper's Button, it wraps its label, so large system text is never cut off. */
export default function Button({ label, icon, variant = 'primary', isBusy, isDisabled, style, ...touchableProps }) {
  const { colors } = useTheme()
  const { background, foreground } = VARIANTS[variant]
  const targetStyle = useTargetStyle()
  const isInRow = use(IsInButtonRowContext)
  return (
    <Touchable
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        targetStyle,
        { backgroundColor: colors[background] },
        isInRow && styles.rowButton,
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={18} />}
      <Text isBold color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  rowButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
})
