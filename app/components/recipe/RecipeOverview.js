import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { getScalingAdvice } from '../../domain/recipe/scalingAdvice'
import { getCurrentServings } from '../../domain/recipe/servings'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useRecipeView } from '../../hooks/recipe/useRecipeView'
import { spacing } from '../../style/tokens'
import RegeneratePartButton from '../assistant/RegeneratePartButton'
import ShapedBy from '../assistant/ShapedBy'
import CookHistory from '../cooking/CookHistory'
import Notice from '../core/Notice'
import ScrollBody from '../core/ScrollBody'
import Text from '../core/Text'
import RecipePhoto from '../photos/RecipePhoto'
import LabelReminder from '../rules/LabelReminder'
import RuleWarnings from '../rules/RuleWarnings'
import ScheduleRow from '../schedule/ScheduleRow'
import AddToListButton from '../shopping/AddToListButton'
import RecipeBody from './RecipeBody'
import RecipeLabels from './RecipeLabels'
import ServingsStepper from './ServingsStepper'
import SourceLink from './SourceLink'
import UnitsToggle from './UnitsToggle'
import VariantPicker from './VariantPicker'

/** The scrolling body of Recipe Detail. */
function RecipeOverview({ recipe }) {
  const { recipeStore } = useStores()
  const handleError = useErrorHandler()
  const { recipeText, parsedRecipe } = recipe.variant
  const servings = getCurrentServings(recipe)
  const { displayRecipe, violations } = useRecipeView(parsedRecipe, servings)
  const scalingAdvice = getScalingAdvice(parsedRecipe, servings)

  return (
    <ScrollBody>
      <RecipePhoto recipe={recipe}>
        <Text variant='display'>{recipeText.title}</Text>
      </RecipePhoto>
      <RecipeLabels register={recipeText.register} effort={recipeText.effort} tags={recipe.tags} />
      <RuleWarnings violations={violations} />
      <VariantPicker recipe={recipe} />
      <View style={styles.controls}>
        <ServingsStepper
          value={servings}
          baseServings={recipeText.servings}
          onChange={nextServings => recipeStore.selectServings(recipe.id, nextServings).catch(handleError)}
          style={styles.stepper}
        />
        <UnitsToggle style={styles.unitsToggle} />
      </View>
      {scalingAdvice && <Notice icon='stove'>{scalingAdvice}</Notice>}
      <ShapedBy preferences={recipe.variant.shapedBy} />
      <ScheduleRow recipe={recipe} />
      <RecipeBody
        parsedRecipe={parsedRecipe}
        displayRecipe={displayRecipe}
        violations={violations}
        renderPartAction={partIndex => <RegeneratePartButton recipe={recipe} partIndex={partIndex} />}
      />
      <LabelReminder />
      <AddToListButton recipe={recipe} />
      {recipeText.sourceUrl && <SourceLink url={recipeText.sourceUrl} />}
      <CookHistory recipe={recipe} />
    </ScrollBody>
  )
}

export default observer(RecipeOverview)

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stepper: { flexGrow: 1 },
  unitsToggle: { flexGrow: 4 },
})
