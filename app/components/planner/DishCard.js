import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { formatDishName, isSwappable } from '../../domain/features/planner/meals'
import { formatShortDate } from '../../domain/features/planner/weeks'
import { useOpenDraft } from '../../hooks/drafts/useOpenDraft'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import Button from '../core/Button'
import MenuButton from '../core/MenuButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipeThumbnail from '../photos/RecipeThumbnail'
import DishNotices from './DishNotices'
import DishServings from './DishServings'

function describeDish({ isMain, title, sourceDishId, cookingSlot }) {
  return [
    isMain ? 'Main' : 'On the side',
    title && 'An idea. Ingredients not checked',
    sourceDishId && `Cooked on ${formatShortDate(cookingSlot.date)}`,
  ]
    .filter(Boolean)
    .join(' · ')
}

/** A ReviewedDish on the screen of its meal. */
function DishCard({ meal, dish, actions, assistant }) {
  const styles = useStyles()
  const { draftStore } = useStores()
  const openDraft = useOpenDraft()
  const isAssistantBusy = assistant.request.isPending
  const hasDraft = draftStore.isStored(dish.draftId)
  const assistantButtonProps = { variant: 'raised', icon: 'creation-outline', isDisabled: isAssistantBusy }

  const menuOptions = [
    isSwappable(meal, dish) &&
      !isAssistantBusy && {
        icon: 'creation-outline',
        title: 'Swap',
        description: 'The assistant picks another main',
        value: () => assistant.swapDish(dish),
      },
    {
      icon: 'silverware-fork-knife',
      title: dish.isMain ? 'Serve on the side' : 'Serve as a main',
      value: () => actions.updateDish(dish, { isMain: !dish.isMain }),
    },
    dish.recipeId &&
      dish.recipe.leadTimeMinutes > 0 && {
        icon: 'calendar-clock-outline',
        title: 'Build schedule',
        value: () => actions.openSchedule(meal),
      },
    { icon: 'close', title: 'Remove', value: () => actions.removeDish(dish) },
  ]

  const summary = (
    <>
      {dish.recipe && <RecipeThumbnail recipe={dish.recipe} />}
      <View style={styles.texts}>
        <Text isBold>{formatDishName(dish)}</Text>
        <Text variant='caption' color='textMuted'>
          {describeDish(dish)}
        </Text>
      </View>
    </>
  )

  return (
    <View role='group' aria-label={dish.name} style={styles.card}>
      <View style={styles.header}>
        {dish.recipeId ? (
          <Touchable
            accessibilityHint='Opens the recipe'
            onPress={() => actions.openRecipe(dish)}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        <MenuButton label={`More for ${dish.name}`} title={dish.name} options={menuOptions} />
      </View>
      <DishNotices meal={meal} dish={dish} />
      {dish.recipeId && <DishServings dish={dish} onChange={servings => actions.updateDish(dish, { servings })} />}
      {dish.recipeId && dish.conflicts.length > 0 && (
        <Button
          label='Ask for a variant'
          onPress={() => assistant.draftVariant(meal, dish)}
          {...assistantButtonProps}
        />
      )}
      {hasDraft && <Button variant='raised' label='Review the draft' onPress={() => openDraft(dish.draftId)} />}
      {dish.title !== null && !hasDraft && (
        <Button label='Write the recipe' onPress={() => assistant.draftRecipe(meal, dish)} {...assistantButtonProps} />
      )}
    </View>
  )
}

export default observer(DishCard)

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.sm, borderRadius: radii.surface, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, paddingLeft: spacing.xs },
}))
