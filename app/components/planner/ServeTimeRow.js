import { useState } from 'react'

import { useServices } from '../../context/ServicesContext'
import { getServeInstant, getServeTimeOfDay, toServeTime } from '../../domain/features/planner/meals'
import { formatShortDate } from '../../domain/features/planner/weeks'
import { formatClockTime } from '../../lib/clockTime'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import TimePicker from '../core/TimePicker'

/** `onChange` gets a serve time, or null. */
export default function ServeTimeRow({ meal, onChange }) {
  const { locale } = useServices()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function confirmTime(timeOfDay) {
    setIsPickerOpen(false)
    onChange(toServeTime(timeOfDay))
  }

  return (
    <>
      <ListRow
        icon='clock-outline'
        title={
          meal.serveTime
            ? `Serve at ${formatClockTime(getServeInstant(meal), locale.is24HourClock())}`
            : 'Set a serve time'
        }
        description={formatShortDate(meal.date)}
        action={
          meal.serveTime && <IconButton icon='close' label='Remove the serve time' onPress={() => onChange(null)} />
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          label='Serve at'
          value={getServeTimeOfDay(meal)}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
