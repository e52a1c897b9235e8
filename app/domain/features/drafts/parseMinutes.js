import { readDuration } from '../../parsing/durations/readDuration'
import { tokenizeText } from '../../text/tokenizeText'

const UNITLESS_TIME = /^(?:(\d+):)?(\d+)$/

function parseDuration(text) {
  const tokens = tokenizeText(text)
  const duration = readDuration(tokens, 0)
  return duration?.endIndex === tokens.length ? Math.round(duration.max / 60) : null
}

/**
 * Parses a typed length of time: "45", "1:30", "1 hr 15 mins". A range gives its upper bound.
 * @returns {number | null} Null if `text` holds anything else.
 */
export function parseMinutes(text) {
  const [, hours = 0, minutes] = UNITLESS_TIME.exec(text) ?? []
  if (minutes) return Number(hours) * 60 + Number(minutes)
  const durationText = text.replace(/\.$/, '')
  return parseDuration(durationText) ?? parseDuration(`${durationText} min`)
}
