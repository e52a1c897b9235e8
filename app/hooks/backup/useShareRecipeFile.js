import ShareProgressSheet from '../../components/backup/ShareProgressSheet'
import { showToast } from '../../components/core/toasts'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../domain/text/formatCount'

/** Returns a function that shares recipes as a Saltbox file. It takes the options of BackupStore.shareRecipes. */
export function useShareRecipeFile() {
  const { backupStore } = useStores()
  const openSheet = useSheet()

  return async function shareRecipeFile(options) {
    const completion = backupStore.shareRecipes(options)
    const { task } = backupStore.runner
    if (task && options.recipeIds.length > 1) openSheet(ShareProgressSheet, { task }).then(() => task.cancel())
    const missingPhotoCount = (await completion)?.missingPhotoCount
    if (missingPhotoCount > 0)
      showToast(`The file lacks ${formatCount(missingPhotoCount, 'photo')} that this phone can’t open.`)
  }
}
