import { en, registerTranslation, TimePickerModal } from 'react-native-paper-dates'

import { useServices } from '../../context/ServicesContext'

registerTranslation('en', en)

/** A clock that shows while it is mounted. `value` and the argument of `onConfirm` are `{ hours, minutes }`. */
export default function TimePicker({ label, value, onConfirm, onDismiss }) {
  const { locale } = useServices()
  return (
    <TimePickerModal
      visible
      use24HourClock={locale.is24HourClock()}
      locale='en'
      label={label}
      confirmLabel='Done'
      {...value}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  )
}
