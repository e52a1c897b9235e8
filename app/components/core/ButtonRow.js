import { Children, createContext } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '../../style/tokens'

const MIN_BUTTON_WIDTH = 88

export const IsInButtonRowContext = createContext(false)

/** Gives buttons equal sizes, and wraps them when the system text size leaves too little room. */
export default function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions()
  const cellStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }
  return (
    <IsInButtonRowContext value>
      <View style={styles.row}>{Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}</View>
    </IsInButtonRowContext>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
