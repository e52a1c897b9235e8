import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { getLongestLeadTime } from '../../domain/features/schedule/schedule'
import { formatDuration } from '../../domain/parsing/durations/durations'
import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

/** Leads from Detail to the schedule of a recipe that has a lead time. */
function ScheduleRow({ recipe }) {
  const { scheduleStore } = useStores()
  const navigation = useNavigation()
  const { formatServeTime } = useTimeFormats()
  const schedule = scheduleStore.findRecipeSchedule(recipe.id)
  const leadTimeMinutes = getLongestLeadTime(recipe.variant.recipeText)
  if (leadTimeMinutes === 0 && !schedule) return null

  return (
    <ListRow
      icon='calendar-clock-outline'
      title='Build schedule'
      description={
        schedule
          ? `Serving ${formatServeTime(schedule.serveAt)}`
          : `Starts ${formatDuration(leadTimeMinutes)} before you serve`
      }
      trailing={<Icon name='chevron-right' />}
      onPress={() => navigation.navigate('Timeline', { recipeId: recipe.id })}
    />
  )
}

export default observer(ScheduleRow)
