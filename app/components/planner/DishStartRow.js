import { formatShortDate } from '../../domain/features/planner/weeks'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Span from '../core/Span'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** Shows a multi-day build on the day on which its first part starts. */
export default function DishStartRow({ meal, dish, onPress }) {
  const styles = useStyles()
  return (
    <Touchable accessibilityHint='Opens the build schedule' onPress={onPress} style={styles.row}>
      <Icon name='calendar-clock-outline' color='accent' />
      <Text variant='caption' style={styles.text}>
        <Span isBold>Start</Span> {dish.name}, for {formatShortDate(meal.date)}
      </Text>
      <Icon name='chevron-right' />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accentInverse,
    borderRadius: radii.surface,
  },
  text: { flex: 1 },
}))
