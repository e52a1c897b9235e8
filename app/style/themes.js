import { DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3LightTheme } from 'react-native-paper'

import { colors, fonts, radii } from './tokens'

// Paper's large surfaces use three times `roundness` as their radius.
const PAPER_ROUNDNESS = radii.surface / 3

export const paperTheme = {
  ...MD3LightTheme,
  roundness: PAPER_ROUNDNESS,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.textInverse,
    primaryContainer: colors.accent,
    onPrimaryContainer: colors.textInverse,
    secondary: colors.text,
    secondaryContainer: colors.surface,
    onSecondaryContainer: colors.text,
    tertiary: colors.text,
    tertiaryContainer: colors.text,
    onTertiaryContainer: colors.textInverse,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.background,
    onSurface: colors.text,
    surfaceVariant: colors.surface,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.divider,
    onSurfaceDisabled: colors.textMuted,
    inverseSurface: colors.text,
    inverseOnSurface: colors.textInverse,
    inversePrimary: colors.accentLight,
    error: colors.error,
    errorContainer: colors.errorSurface,
    outline: colors.textMuted,
    outlineVariant: colors.divider,
    backdrop: `${colors.text}66`,
    elevation: {
      level0: colors.transparent,
      level1: colors.background,
      level2: colors.background,
      level3: colors.background,
      level4: colors.background,
      level5: colors.background,
    },
  },
}

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.accent,
  },
}
