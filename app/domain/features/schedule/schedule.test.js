import { RAMEN } from '../../../../test/multiPartRecipe'
import { formatWeekdayTime, getEarliestServeTime, listPartStarts, suggestServeTime } from './schedule'

const parseTime = text => new Date(text).getTime()
const THREE_DAYS_MS = 72 * 3_600_000
const SATURDAY_DINNER = parseTime('2027-02-06T19:00')

test('each part starts its lead time before serving, the longest first', () => {
  const starts = listPartStarts(RAMEN, SATURDAY_DINNER).map(({ name, startsAt }) => [
    name,
    formatWeekdayTime(startsAt, true),
  ])
  expect(starts).toEqual([
    ['Pork', 'Wednesday 19:00'],
    ['Noodles', 'Saturday 17:00'],
  ])
})

test('the only part of a recipe is named by the title', () => {
  expect(listPartStarts({ ...RAMEN, parts: [RAMEN.parts[0]] }, SATURDAY_DINNER)[0].name).toBe('Ramen')
})

test.each([
  ['2027-02-01T12:00:00', '2027-02-04T12:05'],
  ['2027-02-01T12:04:30', '2027-02-04T12:10'],
  ['2027-02-01T23:58:00', '2027-02-05T00:00'],
])('at %s the earliest serve time is %s', (now, expected) => {
  expect(getEarliestServeTime(THREE_DAYS_MS, parseTime(now))).toBe(parseTime(expected))
})

test.each([
  ['2027-02-01T12:00', '2027-02-04T19:00'],
  ['2027-02-01T19:00', '2027-02-05T19:00'],
])('at %s the suggested serve time is %s', (now, expected) => {
  expect(suggestServeTime(THREE_DAYS_MS, parseTime(now))).toBe(parseTime(expected))
})

test('a time follows the 12-hour setting', () => {
  expect(formatWeekdayTime(SATURDAY_DINNER, false)).toBe('Saturday 7:00 PM')
})
