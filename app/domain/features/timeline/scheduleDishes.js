// Times here are minutes after the serve time, so none is positive.
import { analyzeDish } from './analyzeDish'
import { HOLDING_TYPES } from './getHolding'
import { listChains } from './listChains'
import { findLongest, isHandsOn, sumMinutes } from './phases'
import { scheduleChain } from './scheduleChain'

/** @import { Chain, Move, Reservation, TimelineDish } from './types' */

const NO_RESOURCES = { cook: [], oven: [], night: [] }
const CAUSES_BY_PRIORITY = ['night', 'oven', 'cook']

function getHoldingRank(dish) {
  return HOLDING_TYPES.indexOf(analyzeDish(dish).holding)
}

function getCookingMinutes(dish) {
  const phases = analyzeDish(dish).steps.flatMap(step => step.phases)
  return sumMinutes(phases.filter(({ type }) => type === 'oven' || type === 'unattended'))
}

/** Positive if `first` keeps better. Of two dishes of one type, the one that cooks for longer holds its heat longer. */
export function compareHolding(first, second) {
  return getHoldingRank(first) - getHoldingRank(second) || getCookingMinutes(first) - getCookingMinutes(second)
}

/** Returns the end of the last task that takes time. */
function getReadyTime({ tasks }, starts) {
  return Math.max(starts[0], ...tasks.flatMap((task, index) => (task.minutes > 0 ? starts[index] + task.minutes : [])))
}

/**
 * A part starts by its lead time and before the parts after it. If its lead time allows, it ends before the last starts.
 * @param {number[]} laterStarts The starts of the dish's later chains, the last chain first.
 */
function getBounds({ leadTimeMinutes, tasks }, laterStarts) {
  const startBy = Math.min(0 - leadTimeMinutes, ...laterStarts)
  return { startBy, endBy: Math.min(0, Math.max(laterStarts[0] ?? 0, startBy + sumMinutes(tasks))) }
}

/** Uses the oven in which the chain can run latest, and the first of equals. */
function scheduleInBestOven(chain, bounds, { cook, ovens, night }) {
  const sumStarts = ({ starts }) => starts.reduce((sum, start) => sum + start, 0)
  return ovens
    .map((oven, ovenIndex) => ({ chain, ovenIndex, ...scheduleChain(chain, bounds, { cook, oven, night }) }))
    .reduce((best, candidate) => (sumStarts(candidate) > sumStarts(best) ? candidate : best))
}

function reserveResources({ chain, starts, ovenIndex }, { cook, ovens }) {
  chain.tasks.forEach((task, index) => {
    let start = starts[index]
    task.phases.forEach((phase, phaseIndex) => {
      if (phase.minutes === 0) return
      const reservation = { start, end: start + phase.minutes, chain, task, phaseIndex, ovenSetting: phase.ovenSetting }
      if (isHandsOn(phase)) cook.push(reservation)
      if (phase.type === 'oven') ovens[ovenIndex].push(reservation)
      start = reservation.end
    })
  })
  for (const reservations of [cook, ovens[ovenIndex]]) reservations.sort((first, second) => second.start - first.start)
}

/** @returns {Move} */
function getMove({ chain, starts, conflicts }, bounds) {
  const soloStarts = scheduleChain(chain, bounds, NO_RESOURCES).starts
  const cause = CAUSES_BY_PRIORITY.find(name => conflicts.some(conflict => conflict.cause === name)) ?? 'duration'
  return {
    ...findLongest(conflicts.filter(conflict => conflict.cause === cause)),
    chain,
    cause,
    minutes: (chain.leadTimeMinutes > 0 ? -chain.leadTimeMinutes : soloStarts[0]) - starts[0],
    holdMinutes: getReadyTime(chain, soloStarts) - getReadyTime(chain, starts),
  }
}

/**
 * Schedules one dish after another, each as late as possible. The dish that keeps worst is scheduled first, so a
 * conflict always moves the one that keeps better.
 * @param {TimelineDish[]} dishes
 * @param {{ estimates: Map<string, number>, ovenCount: number, nights: Reservation[] }} options
 * @returns {{ cook: Reservation[], ovens: Reservation[][],
 *   scheduledChains: { chain: Chain, starts: number[], ovenIndex: number, move: Move }[] }}
 */
export function scheduleDishes(dishes, { estimates, ovenCount, nights }) {
  const kitchen = { cook: [], ovens: Array.from({ length: ovenCount }, () => []), night: nights }
  const scheduledChains = []
  for (const dish of [...dishes].sort(compareHolding)) {
    const laterStarts = []
    for (const chain of listChains(dish, estimates).reverse()) {
      const bounds = getBounds(chain, laterStarts)
      const scheduledChain = scheduleInBestOven(chain, bounds, kitchen)
      reserveResources(scheduledChain, kitchen)
      laterStarts.push(scheduledChain.starts[0])
      scheduledChains.unshift({ ...scheduledChain, move: getMove(scheduledChain, bounds) })
    }
  }
  return { cook: kitchen.cook, ovens: kitchen.ovens, scheduledChains }
}
