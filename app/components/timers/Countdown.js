import { useIsFocused } from '@react-navigation/native'
import { useCallback, useSyncExternalStore } from 'react'
import { StyleSheet } from 'react-native'

import { getRemainingMs } from '../../domain/features/cooking/timerState'
import { formatCountdown } from '../../domain/parsing/durations/durations'
import { MAX_BAR_FONT_SCALE, typography } from '../../style/tokens'
import Text from '../core/Text'

// Shorter than a second, so that a late callback skips no figure. Only a changed text causes a render.
const POLL_INTERVAL_MS = 250

function formatRemainingTime(timer) {
  const seconds = Math.ceil(getRemainingMs(timer, Date.now()) / 1000)
  return seconds < 0 ? `${formatCountdown(-seconds)} ago` : formatCountdown(seconds)
}

/** The time left on `timer`, or the time since it ended. No other component renders as a timer counts down. */
export default function Countdown({ timer, color }) {
  // Each screen in the stack has its own timer bar, and only the top one is visible.
  const isTicking = useIsFocused() && timer.pausedAt === null
  const subscribeToClock = useCallback(
    onTick => {
      const interval = isTicking ? setInterval(onTick, POLL_INTERVAL_MS) : undefined
      return () => clearInterval(interval)
    },
    [isTicking],
  )
  const text = useSyncExternalStore(subscribeToClock, () => formatRemainingTime(timer))

  return (
    <Text role='timer' isBold color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.countdown}>
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  countdown: {
    fontSize: typography.heading.fontSize,
    lineHeight: typography.heading.lineHeight,
    fontVariant: ['tabular-nums'],
  },
})
