import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { buildStepView, formatSpokenStep } from '../../domain/features/cooking/buildStepView'
import { getEntryText } from '../../domain/features/timeline/describeTimeline'
import { describeScale } from '../../domain/recipe/scaling'
import { useDishViews } from '../../hooks/cooking/useDishViews'
import { useMealProgress } from '../../hooks/cooking/useMealProgress'
import { useTimeFormats } from '../../hooks/cooking/useTimeFormats'
import { useAction } from '../../hooks/core/useAction'
import { useUndoToast } from '../../hooks/core/useUndoToast'
import Notice from '../core/Notice'
import RuleWarnings from '../rules/RuleWarnings'
import CookActions from './CookActions'
import CookFrame from './CookFrame'
import CurrentStep from './CurrentStep'
import MealStepHeader from './MealStepHeader'
import RecipeNotes from './RecipeNotes'
import ServeTimeButton from './ServeTimeButton'

/** Cook mode for the merged steps of a meal. `plannedTimeline` has at least one entry. */
function MealSession({ menu, plannedTimeline }) {
  const { mealCookingStore } = useStores()
  const navigation = useNavigation()
  const showUndoToast = useUndoToast()
  const { formatTime } = useTimeFormats()
  const dishViews = useDishViews(menu)
  const { timeline, entryIndex, ...progress } = useMealProgress(menu, plannedTimeline)
  const { entries } = timeline
  const entry = entries[entryIndex]
  const dish = dishViews.get(entry.dish.recipeId)
  const { parsedRecipe, displayRecipe, violations } = dish
  const isFirstOfDish = entry === entries.find(other => other.dish === entry.dish && !other.ovenChange)
  const scaleText = isFirstOfDish && describeScale(parsedRecipe, dish.servings)
  const stepView = entry.cookStep
    ? buildStepView(parsedRecipe, displayRecipe, entry.cookStep)
    : { spans: [{ text: getEntryText(entry, displayRecipe) }], ingredients: [], timers: [] }

  const finish = useAction(async () => {
    const result = await mealCookingStore.finishMeal(menu)
    navigation.replace('CookReview', { entries: result.logEntries })
    // Finish takes the position of Next step, so a double press can reach it by accident.
    showUndoToast('Marked as cooked today', () => mealCookingStore.undoFinish(result))
  })

  const overview = {
    title: 'The whole meal',
    dishes: timeline.dishes.map(({ recipeId }) => dishViews.get(recipeId)),
    steps: entries.map(other => ({
      title: getEntryText(other, dishViews.get(other.dish.recipeId).displayRecipe),
      description: `${formatTime(other.startsAt)} · ${other.dish.parsedRecipe.title}`,
    })),
    stepIndex: entryIndex,
    getCheckedKeys: progress.getCheckedKeys,
    onToggleIngredient: progress.toggleIngredient,
  }
  const header = (
    <>
      <MealStepHeader timeline={timeline} entryIndex={entryIndex} />
      {isFirstOfDish && <RuleWarnings violations={violations} />}
      {scaleText && <Notice icon='scale'>{scaleText}</Notice>}
    </>
  )

  return (
    <CookFrame
      title={
        <ServeTimeButton
          plannedTimeline={plannedTimeline}
          entryIndex={entryIndex}
          shiftMinutes={progress.shiftMinutes}
          onShift={progress.setShift}
        />
      }
      actions={
        <CookActions
          currentId={menu.id}
          noun='meal'
          overview={overview}
          onGoToStep={progress.goToEntry}
          onStop={() => mealCookingStore.stopMeal(menu)}
        />
      }
      dish={dish}
      stepIndex={entryIndex}
      stepCount={entries.length}
      spokenText={`${parsedRecipe.title}. ${formatSpokenStep(stepView)}`}
      onGoToStep={progress.goToEntry}
      onFinish={finish.run}
    >
      <CurrentStep
        key={entry.key}
        dish={dish}
        step={{ ...entry.cookStep, stepIndex: entry.stepIndex }}
        stepView={stepView}
        violations={violations}
        checklist={{
          variantId: dish.variantId,
          checkedKeys: progress.getCheckedKeys(),
          onToggle: progress.toggleIngredient,
        }}
        header={header}
        onTimerStart={progress.recordTimerStart}
      >
        {isFirstOfDish && <RecipeNotes notes={dish.notes} />}
      </CurrentStep>
    </CookFrame>
  )
}

export default observer(MealSession)
