import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { createAiRequest, createModelOutput } from '../../test/support/aiFixtures.js'
import { startModelServer } from '../../test/support/testModelServer.js'
import { startTestServer } from '../../test/support/testServer.js'
import { MAX_DAILY_REFUND_COUNT } from './limits.js'

const QUOTA = 2

let model, server, otherServer, session
beforeAll(async () => {
  model = await startModelServer()
  const environment = { MODEL_BASE_URL: model.baseUrl, AI_DAILY_QUOTA: String(QUOTA) }
  server = await startTestServer(environment)
  otherServer = await startTestServer(environment)
})
beforeEach(async () => {
  model.setOutput(createModelOutput())
  session = await server.signIn({ plan: 'premium' })
})
afterAll(() => Promise.all([server.close(), otherServer.close(), model.close()]))

const postRequest = (client = session.client) => client.post('/ai/chat').send(createAiRequest())

async function postRequests(count, expectedStatus) {
  for (let index = 0; index < count; index++) await postRequest().expect(expectedStatus)
}

test('refuses a request past the quota without calling the model', async () => {
  await postRequests(QUOTA, 200)

  const { body } = await postRequest().expect(429)

  expect(body.code).toBe('quota_exceeded')
  expect(model.requests).toHaveLength(QUOTA)
})

test('admits no more than the quota of concurrent requests', async () => {
  const responses = await Promise.all(Array.from({ length: 10 }, () => postRequest()))

  expect(responses.filter(({ ok }) => ok)).toHaveLength(QUOTA)
})

test('counts each account separately', async () => {
  await postRequests(QUOTA, 200)
  const otherSession = await server.signIn({ plan: 'premium' })

  expect((await postRequest(otherSession.client)).status).toBe(200)
})

test('shares the count between server instances', async () => {
  await postRequests(QUOTA, 200)

  expect((await postRequest(otherServer.createClient(session.token))).status).toBe(429)
})

test.each([
  ['a failed model call', () => model.setResponse(500, {})],
  ['a reply that fails validation', () => model.setOutput(createModelOutput({ agreedChanges: [''] }))],
])('refunds %s', async (_, setFailure) => {
  setFailure()
  await postRequests(QUOTA + 1, 502)
  model.setOutput(createModelOutput())

  await postRequests(QUOTA, 200)

  expect((await postRequest()).status).toBe(429)
})

test('counts failed calls once the daily refunds are used up', async () => {
  model.setResponse(500, {})
  await postRequests(MAX_DAILY_REFUND_COUNT + QUOTA, 502)

  expect((await postRequest()).body.code).toBe('quota_exceeded')
})
