import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { formatLocalDate } from '../../lib/localDate'
import DatePicker from '../core/DatePicker'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'

function EndDateField({ value, onChange }) {
  const { clockStore } = useStores()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function confirmDate(date) {
    setIsPickerOpen(false)
    onChange(date)
  }

  return (
    <>
      <ListRow
        icon='calendar-end-outline'
        title={value ? `Last day: ${formatLocalDate(value)}` : 'No end date'}
        description={value ? undefined : 'Set one for a short-term diet'}
        onPress={() => setIsPickerOpen(true)}
        action={value && <IconButton icon='close' label='Remove the end date' onPress={() => onChange(null)} />}
      />
      {isPickerOpen && (
        <DatePicker
          label='Last day'
          value={value}
          minDate={clockStore.today}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}

export default observer(EndDateField)
