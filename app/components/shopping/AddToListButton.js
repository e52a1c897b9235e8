import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { describeSource } from '../../domain/features/shopping/buildShoppingList'
import { formatServings, getCurrentServings } from '../../domain/recipe/servings'
import { useAction } from '../../hooks/core/useAction'
import ListRow from '../core/ListRow'
import { showToast } from '../core/toasts'

function AddToListButton({ recipe }) {
  const { shoppingStore } = useStores()
  const navigation = useNavigation()
  const servings = getCurrentServings(recipe)
  const sources = shoppingStore.sources.filter(source => source.recipeId === recipe.id)
  const isUpdate = sources.some(source => source.planEntryId === null)

  const addRecipe = useAction(async () => {
    const lineCount = await shoppingStore.addRecipe(recipe.id, servings)
    if (lineCount === 0) return showToast('There is nothing to buy for this recipe.')
    const action = { label: 'View', onPress: () => navigation.popTo('Tabs', { screen: 'Shopping' }) }
    showToast(`On your list for ${formatServings(servings)}`, { action })
  })

  return (
    <ListRow
      icon='basket-plus-outline'
      title={isUpdate ? 'Update shopping list' : 'Add to shopping list'}
      description={
        sources.length > 0
          ? `Already on the list: ${sources.map(describeSource).join('; ')}`
          : `For ${formatServings(servings)}`
      }
      onPress={addRecipe.run}
    />
  )
}

export default observer(AddToListButton)
