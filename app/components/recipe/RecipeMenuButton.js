import { useNavigation } from '@react-navigation/native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/useAction'
import { useErrorHandler } from '../../hooks/useErrorHandler'
import { UNDO_WINDOW_MS } from '../../store/DeletionStore'
import ChoiceSheet from '../core/ChoiceSheet'
import IconButton from '../core/IconButton'
import { showToast } from '../core/toasts'

export default function RecipeMenuButton({ recipe }) {
  const { deletionStore, draftStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const handleError = useErrorHandler()

  function checkRecipe() {
    navigation.navigate('Audit', { draftId: draftStore.startDraft({ origin: 'check', recipe }) })
  }

  async function deleteRecipe() {
    navigation.popToTop()
    await deletionStore.deleteRecipe(recipe.id)
    const action = { label: 'Undo', onPress: () => deletionStore.undoDeletion(recipe.id).catch(handleError) }
    showToast('Recipe deleted', { action, durationMs: UNDO_WINDOW_MS })
  }

  const openMenu = useAction(async () => {
    const options = [
      {
        icon: 'clipboard-check-outline',
        title: 'Check',
        description: 'Look for unused or missing ingredients',
        value: checkRecipe,
      },
      { icon: 'trash-can-outline', title: 'Delete', color: 'error', value: deleteRecipe },
    ]
    const runChoice = await openSheet(ChoiceSheet, { title: 'This recipe', options })
    await runChoice?.()
  })

  return <IconButton icon='dots-vertical' label='More actions' onPress={openMenu.run} />
}
