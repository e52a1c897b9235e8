import { View } from 'react-native'

import { formatMonthDay, MINUTE_MS } from '../../domain/features/schedule/schedule'
import { formatDuration } from '../../domain/parsing/durations/durations'
import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import ListRow from '../core/ListRow'
import Text from '../core/Text'

const DOT_SIZE = spacing.md
const LINE_WIDTH = 2

function PartStart({ partStart: { name, startsAt }, dishName, serveAt, isPast, onPress }) {
  const { formatWeekdayTime } = useTimeFormats()
  const { colors } = useTheme()
  const styles = useStyles()
  const color = isPast ? 'error' : 'accent'
  const leadTime = (
    <Text variant='caption' color='textMuted'>
      {startsAt < serveAt ? `${formatDuration((serveAt - startsAt) / MINUTE_MS)} ahead` : 'To serve'}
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
      <ListRow
        title={name}
        description={dishName !== name && dishName}
        trailing={leadTime}
        accessibilityHint='Opens this part in Cook mode'
        onPress={onPress}
      />
    </View>
  )
}

/** When each dish of a Timeline starts, or each of its parts. */
export default function PartStarts({ timeline: { dishes, partStarts, serveAt }, now, onOpenPart }) {
  const styles = useStyles()
  return (
    <View role='list' style={styles.timeline}>
      {partStarts.map(partStart => (
        <PartStart
          key={`${partStart.dish.recipeId}.${partStart.partIndex}`}
          dishName={dishes.length > 1 && partStart.dish.parsedRecipe.title}
          serveAt={serveAt}
          partStart={partStart}
          isPast={partStart.startsAt <= now}
          onPress={() => onOpenPart(partStart)}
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
