import { useNavigation } from '@react-navigation/native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useUndoToast } from '../../hooks/core/useUndoToast'
import ChoiceSheet from '../core/ChoiceSheet'
import IconButton from '../core/IconButton'

export default function RecipeMenuButton({ recipe }) {
  const { deletionStore, draftStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const showUndoToast = useUndoToast()

  function checkRecipe() {
    navigation.navigate('Audit', { draftId: draftStore.startChecking(recipe) })
  }

  async function deleteRecipe() {
    navigation.popToTop()
    await deletionStore.deleteRecipe(recipe.id)
    showUndoToast('Recipe deleted', () => deletionStore.undoDeletion(recipe.id))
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
