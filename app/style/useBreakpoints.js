import { useWindowDimensions } from 'react-native'

import { breakpoints } from './tokens'

/** `isShort` is a phone in landscape. Its layouts need width, which half of a split screen lacks. */
export function useBreakpoints() {
  const { width, height } = useWindowDimensions()
  return { isWide: width >= breakpoints.wide, isShort: height < breakpoints.short && width >= breakpoints.short }
}
