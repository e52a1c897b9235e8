// Times here are minutes after the serve time, so none is positive.
import { PREHEAT_MINUTES } from '../../recipe/recipeTime'
import { canShareOven } from './ovenUse'
import { getFinalWaitMinutes, getRestMinutes, isHandsOn, sumMinutes } from './phases'

/**
 * @import { Chain, Reservation } from './types'
 * @typedef {{ cook: Reservation[], oven: Reservation[], night: Reservation[] }} Resources Each list is latest first.
 * @typedef {{ cause: keyof Resources, reservation: Reservation, ovenSetting?: object, minutes: number }} Conflict
 */

/** How long food on the heat may wait for its next step. */
const MAX_HOT_PAUSE_MINUTES = 3
/** A rest of this length can be extended without harm, to meet a lead time or to span a night. */
const MIN_LEAD_REST_MINUTES = 30
const MIN_NIGHT_REST_MINUTES = 180

/** Returns the index of the first task that must wait for the end of the one at `index`, or -1. */
function findSuccessorIndex(tasks, index) {
  return tasks.findIndex((task, taskIndex) => taskIndex > index && !task.isConcurrent)
}

function endsOnHeat({ phases }) {
  const lastPhase = phases.findLast(phase => phase.type !== 'prep')
  return lastPhase !== undefined && lastPhase.type !== 'rest'
}

/** Returns the most minutes from the start of a task that ends on the heat to the start of its successor. */
function getMaxSuccessorOffset(tasks, index, successorIndex) {
  const concurrentMinutes = sumMinutes(tasks.slice(index + 1, successorIndex))
  const overrunMinutes = Math.max(0, concurrentMinutes - getFinalWaitMinutes(tasks[index].phases))
  return tasks[index].minutes + overrunMinutes + MAX_HOT_PAUSE_MINUTES
}

function listResourceNames(phase, avoidsNight) {
  if (phase.minutes === 0) return []
  if (isHandsOn(phase)) return avoidsNight ? ['cook', 'night'] : ['cook']
  return phase.type === 'oven' ? ['oven'] : []
}

/** Returns the latest start, at or before `latestStart`, at which `task` overlaps nothing. Appends to `conflicts`. */
function findLatestStart(task, latestStart, { resources, avoidsNight, conflicts }) {
  let start = latestStart
  let previousStart
  do {
    previousStart = start
    let offset = 0
    for (const phase of task.phases) {
      const { ovenSetting } = phase
      const margin = ovenSetting ? PREHEAT_MINUTES : 0
      for (const cause of listResourceNames(phase, avoidsNight)) {
        for (const reservation of resources[cause]) {
          const minutes = start + offset + phase.minutes + margin - reservation.start
          if (minutes <= 0 || start + offset >= reservation.end + margin) continue
          if (ovenSetting && canShareOven(ovenSetting, reservation.ovenSetting)) continue
          start -= minutes
          conflicts.push({ cause, reservation, ovenSetting, minutes })
        }
      }
      offset += phase.minutes
    }
  } while (start !== previousStart)
  return start
}

/**
 * Returns the latest start of each task. With a lead time, the tasks up to the longest rest run from `startBy`, and only
 * those after it are counted back from `endBy`.
 */
function listStartLimits({ tasks, leadTimeMinutes }, { startBy, endBy }) {
  const restMinutes = tasks.map(task => getRestMinutes(task.phases))
  const restIndex = restMinutes.lastIndexOf(Math.max(MIN_LEAD_REST_MINUTES, ...restMinutes))
  const lastLeadIndex = restIndex === -1 ? tasks.findLastIndex(task => task.phases.length > 0) : restIndex
  let offset = 0
  return tasks.map((task, index) => {
    const isLeading = leadTimeMinutes > 0 && index <= Math.max(0, lastLeadIndex)
    const limit = Math.min(endBy - task.minutes, isLeading ? startBy + offset : Infinity)
    offset += task.minutes
    return limit
  })
}

/** Returns the latest end that the tasks after `index` allow. */
function getEndLimit(tasks, starts, index) {
  if (!tasks[index + 1]?.isConcurrent) return starts[index + 1] ?? Infinity
  const successorStart = starts[findSuccessorIndex(tasks, index)] ?? Infinity
  return Math.min(starts[index + 1] + getFinalWaitMinutes(tasks[index].phases), successorStart)
}

/**
 * Schedules each task of `chain` as late as `resources` allow, from the last to the first. Where food would wait on the
 * heat, the task after it is scheduled again, earlier. That ends at the latest before the first reservation.
 * @param {Chain} chain
 * @param {{ startBy: number, endBy: number }} bounds
 * @param {Resources} resources
 * @returns {{ starts: number[], conflicts: Conflict[] }}
 */
export function scheduleChain(chain, bounds, resources) {
  const { tasks } = chain
  const startLimits = listStartLimits(chain, bounds)
  const nightRestIndex = tasks.findLastIndex(task => getRestMinutes(task.phases) >= MIN_NIGHT_REST_MINUTES)
  const lastWorkIndex = tasks.findLastIndex(task => task.minutes > 0)
  const starts = []
  const conflicts = []
  let index = tasks.length - 1
  while (index >= 0) {
    const task = tasks[index]
    const latestStart = Math.min(startLimits[index], getEndLimit(tasks, starts, index) - task.minutes)
    const avoidsNight = chain.leadTimeMinutes === 0 && index <= nightRestIndex
    starts[index] = findLatestStart(task, latestStart, { resources, avoidsNight, conflicts })
    const successorIndex = endsOnHeat(task) ? findSuccessorIndex(tasks, index) : -1
    const successorLimit = starts[index] + getMaxSuccessorOffset(tasks, index, successorIndex)
    if (successorIndex <= lastWorkIndex && starts[successorIndex] > successorLimit) {
      startLimits[successorIndex] = successorLimit
      index = successorIndex
    } else {
      index--
    }
  }
  return { starts, conflicts }
}
