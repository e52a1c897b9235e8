import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { formatDishName, formatMealTitle, getServeInstant } from '../../domain/features/planner/meals'
import { formatServings } from '../../domain/recipe/servings'
import { capitalizeText } from '../../domain/text/strings'
import { formatClockTime } from '../../lib/clockTime'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipeThumbnail from '../photos/RecipeThumbnail'
import MealWarnings from './MealWarnings'

/** The summary of a ReviewedMeal in the week. */
function MealCard({ meal, showsKind, onPress }) {
  const styles = useStyles()
  const { locale } = useServices()
  const { ruleStore } = useStores()
  const [firstDish, ...otherDishes] = meal.dishes
  const guestNames = ruleStore.guests.filter(guest => meal.guestIds.includes(guest.id)).map(guest => guest.name)
  const details = [
    showsKind && capitalizeText(meal.kind),
    meal.serveTime && formatClockTime(getServeInstant(meal), locale.is24HourClock()),
    firstDish?.servings && formatServings(firstDish.servings),
    firstDish?.title && 'An idea. Ingredients not checked',
    guestNames.length > 0 && `With ${guestNames.join(', ')}`,
    firstDish && meal.note.trim(),
  ].filter(Boolean)

  return (
    <Touchable accessibilityHint='Opens the meal' onPress={onPress} style={styles.card}>
      <View style={styles.summary}>
        {firstDish?.recipe && <RecipeThumbnail recipe={firstDish.recipe} />}
        <View style={styles.texts}>
          <Text numberOfLines={2}>{formatMealTitle(meal)}</Text>
          {otherDishes.length > 0 && (
            <Text variant='caption' numberOfLines={1}>
              + {otherDishes.map(formatDishName).join(', ')}
            </Text>
          )}
          {details.length > 0 && (
            <Text variant='caption' color='textMuted' numberOfLines={1}>
              {details.join(' · ')}
            </Text>
          )}
        </View>
      </View>
      <MealWarnings meal={meal} />
    </Touchable>
  )
}

export default observer(MealCard)

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.surface,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, paddingLeft: spacing.xs },
}))
