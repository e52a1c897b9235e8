import { useWindowDimensions } from 'react-native'

import { breakpoints } from './tokens'

export function useBreakpoints() {
  const { width, height } = useWindowDimensions()
  return { isWide: width >= breakpoints.wide, isShort: height < breakpoints.short }
}
