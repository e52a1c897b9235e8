import { createDish, SERVE_AT } from '../../../../test/timelines'
import { formatClockTime } from '../../../lib/clockTime'
import { formatWeekdayTime, MINUTE_MS } from '../schedule/schedule'
import { buildTimeline } from './buildTimeline'
import { describeOvenChange, listTimelineNotes } from './describeTimeline'
import { listReminders } from './listReminders'

const POTATOES = createDish('Potatoes', ['Preheat the oven to 220°C.', 'Roast for 40 minutes.'])
const createCake = celsius => createDish('Cake', [`Bake at ${celsius}°C for 30 minutes.`])

function createTimeline(dishes, options) {
  return buildTimeline(dishes, { serveAt: SERVE_AT, ...options })
}

function describeEntries({ entries }) {
  return entries.map(
    entry => `${formatClockTime(entry.startsAt, true)} ${entry.ovenChange ? describeOvenChange(entry) : entry.key}`,
  )
}

function listNotes(timeline) {
  return listTimelineNotes(timeline).map(note => note.text)
}

test('the dish that keeps better has the oven first, with time to change its temperature', () => {
  expect(describeEntries(createTimeline([POTATOES, createCake(180)]))).toEqual([
    '17:30 Heat the oven to 180°C.',
    '17:39 Cake.0',
    '18:10 Turn the oven up to 220°C.',
    '18:19 Potatoes.1',
  ])
})

test('the notes say what moved, why, and what can be made ahead', () => {
  expect(listNotes(createTimeline([POTATOES, createCake(200)]))).toEqual([
    "Cake goes in the oven before Potatoes, because it keeps better. It needs 200°C, not 220°C. It's ready 50 min early.",
    'Cake can be made the day before.',
  ])
})

test('dishes within 15°C share the oven', () => {
  expect(listNotes(createTimeline([POTATOES, createCake(205)]))[0]).toBe(
    'Potatoes and Cake share the oven at 220°C. Their temperatures differ a little, so check that each is done.',
  )
})

test('thawing that depends on what was bought is noted and not counted', () => {
  const timeline = createTimeline([createDish('Turkey', ['If frozen, thaw for 72 hours.'])])

  expect(timeline.startsAt).toBe(SERVE_AT)
  expect(listNotes(timeline)).toEqual(["Thaw anything frozen for Turkey first. That time isn't counted here."])
})

test('a second oven lets both dishes end at the serve time', () => {
  const { entries } = createTimeline([POTATOES, createCake(180)], { ovenCount: 2 })

  expect(entries.filter(entry => entry.endsAt === SERVE_AT).map(entry => entry.ovenIndex)).toEqual([0, 1])
})

test('a step that starts with "Meanwhile" runs during the wait before it', () => {
  const dish = createDish('Rice', ['Simmer for 20 minutes.', 'Meanwhile, fry for 5 minutes.'])

  expect(describeEntries(createTimeline([dish]))).toEqual(['18:39 Rice.0', '18:55 Rice.1'])
})

test('food is not left on the heat while the cook works on another dish', () => {
  const soup = createDish('Soup', ['Fry for 5 minutes.', 'Simmer for 4 minutes.'])
  const steak = createDish('Steak', ['Sear for 10 minutes.', 'Rest for 6 minutes.'])

  const [fry, simmer] = createTimeline([soup, steak]).entries.filter(entry => entry.dish === soup)

  expect(simmer.startsAt).toBe(fry.endsAt)
})

test('a long marinade starts the evening before instead of in the night', () => {
  const dish = createDish('Kebabs', ['Marinate for 16 hours.', 'Grill for 10 minutes.'])

  expect(formatWeekdayTime(createTimeline([dish]).startsAt, true)).toBe('Friday 21:59')
})

test("the cook's estimate replaces the default", () => {
  const timeline = createTimeline([createDish('Salad', ['Chop.'])], { estimates: new Map([['Salad.0', 25]]) })

  expect(timeline.startsAt).toBe(SERVE_AT - 25 * MINUTE_MS)
})

test.each([[[]], [['Cure the pork.']], [['Rub with salt.', 'Cure for 72 hours.']]])(
  'a 72 h part with the steps %j starts exactly at its lead time',
  steps => {
    const parts = [
      { name: 'Dough', leadTimeMinutes: 120, ingredients: [], steps: ['Mix, and rest for 2 hours.'] },
      { name: 'Pork', leadTimeMinutes: 72 * 60, ingredients: [], steps },
    ]

    const { partStarts } = createTimeline([createDish('Ramen', [], { parts })])

    expect(partStarts.map(({ name, startsAt }) => `${name} ${formatWeekdayTime(startsAt, true)}`)).toEqual([
      'Pork Wednesday 19:00',
      'Dough Saturday 17:00',
    ])
  },
)

test('the steps after a cure are counted back from the serve time, and get reminders', () => {
  const parts = [
    { name: '', leadTimeMinutes: 72 * 60, ingredients: [], steps: ['Cure for 48 hours.', 'Braise for 2 hours.'] },
  ]

  const reminders = listReminders(createTimeline([createDish('Pork', [], { parts })]), true)

  expect(reminders.map(({ title, startsAt }) => `${formatWeekdayTime(startsAt, true)} ${title}`)).toEqual([
    'Wednesday 19:00 Time to start: Pork',
    'Saturday 16:59 Time for step 2: Pork',
  ])
})
