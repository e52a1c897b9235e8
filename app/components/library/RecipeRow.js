import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { matchRules } from '../../domain/features/rules/findRuleViolations'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipeThumbnail from '../photos/RecipeThumbnail'
import RecipeLabels from '../recipe/RecipeLabels'
import ViolationSummary from '../rules/ViolationSummary'

/** `recipe` is a row from searchRecipes. */
function RecipeRow({ recipe, rules, onSelect }) {
  const styles = useStyles()
  return (
    <Touchable onPress={() => onSelect(recipe)} style={styles.row}>
      <RecipeThumbnail recipe={recipe} />
      <View style={styles.texts}>
        <Text numberOfLines={2}>{recipe.title}</Text>
        <RecipeLabels register={recipe.register} effort={recipe.effort} tags={recipe.tags} numberOfLines={1} />
        <ViolationSummary violations={matchRules(recipe.foodScan, rules)} />
      </View>
    </Touchable>
  )
}

export default observer(RecipeRow)

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.surface,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: spacing.xs },
}))
