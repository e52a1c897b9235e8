import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import ConfirmationSheet from '../core/ConfirmationSheet'
import IconList from '../core/IconList'
import Text from '../core/Text'

const SENT_ITEMS = [
  { icon: 'chat-outline', text: "What you type, and the recipe or page you're working on" },
  { icon: 'alert-octagon-outline', text: 'Your allergy and diet rules, with any names on them' },
  { icon: 'heart-outline', text: 'Your likes, dislikes and recent dinners, and saved recipe titles when planning' },
]

/** Records the cook's answer. Dismissing the sheet leaves consent unanswered. */
export default function ConsentSheet({ onClose }) {
  const { settingsStore } = useStores()
  const answer = useAction(async isGranted => {
    if (isGranted !== undefined) await settingsStore.setAiConsent(isGranted)
    onClose()
  })

  return (
    <ConfirmationSheet
      title='Before you use the assistant'
      message="Saltbox's server stores none of it. You can change your mind in Settings."
      confirmLabel='Allow'
      cancelLabel='Decline'
      onClose={answer.run}
    >
      <Text>Each request goes through Saltbox’s server to a hosted AI model, and carries:</Text>
      <IconList items={SENT_ITEMS} />
    </ConfirmationSheet>
  )
}
