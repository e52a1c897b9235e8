import { observer } from 'mobx-react-lite'

import Button from '../../components/core/Button'
import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import EmptyState from '../../components/core/EmptyState'
import IconButton from '../../components/core/IconButton'
import MenuButton from '../../components/core/MenuButton'
import SelectableRecipeScreen from '../../components/library/SelectableRecipeScreen'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useShareRecipeFile } from '../../hooks/backup/useShareRecipeFile'
import { useAction } from '../../hooks/core/useAction'

function CollectionScreen({ navigation, route }) {
  const { collectionId } = route.params
  const { collectionStore } = useStores()
  const openSheet = useSheet()
  const shareRecipeFile = useShareRecipeFile()
  // A deleted collection has no name while its screen slides away.
  const name = collectionStore.getCollection(collectionId)?.name ?? ''

  const chooseRecipes = () => navigation.navigate('CollectionRecipes', { collectionId })
  const shareCollection = useAction(async () => {
    await shareRecipeFile({ recipeIds: await collectionStore.listRecipeIds(collectionId), name, isCollection: true })
  })
  const deleteCollection = useAction(async () => {
    const question = { title: `Delete “${name}”?`, message: 'Its recipes stay in your Library.' }
    if (!(await openSheet(ConfirmationSheet, { ...question, confirmLabel: 'Delete', isDestructive: true }))) return
    await collectionStore.deleteCollection(collectionId)
    navigation.goBack()
  })

  const menuOptions = [
    { icon: 'playlist-edit', title: 'Add or remove recipes', value: chooseRecipes },
    { icon: 'pencil-outline', title: 'Rename', value: () => navigation.navigate('EditCollection', { collectionId }) },
    { icon: 'trash-can-outline', title: 'Delete collection', color: 'error', value: deleteCollection.run },
  ]
  const emptyState = (
    <EmptyState
      icon='folder-outline'
      title='Nothing in here yet'
      message='Choose the recipes that belong in this collection.'
    >
      <Button icon='plus' label='Add recipes' onPress={chooseRecipes} />
    </EmptyState>
  )

  return (
    <SelectableRecipeScreen
      title={name}
      scope={{ collectionId }}
      listActions={<IconButton icon='share-variant-outline' label='Share collection' onPress={shareCollection.run} />}
      actions={<MenuButton label='More actions' title={name} options={menuOptions} />}
      emptyState={emptyState}
    />
  )
}

export default observer(CollectionScreen)
