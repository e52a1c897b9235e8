import { useState } from 'react'

import { formatMealTitle, getSlotMeal, isMealDecided, MEAL_KINDS } from '../../domain/features/planner/meals'
import { formatShortDate, shiftDate } from '../../domain/features/planner/weeks'
import { capitalizeText } from '../../domain/text/strings'
import { useMeals } from '../../hooks/planner/useMeals'
import ListRow from '../core/ListRow'
import SegmentedControl from '../core/SegmentedControl'
import Sheet from '../core/Sheet'

const DAY_COUNT = 14
const RELATIVE_DAY_NAMES = ['Today', 'Tomorrow']
const KIND_OPTIONS = MEAL_KINDS.map(kind => ({ value: kind, label: capitalizeText(kind) }))

/** Closes with the MealSlot in which to plan a recipe. */
export default function PlanSheet({ today, onClose }) {
  const [kind, setKind] = useState('dinner')
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => shiftDate(today, index))
  const meals = useMeals(today, dates.at(-1))
  if (!meals) return null

  return (
    <Sheet title='Plan for' onClose={onClose}>
      <SegmentedControl label='Meal' options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {dates.map((date, index) => {
        const meal = getSlotMeal(meals, { date, kind })
        return (
          <ListRow
            key={date}
            title={RELATIVE_DAY_NAMES[index] ?? formatShortDate(date)}
            description={isMealDecided(meal) && `Joins ${formatMealTitle(meal)}`}
            onPress={() => onClose({ date, kind })}
          />
        )
      })}
    </Sheet>
  )
}
