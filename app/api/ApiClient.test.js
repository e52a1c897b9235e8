import { once } from 'node:events'
import { createServer } from 'node:http'

import { ApiClient } from './ApiClient'

const handleRequest = jest.fn()
const onExpired = jest.fn()
let server

beforeEach(async () => {
  jest.resetAllMocks()
  server = createServer(handleRequest).listen(0, '127.0.0.1')
  await once(server, 'listening')
})

afterEach(() => server.close().closeAllConnections())

function createClient({ isConnected = true, timeoutMs } = {}) {
  return new ApiClient({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    network: { isConnected: async () => isConnected },
    session: { getToken: () => 'token-1', onExpired },
    timeoutMs,
  })
}

function mockResponse(status, body) {
  handleRequest.mockImplementation((request, response) => response.writeHead(status).end(JSON.stringify(body)))
}

test('sends the session token as a bearer header', async () => {
  mockResponse(200, {})

  await createClient().sendRequest({ url: '/account' })

  expect(handleRequest.mock.calls[0][0].headers.authorization).toBe('Bearer token-1')
})

test('sends nothing while the phone is offline', async () => {
  const request = createClient({ isConnected: false }).sendRequest({ url: '/account' })

  await expect(request).rejects.toThrow("You're offline; try again when connected")
  expect(handleRequest).not.toHaveBeenCalled()
})

test('a dropped connection counts as offline', async () => {
  handleRequest.mockImplementation(request => request.socket.destroy())

  await expect(createClient().sendRequest({ url: '/account' })).rejects.toMatchObject({ code: 'offline' })
})

test('a request without a response times out', async () => {
  const request = createClient({ timeoutMs: 20 }).sendRequest({ url: '/account' })

  await expect(request).rejects.toMatchObject({ code: 'timeout' })
})

test('a response that keeps arriving slowly times out', async () => {
  handleRequest.mockImplementation((request, response) => {
    const interval = setInterval(() => response.write(' '), 10)
    response.on('close', () => clearInterval(interval))
  })

  const request = createClient({ timeoutMs: 200 }).sendRequest({ url: '/account' })

  await expect(request).rejects.toMatchObject({ code: 'timeout' })
})

test('an aborted request is cancelled', async () => {
  const request = createClient().sendRequest({ url: '/account', signal: AbortSignal.abort() })

  await expect(request).rejects.toMatchObject({ code: 'cancelled' })
})

test("an error carries the server's code and message", async () => {
  const body = { code: 'quota_exceeded', message: 'Try again tomorrow.' }
  mockResponse(429, body)

  await expect(createClient().sendRequest({ url: '/ai/chat' })).rejects.toMatchObject({ ...body, status: 429 })
})

test("a proxy's error page becomes a server error", async () => {
  mockResponse(502, '<h1>Bad gateway</h1>')

  await expect(createClient().sendRequest({ url: '/account' })).rejects.toMatchObject({ code: 'server_error' })
})

test('a 401 expires the token that was sent', async () => {
  mockResponse(401, { code: 'unauthorized', message: 'Sign in again.' })

  await expect(createClient().sendRequest({ url: '/account' })).rejects.toThrow()

  expect(onExpired).toHaveBeenCalledWith('token-1')
})
