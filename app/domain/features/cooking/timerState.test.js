import {
  createRunningTimer,
  extendTimer,
  getRemainingMs,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
  sortTimersByUrgency,
} from './timerState'

const MINUTE = 60_000
const TIMER = createRunningTimer({ id: 'ten', seconds: 600 }, 0)

test.each([
  [10 * MINUTE - 1, 'running'],
  [10 * MINUTE, 'ended'],
])('after %d ms a 10-minute timer is %s', (now, expected) => {
  expect(getTimerStatus(TIMER, now)).toBe(expected)
})

test('a paused timer does not end', () => {
  expect(getTimerStatus(pauseTimer(TIMER, MINUTE), 60 * MINUTE)).toBe('paused')
})

test('a resumed timer runs for the time that was left', () => {
  expect(resumeTimer(pauseTimer(TIMER, 4 * MINUTE), 60 * MINUTE).endsAt).toBe(66 * MINUTE)
})

test('an ended timer cannot be paused', () => {
  expect(getTimerStatus(pauseTimer(TIMER, 11 * MINUTE), 11 * MINUTE)).toBe('ended')
})

test.each([
  ['running', TIMER, 4, 7],
  ['paused', pauseTimer(TIMER, 4 * MINUTE), 30, 7],
  ['ended', TIMER, 30, 1],
])('extending a timer that is %s adds a minute to the time left', (_, timer, elapsedMinutes, expectedMinutes) => {
  const now = elapsedMinutes * MINUTE
  expect(getRemainingMs(extendTimer(timer, now), now)).toBe(expectedMinutes * MINUTE)
})

test('the timer that ends first leads, and paused timers come last', () => {
  const pausedTimer = pauseTimer(createRunningTimer({ id: 'paused', seconds: 60 }, 0), 0)
  const timers = [pausedTimer, TIMER, createRunningTimer({ id: 'five', seconds: 300 }, 0)]
  expect(sortTimersByUrgency(timers).map(timer => timer.id)).toEqual(['five', 'ten', 'paused'])
})
