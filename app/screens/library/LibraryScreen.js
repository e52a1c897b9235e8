import DishesInProgress from '../../components/cooking/DishesInProgress'
import Button from '../../components/core/Button'
import ButtonRow from '../../components/core/ButtonRow'
import EmptyState from '../../components/core/EmptyState'
import Logo from '../../components/core/Logo'
import Screen from '../../components/core/Screen'
import LibraryTransferRows from '../../components/import/LibraryTransferRows'
import PendingImports from '../../components/import/PendingImports'
import RecipeBrowser from '../../components/library/RecipeBrowser'
import UnfinishedDrafts from '../../components/library/UnfinishedDrafts'
import { useNewRecipe } from '../../hooks/drafts/useNewRecipe'

export default function LibraryScreen({ navigation }) {
  const openNewRecipe = useNewRecipe()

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
    <Screen title={<Logo />}>
      <RecipeBrowser
        header={banners}
        emptyState={emptyState}
        onSelect={recipe => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      />
    </Screen>
  )
}
