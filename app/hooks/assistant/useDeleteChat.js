import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'

/** Returns `deleteChat({ id, recipeId })`, which asks for confirmation first. */
export function useDeleteChat() {
  const { chatStore } = useStores()
  const openSheet = useSheet()

  return useAction(async ({ id, recipeId }) => {
    const isConfirmed = await openSheet(ConfirmationSheet, {
      title: 'Delete this chat?',
      message: recipeId
        ? 'Its messages and agreed changes go. The recipe and its variants stay.'
        : 'Its messages go. Recipes you saved from it stay in your library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (isConfirmed) await chatStore.deleteChat(id)
  }).run
}
