import { View } from 'react-native'

import { formatWeekday } from '../../domain/features/planner/weeks'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import BuildStartRow from './BuildStartRow'
import DateBadge from './DateBadge'
import DinnerCard from './DinnerCard'

/** One PlanDay: its dinner slot, and the builds that start on it. `cardProps` are those of DinnerCard. */
export default function DayRow({ day, today, actions, onLayout, ...cardProps }) {
  const styles = useStyles()
  const { date, entry, violations, startingEntries } = day
  return (
    <View role='group' aria-label={formatWeekday(date)} onLayout={onLayout} style={styles.row}>
      <DateBadge date={date} today={today} />
      <View style={styles.slots}>
        {entry ? (
          <DinnerCard entry={entry} violations={violations} actions={actions} {...cardProps} />
        ) : (
          <Touchable
            aria-label={`Add dinner on ${formatWeekday(date)}`}
            onPress={() => actions.chooseRecipe(date)}
            style={styles.emptySlot}
          >
            <Icon name='plus' color={date < today ? 'textMuted' : 'accent'} />
            <Text color='textMuted'>Add dinner</Text>
          </Touchable>
        )}
        {startingEntries.map(build => (
          <BuildStartRow key={build.id} entry={build} onPress={() => actions.openSchedule(build)} />
        ))}
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  slots: { flex: 1, gap: spacing.xs },
  emptySlot: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.surface,
  },
}))
