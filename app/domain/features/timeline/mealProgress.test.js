import { createDish, SERVE_AT } from '../../../../test/timelines'
import { buildTimeline } from './buildTimeline'
import { advanceProgress, applyTimerStart, createProgress, getCurrentShift } from './mealProgress'

// The steps start at 18:14, 18:24 and 18:55.
const STEW = createDish('Stew', ['Fry for 10 minutes.', 'Simmer for 30 minutes.', 'Whisk for 5 minutes.'])
const timeline = buildTimeline([STEW], { serveAt: SERVE_AT })
const parseTime = time => new Date(`2027-02-06T${time}`).getTime()
const initialProgress = createProgress(timeline, parseTime('18:00'))

test.each([
  ['18:20', 0],
  ['18:26', 0],
  ['18:34', 10],
])('reaching the second step at %s moves the rest by %d minutes', (time, expected) => {
  expect(advanceProgress(timeline, initialProgress, 1, parseTime(time)).shiftMinutes).toBe(expected)
})

test.each([
  ['18:54', 0],
  ['19:05', 10],
])('staying on the simmering step until %s moves the rest by %d minutes', (time, expected) => {
  const progress = advanceProgress(timeline, initialProgress, 1, parseTime('18:24'))

  expect(getCurrentShift(timeline, progress, parseTime(time))).toBe(expected)
})

test('a timer that starts late moves the rest at once', () => {
  expect(applyTimerStart(initialProgress, timeline.entries[1], 30 * 60, parseTime('18:45')).shiftMinutes).toBe(20)
})

test('skipping the steps that were done without the app drops their delay', () => {
  const now = parseTime('18:54')
  const progress = createProgress(timeline, now)

  expect([progress.shiftMinutes, advanceProgress(timeline, progress, 2, now).shiftMinutes]).toEqual([40, 0])
})
