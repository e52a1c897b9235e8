import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'
import { BackHandler } from 'react-native'

import { useAction } from '../../hooks/core/useAction'
import { useRecipeSearch } from '../../hooks/library/useRecipeSearch'
import { RecipeSelection } from '../../store/RecipeSelection'
import { useBreakpoints } from '../../style/useBreakpoints'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import Screen from '../core/Screen'
import RecipeList from './RecipeList'
import SelectionActions from './SelectionActions'

/**
 * A Screen that lists the recipes in `scope`. A press opens one, and a long press or the Select button starts to select
 * several. `listActions` join `actions` while there are recipes. Other props go to RecipeList.
 */
function SelectableRecipeScreen({ title, actions, listActions, scope, ...listProps }) {
  const navigation = useNavigation()
  const { isWide } = useBreakpoints()
  const searchStore = useRecipeSearch({ scope })
  const [selection] = useState(() => new RecipeSelection())
  const isSelecting = selection.isActive

  const toggleRecipe = useCallback(({ id }) => selection.toggleRecipe(id), [selection])
  const pressRecipe = useCallback(
    ({ id }) =>
      selection.isActive ? selection.toggleRecipe(id) : navigation.navigate('RecipeDetail', { recipeId: id }),
    [navigation, selection],
  )
  const selectAll = useAction(async () => {
    const listedIds = await searchStore.listRecipeIds()
    selection.setRecipes([...selection.recipeIds, ...listedIds])
  })

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        selection.endSelection()
        return true
      })
      return () => subscription.remove()
    }, [isSelecting, selection]),
  )

  const selectionActions = <SelectionActions selection={selection} />
  const selectingProps = {
    title: `${selection.selectedIds.size.toLocaleString()} selected`,
    actions: (
      <>
        {isWide && selectionActions}
        <IconButton icon='check-all' label='Select all' color='text' onPress={selectAll.run} />
        <Button variant='text' label='Done' onPress={() => selection.endSelection()} />
      </>
    ),
    footer: !isWide && selectionActions,
  }
  const { hasRecipes } = searchStore
  const browsingProps = {
    title,
    actions: (
      <>
        {hasRecipes && listActions}
        {hasRecipes && (
          <IconButton
            icon='checkbox-multiple-marked-outline'
            label='Select recipes'
            onPress={() => selection.setRecipes([])}
          />
        )}
        {actions}
      </>
    ),
  }

  return (
    <Screen {...(isSelecting ? selectingProps : browsingProps)}>
      <RecipeList
        searchStore={searchStore}
        selection={selection}
        onPress={pressRecipe}
        onLongPress={toggleRecipe}
        {...listProps}
      />
    </Screen>
  )
}

export default observer(SelectableRecipeScreen)
