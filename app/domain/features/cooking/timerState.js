/**
 * A started timer. It holds instants (ms since the epoch) and no counter, so it stays right while the app is not running.
 * @typedef {object} Timer
 * @property {string} id
 * @property {string} recipeId
 * @property {string} name
 * @property {string} dishName
 * @property {string} description The dish and the step.
 * @property {number} startedAt
 * @property {number} endsAt While paused, the end time that applied at `pausedAt`.
 * @property {number | null} pausedAt
 */

const EXTENSION_MS = 60_000

/** @returns {Timer} */
export function createRunningTimer({ id, recipeId, name, dishName = '', description, seconds }, now) {
  return { id, recipeId, name, dishName, description, startedAt: now, endsAt: now + seconds * 1000, pausedAt: null }
}

/** Negative once the timer has ended. */
export function getRemainingMs(timer, now) {
  return timer.endsAt - (timer.pausedAt ?? now)
}

/** @returns {'running' | 'paused' | 'ended'} */
export function getTimerStatus(timer, now) {
  if (timer.pausedAt !== null) return 'paused'
  return timer.endsAt > now ? 'running' : 'ended'
}

export function pauseTimer(timer, now) {
  return getTimerStatus(timer, now) === 'running' ? { ...timer, pausedAt: now } : timer
}

export function resumeTimer(timer, now) {
  return { ...timer, endsAt: now + getRemainingMs(timer, now), pausedAt: null }
}

/** Adds one minute. An ended timer runs for one minute from `now`. */
export function extendTimer(timer, now) {
  const previousEnd = getTimerStatus(timer, now) === 'ended' ? now : timer.endsAt
  return { ...timer, endsAt: previousEnd + EXTENSION_MS }
}

/** Orders by end time, with paused timers last. */
export function sortTimersByUrgency(timers) {
  const isPaused = timer => timer.pausedAt !== null
  return [...timers].sort((first, second) => isPaused(first) - isPaused(second) || first.endsAt - second.endsAt)
}
