import { formatWeekday } from '../../domain/features/planner/weeks'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

export default function EmptySlot({ date, isPast, onPress }) {
  const styles = useStyles()
  return (
    <Touchable aria-label={`Add dinner on ${formatWeekday(date)}`} onPress={onPress} style={styles.slot}>
      <Icon name='plus' color={isPast ? 'textMuted' : 'accent'} />
      <Text color='textMuted'>Add dinner</Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  slot: {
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
