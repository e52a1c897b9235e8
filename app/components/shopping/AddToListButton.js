import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatShortDate } from '../../domain/features/planner/weeks'
import { formatServings, getCurrentServings } from '../../domain/recipe/servings'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ConfirmationSheet from '../core/ConfirmationSheet'
import { showToast } from '../core/toasts'

function AddToListButton({ recipe }) {
  const { shoppingStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const servings = getCurrentServings(recipe)
  const { listedSources } = shoppingStore.list
  const addedSource = listedSources.find(source => source.id === recipe.id)
  const openList = () => navigation.popTo('Tabs', { screen: 'Shopping' })

  function confirmSecondBatch() {
    const meal = listedSources.find(({ recipes }) => recipes.some(({ variant }) => variant.recipeId === recipe.id))
    if (addedSource || !meal) return true
    return openSheet(ConfirmationSheet, {
      title: 'Shop for it twice?',
      message: `It is already on your list for ${meal.slot.kind} on ${formatShortDate(meal.slot.date)}.`,
      confirmLabel: 'Add again',
    })
  }

  const addRecipe = useAction(async () => {
    if (!(await confirmSecondBatch())) return
    await shoppingStore.addRecipe(recipe.id, servings)
    showToast(`On your list for ${formatServings(servings)}`, { action: { label: 'View', onPress: openList } })
  })

  if (addedSource?.recipes[0].servings === servings) {
    return <Button variant='text' icon='basket-check-outline' label='On your list' onPress={addRecipe.run} />
  }
  return (
    <Button
      variant='text'
      icon='basket-plus-outline'
      label={addedSource ? 'Update list' : 'Add to list'}
      onPress={addRecipe.run}
    />
  )
}

export default observer(AddToListButton)
