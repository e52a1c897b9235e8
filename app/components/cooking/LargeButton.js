import { StyleSheet } from 'react-native'

import { sizes } from '../../style/tokens'
import Button from '../core/Button'

/** A Button at the touch target size of Cook mode. */
export default function LargeButton({ style, ...buttonProps }) {
  return <Button style={[styles.button, style]} {...buttonProps} />
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.cookTouchTarget },
})
