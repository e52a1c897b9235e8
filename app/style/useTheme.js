import { createContext, use } from 'react'
import { useColorScheme } from 'react-native'

import { darkTheme, lightTheme } from './themes'

/** Shares one subscription to the system's color scheme among all components. */
export const ThemeContext = createContext(lightTheme)

/** Returns the value for ThemeContext. */
export function useSystemTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme
}

/** Returns the light or the dark theme, following the system. */
export function useTheme() {
  return use(ThemeContext)
}
