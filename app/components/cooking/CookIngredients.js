import { useWindowDimensions, View } from 'react-native'

import { getIngredientKey } from '../../domain/features/cooking/checkedIngredients'
import { selectLineViolations } from '../../domain/features/cooking/selectLineViolations'
import { sortViolations } from '../../domain/features/rules/ruleOrder'
import { createStyles } from '../../style/createStyles'
import { radii, spacing, typography } from '../../style/tokens'
import Text from '../core/Text'
import LineHeading from '../recipe/LineHeading'
import CookIngredient from './CookIngredient'

const MAX_TWO_COLUMN_FONT_SCALE = 1.1

/** Puts each alternative in the group of the line before it. */
function groupChoices(ingredients) {
  const groups = []
  for (const ingredient of ingredients) {
    if (ingredient.isAlternative) groups.at(-1).push(ingredient)
    else groups.push([ingredient])
  }
  return groups
}

/**
 * Lists `ingredients`, each a `{ location, line, isAlternative }`, with amounts in the type of `amountVariant`.
 * @param {{ checklist: { variantId: string, checkedKeys: string[], onToggle: (key: string) => void } }} props
 */
export default function CookIngredients({ ingredients, violations, checklist, amountVariant = 'longStep', isCompact }) {
  const styles = useStyles()
  const hasColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE && isCompact
  const { fontSize, lineHeight } = typography[amountVariant]
  const textStyle = hasColumns ? styles.columnText : { fontSize: typography.longStep.fontSize, lineHeight }

  function renderIngredient({ line, location }, style) {
    const key = getIngredientKey(checklist.variantId, location)
    if (line.isHeading) return <LineHeading key={key} text={line.text} />
    return (
      <CookIngredient
        key={key}
        line={line}
        violation={sortViolations(selectLineViolations(violations, location))[0]}
        isChecked={checklist.checkedKeys.includes(key)}
        textStyle={textStyle}
        amountStyle={{ fontSize }}
        style={style}
        onPress={() => checklist.onToggle(key)}
      />
    )
  }

  return (
    <View style={styles.list}>
      {groupChoices(ingredients).map((group, index) =>
        group.length === 1 ? (
          renderIngredient(group[0], hasColumns ? styles.halfWidth : styles.fullWidth)
        ) : (
          <View key={index} role='group' aria-label='One of these' style={styles.choice}>
            <Text isBold color='accent'>
              Use one of these
            </Text>
            {group.map(ingredient => renderIngredient(ingredient))}
          </View>
        ),
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  fullWidth: { width: '100%' },
  halfWidth: { width: '50%' },
  columnText: { lineHeight: 24 },
  choice: {
    width: '100%',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.surface,
  },
}))
