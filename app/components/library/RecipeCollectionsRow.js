import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { useStores } from '../../context/StoresContext'
import { useLiveQuery } from '../../hooks/library/useLiveQuery'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

const TABLE_NAMES = ['collections', 'collectionRecipes']

/** The collections that a recipe is in, for Recipe Detail. Renders nothing if it is in none. */
export default function RecipeCollectionsRow({ recipeId }) {
  const { collectionStore } = useStores()
  const navigation = useNavigation()
  const listNames = useCallback(() => collectionStore.listRecipeCollectionNames(recipeId), [collectionStore, recipeId])
  const names = useLiveQuery(TABLE_NAMES, listNames)
  if (!names?.length) return null
  return (
    <ListRow
      icon='folder-outline'
      title={`In ${names.join(', ')}`}
      accessibilityHint='Changes its collections'
      trailing={<Icon name='chevron-right' />}
      onPress={() => navigation.navigate('AddToCollection', { recipeIds: [recipeId] })}
    />
  )
}
