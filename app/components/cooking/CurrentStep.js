import { ScrollView, useWindowDimensions, View } from 'react-native'

import { getStepKey } from '../../domain/features/cooking/listCookSteps'
import { selectLineViolations } from '../../domain/features/cooking/selectLineViolations'
import { createStyles } from '../../style/createStyles'
import { breakpoints, radii, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Span from '../core/Span'
import Text from '../core/Text'
import ViolationSummary from '../rules/ViolationSummary'
import CookIngredients from './CookIngredients'
import StepTimerButton from './StepTimerButton'

// Beyond either, a phone cannot show the step and its amounts together in the largest type.
const MAX_SHORT_STEP_LENGTH = 140
const MAX_SINGLE_COLUMN_COUNT = 3

/**
 * The StepView of `step`, a CookStep with its `stepIndex`, between `header` and `children`. Its ingredients have their
 * own pane, so that a long step never pushes them off screen.
 */
export default function CurrentStep({ dish, step, stepView, violations, checklist, header, onTimerStart, children }) {
  const styles = useStyles()
  const { isWide } = useBreakpoints()
  const isTablet = useWindowDimensions().height >= breakpoints.wide && isWide
  const { spans, ingredients, timers } = stepView
  const locations = [{ ...step, field: 'steps' }, ...ingredients.map(({ location }) => location)]
  const isCompact = !isTablet && ingredients.length > MAX_SINGLE_COLUMN_COUNT
  const textLength = spans.reduce((length, span) => length + span.text.length, 0)
  const isLong = !isTablet && textLength > MAX_SHORT_STEP_LENGTH
  const textVariant = isLong || isCompact ? 'longStep' : 'step'

  return (
    <View style={[styles.panes, isWide && styles.widePanes]}>
      <ScrollView tabIndex={0} style={styles.stepPane} contentContainerStyle={styles.stepContent}>
        {header}
        <ViolationSummary violations={locations.flatMap(location => selectLineViolations(violations, location))} />
        <Text variant={textVariant}>
          {spans.map(({ text, isIngredient }, index) => (
            <Span key={index} isBold={isIngredient}>
              {text}
            </Span>
          ))}
        </Text>
        {timers.map((stepTimer, timerIndex) => (
          <StepTimerButton
            key={timerIndex}
            // One button always gives the same id, so a double press starts one timer.
            timerId={`${getStepKey(dish.variantId, step.stepIndex)}.${timerIndex}`}
            dish={dish}
            stepIndex={step.stepIndex}
            stepTimer={stepTimer}
            onStart={onTimerStart}
          />
        ))}
        {children}
      </ScrollView>
      {ingredients.length > 0 && (
        <View role='group' aria-label='Ingredients for this step' style={isWide ? styles.sidePane : styles.bottomPane}>
          <ScrollView persistentScrollbar contentContainerStyle={styles.ingredientContent}>
            <CookIngredients
              ingredients={ingredients}
              violations={violations}
              checklist={checklist}
              amountVariant={textVariant}
              isCompact={isCompact}
            />
          </ScrollView>
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1 },
  widePanes: { flexDirection: 'row' },
  stepPane: { flex: 1 },
  stepContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  sidePane: { width: '42%', backgroundColor: colors.surface },
  bottomPane: {
    maxHeight: '55%',
    marginHorizontal: spacing.sm,
    borderRadius: radii.surface,
    backgroundColor: colors.surface,
  },
  ingredientContent: { paddingHorizontal: spacing.sm },
}))
