import { lightFormat } from 'date-fns/lightFormat'

/** Formats an instant as "19:00" or "7:00 PM". */
export function formatClockTime(instant, is24HourClock) {
  return lightFormat(instant, is24HourClock ? 'HH:mm' : 'h:mm a')
}
