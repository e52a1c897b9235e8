import { useIsFocused } from '@react-navigation/native'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import Screen from '../core/Screen'
import TimerBar from '../timers/TimerBar'
import CustomTimerButton from './CustomTimerButton'
import KeepAwake from './KeepAwake'
import ReadAloudButton from './ReadAloudButton'

const DIRECTION_THRESHOLD = 20
const MIN_SWIPE_DISTANCE = 60

/** The screen of Cook mode, for one dish or a meal. A custom timer belongs to `dish`. A swipe never finishes. */
export default function CookFrame({
  title,
  actions,
  dish,
  stepIndex,
  stepCount,
  spokenText,
  onGoToStep,
  onFinish,
  children,
}) {
  const styles = useStyles()
  const { isWide } = useBreakpoints()
  const isFocused = useIsFocused()
  const forwardProps =
    stepIndex + 1 < stepCount
      ? { label: 'Next step', onPress: () => onGoToStep(stepIndex + 1) }
      : { label: 'Finish', icon: 'check', onPress: onFinish }

  const swipeGesture = Gesture.Pan()
    .withTestId('stepSwipe')
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onEnd(({ translationX }, isCompleted) => {
      const nextIndex = stepIndex - Math.sign(translationX)
      const isSwipe = isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE
      if (isSwipe && nextIndex >= 0 && nextIndex < stepCount) onGoToStep(nextIndex)
    })

  const footer = (
    <View style={styles.footer}>
      {/* A phone in landscape has no height for a separate row of timers. */}
      {isWide && <TimerBar style={styles.timerBar} />}
      {stepCount > 1 && (
        <IconButton
          icon='chevron-left'
          label='Back'
          color='text'
          iconSize={32}
          isDisabled={stepIndex === 0}
          onPress={() => onGoToStep(stepIndex - 1)}
          style={styles.tool}
        />
      )}
      <CustomTimerButton dish={dish} style={styles.tool} />
      {stepCount > 0 && <ReadAloudButton text={spokenText} style={styles.tool} />}
      <Button style={styles.forwardButton} {...forwardProps} />
    </View>
  )

  return (
    <Screen isModal title={title} actions={actions} timerBar={isWide ? null : undefined} footer={footer}>
      {isFocused && <KeepAwake />}
      {stepCount > 0 && (
        <View style={styles.progressTrack}>
          <View style={[styles.progress, { width: `${(100 * (stepIndex + 1)) / stepCount}%` }]} />
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction='pan-y'>
        <View collapsable={false} style={styles.body}>
          {children}
        </View>
      </GestureDetector>
    </Screen>
  )
}

const useStyles = createStyles(({ colors }) => ({
  progressTrack: { backgroundColor: colors.divider },
  progress: { height: spacing.xs, backgroundColor: colors.accent },
  body: { flex: 1 },
  timerBar: { flex: 3, paddingHorizontal: 0, paddingVertical: 0 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginVertical: -spacing.xs },
  tool: { borderRadius: radii.button, backgroundColor: colors.surface },
  forwardButton: { flex: 1 },
}))
