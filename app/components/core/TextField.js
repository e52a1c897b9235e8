import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { fonts, radii, sizes, spacing, typography } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import Icon from './Icon'
import Text from './Text'

/** A labelled input. With `isLabelHidden`, only screen readers get the label. `action` is a control inside the box. */
export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  action,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors } = useTheme()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant='caption' color='textMuted' isBold>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {icon && <Icon name={icon} style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          selectionColor={colors.accentInverse}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {action}
      </View>
      {Boolean(error ?? hint) && (
        <Text variant='caption' color={error ? 'error' : 'textMuted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.surface,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.textMuted },
  invalidBox: { borderColor: colors.error },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 2 * sizes.control,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}))
