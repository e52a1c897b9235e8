import { View } from 'react-native'

import { formatMonthDay, formatWeekdayTime } from '../../domain/features/schedule/schedule'
import { formatDuration } from '../../domain/parsing/durations/durations'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import ListRow from '../core/ListRow'
import Text from '../core/Text'

const DOT_SIZE = spacing.md
const LINE_WIDTH = 2

function TimelineEntry({ partStart: { name, leadTimeMinutes, startsAt }, isPast, onPress }) {
  const { colors } = useTheme()
  const styles = useStyles()
  const color = isPast ? 'error' : 'accent'
  const leadTime = (
    <Text variant='caption' color='textMuted'>
      {leadTimeMinutes > 0 ? `${formatDuration(leadTimeMinutes)} ahead` : 'To serve'}
    </Text>
  )
  return (
    <View role='listitem' style={styles.entry}>
      <View style={styles.header}>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        <Text isBold color={color} style={styles.startTime}>
          {formatWeekdayTime(startsAt)}
        </Text>
        <Text variant='caption' color={isPast ? 'error' : 'textMuted'}>
          {isPast ? `Passed · ${formatMonthDay(startsAt)}` : formatMonthDay(startsAt)}
        </Text>
      </View>
      <ListRow title={name} trailing={leadTime} accessibilityHint='Opens this part in Cook mode' onPress={onPress} />
    </View>
  )
}

/** `partStarts` is the result of listPartStarts. */
export default function Timeline({ partStarts, now, onOpenPart }) {
  const styles = useStyles()
  return (
    <View role='list' style={styles.timeline}>
      {partStarts.map(partStart => (
        <TimelineEntry
          key={partStart.partIndex}
          partStart={partStart}
          isPast={partStart.startsAt <= now}
          onPress={() => onOpenPart(partStart.partIndex)}
        />
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { marginLeft: DOT_SIZE / 2, borderLeftWidth: LINE_WIDTH, borderLeftColor: colors.divider },
  entry: { gap: spacing.xs, paddingLeft: spacing.lg, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  dot: {
    position: 'absolute',
    left: -spacing.lg - (DOT_SIZE + LINE_WIDTH) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
  },
  startTime: { flex: 1 },
}))
