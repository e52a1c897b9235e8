import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates'

import { useServices } from '../../context/ServicesContext'
import { parseLocalDate, toLocalDate } from '../../lib/localDate'

registerTranslation('en', en)

/** A calendar that shows while it is mounted. `value`, `minDate` and the argument of `onConfirm` are local dates. */
export default function DatePicker({ label, value, minDate, onConfirm, onDismiss }) {
  const { locale } = useServices()
  return (
    <DatePickerModal
      visible
      mode='single'
      locale='en'
      label={label}
      saveLabel='Done'
      startWeekOnMonday={locale.getFirstWeekday() === 1}
      date={value ? parseLocalDate(value) : undefined}
      validRange={{ startDate: parseLocalDate(minDate) }}
      onConfirm={({ date }) => (date ? onConfirm(toLocalDate(date)) : onDismiss())}
      onDismiss={onDismiss}
    />
  )
}
