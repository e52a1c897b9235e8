import { observer } from 'mobx-react-lite'

import ChatButton from '../../components/chat/ChatButton'
import CookButton from '../../components/cooking/CookButton'
import ReviewOffer from '../../components/cooking/ReviewOffer'
import ButtonRow from '../../components/core/ButtonRow'
import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import PlanButton from '../../components/planner/PlanButton'
import FavoriteButton from '../../components/recipe/FavoriteButton'
import MissingRecipe from '../../components/recipe/MissingRecipe'
import RecipeMenuButton from '../../components/recipe/RecipeMenuButton'
import RecipeOverview from '../../components/recipe/RecipeOverview'
import ShareActions from '../../components/sharing/ShareActions'
import { useStores } from '../../context/StoresContext'
import { hasLines } from '../../domain/features/drafts/recipeForm'
import { useRecipe } from '../../hooks/recipe/useRecipe'

function RecipeDetailScreen({ navigation, route }) {
  const { draftStore } = useStores()
  const recipe = useRecipe(route.params.recipeId)
  if (!recipe) return <MissingRecipe isLoading={recipe === undefined} />

  function openEditor() {
    navigation.navigate('EditRecipe', { draftId: draftStore.startEditing(recipe) })
  }

  const actions = (
    <>
      <FavoriteButton recipe={recipe} />
      <IconButton icon='pencil-outline' label='Edit' onPress={openEditor} />
      <ShareActions recipe={recipe} />
      <RecipeMenuButton recipe={recipe} />
    </>
  )
  const footer = (
    <ButtonRow>
      <ChatButton recipe={recipe} />
      <PlanButton recipe={recipe} />
      {hasLines(recipe.variant.recipeText) && <CookButton recipe={recipe} />}
    </ButtonRow>
  )

  return (
    <Screen actions={actions} footer={footer}>
      <ReviewOffer recipeId={recipe.id} />
      <RecipeOverview recipe={recipe} onEdit={openEditor} />
    </Screen>
  )
}

export default observer(RecipeDetailScreen)
