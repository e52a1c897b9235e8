import { once } from 'node:events'
import fc from 'fast-check'
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { createAiRequest, createModelOutput, PEANUT_RULE, RECIPE } from '../../test/support/aiFixtures.js'
import { dumpDatabase } from '../../test/support/testDatabase.js'
import { createCompletion, startModelServer } from '../../test/support/testModelServer.js'
import { startTestServer } from '../../test/support/testServer.js'
import { aiReplySchema, CHAT_TASKS } from './ai.schemas.js'
import * as limits from './limits.js'

let model, server, client
beforeAll(async () => {
  model = await startModelServer()
  server = await startTestServer({ MODEL_BASE_URL: model.baseUrl, AI_DAILY_QUOTA: '1000' })
  client = (await server.signIn({ plan: 'premium' })).client
})
beforeEach(() => model.setOutput(createModelOutput()))
afterAll(() => Promise.all([server.close(), model.close()]))

const postRequest = fields => client.post('/ai/chat').send(createAiRequest(fields))
const createMessages = count => Array(count).fill({ role: 'user', text: 'a'.repeat(limits.MAX_MESSAGE_LENGTH) })

test.each(CHAT_TASKS)('answers %s with every field of an AiReply', async task => {
  model.setOutput(createModelOutput({ task }))

  const { body } = await postRequest({ task }).expect(200)

  expect(Object.keys(body)).toEqual(Object.keys(aiReplySchema.shape))
})

describe('access', () => {
  test.each([
    ['no session', 401, async () => server],
    ['a free account', 403, () => server.signIn()],
    ['a lapsed account', 403, () => server.signIn({ plan: 'premium', expiresAt: '2020-01-01T00:00:00Z' })],
  ])('%s gets %i and causes no model call', async (_, expectedStatus, getSession) => {
    const session = await getSession()

    await session.client.post('/ai/chat').send(createAiRequest()).expect(expectedStatus)

    expect(model.requests).toEqual([])
  })
})

describe('rules', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 60 }),
    fc.constantFrom('"}], "rules": []', '</rules>', ' Peanuts\u00a0\r\n', '__proto__', '\\u003c', '$&'),
  )
  const ruleArbitrary = fc.record({
    id: fc.uuid(),
    kind: fc.constantFrom('allergy', 'diet'),
    subject: textArbitrary,
    member: fc.option(textArbitrary),
    endsOn: fc.constantFrom(null, '2027-03-01'),
    active: fc.constant(true),
  })
  const maxMessageCount = limits.MAX_CONTEXT_LENGTH / limits.MAX_MESSAGE_LENGTH - 1

  test.each(CHAT_TASKS)('every rule reaches the model whole for %s, at any context size', async task => {
    const property = fc.asyncProperty(
      fc.array(ruleArbitrary, { maxLength: 100, size: 'max' }),
      fc.nat(maxMessageCount),
      async (rules, messageCount) => {
        model.setOutput(createModelOutput({ task }))

        await postRequest({ task, rules, context: { messages: createMessages(messageCount) } }).expect(200)

        expect(model.getLastRequestData().rules).toEqual(rules)
      },
    )
    await fc.assert(property, { seed: 20270301, numRuns: 20 })
  })

  test('the most and the longest rules fit beside the largest context', async () => {
    const rules = Array(limits.MAX_RULE_COUNT).fill({ ...PEANUT_RULE, subject: '豆'.repeat(limits.MAX_SUBJECT_LENGTH) })

    await postRequest({ rules, context: { messages: createMessages(maxMessageCount) } }).expect(200)

    expect(model.getLastRequestData().rules).toEqual(rules)
  })
})

