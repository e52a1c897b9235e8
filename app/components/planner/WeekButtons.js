import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import IconButton from '../core/IconButton'

function WeekButtons() {
  const { plannerStore } = useStores()
  return (
    <>
      {plannerStore.weekStart !== plannerStore.currentWeekStart && (
        <IconButton icon='calendar-today' label='Today' color='accent' onPress={() => plannerStore.showCurrentWeek()} />
      )}
      <IconButton icon='chevron-left' label='Previous week' color='text' onPress={() => plannerStore.shiftWeek(-1)} />
      <IconButton icon='chevron-right' label='Next week' color='text' onPress={() => plannerStore.shiftWeek(1)} />
    </>
  )
}

export default observer(WeekButtons)
