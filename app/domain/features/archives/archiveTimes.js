import { MAX_TIME_MINUTES } from '../../recipe/limits'
import { parseMinutes } from '../drafts/parseMinutes'

const TIME_LABELS = { prepMinutes: 'Prep time', cookMinutes: 'Cook time', totalMinutes: 'Total time' }
const ISO_DURATION = /^P(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/

/** Returns 0 for an absent time, and null for one that is not just a length of time. */
function parseTime(text) {
  if (text === '') return 0
  const match = ISO_DURATION.exec(text)
  if (!match) return parseMinutes(text)
  const [days, hours, minutes, seconds] = match.slice(1).map(digits => Number(digits ?? 0))
  return Math.round((days * 24 + hours) * 60 + minutes + seconds / 60)
}

/**
 * Returns the RecipeText `fields` for `times`, and by label the `details` that fit no field, such as "overnight".
 * @param {import('./types').ArchiveRecipe['times']} times
 */
export function convertTimes(times) {
  const fields = {}
  const details = {}
  for (const [fieldName, text] of Object.entries(times)) {
    const minutes = parseTime(text)
    if (Number.isFinite(minutes) && minutes <= MAX_TIME_MINUTES) fields[fieldName] = minutes
    else details[TIME_LABELS[fieldName]] = text
  }
  return { fields, details }
}
