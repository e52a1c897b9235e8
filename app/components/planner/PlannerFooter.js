import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import ErrorCard from '../core/ErrorCard'
import ProgressCard from '../core/ProgressCard'
import ShopWeekButton from './ShopWeekButton'

/** The week's two actions. The status of `request` takes their place, so it is in view from any day. */
export default function PlannerFooter({ request, canFillWeek, onFillWeek }) {
  if (request.isPending) return <ProgressCard message={request.variables.message} onCancel={request.cancel} />
  if (request.error) {
    return (
      <ErrorCard error={request.error}>
        <ButtonRow>
          <Button variant='raised' label='Not now' onPress={request.clearError} />
          <Button variant='raised' icon='refresh' label='Retry' onPress={request.retry} />
        </ButtonRow>
      </ErrorCard>
    )
  }
  return (
    <ButtonRow>
      <ShopWeekButton />
      <Button icon='creation-outline' label='Fill week' isDisabled={!canFillWeek} onPress={onFillWeek} />
    </ButtonRow>
  )
}
