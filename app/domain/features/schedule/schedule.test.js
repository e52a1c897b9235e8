import { RAMEN } from '../../../../test/multiPartRecipe'
import { formatWeekdayTime, getEarliestServeTime, listPartStarts, listReminders, suggestServeTime } from './schedule'

const parseTime = text => new Date(text).getTime()
const SATURDAY_DINNER = parseTime('2027-02-06T19:00')

test('each part starts its lead time before serving, the longest first', () => {
  const starts = listPartStarts(RAMEN, SATURDAY_DINNER).map(({ name, startsAt }) => [name, formatWeekdayTime(startsAt)])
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
  expect(getEarliestServeTime(RAMEN, parseTime(now))).toBe(parseTime(expected))
})

test.each([
  ['2027-02-01T12:00', undefined, '2027-02-04T19:00'],
  ['2027-02-01T19:00', undefined, '2027-02-05T19:00'],
  ['2027-02-01T12:00', '2027-02-02', '2027-02-02T19:00'],
])('at %s, with the planned date %s, the suggested serve time is %s', (now, serveDate, expected) => {
  expect(suggestServeTime(RAMEN, parseTime(now), serveDate)).toBe(parseTime(expected))
})

test('a part whose start has passed gets no reminder', () => {
  const reminders = listReminders(RAMEN, SATURDAY_DINNER, parseTime('2027-02-05T09:00'))
  expect(reminders.map(reminder => reminder.title)).toEqual(['Time to start: Noodles'])
})
