import { useEffect, useState } from 'react'
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'

import { createStyles } from '../../style/createStyles'
import { maxWidths, radii, sizes, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Text from './Text'
import Touchable from './Touchable'

function ToastNotice({ message, action }) {
  const styles = useStyles()
  const width = Math.min(useWindowDimensions().width - 2 * spacing.lg, maxWidths.floating)
  return (
    <View role='status' style={[styles.toast, { width }]}>
      <Text color='textInverse' style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text isBold color='accentInverse'>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

function TimedNotice({ isVisible, text1: message, props: { action }, hide }) {
  if (!isVisible) return null

  function handleActionPress() {
    hide()
    action.onPress()
  }

  return <ToastNotice message={message} action={action && { ...action, onPress: handleActionPress }} />
}

const TOAST_CONFIG = { notice: props => <TimedNotice {...props} /> }

// Clears the tab bar and a footer or composer above it.
const BOTTOM_OFFSET = sizes.tabBar + sizes.control + 3 * spacing.md
// In landscape, that offset is the middle of the screen.
const SHORT_BOTTOM_OFFSET = sizes.cookTouchTarget + spacing.md

/** No toast replaces `pinnedNotice`, a `{ message, action }`: they show above it. */
export default function ToastHost({ pinnedNotice }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [pinnedHeight, setPinnedHeight] = useState(0)
  const { isShort } = useBreakpoints()
  const bottom = insets.bottom + (isShort ? SHORT_BOTTOM_OFFSET : BOTTOM_OFFSET)
  const pinnedMessage = pinnedNotice?.message

  useEffect(() => {
    if (pinnedMessage) AccessibilityInfo.announceForAccessibility(pinnedMessage)
  }, [pinnedMessage])

  // Toast's own `avoidKeyboard` does nothing on Android, and on iOS covers a footer that is above the keyboard.
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom + sizes.tabBar }}
      pointerEvents='box-none'
      style={StyleSheet.absoluteFill}
    >
      {pinnedNotice && (
        <View style={[styles.pinned, { bottom }]} onLayout={event => setPinnedHeight(event.nativeEvent.layout.height)}>
          <ToastNotice {...pinnedNotice} />
        </View>
      )}
      <Toast
        config={TOAST_CONFIG}
        position='bottom'
        bottomOffset={pinnedNotice ? bottom + pinnedHeight + spacing.sm : bottom}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  )
}

const useStyles = createStyles(({ colors, shadows }) => ({
  pinned: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radii.surface,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg, borderRadius: radii.surface },
}))
