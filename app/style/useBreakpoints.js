import { useWindowDimensions } from 'react-native'

import { breakpoints } from './tokens'

export function useBreakpoints() {
  const { width } = useWindowDimensions()
  return { isWide: width >= breakpoints.wide }
}
