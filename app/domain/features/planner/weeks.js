import { addDays } from 'date-fns/addDays'
import { startOfWeek } from 'date-fns/startOfWeek'

import { formatLocalDate, parseLocalDate, toLocalDate } from '../../../lib/localDate'

// Every date here is a LocalDate.

export const DAYS_PER_WEEK = 7

const RELATIVE_WEEK_NAMES = [
  { dayOffset: -DAYS_PER_WEEK, name: 'Last week' },
  { dayOffset: 0, name: 'This week' },
  { dayOffset: DAYS_PER_WEEK, name: 'Next week' },
]

/** Counts calendar days, so a day of 23 or 25 hours is still one day. */
export function shiftDate(date, dayCount) {
  return toLocalDate(addDays(parseLocalDate(date), dayCount))
}

/** @param {number} firstWeekday 0 for Sunday to 6 for Saturday. */
export function getWeekStart(date, firstWeekday) {
  return toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn: firstWeekday }))
}

export function getWeekEnd(weekStart) {
  return shiftDate(weekStart, DAYS_PER_WEEK - 1)
}

export function listWeekDates(weekStart) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(weekStart, index))
}

export function formatWeekday(date) {
  return formatLocalDate(date, { weekday: 'long' })
}

/** "Fri, Mar 12", in the order of the phone's locale. */
export function formatShortDate(date) {
  return formatLocalDate(date, { weekday: 'short', day: 'numeric', month: 'short' })
}

/** "Mar 7 – Mar 13". A week that ends in another year than `today` names it. */
export function formatWeekRange(weekStart, today) {
  const weekEnd = getWeekEnd(weekStart)
  const options = { day: 'numeric', month: 'short' }
  const isCurrentYear = parseLocalDate(weekEnd).getFullYear() === parseLocalDate(today).getFullYear()
  const endOptions = isCurrentYear ? options : { ...options, year: 'numeric' }
  return `${formatLocalDate(weekStart, options)} – ${formatLocalDate(weekEnd, endOptions)}`
}

/** Returns null for a week that is further away than the last or the next. */
export function getRelativeWeekName(weekStart, currentWeekStart) {
  return RELATIVE_WEEK_NAMES.find(({ dayOffset }) => shiftDate(currentWeekStart, dayOffset) === weekStart)?.name ?? null
}
