import { once } from 'node:events'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { createAiRequest, createModelOutput } from '../../test/support/aiFixtures.js'
import { startModelServer, writeChunk } from '../../test/support/testModelServer.js'
import { startTestServer } from '../../test/support/testServer.js'
import { MAX_OUTPUT_LENGTH } from './limits.js'

let model, server, session
beforeAll(async () => {
  model = await startModelServer()
  server = await startTestServer({ MODEL_BASE_URL: model.baseUrl })
  session = await server.signIn({ plan: 'premium' })
})
afterAll(() => Promise.all([server.close(), model.close()]))

function requestStream(signal) {
  return fetch(`${server.url}/ai/chat`, {
    method: 'POST',
    headers: {
      Accept: 'text/event-stream',
      Authorization: `Bearer ${session.token}`,
      Connection: 'close',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(createAiRequest()),
    signal,
  })
}

async function readLastEvent(response) {
  const [, name, data] = /event: (\w+)\ndata: (.*)\n\n$/.exec(await response.text())
  return { name, data: JSON.parse(data) }
}

async function readUntil(response, expectedText) {
  let text = ''
  for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
    text += chunk
    if (text.includes(expectedText)) break
  }
  return text
}

test.each(['*/*', 'application/json, text/plain, */*'])('Accept: %s gets JSON', async acceptHeader => {
  model.setOutput(createModelOutput())

  const { type } = await session.client.post('/ai/chat').set('Accept', acceptHeader).send(createAiRequest())

  expect(type).toBe('application/json')
})

test('a stream ends with the reply that a JSON request gets', async () => {
  model.setOutput(createModelOutput())
  const { body } = await session.client.post('/ai/chat').send(createAiRequest())
  model.setHandler(response => writeChunk(response, { content: JSON.stringify(createModelOutput()) }, 'stop').end())

  const response = await requestStream()

  expect(response.status).toBe(200)
  expect(await readLastEvent(response)).toEqual({ name: 'reply', data: body })
})

test('text arrives before the model has finished', async () => {
  model.setHandler(response => writeChunk(response, { content: '{"text": "Sear it first.' }))

  const text = await readUntil(await requestStream(), 'first.')

  expect(text).toContain('event: text\ndata: {"text":"Sear it first."}')
})

test('a failure before the first event keeps its HTTP status', async () => {
  model.setResponse(429, { error: { code: 'rate_limit_exceeded' } })

  expect((await requestStream()).status).toBe(429)
})

test.each([
  ['truncation', { content: '{"text": "Sear' }, 'length', 'model_invalid_reply'],
  ['a stream that ends early', { content: '{"text": "Sear' }, null, 'model_invalid_reply'],
  ['output past its limit', { content: ' '.repeat(MAX_OUTPUT_LENGTH + 1) }, null, 'model_invalid_reply'],
  ['a refusal', { refusal: 'No.' }, 'stop', 'model_refused'],
])('%s ends the stream with an error event', async (_, delta, finishReason, expectedCode) => {
  model.setHandler(response => writeChunk(writeChunk(response, { role: 'assistant' }), delta, finishReason).end())

  const event = await readLastEvent(await requestStream())

  expect(event).toEqual({ name: 'error', data: { code: expectedCode, message: expect.stringContaining('assistant') } })
})

test('a disconnect during the stream cancels the model call', async () => {
  model.setHandler(response => writeChunk(response, { content: '{' }))
  const abortController = new AbortController()
  const [[modelResponse]] = await Promise.all([once(model, 'request'), requestStream(abortController.signal)])

  abortController.abort()
  await once(modelResponse, 'close')

  expect(modelResponse.writableEnded).toBe(false)
})
