import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { listCookSteps } from '../../domain/features/cooking/listCookSteps'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useRecipeView } from '../../hooks/recipe/useRecipeView'
import { createStyles } from '../../style/createStyles'
import { sizes, spacing } from '../../style/tokens'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import Section from '../core/Section'
import Text from '../core/Text'
import TimerBar from '../timers/TimerBar'
import AllIngredients from './AllIngredients'
import CookActions from './CookActions'
import CurrentStep from './CurrentStep'
import SessionNotices from './SessionNotices'
import StepButtons from './StepButtons'

/** Cook mode for a `session` that CookingStore has opened. */
function CookSession({ recipe, session }) {
  const styles = useStyles()
  const { cookingStore } = useStores()
  const handleError = useErrorHandler()
  const { stepIndex, stepCount } = session
  const { parsedRecipe } = session.variant
  const recipeView = useRecipeView(parsedRecipe, session.servings, recipe.units)
  const steps = useMemo(() => listCookSteps(parsedRecipe), [parsedRecipe])
  const [initialStepIndex] = useState(stepIndex)
  const isAtStart = stepIndex === 0 || stepIndex === initialStepIndex

  function goToStep(nextStepIndex) {
    const { partIndex, lineIndex } = steps[nextStepIndex]
    cookingStore.goToStep(recipe.id, nextStepIndex).catch(handleError)
    AccessibilityInfo.announceForAccessibility(recipeView.displayRecipe.parts[partIndex].steps[lineIndex].text)
  }

  return (
    <Screen
      isModal
      title={session.title}
      backButtonSize={sizes.cookTouchTarget}
      actions={<CookActions session={session} steps={steps} onGoToStep={goToStep} {...recipeView} />}
      timerBar={<TimerBar targetSize={sizes.cookTouchTarget} />}
      footer={<StepButtons session={session} onGoToStep={goToStep} />}
    >
      {stepCount > 0 && (
        <View style={styles.progressTrack}>
          <View style={[styles.progress, { width: `${(100 * (stepIndex + 1)) / stepCount}%` }]} />
        </View>
      )}
      {/* The key starts each step scrolled to the top. */}
      <ScrollBody key={stepIndex}>
        {isAtStart && <SessionNotices recipe={recipe} session={session} violations={recipeView.violations} />}
        {stepCount > 0 ? (
          <CurrentStep session={session} step={steps[stepIndex]} {...recipeView} />
        ) : (
          <Section title='No steps to follow'>
            <Text color='textMuted'>{"Here's what goes in. Press Finish when it's made."}</Text>
            <AllIngredients {...recipeView} />
          </Section>
        )}
        {stepIndex === 0 && recipe.notes.trim() !== '' && (
          <Section title='Your notes'>
            <Text>{recipe.notes}</Text>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  )
}

export default observer(CookSession)

const useStyles = createStyles(({ colors }) => ({
  progressTrack: { backgroundColor: colors.divider },
  progress: { height: spacing.xs, backgroundColor: colors.accent },
}))
