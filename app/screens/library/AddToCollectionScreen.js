import EmptyState from '../../components/core/EmptyState'
import GroupPickerScreen from '../../components/library/GroupPickerScreen'
import { useStores } from '../../context/StoresContext'
import { useCollections } from '../../hooks/library/useGroups'
import { MAX_COLLECTION_NAME_LENGTH } from '../../store/CollectionStore'

export default function AddToCollectionScreen({ route }) {
  const { recipeIds } = route.params
  const { collectionStore } = useStores()
  return (
    <GroupPickerScreen
      title='Add to collection'
      groups={useCollections(recipeIds)}
      recipeCount={recipeIds.length}
      fieldProps={{ label: 'Find or create a collection', maxLength: MAX_COLLECTION_NAME_LENGTH }}
      emptyState={
        <EmptyState icon='folder-outline' title='No collections yet' message='Type a name to start your first one.' />
      }
      onAdd={({ id }) => collectionStore.addRecipes(id, recipeIds)}
      onRemove={({ id }) => collectionStore.removeRecipes(id, recipeIds)}
      onCreate={text => collectionStore.createCollection(text, recipeIds)}
    />
  )
}
