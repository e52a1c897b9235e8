import { formatCountdown, formatDuration } from './durations'

test.each([
  [720, '12:00'],
  [5400, '1:30:00'],
  [65, '1:05'],
  [0.2, '0:01'],
  [-3, '0:00'],
])('formats a countdown of %d seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected)
})

test.each([
  [45, '45 min'],
  [90, '1 h 30 min'],
  [4320, '72 h'],
])('formats a duration of %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected)
})
