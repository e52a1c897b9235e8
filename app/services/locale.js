import { getCalendars, getLocales } from 'expo-localization'

/** British kitchens weigh in grams, so only the US system counts as imperial. */
export function getDefaultUnits() {
  const [{ measurementSystem, regionCode }] = getLocales()
  const isUsSystem = measurementSystem ? measurementSystem === 'us' : regionCode === 'US'
  return isUsSystem ? 'imperial' : 'metric'
}

/** Returns 0 for Sunday to 6 for Saturday, as Date does; expo-localization counts from 1. Defaults to Monday. */
export function getFirstWeekday() {
  const [{ firstWeekday }] = getCalendars()
  return firstWeekday ? firstWeekday - 1 : 1
}

/** Defaults to true where the platform does not say. */
export function is24HourClock() {
  const [{ uses24hourClock }] = getCalendars()
  return uses24hourClock ?? true
}

export function getLanguageTag() {
  return getLocales()[0].languageTag
}
