import { once } from 'node:events'
import http from 'node:http'
import { json } from 'node:stream/consumers'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { listRoutes } from './support/listRoutes.js'
import { dumpDatabase } from './support/testDatabase.js'
import { generateEmail, startTestServer, TEST_ENVIRONMENT } from './support/testServer.js'

const routesWithBody = (await listRoutes()).filter(({ operation }) => operation.requestBody)

let server
let session
beforeAll(async () => {
  server = await startTestServer()
  session = await server.signIn({ plan: 'premium' })
})
afterAll(() => server.close())

/** Sends the headers and leaves the body to the caller. Without a Content-Length, the body is chunked. */
function openRequest({ method, path }, headers) {
  const token = path === '/entitlements' ? TEST_ENVIRONMENT.BILLING_WEBHOOK_SECRET : session.token
  const request = http.request(server.url + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
  })
  onTestFinished(() => request.destroy())
  request.flushHeaders()
  return request
}

async function readResponseBody(request) {
  const [response] = await once(request, 'response')
  return json(response)
}

describe.each(routesWithBody)('$name', route => {
  test('refuses a declared 50 MB before any of it is sent', async () => {
    const body = await readResponseBody(openRequest(route, { 'Content-Length': 50e6 }))

    expect(body).toEqual({ code: 'too_large', message: expect.any(String) })
  })

  test.each(['', '{"email":', 'null', '[]', '{}'])('refuses the body %j', async text => {
    const rowsBefore = await dumpDatabase()

    const body = await readResponseBody(openRequest(route).end(text))

    expect(body).toEqual({ code: 'invalid_request', message: expect.any(String) })
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })
})

describe('the default limit', () => {
  const route = { method: 'post', path: '/auth/codes' }
  const createBody = byteLength => JSON.stringify({ email: generateEmail() }).padEnd(byteLength)

  test('accepts 4 KB', async () => {
    expect((await server.client.post(route.path).type('json').send(createBody(4096))).status).toBe(204)
  })

  test.each([
    ['declared', { 'Content-Length': 4097 }],
    ['chunked', {}],
  ])('refuses a %s body that is 1 byte longer', async (_, headers) => {
    const rowsBefore = await dumpDatabase()

    const body = await readResponseBody(openRequest(route, headers).end(createBody(4097)))

    expect(body).toEqual({ code: 'too_large', message: expect.stringContaining('4 KB') })
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })
})

test('an oversized chunked body is refused before it ends', async () => {
  const request = openRequest({ method: 'post', path: '/auth/codes' })
  request.write(' '.repeat(5000))

  expect((await readResponseBody(request)).code).toBe('too_large')
})

test('a refused client can finish its upload before the connection closes', async () => {
  const request = openRequest({ method: 'post', path: '/media' }, { Connection: 'close', 'Content-Length': 20e6 })
  const [response] = await once(request, 'response')

  const writeError = await new Promise(resolve => request.write(Buffer.alloc(20e6), resolve))

  expect(writeError).toBeFalsy()
  expect(response.socket.destroyed).toBe(false)
  expect((await json(response)).code).toBe('too_large')
})

test('a JSON body may start with a byte-order mark', async () => {
  const text = `\ufeff${JSON.stringify({ email: generateEmail() })}`

  expect((await server.client.post('/auth/codes').type('json').send(text)).status).toBe(204)
})

test.each(['/import', '/ai/chat'])('POST %s refuses a million empty rules', async path => {
  const { body } = await session.client
    .post(path)
    .type('json')
    .send(`{"rules":[${'{},'.repeat(1e6)}{}]}`)

  expect(body).toEqual({ code: 'too_large', message: expect.stringContaining('items') })
})

test('an unauthorized upload is refused before its body is sent', async () => {
  const request = openRequest({ method: 'post', path: '/media' }, { Authorization: '', 'Content-Length': 5e6 })

  expect((await readResponseBody(request)).code).toBe('unauthorized')
})

test.each([
  ['/recipes', 'not_found'],
  ['/media/%FF', 'invalid_request'],
])('GET %s responds with %s', async (path, code) => {
  expect((await session.client.get(path)).body).toEqual({ code, message: expect.not.stringContaining(path) })
})
