import { create as createAxios } from 'axios'

import { ApiError, toApiError } from './ApiError'

export const REQUEST_TIMEOUT_MS = 45_000

export class ApiClient {
  #httpClient
  #network
  #session
  #timeoutMs

  /** @param {{ getToken: () => string | null, onExpired: (token: string) => Promise<void> }} options.session */
  constructor({ apiUrl, network, session, timeoutMs = REQUEST_TIMEOUT_MS }) {
    this.#httpClient = createAxios({ baseURL: apiUrl })
    this.#network = network
    this.#session = session
    this.#timeoutMs = timeoutMs
  }

  /**
   * Resolves to the response body, or rejects with an ApiError.
   * @param {import('axios').AxiosRequestConfig} config
   */
  async sendRequest(config) {
    if (!(await this.#network.isConnected())) throw new ApiError('offline')

    const token = this.#session.getToken()
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) }
    // With axios's `timeout`, Android reports expiry as a network error, and iOS restarts it whenever data arrives.
    const timeoutSignal = AbortSignal.timeout(this.#timeoutMs)
    const signal = config.signal ? AbortSignal.any([config.signal, timeoutSignal]) : timeoutSignal
    try {
      const response = await this.#httpClient.request({ ...config, headers, signal })
      return response.data
    } catch (axiosError) {
      if (timeoutSignal.aborted) throw new ApiError('timeout')
      const error = toApiError(axiosError)
      if (error.status === 401) await this.#session.onExpired(token)
      throw error
    }
  }
}
