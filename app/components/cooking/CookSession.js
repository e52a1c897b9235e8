import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { buildStepView, formatSpokenStep } from '../../domain/features/cooking/buildStepView'
import { formatProgress, listCookSteps } from '../../domain/features/cooking/listCookSteps'
import { useFinishDish } from '../../hooks/cooking/useFinishDish'
import { useAction } from '../../hooks/core/useAction'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useRecipeView } from '../../hooks/recipe/useRecipeView'
import ScrollBody from '../core/ScrollBody'
import Section from '../core/Section'
import Text from '../core/Text'
import AllIngredients from './AllIngredients'
import CookActions from './CookActions'
import CookFrame from './CookFrame'
import CurrentStep from './CurrentStep'
import PreviewNotice from './PreviewNotice'
import RecipeNotes from './RecipeNotes'
import SessionNotices from './SessionNotices'

/** Cook mode for a `session` that CookingStore has opened. `previewStepIndex` is shown without being saved. */
function CookSession({ recipe, session, previewStepIndex }) {
  const { cookingStore } = useStores()
  const navigation = useNavigation()
  const handleError = useErrorHandler()
  const finishDish = useFinishDish()
  const { recipeId, variantId, servings, stepCount, checkedKeys } = session
  const { parsedRecipe } = session.variant
  const dish = { recipeId, variantId, parsedRecipe, ...useRecipeView(parsedRecipe, servings, recipe.units) }
  const { displayRecipe, violations } = dish
  const steps = useMemo(() => listCookSteps(parsedRecipe), [parsedRecipe])

  const canPreview =
    variantId === recipe.variant.id && steps[previewStepIndex]?.partIndex !== steps[session.stepIndex]?.partIndex
  const [previewIndex, setPreviewIndex] = useState(canPreview ? previewStepIndex : undefined)
  const isPreviewing = previewIndex !== undefined && session.isStored
  const stepIndex = previewIndex ?? session.stepIndex
  const [initialStepIndex] = useState(stepIndex)
  const step = steps[stepIndex]
  const stepView = useMemo(
    () => step && buildStepView(parsedRecipe, displayRecipe, step),
    [parsedRecipe, displayRecipe, step],
  )

  function saveStep(index) {
    setPreviewIndex(undefined)
    cookingStore.goToStep(recipeId, index).catch(handleError)
  }
  const goToStep = isPreviewing ? setPreviewIndex : saveStep

  function toggleIngredient(key) {
    if (!session.isStored) saveStep(stepIndex)
    cookingStore.toggleIngredient(recipeId, key).catch(handleError)
  }

  const finish = useAction(async () => {
    await finishDish(recipeId)
    navigation.popTo('RecipeDetail', { recipeId })
  })

  const checklist = { variantId, checkedKeys, onToggle: toggleIngredient }
  const notices = <SessionNotices recipe={recipe} session={session} violations={violations} />
  const overview = {
    title: 'The whole recipe',
    dishes: [dish],
    steps: steps.map(({ partIndex, lineIndex, section }, index) => ({
      title: displayRecipe.parts[partIndex].steps[lineIndex].text,
      description: formatProgress({ stepIndex: index, stepCount }, section),
    })),
    stepIndex,
    getCheckedKeys: () => cookingStore.getSession(recipeId).checkedKeys,
    onToggleIngredient: toggleIngredient,
  }
  const header = (
    <>
      {isPreviewing && (
        <PreviewNotice
          savedStepIndex={session.stepIndex}
          onReturn={() => setPreviewIndex(undefined)}
          onContinue={() => saveStep(stepIndex)}
        />
      )}
      {!isPreviewing && (stepIndex === 0 || stepIndex === initialStepIndex) && notices}
      <Text variant='caption' color='textMuted'>
        {formatProgress({ stepIndex, stepCount }, step?.section)}
      </Text>
    </>
  )

  return (
    <CookFrame
      title={session.title}
      actions={
        <CookActions
          currentId={recipeId}
          noun='dish'
          overview={overview}
          onGoToStep={goToStep}
          onStop={() => cookingStore.discardSession(recipeId)}
        />
      }
      dish={dish}
      stepIndex={stepIndex}
      stepCount={stepCount}
      spokenText={stepView && formatSpokenStep(stepView)}
      onGoToStep={goToStep}
      onFinish={finish.run}
    >
      {step ? (
        // The key starts each step scrolled to the top.
        <CurrentStep
          key={stepIndex}
          dish={dish}
          step={{ ...step, stepIndex }}
          stepView={stepView}
          violations={violations}
          checklist={checklist}
          header={header}
          onTimerStart={() => goToStep(stepIndex)}
        >
          {stepIndex === 0 && <RecipeNotes notes={recipe.notes} />}
        </CurrentStep>
      ) : (
        <ScrollBody>
          {notices}
          <Section title='No steps to follow'>
            <Text color='textMuted'>{"Here's what goes in. Press Finish when it's made."}</Text>
            <AllIngredients displayRecipe={displayRecipe} violations={violations} checklist={checklist} />
          </Section>
          <RecipeNotes notes={recipe.notes} />
        </ScrollBody>
      )}
    </CookFrame>
  )
}

export default observer(CookSession)
