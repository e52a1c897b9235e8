import { StyleSheet } from 'react-native'

import { spacing } from '../../style/tokens'
import Text from '../core/Text'

/** A section heading within a list of ingredients or steps. */
export default function LineHeading({ text }) {
  return (
    <Text role='heading' isBold color='accent' style={styles.heading}>
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
})
