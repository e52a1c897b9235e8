import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/**
 * A calendar date on the phone's clock, as YYYY-MM-DD. It is never an instant, so no time zone can shift it.
 * @typedef {string} LocalDate
 */

/** @returns {LocalDate} */
export function toLocalDate(date) {
  return lightFormat(date, 'yyyy-MM-dd')
}

/** Returns the start of `localDate` in the phone's time zone. */
export function parseLocalDate(localDate) {
  return parseISO(localDate)
}

export function formatLocalDate(localDate, options = { day: 'numeric', month: 'long', year: 'numeric' }) {
  return parseLocalDate(localDate).toLocaleDateString(undefined, options)
}
