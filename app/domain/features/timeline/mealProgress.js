import { formatDuration } from '../../parsing/durations/durations'
import { MINUTE_MS } from '../schedule/schedule'
import { getInitialWorkMinutes } from './phases'

/**
 * The cook's position in a meal. Every function here takes the timeline as planned, without `shiftMinutes`.
 * @typedef {object} MealProgress
 * @property {string[]} doneKeys The keys of the finished entries, which stay valid when the timeline is reordered.
 * @property {string[]} checkedKeys The ticked ingredients.
 * @property {number} shiftMinutes How much later than planned the remaining entries run. Negative for earlier.
 */

/** The estimates are not exact enough for a smaller delay to move the meal. */
const MIN_DELAY_MINUTES = 3

export function getMinutesSince(plannedAt, actualAt) {
  return Math.floor((actualAt - plannedAt) / MINUTE_MS)
}

function extendShift(shiftMinutes, plannedAt, actualAt) {
  const delayMinutes = getMinutesSince(plannedAt, actualAt)
  return delayMinutes - shiftMinutes >= MIN_DELAY_MINUTES ? delayMinutes : shiftMinutes
}

/** Returns the index of the first unfinished entry, or else of the last. */
export function getCurrentIndex({ entries }, { doneKeys }) {
  const index = entries.findIndex(entry => !doneKeys.includes(entry.key))
  return index === -1 ? entries.length - 1 : index
}

/** Returns the shift at `now`. It grows once the next entry should have started. */
export function getCurrentShift(timeline, progress, now) {
  const { entries, serveAt } = timeline
  const index = getCurrentIndex(timeline, progress)
  const { startsAt, phases } = entries[index]
  const dueAt = Math.max(startsAt + getInitialWorkMinutes(phases) * MINUTE_MS, entries[index + 1]?.startsAt ?? serveAt)
  return extendShift(progress.shiftMinutes, dueAt, now)
}

/**
 * Finishes every entry before `index`. Skipping entries means that they were done earlier, so it drops their delay.
 * @returns {MealProgress}
 */
export function advanceProgress(timeline, progress, index, now) {
  const { entries } = timeline
  const isSkipping = index > getCurrentIndex(timeline, progress) + 1
  const shiftMinutes = isSkipping ? Math.min(0, progress.shiftMinutes) : progress.shiftMinutes
  return {
    ...progress,
    doneKeys: [...new Set([...progress.doneKeys, ...entries.slice(0, index).map(entry => entry.key)])],
    shiftMinutes: extendShift(shiftMinutes, entries[index].startsAt, now),
  }
}

/**
 * A timer that is longer than its entry is an alternative or an upper bound, so it counts as the entry's length.
 * @returns {MealProgress} With the shift that a timer of `entry` needs if it starts at `now`.
 */
export function applyTimerStart(progress, entry, seconds, now) {
  const timerEndsAt = now + Math.min(seconds * 1000, entry.endsAt - entry.startsAt)
  return { ...progress, shiftMinutes: extendShift(progress.shiftMinutes, entry.endsAt, timerEndsAt) }
}

/** @returns {MealProgress} That of a meal whose first entry is opened at `now`. */
export function createProgress({ startsAt }, now) {
  return { doneKeys: [], checkedKeys: [], shiftMinutes: extendShift(0, startsAt, now) }
}

/** Returns "Running 10 min late". */
export function describeShift(shiftMinutes) {
  return `Running ${formatDuration(Math.abs(shiftMinutes))} ${shiftMinutes > 0 ? 'late' : 'early'}`
}
