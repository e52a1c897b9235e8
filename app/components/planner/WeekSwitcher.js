import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { formatWeekRange, getRelativeWeekName } from '../../domain/features/planner/weeks'
import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import Text from '../core/Text'

function WeekSwitcher() {
  const styles = useStyles()
  const { clockStore, plannerStore } = useStores()
  const { weekStart, currentWeekStart } = plannerStore
  const weekName = getRelativeWeekName(weekStart, currentWeekStart)
  const weekRange = formatWeekRange(weekStart, clockStore.today)

  return (
    <View style={styles.bar}>
      <View accessible aria-live='polite' style={styles.label}>
        <Text isBold>{weekName ?? weekRange}</Text>
        {weekName && (
          <Text variant='caption' color='textMuted'>
            {weekRange}
          </Text>
        )}
      </View>
      {weekStart !== currentWeekStart && (
        <Button variant='text' label='Today' onPress={() => plannerStore.showCurrentWeek()} />
      )}
      <IconButton icon='chevron-left' label='Previous week' color='text' onPress={() => plannerStore.shiftWeek(-1)} />
      <IconButton icon='chevron-right' label='Next week' color='text' onPress={() => plannerStore.shiftWeek(1)} />
    </View>
  )
}

export default observer(WeekSwitcher)

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
}))
