import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../domain/text/formatCount'

function describeDeletion(recipeCount, variantCount) {
  const variants = formatCount(variantCount, 'variant')
  if (recipeCount === 1) {
    return {
      title: `Delete all ${variants}?`,
      message: 'This deletes the whole recipe with its photos and notes, not only the variant that is showing.',
    }
  }
  const contents =
    variantCount > recipeCount ? `All ${variants} go with them, and so do their` : 'This also deletes their'
  return { title: `Delete ${formatCount(recipeCount, 'recipe')}?`, message: `${contents} photos and notes.` }
}

/**
 * Returns `deleteRecipes(recipeIds, onConfirm)`, which asks first if more than one variant would go. `onConfirm` runs
 * before the recipes disappear.
 */
export function useDeleteRecipes() {
  const { deletionStore } = useStores()
  const openSheet = useSheet()

  return async function deleteRecipes(recipeIds, onConfirm) {
    const variantCount = await deletionStore.countVariants(recipeIds)
    const question = {
      ...describeDeletion(recipeIds.length, variantCount),
      confirmLabel: 'Delete',
      isDestructive: true,
    }
    if (variantCount > 1 && !(await openSheet(ConfirmationSheet, question))) return
    onConfirm()
    await deletionStore.deleteRecipes(recipeIds)
  }
}
