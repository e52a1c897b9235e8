import { EventEmitter, once } from 'node:events'
import { ConfigService } from '@nestjs/config'
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest'
import { createAiRequest, createModelOutput, RECIPE } from '../../test/support/aiFixtures.js'
import { createCompletion, startModelServer, writeChunk } from '../../test/support/testModelServer.js'
import { ModelClient } from './modelClient.js'
import { JSON_SCHEMAS, OUTPUT_SCHEMAS } from './outputSchemas.js'

const PORTABLE_KEYWORDS = [
  '$schema',
  'type',
  'description',
  'enum',
  'anyOf',
  'items',
  'properties',
  'required',
  'additionalProperties',
]

let model, modelClient
beforeAll(async () => {
  model = await startModelServer()
  modelClient = createModelClient()
})
afterEach(() => vi.useRealTimers())
afterAll(() => model.close())

function createModelClient(settings) {
  const defaultSettings = { MODEL_BASE_URL: model.baseUrl, MODEL_API_KEY: 'key-1', MODEL_NAME: 'model-1' }
  return new ModelClient(new ConfigService({ ...defaultSettings, ...settings }))
}

const generateOutput = task => modelClient.generateOutput(createAiRequest({ task }), new AbortController().signal)

function listSubschemas(schema) {
  const children = [...Object.values(schema.properties ?? {}), ...(schema.anyOf ?? []), schema.items].filter(Boolean)
  return [schema, ...children.flatMap(listSubschemas)]
}

test('calls the configured model with the configured key', async () => {
  model.setOutput(createModelOutput())

  await generateOutput('chat')

  expect(model.requests).toMatchObject([{ headers: { authorization: 'Bearer key-1' }, body: { model: 'model-1' } }])
})

test.each(Object.keys(OUTPUT_SCHEMAS))('sends a strict schema with only portable keywords for %s', async task => {
  model.setOutput(task === 'import' ? { recipe: null } : createModelOutput({ task }))

  await generateOutput(task)

  const { strict, schema } = model.requests[0].body.response_format.json_schema
  expect(strict).toBe(true)
  expect(PORTABLE_KEYWORDS).toEqual(expect.arrayContaining(listSubschemas(schema).flatMap(Object.keys)))
})

test.each(Object.entries(JSON_SCHEMAS))(
  'the schema for %s requires every property and allows no other',
  (_, schema) => {
    const objectSchemas = listSubschemas(schema).filter(({ properties }) => properties)

    expect(objectSchemas).toMatchObject(
      objectSchemas.map(({ properties }) => ({ required: Object.keys(properties), additionalProperties: false })),
    )
  },
)

test.each([undefined, 'low'])('MODEL_REASONING_EFFORT = %s is sent as reasoning_effort', async effort => {
  model.setOutput(createModelOutput())
  const client = createModelClient({ MODEL_REASONING_EFFORT: effort })

  await client.generateOutput(createAiRequest(), new AbortController().signal)

  expect(model.requests[0].body.reasoning_effort).toBe(effort)
})

test.each([
  ['in a code fence', 'Here it is:\n```json\n{"text": "Yes.", "agreedChanges": [{"instruction": "Use oil"}]}\n```'],
  ['with a change as a string', '{"text": "Yes.", "agreedChanges": ["Use oil"]}'],
])('accepts JSON %s, from a host that does not enforce the schema', async (_, content) => {
  model.setResponse(200, createCompletion({ content }))

  expect(await generateOutput('chat')).toMatchObject({
    recipe: null,
    agreedChanges: [{ instruction: 'Use oil', removes: [], adds: [] }],
  })
})

test("reads llama.cpp's error for a full context window", async () => {
  model.setResponse(400, { error: { code: 400, type: 'exceed_context_size_error' } })

  await expect(generateOutput('chat')).rejects.toMatchObject({ code: 'too_large' })
})

test('asks for whole minutes and servings, since the API refuses a fractional lead time', async () => {
  model.setOutput(createModelOutput({ task: 'rebuild' }))

  await generateOutput('rebuild')

  const { servings, parts } = model.requests[0].body.response_format.json_schema.schema.properties.recipe.properties
  expect([servings.type, parts.items.properties.leadTimeMinutes.type]).toEqual(['integer', 'integer'])
})

test.each([
  ['chat', 'a part without steps', [RECIPE.parts[0], { ...RECIPE.parts[1], steps: [] }]],
  ['elevate', 'a part without steps', [RECIPE.parts[0], { ...RECIPE.parts[1], steps: [] }]],
  ['rebuild', 'no steps', [{ ...RECIPE.parts[0], steps: [] }]],
  ['fix_finding', 'no ingredients', [{ ...RECIPE.parts[0], ingredients: [] }]],
])('accepts a recipe from %s with %s, as the editor does', async (task, _, parts) => {
  model.setOutput(createModelOutput({ task, recipe: { ...RECIPE, parts } }))

  expect((await generateOutput(task)).recipe.parts).toEqual(parts)
})

test.each([
  ['a blank text', { task: 'chat', text: ' ' }],
  ['a new recipe without steps', { task: 'chat', recipe: { ...RECIPE, parts: [{ ...RECIPE.parts[0], steps: [] }] } }],
  ['a rebuild without a recipe', { task: 'rebuild', recipe: null }],
  ['a rebuild without parts', { task: 'rebuild', recipe: { ...RECIPE, parts: [] } }],
  ['an elevated recipe without technique', { task: 'elevate', recipe: { ...RECIPE, techniqueSummary: null } }],
  ['an elevated recipe without a ladder', { task: 'elevate', recipe: { ...RECIPE, substitutionLadder: [] } }],
])('rejects %s', async (_, fields) => {
  model.setOutput(createModelOutput(fields))

  await expect(generateOutput(fields.task)).rejects.toMatchObject({ code: 'model_invalid_reply' })
})

test.each([
  ['sends nothing', () => {}],
  ['stalls after its headers', response => response.type('json').write('{')],
])('times out after 45 s when the model %s', async (_, handleResponse) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  model.setHandler(handleResponse)
  const pendingError = generateOutput('chat').catch(error => error)
  await once(model, 'request')

  await vi.advanceTimersByTimeAsync(45_000)

  expect(await pendingError).toMatchObject({ code: 'model_timeout', status: 504 })
})

test.each([
  ['45 s after its last chunk', [40_000], 45_000],
  ['after 2 minutes in all', [40_000, 40_000, 39_000], 1000],
])('a stream times out %s', async (_, chunkIntervalsMs, finalWaitMs) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  model.setHandler(() => {})
  const chunks = new EventEmitter()
  const pendingError = modelClient
    .generateOutput(createAiRequest(), new AbortController().signal, () => chunks.emit('chunk'))
    .catch(error => error)
  const [response] = await once(model, 'request')

  for (const intervalMs of chunkIntervalsMs) {
    await vi.advanceTimersByTimeAsync(intervalMs)
    writeChunk(response, { content: ' ' })
    await once(chunks, 'chunk')
  }
  await vi.advanceTimersByTimeAsync(finalWaitMs)

  expect(await pendingError).toMatchObject({ code: 'model_timeout' })
})
