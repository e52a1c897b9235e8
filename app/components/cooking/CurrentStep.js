import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { buildStepView } from '../../domain/features/cooking/buildStepView'
import { formatProgress } from '../../domain/features/cooking/listCookSteps'
import { selectLineViolations } from '../../domain/features/cooking/selectLineViolations'
import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import Span from '../core/Span'
import Text from '../core/Text'
import ViolationSummary from '../rules/ViolationSummary'
import CookIngredients from './CookIngredients'
import StepTimerButton from './StepTimerButton'

/** The text of `step` in large type, with its ingredients, the rules that it breaks and its timer buttons. */
export default function CurrentStep({ session, step, displayRecipe, violations }) {
  const { parsedRecipe } = session.variant
  const { spans, ingredients, timers } = useMemo(
    () => buildStepView(parsedRecipe, displayRecipe, step),
    [parsedRecipe, displayRecipe, step],
  )
  const locations = [{ ...step, field: 'steps' }, ...ingredients.map(({ location }) => location)]
  const stepViolations = locations.flatMap(location => selectLineViolations(violations, location))

  return (
    <>
      <Text variant='caption' color='textMuted'>
        {formatProgress(session, step.section)}
      </Text>
      <ViolationSummary violations={stepViolations} />
      <Text variant='step'>
        {spans.map(({ text, isIngredient }, index) => (
          <Span key={index} isBold={isIngredient}>
            {text}
          </Span>
        ))}
      </Text>
      {ingredients.length > 0 && (
        <Card style={styles.ingredients}>
          <View style={styles.clip}>
            <View style={styles.list}>
              <CookIngredients ingredients={ingredients} violations={violations} />
            </View>
          </View>
        </Card>
      )}
      {timers.map((stepTimer, timerIndex) => (
        <StepTimerButton key={timerIndex} session={session} stepTimer={stepTimer} timerIndex={timerIndex} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  ingredients: { paddingVertical: spacing.xs },
  // Together, these hide the divider beneath the last ingredient.
  clip: { overflow: 'hidden' },
  list: { marginBottom: -1 },
})
