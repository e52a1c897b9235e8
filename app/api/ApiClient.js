import { create as createAxios } from 'axios'
import debounce from 'lodash.debounce'

import { ApiError, createResponseError, toApiError } from './ApiError'
import { readEventStream } from './readEventStream'

/** Bounds a whole request, or the silence between two events of a stream. */
export const REQUEST_TIMEOUT_MS = 45_000
const STREAM_TIMEOUT_MS = 120_000

const EVENT_STREAM_TYPE = 'text/event-stream'

export class ApiClient {
  #httpClient
  #network
  #session
  #timeoutMs
  #streamTimeoutMs

  /** @param {{ getToken: () => string | null, onExpired: (token: string) => Promise<void> }} options.session */
  constructor({ apiUrl, network, session, timeoutMs = REQUEST_TIMEOUT_MS, streamTimeoutMs = STREAM_TIMEOUT_MS }) {
    this.#httpClient = createAxios({ baseURL: apiUrl })
    this.#network = network
    this.#session = session
    this.#timeoutMs = timeoutMs
    this.#streamTimeoutMs = streamTimeoutMs
  }

  /**
   * Resolves to the response body, or rejects with an ApiError.
   * @param {import('axios').AxiosRequestConfig & { token?: string }} config `token` defaults to the session's.
   */
  sendRequest({ token, ...config }) {
    // With axios's `timeout`, Android reports expiry as a network error, and iOS restarts it whenever data arrives.
    return this.#runRequest({ token, signal: config.signal, timeoutMs: this.#timeoutMs }, async (headers, signal) => {
      const response = await this.#httpClient.request({ ...config, headers: { ...config.headers, ...headers }, signal })
      return response.data
    })
  }

  /**
   * Posts `data` and asks for server-sent events. Resolves to the data of the `reply` event, or rejects with an
   * ApiError. Every other event goes to `onEvent(name, data)`.
   */
  streamRequest({ url, data, signal, onEvent }) {
    return this.#runRequest({ signal, timeoutMs: this.#streamTimeoutMs }, async (headers, requestSignal, timeOut) => {
      const restartIdleTimer = debounce(timeOut, this.#timeoutMs)
      restartIdleTimer()
      try {
        const response = await fetch(this.#httpClient.getUri({ url }), {
          method: 'POST',
          headers: { ...headers, Accept: EVENT_STREAM_TYPE, 'Content-Type': 'application/json' },
          body: JSON.stringify(data),
          signal: requestSignal,
        })
        return await readReply(response, (name, eventData) => {
          restartIdleTimer()
          onEvent(name, eventData)
        })
      } finally {
        restartIdleTimer.cancel()
      }
    })
  }

  /** @param {(headers: object, signal: AbortSignal, timeOut: () => void) => Promise<*>} performRequest */
  async #runRequest({ token = this.#session.getToken(), signal, timeoutMs }, performRequest) {
    if (!(await this.#network.isConnected())) throw new ApiError('offline')

    const deadline = new AbortController()
    const timeOut = () => deadline.abort()
    const timer = setTimeout(timeOut, timeoutMs)
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {}
      return await performRequest(headers, AbortSignal.any([signal, deadline.signal].filter(Boolean)), timeOut)
    } catch (cause) {
      if (deadline.signal.aborted) throw new ApiError('timeout')
      if (signal?.aborted) throw new ApiError('cancelled')
      const error = toApiError(cause)
      if (error.status === 401 && token) await this.#session.onExpired(token)
      throw error
    } finally {
      clearTimeout(timer)
    }
  }
}

async function readReply(response, onEvent) {
  if (!response.ok) throw createResponseError(response.status, await response.json().catch(() => null))
  // A server of version 1.0 does not stream.
  if (!response.headers.get('Content-Type')?.startsWith(EVENT_STREAM_TYPE)) return response.json()

  let reply
  await readEventStream(response, (name, data) => {
    if (name === 'error') throw createResponseError(null, data)
    if (name === 'reply') reply = data
    else onEvent(name, data)
  })
  if (!reply) throw new ApiError('server_error')
  return reply
}
