import { StyleSheet, View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { MINUTE_MS } from '../../domain/features/schedule/schedule'
import { describeShift, getMinutesSince } from '../../domain/features/timeline/mealProgress'
import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import { useAction } from '../../hooks/core/useAction'
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../style/tokens'
import ChoiceSheet from '../core/ChoiceSheet'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const DELAY_MINUTES = [5, 15, 30]
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }

/** Shows when the meal will be served, and offers to move the remaining steps. */
export default function ServeTimeButton({ plannedTimeline, entryIndex, shiftMinutes, onShift }) {
  const openSheet = useSheet()
  const { formatTime } = useTimeFormats()
  const describeServeTime = minutes => `Serve ${formatTime(plannedTimeline.serveAt + minutes * MINUTE_MS)}`

  const chooseShift = useAction(async () => {
    const shiftToNow = getMinutesSince(plannedTimeline.entries[entryIndex].startsAt, Date.now())
    const options = [
      ...DELAY_MINUTES.map(minutes => ({ title: `${minutes} minutes later`, value: shiftMinutes + minutes })),
      { title: 'Start this step now', value: shiftToNow },
      ...(shiftMinutes !== 0 && shiftToNow <= 0 ? [{ title: 'Back to the plan', value: 0 }] : []),
    ].map(option => ({ ...option, description: describeServeTime(option.value) }))
    const minutes = await openSheet(ChoiceSheet, { title: 'Move the remaining steps', options })
    if (minutes !== undefined) onShift(minutes)
  })

  return (
    <Touchable accessibilityHint='Moves the remaining steps' onPress={chooseShift.run} style={styles.button}>
      <View aria-live='polite' style={styles.texts}>
        <Text isBold {...TEXT_PROPS}>
          {describeServeTime(shiftMinutes)}
        </Text>
        <Text variant='caption' isBold={shiftMinutes > 0} color='accent' {...TEXT_PROPS}>
          {shiftMinutes === 0 ? 'Running late?' : describeShift(shiftMinutes)}
        </Text>
      </View>
      <Icon name='chevron-down' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.cookTouchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flexShrink: 1 },
})
