import { startTransition, useOptimistic } from 'react'

import { createStyles } from '../../style/createStyles'
import ServingsStepper from '../recipe/ServingsStepper'

/** Shows a change until the async `onChange` has stored it, so that quick presses each count. */
export default function DishServings({ dish, onChange }) {
  const styles = useStyles()
  const [servings, showServings] = useOptimistic(dish.servings)

  function changeServings(nextServings) {
    startTransition(async () => {
      showServings(nextServings)
      await onChange(nextServings)
    })
  }

  return (
    <ServingsStepper
      value={servings}
      baseServings={dish.recipe.baseServings}
      onChange={changeServings}
      style={styles.stepper}
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { backgroundColor: colors.raised },
}))
