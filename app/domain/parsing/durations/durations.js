function padDigits(value) {
  return String(value).padStart(2, '0')
}

/** Formats the time left as "12:00" or "1:30:00". Rounds up, so "0:00" appears only once the time is over. */
export function formatCountdown(seconds) {
  const totalSeconds = Math.max(0, Math.ceil(seconds))
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const secondsText = padDigits(totalSeconds % 60)
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${secondsText}` : `${minutes}:${secondsText}`
}

/** Formats a length of time as "45 min", "72 h" or "1 h 30 min". */
export function formatDuration(minutes) {
  const totalMinutes = Math.max(0, Math.round(minutes))
  const hours = Math.floor(totalMinutes / 60)
  const remainingMinutes = totalMinutes % 60
  if (hours === 0) return `${remainingMinutes} min`
  return remainingMinutes === 0 ? `${hours} h` : `${hours} h ${remainingMinutes} min`
}
