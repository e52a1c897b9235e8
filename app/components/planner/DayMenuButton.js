import { isMealEmpty, isSwappable, MEAL_KINDS } from '../../domain/features/planner/meals'
import { formatWeekday } from '../../domain/features/planner/weeks'
import MenuButton from '../core/MenuButton'

export default function DayMenuButton({ day: { date, meals }, actions, assistant }) {
  const dinner = meals.at(-1)
  const mainDish = dinner.dishes.find(dish => isSwappable(dinner, dish))
  const hasDinner = !isMealEmpty(dinner)
  const missingKinds = MEAL_KINDS.filter(kind => !meals.some(meal => meal.kind === kind))

  const options = [
    mainDish &&
      !assistant.request.isPending && {
        icon: 'creation-outline',
        title: 'Swap dinner',
        description: 'The assistant picks another main',
        value: () => assistant.swapDish(mainDish),
      },
    hasDinner && { icon: 'calendar-arrow-right', title: 'Move dinner', value: () => actions.moveMeal(dinner) },
    hasDinner && { icon: 'close', title: 'Clear dinner', value: () => actions.clearMeal(dinner) },
    !hasDinner && { icon: 'account-plus-outline', title: 'Add dinner guests', value: () => actions.openMeal(dinner) },
    ...missingKinds.map(kind => ({ icon: 'plus', title: `Add ${kind}`, value: () => actions.addDish({ date, kind }) })),
  ]

  return <MenuButton label={`More for ${formatWeekday(date)}`} title={formatWeekday(date)} options={options} />
}
