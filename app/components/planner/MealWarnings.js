import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import Notice from '../core/Notice'
import UncheckedNotice from '../rules/UncheckedNotice'
import ViolationSummary from '../rules/ViolationSummary'

/** One line for each kind of problem that a ReviewedMeal has. */
function MealWarnings({ meal }) {
  const { plannerStore, ruleStore } = useStores()
  const { dishes, namesWithoutMain } = meal
  return (
    <>
      <ViolationSummary violations={dishes.flatMap(dish => dish.violations)} />
      <UncheckedNotice
        recipes={dishes.map(dish => dish.recipe)}
        rules={ruleStore.getMealRules(meal.date, meal.guestIds)}
      />
      {/* For a single dish, its violation says the same. */}
      {dishes.length > 1 && namesWithoutMain.length > 0 && (
        <Notice icon='account-alert-outline' color='error'>
          Without a main: {namesWithoutMain.join(', ')}
        </Notice>
      )}
      {plannerStore.listDishStarts(meal).some(start => start.isOverdue) && (
        <Notice icon='clock-alert-outline' color='error'>
          The start time has passed
        </Notice>
      )}
      {dishes.some(dish => dish.precedesSource) && (
        <Notice icon='clock-alert-outline' color='error'>
          Leftovers planned before the dish is cooked
        </Notice>
      )}
    </>
  )
}

export default observer(MealWarnings)
