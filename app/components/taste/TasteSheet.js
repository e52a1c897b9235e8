import { useStores } from '../../context/StoresContext'
import { formatTaste } from '../../domain/features/taste/tasteText'
import { useAction } from '../../hooks/core/useAction'
import ChoiceSheet from '../core/ChoiceSheet'
import { showToast } from '../core/toasts'

const CORRECTIONS = {
  like: { value: 'dislike', icon: 'thumb-down-outline', title: 'No, we don’t like it' },
  dislike: { value: 'like', icon: 'thumb-up-outline', title: 'No, we like it' },
}

/** Confirms, reverses or removes one taste. */
export default function TasteSheet({ taste, onClose }) {
  const { tasteStore } = useStores()
  const options = [
    { value: taste.kind, icon: 'check', title: 'That’s right' },
    CORRECTIONS[taste.kind],
    { value: 'remove', icon: 'trash-can-outline', title: 'Forget this', color: 'error' },
  ]

  const answer = useAction(async choice => {
    if (choice === 'remove') {
      await tasteStore.removeTaste(taste.id)
      showToast('Forgotten. Saved recipes stay as they are.')
    } else if (choice) {
      await tasteStore.confirmTaste(taste.id, choice)
      showToast(`Noted for new recipes: ${formatTaste({ ...taste, kind: choice }).toLowerCase()}.`)
    }
    onClose()
  })

  return <ChoiceSheet title={formatTaste(taste)} options={options} onClose={answer.run} />
}
