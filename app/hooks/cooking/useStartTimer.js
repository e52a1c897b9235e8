import { useStores } from '../../context/StoresContext'
import { useReminderGates } from '../gates/useReminderGates'

/** Returns `startTimer({ id, name, seconds, stepIndex })` for a dish. `stepIndex` is optional. */
export function useStartTimer({ recipeId, parsedRecipe: { title } }) {
  const { timerStore } = useStores()
  const { offerNotifications } = useReminderGates()

  return async function startTimer({ stepIndex, ...fields }) {
    const description = stepIndex === undefined ? title : `${title}, step ${stepIndex + 1}`
    // The timer starts first: the food is cooking while the cook reads about the permission.
    await timerStore.startTimer({ ...fields, recipeId, dishName: title, description })
    await offerNotifications()
  }
}
