import { describeError } from '../../domain/errors'
import AlertCard from './AlertCard'
import Button from './Button'

export default function ErrorCard({ error, onRetry, children }) {
  return (
    <AlertCard icon='alert-circle-outline' title={describeError(error)}>
      {children}
      {onRetry && <Button variant='raised' icon='refresh' label='Retry' onPress={onRetry} />}
    </AlertCard>
  )
}
