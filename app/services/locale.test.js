import { getCalendars, getLocales } from 'expo-localization'

import { getDefaultUnits, getFirstWeekday, is24HourClock } from './locale'

jest.mock('expo-localization')

test.each([
  ['us', 'US', 'imperial'],
  ['metric', 'US', 'metric'],
  ['uk', 'GB', 'metric'],
  [null, 'US', 'imperial'],
  [null, 'FR', 'metric'],
])('measurement system %s in region %s defaults to %s', (measurementSystem, regionCode, expected) => {
  getLocales.mockReturnValue([{ measurementSystem, regionCode }])

  expect(getDefaultUnits()).toBe(expected)
})

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])('firstWeekday %s is day index %i', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }])

  expect(getFirstWeekday()).toBe(expected)
})

test.each([
  [false, false],
  [true, true],
  [null, true],
])('uses24hourClock %s gives %s', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }])

  expect(is24HourClock()).toBe(expected)
})
