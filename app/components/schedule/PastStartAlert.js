import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import AlertCard from '../core/AlertCard'
import Button from '../core/Button'
import Span from '../core/Span'
import Text from '../core/Text'

/** `onAccept` is omitted for a meal that would have to move to another day. */
export default function PastStartAlert({ earliestServeAt, onAccept }) {
  const { formatServeTime } = useTimeFormats()
  return (
    <AlertCard icon='clock-alert-outline' title='The first start time has passed'>
      <Text>
        If you start now, the earliest you can serve is <Span isBold>{formatServeTime(earliestServeAt)}</Span>.
      </Text>
      {onAccept ? (
        <Button variant='raised' label='Serve then' onPress={() => onAccept(earliestServeAt)} />
      ) : (
        <Text>You can move the meal in the Planner.</Text>
      )}
    </AlertCard>
  )
}
