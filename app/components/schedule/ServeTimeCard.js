import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { combineDateAndTime, formatMonthDay, getTimeOfDay } from '../../domain/features/schedule/schedule'
import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import { toLocalDate } from '../../lib/localDate'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import Card from '../core/Card'
import DatePicker from '../core/DatePicker'
import Icon from '../core/Icon'
import Span from '../core/Span'
import Text from '../core/Text'
import TimePicker from '../core/TimePicker'

export default function ServeTimeCard({ serveAt, minDate, isDateFixed, onChange }) {
  const { formatWeekdayTime } = useTimeFormats()
  const [openPicker, setOpenPicker] = useState(null)
  const serveDate = toLocalDate(serveAt)
  const timeOfDay = getTimeOfDay(serveAt)
  const closePicker = () => setOpenPicker(null)

  function confirmServeTime(nextDate, nextTimeOfDay) {
    closePicker()
    onChange(combineDateAndTime(nextDate, nextTimeOfDay))
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name='silverware-fork-knife' />
        <Text style={styles.serveTime}>
          Serve <Span isBold>{formatWeekdayTime(serveAt)}</Span>
        </Text>
        <Text variant='caption' color='textMuted'>
          {formatMonthDay(serveAt)}
        </Text>
      </View>
      <ButtonRow>
        {!isDateFixed && <Button variant='raised' label='Change day' onPress={() => setOpenPicker('date')} />}
        <Button variant='raised' label='Change time' onPress={() => setOpenPicker('time')} />
      </ButtonRow>
      {openPicker === 'date' && (
        <DatePicker
          label='Serve on'
          value={serveDate}
          minDate={minDate}
          onConfirm={date => confirmServeTime(date, timeOfDay)}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimePicker
          label='Serve at'
          value={timeOfDay}
          onConfirm={time => confirmServeTime(serveDate, time)}
          onDismiss={closePicker}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  serveTime: { flex: 1 },
})
