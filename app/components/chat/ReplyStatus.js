import { observer } from 'mobx-react-lite'

import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import Card from '../core/Card'
import ErrorCard from '../core/ErrorCard'
import Text from '../core/Text'
import PendingReply from './PendingReply'

/** Says why a message has no reply: it is on its way, it failed, or it was cut short by Cancel or a closed app. */
function ReplyStatus({ chat, request, isDisabled }) {
  const { unansweredMessage } = chat
  const editMessage = useAction(async () => {
    request.clearError()
    await chat.editUnansweredMessage()
  })

  if (request.isPending) return <PendingReply request={request} />

  // A message that could not be stored is still in the composer, where Send is its retry.
  const actions = unansweredMessage && (
    <ButtonRow>
      <Button
        variant='raised'
        icon='refresh'
        label='Retry'
        isDisabled={isDisabled}
        onPress={() => request.start(unansweredMessage)}
      />
      <Button variant='raised' icon='pencil-outline' label='Edit' onPress={editMessage.run} />
    </ButtonRow>
  )
  if (request.error) return <ErrorCard error={request.error}>{actions}</ErrorCard>
  return (
    <Card>
      <Text>This message has no reply yet.</Text>
      {actions}
    </Card>
  )
}

export default observer(ReplyStatus)
