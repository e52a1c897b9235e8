import { useState } from 'react'
import { Modal, useWindowDimensions, View } from 'react-native'
import { Calendar, en, registerTranslation } from 'react-native-paper-dates'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useServices } from '../../context/ServicesContext'
import { parseLocalDate, toLocalDate } from '../../lib/localDate'
import { createStyles } from '../../style/createStyles'
import { maxWidths } from '../../style/tokens'
import Button from './Button'
import Header from './Header'
import IconButton from './IconButton'

registerTranslation('en', en)

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape']

/** A calendar that shows while it is mounted. `value`, `minDate` and the argument of `onConfirm` are local dates. */
export default function DatePicker({ label, value, minDate, onConfirm, onDismiss }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  // The key of Calendar, which does not resize after a rotation.
  const { width } = useWindowDimensions()
  const { locale } = useServices()
  const [selectedDate, setSelectedDate] = useState(value)
  return (
    <Modal
      aria-label={label}
      animationType='slide'
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onDismiss}
    >
      <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
        <Header
          title={label}
          leading={<IconButton icon='close' label='Close' color='text' onPress={onDismiss} />}
          actions={
            <Button
              variant='text'
              label='Done'
              onPress={() => (selectedDate ? onConfirm(selectedDate) : onDismiss())}
            />
          }
        />
        <View style={styles.calendar}>
          {/* Mode 'single' does not scroll vertically, so in landscape a month's last weeks could not be reached. */}
          <Calendar
            key={width}
            mode='multiple'
            locale='en'
            startWeekOnMonday={locale.getFirstWeekday() === 1}
            dates={selectedDate ? [parseLocalDate(selectedDate)] : []}
            validRange={{ startDate: parseLocalDate(minDate) }}
            onChange={({ datePressed }) => setSelectedDate(toLocalDate(datePressed))}
          />
        </View>
      </View>
    </Modal>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  calendar: { flex: 1, width: '100%', maxWidth: maxWidths.floating, alignSelf: 'center' },
}))
