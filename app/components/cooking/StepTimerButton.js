import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { formatCountdown } from '../../domain/parsing/durations/durations'
import { useStartTimer } from '../../hooks/cooking/useStartTimer'
import { useAction } from '../../hooks/core/useAction'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** Starts `stepTimer`, one of the timers of a StepView. It is disabled until that timer ends or is cancelled. */
function StepTimerButton({ timerId, dish, stepIndex, stepTimer, onStart }) {
  const styles = useStyles()
  const { timerStore } = useStores()
  const startTimer = useStartTimer(dish)
  const { name, seconds, minSeconds } = stepTimer
  const timer = timerStore.timersById.get(timerId)
  const isStarted = timer !== undefined && timerStore.getStatus(timer) !== 'ended'
  const color = isStarted ? 'textMuted' : 'accent'
  const duration = formatCountdown(seconds)
  const checkHint = minSeconds ? `check at ${formatCountdown(minSeconds)}` : undefined

  const start = useAction(async () => {
    onStart(stepTimer)
    await startTimer({ id: timerId, name, seconds, stepIndex })
  })

  return (
    <Touchable
      aria-label={`${isStarted ? 'Started' : 'Start'} ${duration} timer: ${name}`}
      accessibilityHint={checkHint}
      isDisabled={isStarted}
      onPress={start.run}
      style={[styles.button, isStarted && styles.startedButton]}
    >
      <Icon name={isStarted ? 'timer-check-outline' : 'timer-outline'} color={color} size={28} />
      <Text variant='step' isBold color={color}>
        {duration}
      </Text>
      <View style={styles.texts}>
        <Text variant='caption' isBold color='textMuted'>
          {isStarted ? `${name}: started` : name}
        </Text>
        {checkHint && (
          <Text variant='caption' color='textMuted'>
            {checkHint}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

export default observer(StepTimerButton)

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.cookTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
  startedButton: { borderColor: colors.divider, backgroundColor: colors.background },
  texts: { flexShrink: 1 },
}))
