import { useNavigation } from '@react-navigation/native'

import { showToast } from '../../components/core/toasts'
import { useStores } from '../../context/StoresContext'
import { formatWeekday } from '../../domain/features/planner/weeks'
import { useUndoToast } from '../core/useUndoToast'
import { useOpenDraft } from '../drafts/useOpenDraft'
import { useAiRequest } from './useAiRequest'

/** The Planner's AI actions. They share one `request`, whose `variables.message` says which of them is running. */
export function usePlannerRequest() {
  const { plannerStore } = useStores()
  const navigation = useNavigation()
  const openDraft = useOpenDraft()
  const showUndoToast = useUndoToast()
  const request = useAiRequest(({ runTask }, signal) => runTask(signal))
  const startTask = (message, runTask) => request.start({ message, runTask })

  function fillWeek() {
    return startTask('Choosing dinners…', async signal => {
      const emptyCount = await plannerStore.fillWeek(signal)
      if (emptyCount === 1) showToast('One day is still empty: its suggestion broke one of your rules.')
      if (emptyCount > 1) showToast(`${emptyCount} days are still empty: their suggestions broke your rules.`)
    })
  }

  function swapEntry(entry) {
    const weekday = formatWeekday(entry.date)
    return startTask(`Finding another dinner for ${weekday}…`, async signal => {
      await plannerStore.swapEntry(entry, signal)
      showUndoToast(`${weekday} swapped`, () => plannerStore.restoreEntry(entry))
    })
  }

  function draftRecipe(entry) {
    return startTask('Writing the recipe…', async signal => {
      const draftId = await plannerStore.draftRecipe(entry, signal)
      // If the cook has moved on, the draft waits in its slot and in the Library.
      if (navigation.isFocused()) openDraft(draftId)
    })
  }

  return { request, fillWeek, swapEntry, draftRecipe }
}
