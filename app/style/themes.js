import { DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { darkPalette, fonts, lightPalette, radii } from './tokens'

// Paper's large surfaces use three times `roundness` as their radius.
const PAPER_ROUNDNESS = radii.surface / 3

function createPaperTheme(colors, isDark) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
  return {
    ...baseTheme,
    roundness: PAPER_ROUNDNESS,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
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
      inversePrimary: colors.accentInverse,
      error: colors.error,
      errorContainer: colors.errorSurface,
      outline: colors.textMuted,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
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
}

function createNavigationTheme(colors, isDark) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
  }
}

function createTheme(palette, isDark) {
  return {
    ...palette,
    isDark,
    paperTheme: createPaperTheme(palette.colors, isDark),
    navigationTheme: createNavigationTheme(palette.colors, isDark),
  }
}

export const lightTheme = createTheme(lightPalette, false)
export const darkTheme = createTheme(darkPalette, true)
