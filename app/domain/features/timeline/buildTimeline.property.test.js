import * as fc from 'fast-check'

import { createDish, SERVE_AT } from '../../../../test/timelines'
import { MINUTE_MS } from '../schedule/schedule'
import { analyzeDish } from './analyzeDish'
import { buildTimeline } from './buildTimeline'
import { isHandsOn } from './phases'

const STEP_TEMPLATES = [
  'Chop everything.',
  'Fry for MINUTES minutes.',
  'Simmer for MINUTES minutes. Stir well. Rest for 5 minutes.',
  'Meanwhile, whisk for MINUTES minutes.',
  'Meanwhile, boil for MINUTES minutes.',
  'Preheat the oven to CELSIUS°C.',
  'Bake at CELSIUS°C for MINUTES minutes.',
  'Roast until golden.',
  'Broil for 3 minutes.',
  'Chill overnight.',
  'Serve hot.',
]

const stepArbitrary = fc
  .tuple(fc.constantFrom(...STEP_TEMPLATES), fc.integer({ min: 1, max: 60 }), fc.integer({ min: 30, max: 46 }))
  .map(([template, minutes, level]) => template.replace('MINUTES', minutes).replace('CELSIUS', level * 5))

const partArbitrary = fc.record({
  name: fc.constant(''),
  leadTimeMinutes: fc.constantFrom(0, 0, 0, 30, 120, 1440),
  ingredients: fc.constant([]),
  steps: fc.array(stepArbitrary, { maxLength: 6 }),
})

const timelineArbitrary = fc
  .tuple(
    fc.array(fc.array(partArbitrary, { minLength: 1, maxLength: 3 }), { maxLength: 5 }),
    fc.integer({ min: 1, max: 2 }),
    fc.nat(90),
  )
  .map(([partLists, ovenCount, estimate]) => {
    const dishes = partLists.map((parts, index) => createDish(`Dish ${index}`, [], { parts }))
    const timeline = buildTimeline(dishes, {
      serveAt: SERVE_AT,
      ovenCount,
      estimates: new Map([['Dish 0.1', estimate]]),
    })
    return { ...timeline, [fc.toStringMethod]: () => JSON.stringify({ partLists, ovenCount, estimate }) }
  })

function assertForTimelines(assertion) {
  fc.assert(fc.property(timelineArbitrary, timeline => void assertion(timeline)))
}

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map(second => [first, second]))
}

function listTimedPhases({ entries }) {
  return entries.flatMap(entry => {
    let endsAt = entry.startsAt
    return entry.phases
      .filter(phase => phase.minutes > 0)
      .map(phase => ({ ...phase, entry, startsAt: endsAt, endsAt: (endsAt += phase.minutes * MINUTE_MS) }))
  })
}

function getGapMinutes(first, second) {
  return Math.max(first.startsAt - second.endsAt, second.startsAt - first.endsAt) / MINUTE_MS
}

test('each part has all its steps, in order', () => {
  assertForTimelines(({ partStarts, entries }) => {
    for (const { dish, partIndex } of partStarts) {
      const isInPart = step => !step.ovenChange && step.cookStep.partIndex === partIndex
      const partEntries = entries.filter(entry => entry.dish === dish && isInPart(entry))
      const expectedSteps = analyzeDish(dish).steps.filter(isInPart)
      expect(partEntries.map(entry => entry.stepIndex)).toEqual(expectedSteps.map(step => step.stepIndex))
      expect(
        listPairs(partEntries).every(([first, second]) => second.isConcurrent || first.endsAt <= second.startsAt),
      ).toBe(true)
    }
  })
})

test('hands-on phases never overlap', () => {
  assertForTimelines(timeline => {
    const gaps = listPairs(listTimedPhases(timeline).filter(isHandsOn)).map(pair => getGapMinutes(...pair))
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(0)
  })
})

test('dishes more than 15°C apart use one oven at least 10 minutes apart', () => {
  assertForTimelines(timeline => {
    const gaps = listPairs(listTimedPhases(timeline).filter(phase => phase.type === 'oven'))
      .filter(
        ([first, second]) => first.entry.ovenIndex === second.entry.ovenIndex && first.entry.dish !== second.entry.dish,
      )
      .filter(([first, second]) => Math.abs(first.ovenSetting.celsius - second.ovenSetting.celsius) > 15)
      .map(pair => getGapMinutes(...pair))
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(10)
  })
})

test('everything ends by the serve time', () => {
  assertForTimelines(({ entries }) =>
    expect(Math.max(...entries.map(entry => entry.endsAt))).toBeLessThanOrEqual(SERVE_AT),
  )
})

test('no part starts later than its lead time', () => {
  assertForTimelines(({ partStarts }) => {
    for (const { startsAt, leadTimeMinutes } of partStarts) {
      expect(startsAt).toBeLessThanOrEqual(SERVE_AT - leadTimeMinutes * MINUTE_MS)
    }
  })
})
