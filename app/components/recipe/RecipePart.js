import { StyleSheet, View } from 'react-native'

import { sortViolations } from '../../domain/features/rules/ruleOrder'
import { describeLeadTime, getPartName } from '../../domain/recipe/parts'
import { sizes, spacing, typography } from '../../style/tokens'
import Notice from '../core/Notice'
import Section from '../core/Section'
import { getViolationAppearance } from '../rules/ruleAppearance'
import IngredientList from './IngredientList'
import PartHeader from './PartHeader'
import StepList from './StepList'

/**
 * One DisplayPart of a recipe that has `partCount` of them. `action` sits in the header of a multi-part recipe.
 * With `hasColumns`, the ingredients are beside the steps.
 */
export default function RecipePart({
  part,
  partIndex,
  partCount,
  violations,
  action,
  ingredientsAction,
  advice,
  hasColumns,
  recipeId,
}) {
  const leadTime = describeLeadTime(part)
  const hasHeader = partCount > 1 || part.name !== ''
  const lineViolations = sortViolations(violations).filter(
    ({ location }) => location?.partIndex === partIndex && location.field === 'ingredients',
  )
  const flaggedIndexes = lineViolations.map(({ location }) => location.lineIndex)
  const getFlag = lineIndex => getViolationAppearance(lineViolations[flaggedIndexes.indexOf(lineIndex)])

  return (
    <>
      {hasHeader && <PartHeader title={getPartName(part, partIndex)} caption={leadTime} action={action} />}
      {!hasHeader && leadTime && <Notice icon='clock-outline'>{leadTime}</Notice>}
      <View style={hasColumns ? styles.columns : styles.rows}>
        {part.ingredients.length > 0 && (
          <View style={hasColumns && styles.ingredientsColumn}>
            <Section
              title='Ingredients'
              action={ingredientsAction && <View style={styles.ingredientsAction}>{ingredientsAction}</View>}
            >
              <IngredientList
                lines={part.ingredients}
                flaggedIndexes={flaggedIndexes}
                getFlag={getFlag}
                recipeId={recipeId}
              />
            </Section>
          </View>
        )}
        <View style={[styles.rows, hasColumns && styles.stepsColumn]}>
          {advice}
          {part.steps.length > 0 && (
            <Section title='Steps'>
              <StepList lines={part.steps} />
            </Section>
          )}
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xxl },
  ingredientsColumn: { flex: 2 },
  stepsColumn: { flex: 3 },
  // A button is taller than the heading. Overlapping the gaps keeps the headings of both columns level.
  ingredientsAction: { marginVertical: (typography.heading.lineHeight - sizes.control) / 2 },
})
