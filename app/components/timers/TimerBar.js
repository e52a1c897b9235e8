import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { observer } from 'mobx-react-lite'
import { use } from 'react'
import { StyleSheet, View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { TargetSizeContext } from '../../context/TargetSizeContext'
import { sortTimersByUrgency } from '../../domain/features/cooking/timerState'
import { useOpenDish } from '../../hooks/cooking/useOpenDish'
import { useAction } from '../../hooks/core/useAction'
import { useReminderGates } from '../../hooks/gates/useReminderGates'
import { maxWidths, sizes, spacing } from '../../style/tokens'
import Notice from '../core/Notice'
import TimerRow from './TimerRow'
import TimersSheet from './TimersSheet'
import TimerStrip from './TimerStrip'

/** Every timer, in at most two rows: the first one that has ended, and then all the others. */
function TimerBar({ style }) {
  const targetSize = use(TargetSizeContext) ?? sizes.control
  const { timerStore } = useStores()
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined
  const openSheet = useSheet()
  const openDish = useOpenDish()
  const { passNotificationGate } = useReminderGates()

  const showTimers = useAction(async () => {
    const result = await openSheet(TimersSheet)
    if (result?.recipeId) openDish(result.recipeId)
    if (result?.shouldEnableNotifications) await passNotificationGate()
  })

  const timers = sortTimersByUrgency(timerStore.timers)
  if (timers.length === 0) return null
  const endedTimer = timers.find(timer => timerStore.getStatus(timer) === 'ended')
  const otherTimers = timers.filter(timer => timer !== endedTimer)
  const rowProps = { targetSize, onPress: showTimers.run }

  return (
    <View role='group' aria-label='Timers' style={[styles.bar, isAboveTabBar && styles.barAboveTabBar, style]}>
      {timerStore.areNotificationsOff && (
        <Notice icon='bell-off-outline'>Notifications are off: timers show on screen only.</Notice>
      )}
      {endedTimer && <TimerRow timer={endedTimer} {...rowProps} />}
      {otherTimers.length === 1 && <TimerRow timer={otherTimers[0]} {...rowProps} />}
      {otherTimers.length > 1 && <TimerStrip timers={otherTimers} {...rowProps} />}
    </View>
  )
}

export default observer(TimerBar)

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: maxWidths.readable,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  barAboveTabBar: { paddingBottom: spacing.lg },
})
