import { useNavigation } from '@react-navigation/native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useDeleteRecipes } from '../../hooks/library/useDeleteRecipes'
import ChoiceSheet from '../core/ChoiceSheet'
import IconButton from '../core/IconButton'

export default function RecipeMenuButton({ recipe }) {
  const { draftStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const deleteRecipes = useDeleteRecipes()

  function checkRecipe() {
    navigation.navigate('Audit', { draftId: draftStore.startChecking(recipe) })
  }

  function deleteRecipe() {
    return deleteRecipes([recipe.id], navigation.goBack)
  }

  const openMenu = useAction(async () => {
    const options = [
      {
        icon: 'folder-plus-outline',
        title: 'Add to collection',
        value: () => navigation.navigate('AddToCollection', { recipeIds: [recipe.id] }),
      },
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
