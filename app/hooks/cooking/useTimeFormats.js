import { isToday } from 'date-fns/isToday'

import { useServices } from '../../context/ServicesContext'
import { formatServeTime, formatWeekdayTime } from '../../domain/features/schedule/schedule'
import { formatClockTime } from '../../lib/clockTime'

/** Returns formatters for instants that follow the phone's 12-hour setting. `formatTime` adds a weekday unless it is today. */
export function useTimeFormats() {
  const is24HourClock = useServices().locale.is24HourClock()
  return {
    formatClockTime: instant => formatClockTime(instant, is24HourClock),
    formatWeekdayTime: instant => formatWeekdayTime(instant, is24HourClock),
    formatServeTime: instant => formatServeTime(instant, is24HourClock),
    formatTime: instant => (isToday(instant) ? formatClockTime : formatWeekdayTime)(instant, is24HourClock),
  }
}
