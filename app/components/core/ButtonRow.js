import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '../../style/tokens'

const MIN_BUTTON_WIDTH = 88

/** Gives buttons equal widths, and wraps them when the system text size leaves too little room. */
export default function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions()
  const cellStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }
  return (
    <View style={styles.row}>{Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}</View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
