/** @jest-environment ./test/timeZoneEnvironment.js */
import { planDinner } from '../../test/meals'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { formatWeekday } from '../domain/features/planner/weeks'

const { setTimeZone } = globalThis

const TIME_ZONES = [
  { timeZone: 'Pacific/Kiritimati', offset: '+14:00' },
  { timeZone: 'Asia/Kolkata', offset: '+05:30' },
  { timeZone: 'UTC', offset: 'Z' },
  { timeZone: 'America/Los_Angeles', offset: '-08:00' },
  { timeZone: 'Pacific/Pago_Pago', offset: '-11:00' },
]

// Each date is a Sunday. Santiago's clocks skip midnight, and Havana's repeat it.
const CLOCK_CHANGES = [
  { timeZone: 'America/New_York', date: '2027-03-14' },
  { timeZone: 'America/New_York', date: '2027-11-07' },
  { timeZone: 'Europe/Berlin', date: '2027-03-28' },
  { timeZone: 'Australia/Sydney', date: '2027-04-04' },
  { timeZone: 'America/Santiago', date: '2027-09-05' },
  { timeZone: 'America/Havana', date: '2027-11-07' },
]

afterEach(() => jest.useRealTimers())

function launchAt(timeZone, instant) {
  setTimeZone(timeZone)
  jest.useFakeTimers({ now: new Date(instant) })
  return createTestStores()
}

function addUtcDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10)
}

function listPlannedDates({ plannerStore }) {
  return plannerStore.days.filter(day => day.meals[0].dishes.length > 0).map(day => day.date)
}

describe.each(TIME_ZONES)('in $timeZone', ({ timeZone, offset }) => {
  test.each(['00:01', '23:59'])("a dinner planned for today at %s is on today's date", async time => {
    const stores = await launchAt(timeZone, `2027-01-16T${time}${offset}`)

    await planDinner(stores, stores.clockStore.today, { recipeId: (await saveRecipe(stores)).id })

    expect(listPlannedDates(stores)).toEqual(['2027-01-16'])
    expect(formatWeekday('2027-01-16')).toBe(new Date(2027, 0, 16).toLocaleDateString(undefined, { weekday: 'long' }))
  })

  test.each(TIME_ZONES)('a dinner keeps its date after travel to $timeZone', async destination => {
    const stores = await launchAt(timeZone, `2027-01-13T23:30${offset}`)
    await planDinner(stores, '2027-01-13', { recipeId: (await saveRecipe(stores)).id })

    setTimeZone(destination.timeZone)

    expect(listPlannedDates(await relaunchStores(stores))).toEqual(['2027-01-13'])
  })
})

describe.each(CLOCK_CHANGES)('across the clock change in $timeZone on $date', ({ timeZone, date }) => {
  let stores

  beforeEach(async () => (stores = await launchAt(timeZone, `${addUtcDays(date, -3)}T12:00Z`)))

  test('three weeks list 21 consecutive dates', async () => {
    const dates = []
    for (let weekIndex = 0; weekIndex < 3; weekIndex++) {
      await stores.plannerStore.loadWeek()
      dates.push(...stores.plannerStore.days.map(day => day.date))
      stores.plannerStore.shiftWeek(1)
    }

    expect(new Date(dates[0]).getTimezoneOffset()).not.toBe(new Date(dates.at(-1)).getTimezoneOffset())
    expect(dates).toEqual(Array.from({ length: 21 }, (_, index) => addUtcDays(date, index - 7)))
  })

  test("Monday's 72 h build starts on Friday", async () => {
    const parts = [{ name: 'Cure', leadTimeMinutes: 72 * 60, ingredients: ['1 duck'], steps: ['Salt the duck.'] }]

    await planDinner(stores, addUtcDays(date, 1), { recipeId: (await saveRecipe(stores, { parts })).id })

    expect(stores.plannerStore.days.find(day => day.dishStarts.length > 0).date).toBe(addUtcDays(date, -2))
  })
})
