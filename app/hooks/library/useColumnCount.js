import { useWindowDimensions } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useBreakpoints } from '../../style/useBreakpoints'

const MIN_CARD_WIDTH = 190

/** Returns 1 for the list of rows, and otherwise the column count of the photo grid. Call it in an observer. */
export function useColumnCount() {
  const { isLibraryGrid } = useStores().settingsStore
  const { isWide } = useBreakpoints()
  const { width, fontScale } = useWindowDimensions()
  return isWide || isLibraryGrid ? Math.max(2, Math.floor(width / (MIN_CARD_WIDTH * fontScale))) : 1
}
