import { afterEach, expect, test, vi } from 'vitest'
import { createModelOutput, RECIPE } from '../../test/support/aiFixtures.js'
import { createProgressReporter } from './progressEvents.js'

afterEach(() => vi.useRealTimers())

function listEventData(chunks, eventName) {
  const events = []
  chunks.forEach(createProgressReporter((name, data) => events.push({ name, data })))
  return events.filter(({ name }) => name === eventName).map(({ data }) => data)
}

test.each([
  ['escapes', String.raw`{"text": "Saut\u00e9 it.\nSay \"when\" \\ \ud83c\udf4b", "ideas": []}`],
  ['text after another field', String.raw`{"labelChecks": ["The \"text\": \"soy\""], "text": "Sauté it."}`],
])('the text events of JSON with %s, read one character at a time, join to its text', (_, json) => {
  const texts = listEventData(json.split(''), 'text').map(({ text }) => text)

  expect(texts.join('')).toBe(JSON.parse(json).text)
})

test('reports each stage once, and none for an empty list', () => {
  vi.useFakeTimers({ toFake: ['performance'] })
  const output = createModelOutput({ recipe: { ...RECIPE, parts: [RECIPE.parts[0]] } })

  const stages = listEventData(JSON.stringify(output, null, 2).split(''), 'progress')

  expect(stages.map(({ stage }) => stage)).toEqual(['thinking', 'ingredients', 'steps', 'substitutions'])
})

test('repeats the stage as a heartbeat while the model reasons', () => {
  vi.useFakeTimers({ toFake: ['performance'] })
  const sendEvent = vi.fn()
  const reportChunk = createProgressReporter(sendEvent)

  reportChunk('')
  vi.advanceTimersByTime(5000)
  reportChunk('')

  expect(sendEvent.mock.calls).toEqual(Array(2).fill(['progress', { stage: 'thinking' }]))
})
