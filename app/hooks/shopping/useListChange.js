import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'
import { useUndoToast } from '../core/useUndoToast'

/** Returns `changeList(message, runChange)`, which runs a change of ShoppingStore and offers Undo. */
export function useListChange() {
  const { shoppingStore } = useStores()
  const showUndoToast = useUndoToast()
  return useAction(async (message, runChange) => {
    const inverseChanges = await runChange()
    showUndoToast(message, () => shoppingStore.applyChanges(inverseChanges))
  }).run
}
