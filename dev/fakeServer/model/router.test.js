import { once } from 'node:events'

import express from 'express'

import { MODES } from './modes.mjs'
import { createModelRouter } from './router.mjs'

const IMPORT_DATA = { input: 'No recipe here', rules: [] }
const COMPLETION_REQUEST = {
  messages: [{ role: 'user', content: JSON.stringify(IMPORT_DATA) }],
  response_format: { json_schema: { name: 'import' } },
}

let server
beforeEach(async () => {
  server = express().use(createModelRouter()).listen(0, '127.0.0.1')
  await once(server, 'listening')
})
afterEach(() => server.close().closeAllConnections())

function sendRequest(method, path, body) {
  const headers = { 'Content-Type': 'application/json' }
  return fetch(`http://127.0.0.1:${server.address().port}${path}`, { method, headers, body: JSON.stringify(body) })
}

const getJson = async path => (await sendRequest('GET', path)).json()

test('answers in the mode that was set', async () => {
  await sendRequest('PUT', '/mode', { mode: 'refusal' })

  const response = await sendRequest('POST', '/v1/chat/completions', COMPLETION_REQUEST)

  expect((await response.json()).choices[0].message).toMatchObject({ content: null, refusal: expect.any(String) })
})

test('streams the content that it would send whole', async () => {
  const completion = await (await sendRequest('POST', '/v1/chat/completions', COMPLETION_REQUEST)).json()

  const response = await sendRequest('POST', '/v1/chat/completions', { ...COMPLETION_REQUEST, stream: true })

  const chunks = (await response.text()).match(/(?<=^data: )\{.*/gm).map(json => JSON.parse(json))
  expect(chunks.map(chunk => chunk.choices[0].delta.content).join('')).toBe(completion.choices[0].message.content)
})

test('refuses an unknown mode and keeps the current one', async () => {
  const response = await sendRequest('PUT', '/mode', { mode: 'constructor' })

  expect(response.status).toBe(400)
  expect(await getJson('/mode')).toEqual({ mode: 'normal', modes: MODES })
})

test('lists the requests since the last DELETE', async () => {
  await sendRequest('POST', '/v1/chat/completions', COMPLETION_REQUEST)
  await sendRequest('DELETE', '/requests')
  await sendRequest('POST', '/v1/chat/completions', COMPLETION_REQUEST)

  expect(await getJson('/requests')).toEqual([{ task: 'import', ...IMPORT_DATA }])
})
