import { showToast } from '../../components/core/toasts'
import { UNDO_WINDOW_MS } from '../../store/DeletionStore'
import { useErrorHandler } from './useErrorHandler'

/** Returns `showUndoToast(message, undoChange)`, where `undoChange` is async. */
export function useUndoToast() {
  const handleError = useErrorHandler()
  return function showUndoToast(message, undoChange) {
    const action = { label: 'Undo', onPress: () => undoChange().catch(handleError) }
    showToast(message, { action, durationMs: UNDO_WINDOW_MS })
  }
}
