import { useColorScheme } from 'react-native'

import { darkTheme, lightTheme } from './themes'

/** Returns the light or the dark theme, following the system. */
export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme
}
