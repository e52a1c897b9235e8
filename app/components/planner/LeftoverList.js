import { isSlotBefore } from '../../domain/features/planner/meals'
import { DAYS_PER_WEEK, formatShortDate, shiftDate } from '../../domain/features/planner/weeks'
import { useMeals } from '../../hooks/planner/useMeals'
import EmptyState from '../core/EmptyState'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import ScrollBody from '../core/ScrollBody'

/** The dishes that are cooked in the week before `slot`, latest first. */
export default function LeftoverList({ slot, onSelect }) {
  const meals = useMeals(shiftDate(slot.date, -DAYS_PER_WEEK), slot.date)
  if (!meals) return null
  const dishes = meals
    .filter(meal => isSlotBefore(meal, slot))
    .reverse()
    .flatMap(meal => meal.dishes.filter(dish => dish.sourceDishId === null))

  return (
    <ScrollBody>
      {dishes.map(dish => (
        <ListRow
          key={dish.id}
          title={dish.name}
          description={`Cooked on ${formatShortDate(dish.cookingSlot.date)}`}
          onPress={() => onSelect(dish)}
        />
      ))}
      {dishes.length > 0 ? (
        <Notice>
          Leftovers add nothing to the shopping list. Raise the servings of the first meal to cook enough.
        </Notice>
      ) : (
        <EmptyState
          icon='fridge-outline'
          title='No leftovers yet'
          message='Plan a dish in the week before this meal, and it shows here.'
        />
      )}
    </ScrollBody>
  )
}
