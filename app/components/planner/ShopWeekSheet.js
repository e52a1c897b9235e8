import { useState } from 'react'

import { formatSlot } from '../../domain/features/planner/meals'
import Button from '../core/Button'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import Sheet from '../core/Sheet'

/** Closes with the ids of the `meals` to shop for. */
export default function ShopWeekSheet({ meals, onClose }) {
  const [selectedIds, setSelectedIds] = useState(() => meals.map(meal => meal.id))
  const titles = meals.flatMap(meal => meal.dishes.flatMap(dish => dish.title ?? []))

  function renderMeal(meal) {
    const isSelected = selectedIds.includes(meal.id)
    const cookedDishes = meal.dishes.filter(dish => dish.sourceDishId === null)
    return (
      <ListRow
        key={meal.id}
        role='checkbox'
        aria-checked={isSelected}
        title={cookedDishes.map(dish => dish.name).join(', ')}
        description={formatSlot(meal)}
        trailing={isSelected ? <Icon name='check-circle' color='accent' /> : <Icon name='circle-outline' />}
        onPress={() =>
          setSelectedIds(isSelected ? selectedIds.filter(id => id !== meal.id) : [...selectedIds, meal.id])
        }
      />
    )
  }

  return (
    <Sheet title='Shop for the week' onClose={onClose}>
      {/* First, because seven dinners overflow a small screen. */}
      <Button
        label={`Shop for ${selectedIds.length} ${selectedIds.length === 1 ? 'meal' : 'meals'}`}
        isDisabled={selectedIds.length === 0}
        onPress={() => onClose(selectedIds)}
      />
      {titles.length > 0 && <Notice>Left out until you write the recipe: {titles.join('; ')}.</Notice>}
      {meals.map(renderMeal)}
    </Sheet>
  )
}
