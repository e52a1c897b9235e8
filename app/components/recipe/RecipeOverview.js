import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { hasLines } from '../../domain/features/drafts/recipeForm'
import { getCurrentServings } from '../../domain/recipe/servings'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useRecipeView } from '../../hooks/recipe/useRecipeView'
import { useBreakpoints } from '../../style/useBreakpoints'
import ElevateButton from '../assistant/ElevateButton'
import RegeneratePartButton from '../assistant/RegeneratePartButton'
import ShapedBy from '../assistant/ShapedBy'
import CookHistory from '../cooking/CookHistory'
import ListRow from '../core/ListRow'
import ScrollBody from '../core/ScrollBody'
import Section from '../core/Section'
import SourceTextRow from '../import/SourceTextRow'
import RecipeCollectionsRow from '../library/RecipeCollectionsRow'
import NutritionSection from '../nutrition/NutritionSection'
import LabelReminder from '../rules/LabelReminder'
import RuleWarnings from '../rules/RuleWarnings'
import ScaleControls from '../scaling/ScaleControls'
import ScheduleRow from '../schedule/ScheduleRow'
import AddToListButton from '../shopping/AddToListButton'
import AboutRecipe from './AboutRecipe'
import RatingInput from './RatingInput'
import RecipeAdvice from './RecipeAdvice'
import RecipeBody from './RecipeBody'
import RecipeHeadline from './RecipeHeadline'

/** The scrolling body of Recipe Detail. */
function RecipeOverview({ recipe, onEdit }) {
  const { recipeStore } = useStores()
  const handleError = useErrorHandler()
  const { isWide } = useBreakpoints()
  const { recipeText, parsedRecipe, shapedBy, labelChecks, safetyNotes } = recipe.variant
  const { displayRecipe, violations } = useRecipeView(parsedRecipe, getCurrentServings(recipe), recipe.units)

  return (
    <ScrollBody hasColumns>
      <RecipeHeadline recipe={recipe} />
      <RuleWarnings violations={violations} />
      {hasLines(recipeText) ? (
        <ScaleControls recipe={recipe} />
      ) : (
        <ListRow
          icon='playlist-plus'
          title='Add ingredients and steps'
          description='Then Saltbox can scale it, shop for it and check it against your rules.'
          onPress={onEdit}
        />
      )}
      <ScheduleRow recipe={recipe} />
      <RecipeBody
        recipeId={recipe.id}
        parsedRecipe={parsedRecipe}
        displayRecipe={displayRecipe}
        violations={violations}
        hasColumns={isWide}
        ingredientsAction={<AddToListButton recipe={recipe} />}
        advice={<RecipeAdvice labelChecks={labelChecks} safetyNotes={safetyNotes} />}
        renderPartAction={partIndex => <RegeneratePartButton recipe={recipe} partIndex={partIndex} />}
      />
      <LabelReminder />
      <NutritionSection parsedRecipe={parsedRecipe} />
      <ShapedBy preferences={shapedBy} />
      {hasLines(recipeText) && <ElevateButton recipe={recipe} />}
      <AboutRecipe recipeText={recipeText} tags={recipe.tags} />
      <RecipeCollectionsRow recipeId={recipe.id} />
      <SourceTextRow recipe={recipe} />
      <Section
        title='Your rating'
        action={
          <RatingInput
            value={recipe.rating}
            onChange={rating => recipeStore.setRating(recipe.id, rating).catch(handleError)}
          />
        }
      />
      <CookHistory recipe={recipe} />
    </ScrollBody>
  )
}

export default observer(RecipeOverview)
