/** @import { Phase } from './types' */

export function sumMinutes(items) {
  return items.reduce((sum, item) => sum + item.minutes, 0)
}

export function isHandsOn({ type }) {
  return type === 'prep' || type === 'attended'
}

/** Returns the minutes that the recipe states, which no estimate changes. */
export function getTimedMinutes(phases) {
  return sumMinutes(phases.filter(phase => !phase.isEstimate))
}

/** Returns the minutes after the last hands-on phase. */
export function getFinalWaitMinutes(phases) {
  return sumMinutes(phases.slice(phases.findLastIndex(isHandsOn) + 1))
}

/** Returns the minutes before the first wait. */
export function getInitialWorkMinutes(phases) {
  const waitIndex = phases.findIndex(phase => !isHandsOn(phase))
  return sumMinutes(waitIndex === -1 ? phases : phases.slice(0, waitIndex))
}

export function getRestMinutes(phases) {
  return sumMinutes(phases.filter(phase => phase.type === 'rest'))
}

export function findLongest(items) {
  return items.reduce((longest, item) => (item.minutes > longest.minutes ? item : longest), items[0])
}

/**
 * Changes the estimated phases, the longest first, so that all the phases take `totalMinutes` if their timers allow.
 * @returns {Phase[]}
 */
export function resizePhases(phases, totalMinutes) {
  const longestEstimate = findLongest(phases.filter(phase => phase.isEstimate))
  let remainingMinutes = Math.max(0, totalMinutes - getTimedMinutes(phases))
  return phases
    .map(phase => {
      if (!phase.isEstimate || phase === longestEstimate) return phase
      const minutes = Math.min(phase.minutes, remainingMinutes)
      remainingMinutes -= minutes
      return { ...phase, minutes }
    })
    .map(phase => (phase === longestEstimate ? { ...phase, minutes: remainingMinutes } : phase))
}
