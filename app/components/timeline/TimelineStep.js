import { useState } from 'react'
import { View } from 'react-native'

import { describeEntry } from '../../domain/features/timeline/describeTimeline'
import { formatDuration } from '../../domain/parsing/durations/durations'
import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import { createStyles } from '../../style/createStyles'
import { sizes, spacing } from '../../style/tokens'
import Chip from '../core/Chip'
import Icon from '../core/Icon'
import Span from '../core/Span'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const COLLAPSED_LINE_COUNT = 2

/** One TimelineEntry. Pressing its text shows all of it. */
export default function TimelineStep({ entry, label, text, ovenCount, isDone, onEditEstimate }) {
  const styles = useStyles()
  const { formatClockTime } = useTimeFormats()
  const [isExpanded, setIsExpanded] = useState(false)
  const durationText = `${entry.isEdited ? '' : '~'}${formatDuration(entry.minutes)}`
  const details = [
    describeEntry(entry, ovenCount),
    entry.ovenDueAt && `leave the oven until ${formatClockTime(entry.ovenDueAt)}`,
  ].filter(Boolean)

  return (
    <View role='listitem' style={styles.entry}>
      <View style={styles.header}>
        {(isDone || entry.ovenChange) && (
          <Icon name={isDone ? 'check' : 'stove'} color={isDone ? 'textMuted' : 'accent'} size={18} />
        )}
        <Text isBold numberOfLines={1} style={styles.title}>
          <Span color={isDone ? 'textMuted' : 'accent'}>{isDone ? 'Done' : formatClockTime(entry.startsAt)}</Span>{' '}
          {label}
        </Text>
        {!isDone && entry.phases.some(phase => phase.isEstimate) && (
          <View style={styles.estimate}>
            <Chip
              label={durationText}
              aria-label={`${durationText}. Change the estimate for step ${entry.stepIndex + 1} of ${entry.dish.parsedRecipe.title}`}
              trailingIcon='pencil-outline'
              onPress={onEditEstimate}
            />
          </View>
        )}
      </View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.texts}>
        <Text color={isDone ? 'textMuted' : 'text'} numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
          {text}
        </Text>
        {details.length > 0 && (
          <Text variant='caption' color='textMuted'>
            {details.join(' · ')}
          </Text>
        )}
      </Touchable>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  entry: { paddingBottom: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  estimate: { flexShrink: 0 },
  texts: { minHeight: sizes.touchTarget },
}))
