import { MODEL_PROVIDER_NAME } from '../../config/environment'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import ConfirmationSheet from '../core/ConfirmationSheet'
import IconList from '../core/IconList'
import Text from '../core/Text'

const MODEL_LABEL = MODEL_PROVIDER_NAME ? `an AI model run by ${MODEL_PROVIDER_NAME}` : 'a hosted AI model'

const SENT_ITEMS = [
  {
    icon: 'chat-outline',
    text: "What you type, and the recipe, page or photos you're working on, with your ratings and notes",
  },
  { icon: 'alert-octagon-outline', text: 'Your allergy and diet rules, with any names on them' },
  { icon: 'heart-outline', text: 'Your likes, dislikes and recent dinners' },
  { icon: 'book-open-outline', text: 'Titles and main ingredients of saved recipes that may fit' },
  { icon: 'stove', text: 'The date, your language and region, usual servings and equipment' },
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
      <Text>Each request goes through Saltbox’s server to {MODEL_LABEL}, and carries:</Text>
      <IconList items={SENT_ITEMS} />
    </ConfirmationSheet>
  )
}
