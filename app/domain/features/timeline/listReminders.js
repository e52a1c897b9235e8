import { formatServeTime, MINUTE_MS } from '../schedule/schedule'
import { describeOvenChange } from './describeTimeline'
import { getFinalWaitMinutes } from './phases'

/**
 * @import { Timeline } from './types'
 * @typedef {{ recipeId: string, title: string, body: string, startsAt: number }} Reminder
 */

/** After a break of this length, the cook may have left the kitchen. */
const MIN_BREAK_MS = 10 * MINUTE_MS

function createReminder({ dish, startsAt }, title, serveTimeText) {
  return { recipeId: dish.recipeId, title, body: `To serve ${dish.parsedRecipe.title} on ${serveTimeText}.`, startsAt }
}

/** Lists each change of the oven, and each step that follows a break. */
function listResumingEntries({ entries }) {
  let busyUntil = -Infinity
  return entries.filter(entry => {
    if (entry.minutes === 0) return entry.ovenChange !== undefined
    const followsBreak = entry.startsAt - busyUntil >= MIN_BREAK_MS
    busyUntil = Math.max(busyUntil, entry.endsAt - getFinalWaitMinutes(entry.phases) * MINUTE_MS)
    return followsBreak
  })
}

/**
 * @param {Timeline} timeline
 * @returns {Reminder[]} One for the start of each dish or part.
 */
export function listStartReminders({ partStarts, serveAt }, is24HourClock) {
  const serveTimeText = formatServeTime(serveAt, is24HourClock)
  return partStarts.map(partStart => createReminder(partStart, `Time to start: ${partStart.name}`, serveTimeText))
}

/**
 * @param {Timeline} timeline
 * @returns {Reminder[]} The starts, and every other time at which the cook is needed again, earliest first.
 */
export function listReminders(timeline, is24HourClock) {
  const serveTimeText = formatServeTime(timeline.serveAt, is24HourClock)
  const reminders = listStartReminders(timeline, is24HourClock)
  for (const entry of listResumingEntries(timeline)) {
    if (reminders.some(({ startsAt }) => startsAt === entry.startsAt)) continue
    const stepTitle = `Time for step ${entry.stepIndex + 1}: ${entry.dish.parsedRecipe.title}`
    reminders.push(createReminder(entry, entry.ovenChange ? describeOvenChange(entry) : stepTitle, serveTimeText))
  }
  return reminders.sort((first, second) => first.startsAt - second.startsAt)
}
