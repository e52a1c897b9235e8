import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useRequest } from '../../hooks/api/useRequest'
import Button from '../core/Button'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import RequestStatus from '../core/RequestStatus'
import Sheet from '../core/Sheet'
import { showToast } from '../core/toasts'

const REASON_LABELS = {
  breaks_rule: 'It ignores an allergy or diet',
  unsafe: 'It’s unsafe',
  offensive: 'It’s offensive',
  wrong: 'It’s wrong or unhelpful',
}

/** Closes with 'refused' if the session has expired. */
export default function ReportSheet({ replyText, onClose }) {
  const { assistantStore } = useStores()
  const [selectedReason, setSelectedReason] = useState(null)

  async function sendReport() {
    await assistantStore.reportReply({ reason: selectedReason, replyText })
    onClose()
    showToast('Thanks. Your report was sent.')
  }
  const request = useRequest(sendReport, { onRefusal: () => onClose('refused') })

  return (
    <Sheet title='Report this reply' onClose={onClose}>
      {Object.entries(REASON_LABELS).map(([reason, label]) => (
        <ListRow
          key={reason}
          role='radio'
          aria-checked={reason === selectedReason}
          title={label}
          trailing={reason === selectedReason && <Icon name='check' color='accent' />}
          onPress={() => setSelectedReason(reason)}
        />
      ))}
      <Notice>
        This emails the reply, as you see it, to the Saltbox team. Your messages and email address stay out of it.
      </Notice>
      {request.isPending || request.error ? (
        <RequestStatus request={request} isCancellable={false} message='Sending your report…' />
      ) : (
        <Button label='Send report' isDisabled={selectedReason === null} onPress={request.start} />
      )}
    </Sheet>
  )
}