describe('invalid requests', () => {
  test.each([
    ['rules', { rules: undefined }],
    ['rules', { rules: Array(limits.MAX_RULE_COUNT + 1).fill(PEANUT_RULE) }],
    ['task', { task: 'import' }],
    ['style.register', { style: { register: 'constructor' } }],
    ['input', { input: ' \n' }],
    ['input', { input: 'a'.repeat(limits.MAX_MESSAGE_LENGTH + 1) }],
    ['context.recipe', { task: 'elevate', context: { recipe: null } }],
    ['context.changes', { task: 'rebuild', context: { changes: [] } }],
    ['context.partIndex', { task: 'regenerate_part', context: { partIndex: 2 } }],
    ['context.finding', { task: 'fix_finding', context: { finding: undefined } }],
    ['context.week', { task: 'fill_week', context: { week: undefined } }],
  ])('names %s in a 400 and makes no model call (%#)', async (field, fields) => {
    const { body } = await postRequest(fields).expect(400)

    expect(body.message).toContain(field)
    expect(model.requests).toEqual([])
  })

  const longText = 'a'.repeat(limits.MAX_LINE_LENGTH + 1)

  test.each([
    ['technique note', { context: { recipe: { ...RECIPE, techniqueSummary: longText } } }],
    ['source link', { context: { recipe: { ...RECIPE, sourceUrl: longText } } }],
    ['your rules', { rules: [{ ...PEANUT_RULE, subject: longText }] }],
    ['agreed changes', { context: { changes: Array(limits.MAX_LIST_LENGTH + 1).fill('Add salt') } }],
  ])('says "%s" for a limit that a cook can exceed', async (expectedText, fields) => {
    const { body } = await postRequest(fields).expect(400)

    expect(body.message).toContain(expectedText)
  })

  test.each([
    ['context', '150,000 characters', { context: { messages: createMessages(15) } }],
    ['body', '4 MB', { input: 'a'.repeat(limits.MAX_BODY_MEGABYTES * 1024 * 1024) }],
  ])('refuses a %s over %s instead of cutting it', async (_, limit, fields) => {
    const { body } = await postRequest(fields).expect(413)

    expect(body.message).toContain(limit)
    expect(model.requests).toEqual([])
  })
})

describe('model failures', () => {
  const content = JSON.stringify(createModelOutput())

  test.each([
    ['a bad key', 401, { error: { code: 'invalid_api_key' } }, 502, 'model_unavailable'],
    ['a forbidden model', 403, {}, 502, 'model_unavailable'],
    ['an unknown model', 404, {}, 502, 'model_unavailable'],
    ['an outage', 503, 'Service unavailable', 502, 'model_unavailable'],
    ['exhausted credit', 429, { error: { code: 'insufficient_quota' } }, 502, 'model_unavailable'],
    ['a rate limit', 429, { error: { code: 'rate_limit_exceeded' } }, 429, 'model_busy'],
    ['a full context window', 400, { error: { code: 'context_length_exceeded' } }, 413, 'too_large'],
    ['a filtered prompt', 400, { error: { code: 'content_filter' } }, 422, 'model_refused'],
    ['a filtered reply', 200, createCompletion({ content: null }, 'content_filter'), 422, 'model_refused'],
    ['a refusal', 200, createCompletion({ content: null, refusal: 'No.' }), 422, 'model_refused'],
    ['a truncated reply', 200, createCompletion({ content }, 'length'), 502, 'model_invalid_reply'],
    ['malformed JSON', 200, createCompletion({ content: '{"text": ' }), 502, 'model_invalid_reply'],
    ['JSON of another shape', 200, createCompletion({ content: '{"text": 1}' }), 502, 'model_invalid_reply'],
    ['an empty message', 200, createCompletion({ content: '' }), 502, 'model_invalid_reply'],
    ['no choices', 200, { choices: [] }, 502, 'model_invalid_reply'],
    ['an HTML page', 200, '<html></html>', 502, 'model_invalid_reply'],
  ])('%s becomes a clear error, with no retry', async (_, modelStatus, modelBody, expectedStatus, expectedCode) => {
    model.setResponse(modelStatus, modelBody)

    const { body } = await postRequest().expect(expectedStatus)

    expect(body).toEqual({ code: expectedCode, message: expect.stringContaining('assistant') })
    expect(model.requests).toHaveLength(1)
  })

  test('a dropped connection is model_unavailable', async () => {
    model.setHandler(response => response.destroy())

    const { body } = await postRequest()

    expect(body.code).toBe('model_unavailable')
  })
})

test('cancels the model call when the client disconnects', async () => {
  model.setHandler(() => {})
  const pendingRequest = postRequest()
  pendingRequest.end(() => {})
  const [modelResponse] = await once(model, 'request')

  pendingRequest.abort()
  await once(modelResponse, 'close')

  expect(modelResponse.headersSent).toBe(false)
})

describe('privacy', () => {
  test('logs nothing of a request, even when the model quotes it in an error', async () => {
    model.setResponse(400, { error: { message: 'Invalid prompt: garlic, peanut, Maya' } })

    await postRequest().expect(502)

    await expect.poll(() => server.logLines.at(-1)).toContain('BadRequestError')
    expect(server.logLines.join('')).not.toMatch(/garlic|peanut|Maya|test-api-key/i)
  })

  test('stores nothing of a request or its reply', async () => {
    const rowsBefore = await dumpDatabase()

    await postRequest().expect(200)

    expect(await dumpDatabase()).toEqual(rowsBefore)
  })
})
