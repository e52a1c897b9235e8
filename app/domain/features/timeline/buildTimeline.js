import { set as setDateFields } from 'date-fns/set'
import { subDays } from 'date-fns/subDays'

import { listPartStarts, MINUTE_MS } from '../schedule/schedule'
import { analyzeDish } from './analyzeDish'
import { planOven } from './planOven'
import { scheduleDishes } from './scheduleDishes'

/** @import { Timeline, TimelineDish } from './types' */

const NIGHT_START = { hours: 22, minutes: 0 }
const NIGHT_END = { hours: 7, minutes: 0 }
const NIGHT_COUNT = 8

function listNights(serveAt) {
  const getOffset = (dayCount, timeOfDay) =>
    Math.round((setDateFields(subDays(serveAt, dayCount), timeOfDay) - serveAt) / MINUTE_MS)
  return Array.from({ length: NIGHT_COUNT }, (_, dayCount) => ({
    start: getOffset(dayCount + 1, NIGHT_START),
    end: getOffset(dayCount, NIGHT_END),
  }))
}

/** Items with equal starts keep their order. */
function sortByStart(items) {
  return items
    .map((item, index) => ({ item, index }))
    .sort((first, second) => first.item.startsAt - second.item.startsAt || first.index - second.index)
    .map(({ item }) => item)
}

function createOvenEntry({ reservation, previousSetting }, { startsAt, ovenIndex }) {
  const { task, ovenSetting: setting } = reservation
  const preheatStep = analyzeDish(task.dish).preheatSteps.find(step => step.preheatCelsius === setting.celsius)
  return {
    key: `${task.key}.oven${reservation.phaseIndex}`,
    dish: task.dish,
    stepIndex: (preheatStep ?? task).stepIndex,
    cookStep: previousSetting ? undefined : preheatStep?.cookStep,
    phases: [],
    minutes: 0,
    startsAt,
    endsAt: startsAt,
    ovenIndex,
    ovenChange: { setting, previousSetting },
  }
}

/** Returns when the oven is next set for the dish of `entry`, if that is after the step which says to preheat it. */
function findOvenDueTime(entry, ovenEntries) {
  const dishEntries = ovenEntries.filter(({ dish }) => dish === entry.dish)
  const ovenEntry = dishEntries.find(({ stepIndex }) => stepIndex >= entry.stepIndex)
  return ovenEntry?.startsAt > entry.startsAt ? ovenEntry.startsAt : undefined
}

/** A part without steps starts at its lead time. */
function listDishPartStarts(dish, stepEntries, serveAt) {
  return listPartStarts(dish.parsedRecipe, serveAt).map(partStart => {
    const entry = stepEntries.find(other => other.dish === dish && other.cookStep.partIndex === partStart.partIndex)
    return { ...partStart, dish, startsAt: entry?.startsAt ?? partStart.startsAt, stepIndex: entry?.stepIndex }
  })
}

/**
 * Merges the steps of `dishes` into one schedule for one cook, counted back from `serveAt`.
 * @param {TimelineDish[]} dishes
 * @param {{ serveAt: number, ovenCount?: number, estimates?: Map<string, number> }} options `estimates` holds the
 *   cook's own minutes, by step key.
 * @returns {Timeline}
 */
export function buildTimeline(dishes, { serveAt, ovenCount = 1, estimates = new Map() }) {
  const toInstant = minutes => serveAt + minutes * MINUTE_MS
  const { cook, ovens, scheduledChains } = scheduleDishes(dishes, { estimates, ovenCount, nights: listNights(serveAt) })
  const ovenPlans = ovens.map(reservations => planOven(reservations, cook))
  const ovenEntries = ovenPlans.flatMap(({ changes }, ovenIndex) =>
    changes.map(change => createOvenEntry(change, { startsAt: toInstant(change.start), ovenIndex })),
  )
  const stepEntries = scheduledChains.flatMap(({ chain, starts, ovenIndex }) =>
    chain.tasks.map((task, index) => {
      const start = starts[index]
      const entry = { ...task, ovenIndex, startsAt: toInstant(start), endsAt: toInstant(start + task.minutes) }
      return task.preheatsOven ? { ...entry, ovenDueAt: findOvenDueTime(entry, ovenEntries) } : entry
    }),
  )
  const entries = sortByStart([...ovenEntries, ...stepEntries])
  const partStarts = sortByStart(dishes.flatMap(dish => listDishPartStarts(dish, stepEntries, serveAt)))
  return {
    dishes,
    ovenCount,
    startsAt: Math.min(entries[0]?.startsAt ?? serveAt, partStarts[0]?.startsAt ?? serveAt),
    serveAt,
    entries,
    partStarts,
    moves: scheduledChains.map(({ move }) => move).filter(move => move.minutes > 0 || move.holdMinutes > 0),
    sharedOvens: ovenPlans.flatMap(({ shares }) => shares),
  }
}

/** @returns {Timeline} `timeline` with every instant `minutes` later. */
export function shiftTimeline(timeline, minutes) {
  const shiftInstant = instant => instant && instant + minutes * MINUTE_MS
  return {
    ...timeline,
    startsAt: shiftInstant(timeline.startsAt),
    serveAt: shiftInstant(timeline.serveAt),
    partStarts: timeline.partStarts.map(partStart => ({ ...partStart, startsAt: shiftInstant(partStart.startsAt) })),
    entries: timeline.entries.map(entry => ({
      ...entry,
      startsAt: shiftInstant(entry.startsAt),
      endsAt: shiftInstant(entry.endsAt),
      ovenDueAt: shiftInstant(entry.ovenDueAt),
    })),
  }
}
