import { memo } from 'react'
import { View } from 'react-native'

import { matchRules } from '../../domain/features/rules/findRuleViolations'
import { formatRecipeTime } from '../../domain/recipe/recipeTime'
import { EFFORT_LABELS } from '../../domain/recipe/styles'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipeThumbnail from '../photos/RecipeThumbnail'
import UncheckedNotice from '../rules/UncheckedNotice'
import ViolationSummary from '../rules/ViolationSummary'
import RegisterBadge from '../style/RegisterBadge'
import RecipeMarks from './RecipeMarks'

const CARD_ICON_SIZE = 52
const SHORT_CARD_ICON_SIZE = 28

function CardPhoto({ recipe }) {
  const styles = useStyles()
  const { isShort } = useBreakpoints()
  const aspectRatio = isShort ? 2 : 4 / 3
  const iconSize = isShort ? SHORT_CARD_ICON_SIZE : CARD_ICON_SIZE
  return <RecipeThumbnail recipe={recipe} iconSize={iconSize} style={[styles.cardPhoto, { aspectRatio }]} />
}

/**
 * A recipe summary as a row, or with `isCard` as a cell of the photo grid. It is a checkbox when `isSelected` is given.
 * `caption` follows its labels.
 */
function RecipeRow({ recipe, rules, isCard = false, isSelected, caption, onPress, onLongPress }) {
  const styles = useStyles()
  const isSelectable = isSelected !== undefined
  const labels = [EFFORT_LABELS[recipe.effort], ...recipe.tags].filter(Boolean).join(' · ')
  const badge = <RegisterBadge register={recipe.register} />
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(recipe)}
      onLongPress={onLongPress && (() => onLongPress(recipe))}
      style={[styles.container, !isCard && styles.row, isSelected && styles.selected]}
    >
      {isCard ? <CardPhoto recipe={recipe} /> : <RecipeThumbnail recipe={recipe} />}
      <View style={isCard ? styles.cardTexts : styles.rowTexts}>
        <Text numberOfLines={2}>{recipe.title}</Text>
        <View style={styles.labels}>
          {!isCard && badge}
          {recipe.time && <Text variant='caption'>{formatRecipeTime(recipe.time)}</Text>}
          <Text variant='caption' color='textMuted' numberOfLines={1} style={styles.labelText}>
            {labels}
          </Text>
          <RecipeMarks isFavorite={recipe.isFavorite} rating={recipe.rating} />
        </View>
        {caption && (
          <Text variant='caption' color='textMuted'>
            {caption}
          </Text>
        )}
        <ViolationSummary violations={matchRules(recipe.foodScan, rules)} />
        <UncheckedNotice recipes={[recipe]} rules={rules} />
      </View>
      {isCard && <View style={styles.cardBadge}>{badge}</View>}
      {isSelectable && (
        <View style={isCard && styles.cardCheck}>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'accent' : 'textMuted'}
            size={24}
          />
        </View>
      )}
    </Touchable>
  )
}

export default memo(RecipeRow)

const BORDER_WIDTH = 2

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm - BORDER_WIDTH,
    paddingRight: spacing.sm,
  },
  rowTexts: { flex: 1, gap: 2 },
  // The tags are cut short first. The time and the marks wrap.
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  labelText: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  cardPhoto: { width: '100%', borderRadius: radii.surface - BORDER_WIDTH },
  cardTexts: { gap: 2, padding: spacing.sm - BORDER_WIDTH },
  cardBadge: { position: 'absolute', top: spacing.sm, left: spacing.sm, maxWidth: '72%' },
  cardCheck: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}))
