import { observer } from 'mobx-react-lite'
import { useCallback, useEffect, useState } from 'react'

import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import Screen from '../../components/core/Screen'
import RecipeList from '../../components/library/RecipeList'
import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useNewRecipe } from '../../hooks/drafts/useNewRecipe'
import { useRecipeSearch } from '../../hooks/library/useRecipeSearch'
import { RecipeSelection } from '../../store/RecipeSelection'

/** Every recipe, with those of one collection checked. Each press is saved at once. */
function CollectionRecipesScreen({ navigation, route }) {
  const { collectionId } = route.params
  const { collectionStore } = useStores()
  const handleError = useErrorHandler()
  const openNewRecipe = useNewRecipe()
  const searchStore = useRecipeSearch()
  const [selection] = useState(() => new RecipeSelection())

  const loadSelection = useCallback(
    () => collectionStore.listRecipeIds(collectionId).then(recipeIds => selection.setRecipes(recipeIds), handleError),
    [collectionId, collectionStore, handleError, selection],
  )
  useEffect(() => void loadSelection(), [loadSelection])

  const toggleRecipe = useCallback(
    ({ id }) => {
      const change = selection.isSelected(id)
        ? collectionStore.removeRecipes(collectionId, [id])
        : collectionStore.addRecipes(collectionId, [id])
      change.then(loadSelection, handleError)
    },
    [collectionId, collectionStore, handleError, loadSelection, selection],
  )

  const emptyState = (
    <EmptyState icon='book-open-page-variant-outline' title='Nothing to choose from yet' message='Save a recipe first.'>
      <Button icon='pencil-outline' label='New recipe' onPress={openNewRecipe} />
    </EmptyState>
  )

  return (
    <Screen
      isModal
      title={`${selection.selectedIds.size.toLocaleString()} in ${collectionStore.getCollection(collectionId).name}`}
      actions={<Button variant='text' label='Done' onPress={navigation.goBack} />}
    >
      <RecipeList searchStore={searchStore} selection={selection} emptyState={emptyState} onPress={toggleRecipe} />
    </Screen>
  )
}

export default observer(CollectionRecipesScreen)
