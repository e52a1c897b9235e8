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

function createClient({ isConnected = true, ...timeouts } = {}) {
  return new ApiClient({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    network: { isConnected: async () => isConnected },
    session: { getToken: () => 'token-1', onExpired },
    ...timeouts,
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

describe('streamRequest', () => {
  const onEvent = jest.fn()
  const formatEvent = (name, data) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`
  const PROGRESS_EVENT = formatEvent('progress', { stage: 'thinking' })

  function mockStream(writeEvents) {
    handleRequest.mockImplementation((request, response) =>
      writeEvents(response.writeHead(200, { 'Content-Type': 'text/event-stream' })),
    )
  }

  function requestStream(clientOptions, signal) {
    return createClient(clientOptions).streamRequest({ url: '/ai/chat', data: {}, signal, onEvent })
  }

  test('reads an event that is split inside a character', async () => {
    const bytes = Buffer.from(formatEvent('reply', { text: 'Sauté' }))
    const offset = bytes.indexOf('é') + 1
    mockStream(response => {
      response.write(Buffer.concat([Buffer.from(PROGRESS_EVENT), bytes.subarray(0, offset)]))
      onEvent.mockImplementation(() => response.end(bytes.subarray(offset)))
    })

    expect(await requestStream()).toEqual({ text: 'Sauté' })
    expect(onEvent.mock.calls).toEqual([['progress', { stage: 'thinking' }]])
  })

  test('accepts JSON from a server that does not stream', async () => {
    mockResponse(200, { text: 'Hello' })

    expect(await requestStream()).toEqual({ text: 'Hello' })
  })

  test.each([
    ['an error event', 'model_refused', formatEvent('error', { code: 'model_refused', message: 'No.' })],
    ['no reply', 'server_error', ''],
  ])('a stream that ends with %s fails with %s', async (_, code, lastEvent) => {
    mockStream(response => response.end(PROGRESS_EVENT + lastEvent))

    await expect(requestStream()).rejects.toMatchObject({ code })
  })

  test('a silent stream times out', async () => {
    mockStream(response => response.write(PROGRESS_EVENT))

    await expect(requestStream({ timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' })
  })

  test('an endless stream times out', async () => {
    mockStream(response => {
      const interval = setInterval(() => response.write(PROGRESS_EVENT), 10)
      response.on('close', () => clearInterval(interval))
    })

    await expect(requestStream({ streamTimeoutMs: 200 })).rejects.toMatchObject({ code: 'timeout' })
  })

  test('aborting during the stream cancels it', async () => {
    const abortController = new AbortController()
    mockStream(response => response.write(PROGRESS_EVENT))
    onEvent.mockImplementation(() => abortController.abort())

    await expect(requestStream({}, abortController.signal)).rejects.toMatchObject({ code: 'cancelled' })
  })

  test('a 401 expires the token that was sent', async () => {
    mockResponse(401, { code: 'unauthorized', message: 'Sign in again.' })

    await expect(requestStream()).rejects.toMatchObject({ status: 401 })

    expect(onExpired).toHaveBeenCalledWith('token-1')
  })
})
