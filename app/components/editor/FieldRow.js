import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '../../style/tokens'

const MIN_FIELD_WIDTH = 100

/** Gives fields equal widths, and wraps them when the system text size leaves too little room. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions()
  const cellStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
