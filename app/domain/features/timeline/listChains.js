import { groupItems } from '../../../lib/collections'
import { getPartName } from '../../recipe/parts'
import { getStepKey } from '../cooking/listCookSteps'
import { analyzeDish } from './analyzeDish'
import { getTimedMinutes, resizePhases, sumMinutes } from './phases'

function resizeTask(task, minutes) {
  const phases = resizePhases(task.phases, minutes)
  return { ...task, phases, minutes: sumMinutes(phases) }
}

function createTask(dish, step, estimates) {
  const key = getStepKey(dish.variantId, step.stepIndex)
  const task = { ...step, key, dish, minutes: sumMinutes(step.phases), isEdited: estimates.has(key) }
  return task.isEdited ? resizeTask(task, estimates.get(key)) : task
}

/** The author's lead time outranks the default estimates, so those shrink to fit it. */
function fitLeadTime(tasks, leadTimeMinutes) {
  const getFlexibleMinutes = task => (task.isEdited ? 0 : task.minutes - getTimedMinutes(task.phases))
  const excessMinutes = sumMinutes(tasks) - leadTimeMinutes
  if (excessMinutes <= 0) return tasks
  const flexibleMinutes = tasks.reduce((sum, task) => sum + getFlexibleMinutes(task), 0)
  const reduction = Math.min(1, excessMinutes / flexibleMinutes)
  return tasks.map(task => resizeTask(task, task.minutes - Math.ceil(getFlexibleMinutes(task) * reduction)))
}

/**
 * @param {import('./types').TimelineDish} dish
 * @param {Map<string, number>} estimates The cook's own minutes, by step key.
 * @returns {import('./types').Chain[]} The longest lead time first.
 */
export function listChains(dish, estimates) {
  const { parts, title } = dish.parsedRecipe
  const allTasks = analyzeDish(dish).steps.map(step => createTask(dish, step, estimates))
  const getChainKey = ({ cookStep: { partIndex } }) => (parts[partIndex].leadTimeMinutes > 0 ? partIndex : null)
  return groupItems(allTasks, getChainKey).map(tasks => {
    const { partIndex } = tasks[0].cookStep
    const { leadTimeMinutes } = parts[partIndex]
    if (leadTimeMinutes === 0) return { dish, name: title, leadTimeMinutes, tasks }
    const name = parts.length > 1 ? getPartName(parts[partIndex], partIndex) : title
    return { dish, name, leadTimeMinutes, tasks: fitLeadTime(tasks, leadTimeMinutes) }
  })
}
