import { useStores } from '../../context/StoresContext'
import { useUndoToast } from '../core/useUndoToast'

/** Returns `finishDish(recipeId)`, which logs an open session as cooked, with Undo, and has Detail offer a review. */
export function useFinishDish() {
  const { cookingStore, cookLogStore } = useStores()
  const showUndoToast = useUndoToast()

  return async function finishDish(recipeId) {
    const session = cookingStore.getSession(recipeId)
    const logEntryId = await cookingStore.finishSession(recipeId)
    cookLogStore.setReviewOffer(logEntryId)
    // Finish takes the position of Next step, so a double press can reach it by accident.
    showUndoToast('Marked as cooked today', () => cookingStore.undoFinish(session, logEntryId))
  }
}
