import DishesInProgress from '../../components/cooking/DishesInProgress'
import Button from '../../components/core/Button'
import ButtonRow from '../../components/core/ButtonRow'
import EmptyState from '../../components/core/EmptyState'
import IconButton from '../../components/core/IconButton'
import Logo from '../../components/core/Logo'
import LibraryTransferRows from '../../components/import/LibraryTransferRows'
import PendingImports from '../../components/import/PendingImports'
import SelectableRecipeScreen from '../../components/library/SelectableRecipeScreen'
import UnfinishedDrafts from '../../components/library/UnfinishedDrafts'
import { useStores } from '../../context/StoresContext'
import { useNewRecipe } from '../../hooks/drafts/useNewRecipe'

export default function LibraryScreen({ navigation }) {
  const { pantryStore } = useStores()
  const openNewRecipe = useNewRecipe()

  function openPantry(query) {
    if (query) {
      pantryStore.clearFoods()
      pantryStore.addFoods(query)
    }
    navigation.navigate('Pantry')
  }

  const banners = (
    <>
      <DishesInProgress />
      <PendingImports />
      <UnfinishedDrafts />
    </>
  )
  const emptyState = (
    <EmptyState
      icon='book-open-page-variant-outline'
      title='No recipes yet'
      message='Bring one in from a link or a photo, write one down, or ask for an idea.'
    >
      <ButtonRow>
        <Button icon='link-variant' label='Import' onPress={() => navigation.navigate('Import')} />
        <Button variant='secondary' icon='pencil-outline' label='New' onPress={openNewRecipe} />
        <Button variant='secondary' icon='chat-outline' label='Ask' onPress={() => navigation.navigate('Ask')} />
      </ButtonRow>
      <LibraryTransferRows onSelect={navigation.navigate} />
    </EmptyState>
  )

  return (
    <SelectableRecipeScreen
      title={<Logo />}
      listActions={
        <IconButton
          icon='folder-multiple-outline'
          label='Collections and tags'
          onPress={() => navigation.navigate('Collections')}
        />
      }
      banners={banners}
      emptyState={emptyState}
      onOpenPantry={openPantry}
    />
  )
}
