import { StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'

import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Text from './Text'
import Touchable from './Touchable'

function ToastNotice({ isVisible, text1: message, props: { action }, hide }) {
  const styles = useStyles()
  if (!isVisible) return null

  function handleActionPress() {
    hide()
    action.onPress()
  }

  return (
    <View role='status' style={styles.toast}>
      <Text color='textInverse' style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <Text isBold color='accentInverse'>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const TOAST_CONFIG = { notice: props => <ToastNotice {...props} /> }

// Clears the tab bar and a footer or composer above it.
const BOTTOM_OFFSET = sizes.tabBar + sizes.control + 3 * spacing.md

export default function ToastHost() {
  const insets = useSafeAreaInsets()

  // Toast's own `avoidKeyboard` does nothing on Android, and on iOS covers a footer that is above the keyboard.
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom + sizes.tabBar }}
      pointerEvents='box-none'
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={TOAST_CONFIG}
        position='bottom'
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  )
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    borderRadius: radii.surface,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg, borderRadius: radii.surface },
}))
