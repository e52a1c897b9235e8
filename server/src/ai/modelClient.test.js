import { once } from 'node:events'
import { ConfigService } from '@nestjs/config'
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest'
import { createAiRequest, createModelOutput, RECIPE } from '../../test/support/aiFixtures.js'
import { startModelServer } from '../../test/support/testModelServer.js'
import { ModelClient } from './modelClient.js'
import { OUTPUT_SCHEMAS } from './outputSchemas.js'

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
  const settings = { MODEL_BASE_URL: model.baseUrl, MODEL_API_KEY: 'key-1', MODEL_NAME: 'model-1' }
  modelClient = new ModelClient(new ConfigService(settings))
})
afterEach(() => vi.useRealTimers())
afterAll(() => model.close())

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
