import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { formatWeekRange, getRelativeWeekName } from '../../domain/features/planner/weeks'
import { MAX_BAR_FONT_SCALE } from '../../style/tokens'
import Text from '../core/Text'

function WeekTitle() {
  const { clockStore, plannerStore } = useStores()
  const { currentWeekStart } = plannerStore
  // The loaded week, whose days are showing.
  const { weekStart } = plannerStore.week
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }
  return (
    <>
      <Text variant='title' {...textProps}>
        Planner
      </Text>
      <Text variant='caption' color='textMuted' aria-live='polite' {...textProps}>
        {getRelativeWeekName(weekStart, currentWeekStart) ?? formatWeekRange(weekStart, clockStore.today)}
      </Text>
    </>
  )
}

export default observer(WeekTitle)
