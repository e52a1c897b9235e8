import { formatServeTime } from '../../domain/features/schedule/schedule'
import AlertCard from '../core/AlertCard'
import Button from '../core/Button'
import Span from '../core/Span'
import Text from '../core/Text'

export default function PastStartAlert({ earliestServeAt, onAccept }) {
  return (
    <AlertCard icon='clock-alert-outline' title='The first start time has passed'>
      <Text>
        If you start now, the earliest you can serve is <Span isBold>{formatServeTime(earliestServeAt)}</Span>.
      </Text>
      <Button variant='raised' label='Serve then' onPress={() => onAccept(earliestServeAt)} />
    </AlertCard>
  )
}
