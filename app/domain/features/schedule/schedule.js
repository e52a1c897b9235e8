import { addDays } from 'date-fns/addDays'
import { set as setDateFields } from 'date-fns/set'

import { formatClockTime } from '../../../lib/clockTime'
import { formatLocalDate, parseLocalDate, toLocalDate } from '../../../lib/localDate'
import { getPartName } from '../../recipe/parts'

// Every instant here is in milliseconds since the epoch.

export const MINUTE_MS = 60_000
const SERVE_TIME_STEP_MS = 5 * MINUTE_MS
const DINNER_TIME = { hours: 19, minutes: 0 }

/** Adds `partIndex` to each part and puts the longest lead time first. Equal lead times keep their written order. */
export function sortPartsByLeadTime(parts) {
  return parts
    .map((part, partIndex) => ({ ...part, partIndex }))
    .sort((first, second) => second.leadTimeMinutes - first.leadTimeMinutes || first.partIndex - second.partIndex)
}

export function getLongestLeadTime({ parts }) {
  return Math.max(...parts.map(part => part.leadTimeMinutes))
}

/**
 * Returns when each part starts, earliest first. A lead time is elapsed time, also across a clock change.
 * @returns {{ partIndex: number, name: string, leadTimeMinutes: number, startsAt: number }[]}
 */
export function listPartStarts({ title, parts }, serveAt) {
  return sortPartsByLeadTime(parts).map(part => ({
    partIndex: part.partIndex,
    name: parts.length > 1 ? getPartName(part, part.partIndex) : title,
    leadTimeMinutes: part.leadTimeMinutes,
    startsAt: serveAt - part.leadTimeMinutes * MINUTE_MS,
  }))
}

/** Returns the first multiple of five minutes for which cooking of `durationMs` starts over a minute after `now`. */
export function getEarliestServeTime(durationMs, now) {
  return (Math.floor((now + durationMs + MINUTE_MS) / SERVE_TIME_STEP_MS) + 1) * SERVE_TIME_STEP_MS
}

export function getTimeOfDay(instant) {
  const date = new Date(instant)
  return { hours: date.getHours(), minutes: date.getMinutes() }
}

export function combineDateAndTime(localDate, { hours, minutes }) {
  return setDateFields(parseLocalDate(localDate), { hours, minutes }).getTime()
}

/** Returns dinner time on the first day that leaves `durationMs` for cooking. */
export function suggestServeTime(durationMs, now) {
  const earliestServeAt = getEarliestServeTime(durationMs, now)
  const dinnerAt = combineDateAndTime(toLocalDate(earliestServeAt), DINNER_TIME)
  return dinnerAt >= earliestServeAt ? dinnerAt : addDays(dinnerAt, 1).getTime()
}

/** Formats an instant as "Saturday 19:00" or "Saturday 7:00 PM". */
export function formatWeekdayTime(instant, is24HourClock) {
  return `${formatLocalDate(toLocalDate(instant), { weekday: 'long' })} ${formatClockTime(instant, is24HourClock)}`
}

/** Formats an instant as "March 13", in the order of the phone's locale. */
export function formatMonthDay(instant) {
  return formatLocalDate(toLocalDate(instant), { day: 'numeric', month: 'long' })
}

/** Formats an instant as "Saturday 19:00 (March 13)". */
export function formatServeTime(instant, is24HourClock) {
  return `${formatWeekdayTime(instant, is24HourClock)} (${formatMonthDay(instant)})`
}
