import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import ErrorCard from '../core/ErrorCard'
import RequestStatus from '../core/RequestStatus'

/** For a footer: shows the progress or the error of a usePlannerRequest in place of `children`. */
export default function AssistantStatus({ request, children }) {
  if (request.isPending) return <RequestStatus request={request} message={request.variables.message} />
  if (!request.error) return children
  return (
    <ErrorCard error={request.error}>
      <ButtonRow>
        <Button variant='raised' label='Not now' onPress={request.clearError} />
        <Button variant='raised' icon='refresh' label='Retry' onPress={request.retry} />
      </ButtonRow>
    </ErrorCard>
  )
}
