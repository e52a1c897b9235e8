import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../domain/text/formatCount'
import { useAction } from '../../hooks/core/useAction'
import ToastHost from '../core/ToastHost'

/** The app's toasts, with the Undo of deleted recipes pinned for the whole undo window. */
function DeletionToastHost() {
  const { deletionStore } = useStores()
  const undoDeletion = useAction(() => deletionStore.undoDeletion())
  const recipeCount = deletionStore.undoableRecipeIds.length
  const pinnedNotice = recipeCount > 0 && {
    message: recipeCount === 1 ? 'Recipe deleted' : `${formatCount(recipeCount, 'recipe')} deleted`,
    action: { label: 'Undo', onPress: undoDeletion.run },
  }
  return <ToastHost pinnedNotice={pinnedNotice} />
}

export default observer(DeletionToastHost)
