import { toArray } from '../schemaOrg.js'
import { readLines } from './readLines.js'

const MINUTES_BY_UNIT = { d: 1440, h: 60, m: 1, s: 1 / 60 }
// "1H" and "30M" in ISO 8601, "1 hour" and "30 mins" in text. Of a range, only the upper bound has a unit.
const DURATION_TERM = /(\d{1,6}(?:\.\d+)?)(?: ?(½| 1\/2))? ?([dhms])/gi
// The years and months of "P0Y0M0DT0H35M"
const CALENDAR_TERMS = /^P(?:\d+Y)?(?:\d+M)?(?=.*T)/i

function parseMinutes(text) {
  if (/^(?:PT)?\d{1,6}$/.test(text)) return Number(text.replace('PT', ''))
  const terms = Array.from(text.replace(CALENDAR_TERMS, '').matchAll(DURATION_TERM))
  const getMinutes = ([, count, half, unit]) => (Number(count) + (half ? 0.5 : 0)) * MINUTES_BY_UNIT[unit.toLowerCase()]
  return Math.round(terms.reduce((sum, term) => sum + getMinutes(term), 0))
}

/** Returns the whole minutes of an ISO 8601 duration, a Duration node or text. Null unless from 1 minute to 1 year. */
export function normalizeMinutes(value) {
  const texts = readLines(toArray(value).map(duration => duration.maxValue ?? duration.minValue ?? duration))
  const isPlausible = minutes => minutes >= 1 && minutes <= 365 * MINUTES_BY_UNIT.d
  return (
    texts
      .filter(text => !/^-|T-/.test(text))
      .map(parseMinutes)
      .find(isPlausible) ?? null
  )
}
