import { StyleSheet } from 'react-native'

import { useTheme } from './useTheme'

/** Returns a `useStyles` hook for the styles that `buildStyles(theme)` returns. Each theme's are built once. */
export function createStyles(buildStyles) {
  const stylesByTheme = new Map()
  return function useStyles() {
    const theme = useTheme()
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)))
    return stylesByTheme.get(theme)
  }
}
