import { useServices } from '../../context/ServicesContext'
import { formatMealTitle, getSlotMeal, isMealEmpty } from '../../domain/features/planner/meals'
import {
  DAYS_PER_WEEK,
  formatShortDate,
  formatWeekday,
  getWeekStart,
  listWeekDates,
  shiftDate,
} from '../../domain/features/planner/weeks'
import { useMeals } from '../../hooks/planner/useMeals'
import ChoiceSheet from '../core/ChoiceSheet'

/** Closes with the meal, possibly empty, whose slot `meal` is to take: on another day of its week, or a week later. */
export default function MoveMealSheet({ meal, onClose }) {
  const { locale } = useServices()
  const weekStart = getWeekStart(meal.date, locale.getFirstWeekday())
  const laterDate = shiftDate(meal.date, DAYS_PER_WEEK)
  const meals = useMeals(weekStart, laterDate)
  if (!meals) return null

  const dates = [...listWeekDates(weekStart).filter(date => date !== meal.date), laterDate]
  const options = dates.map(date => {
    const otherMeal = getSlotMeal(meals, { date, kind: meal.kind })
    return {
      value: otherMeal,
      title: date === laterDate ? `A week later: ${formatShortDate(date)}` : formatWeekday(date),
      description: !isMealEmpty(otherMeal) && `Trades places with ${formatMealTitle(otherMeal)}`,
    }
  })
  return <ChoiceSheet title='Move to' options={options} onClose={onClose} />
}
