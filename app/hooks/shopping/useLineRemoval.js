import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'
import { useUndoToast } from '../core/useUndoToast'

/** Returns `removeLines(lines, message)`, which takes lines off the shopping list and offers Undo. */
export function useLineRemoval() {
  const { shoppingStore } = useStores()
  const showUndoToast = useUndoToast()
  return useAction(async (lines, message) => {
    await shoppingStore.removeLines(lines)
    showUndoToast(message, () => shoppingStore.addLines(lines))
  }).run
}
