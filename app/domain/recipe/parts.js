import { formatDuration } from '../parsing/durations/durations'

export function getPartName(part, partIndex) {
  return part.name || `Part ${partIndex + 1}`
}

export function describeLeadTime({ leadTimeMinutes }) {
  return leadTimeMinutes > 0 ? `Start ${formatDuration(leadTimeMinutes)} ahead` : null
}
