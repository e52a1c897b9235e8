import { useNavigation } from '@react-navigation/native'

import { showToast } from '../../components/core/toasts'
import { useStores } from '../../context/StoresContext'
import { useUndoToast } from '../core/useUndoToast'
import { useOpenDraft } from '../drafts/useOpenDraft'
import { useAiRequest } from './useAiRequest'

/** The Planner's AI actions. They share one `request`, whose `variables.message` says which of them is running. */
export function usePlannerRequest() {
  const { plannerStore } = useStores()
  const navigation = useNavigation()
  const openDraft = useOpenDraft()
  const showUndoToast = useUndoToast()
  const request = useAiRequest(({ runTask }, signal, onProgress) => runTask(signal, onProgress))
  const startTask = (message, runTask) => request.start({ message, runTask })

  /** Retry fills `weekStart` too, whichever week is showing by then. */
  function fillWeek(weekStart) {
    return startTask('Choosing dinners…', async signal => {
      const emptyCount = await plannerStore.assistant.fillWeek(weekStart, signal)
      if (emptyCount === 1) showToast('One day is still empty: its suggestion broke one of your rules.')
      if (emptyCount > 1) showToast(`${emptyCount} days are still empty: their suggestions broke your rules.`)
    })
  }

  function swapDish(dish) {
    return startTask('Finding another dinner…', async signal => {
      const title = await plannerStore.assistant.swapDish(dish, signal)
      if (title === null) showToast('That meal changed in the meantime, so nothing was swapped.')
      else showUndoToast(`Swapped for ${title}`, () => plannerStore.assistant.undoSwap(dish))
    })
  }

  function startDraft(message, requestDraft) {
    return startTask(message, async (signal, onProgress) => {
      const draftId = await requestDraft(signal, onProgress)
      // If the cook has left the screen, the draft waits in the Library.
      if (navigation.isFocused()) openDraft(draftId)
    })
  }

  return {
    request,
    fillWeek,
    swapDish,
    draftRecipe: (meal, dish) =>
      startDraft('Writing the recipe…', (signal, onProgress) =>
        plannerStore.assistant.draftRecipe({ meal, dish, onProgress }, signal),
      ),
    draftVariant: (meal, dish) =>
      startDraft('Writing a variant…', (signal, onProgress) =>
        plannerStore.assistant.draftVariant({ meal, dish, onProgress }, signal),
      ),
  }
}
