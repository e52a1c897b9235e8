import { create as createAxios } from 'axios'

import { ApiError, toApiError } from './ApiError'

export const REQUEST_TIMEOUT_MS = 45_000

export class ApiClient {
  #httpClient
  #network
  #session

  /** @param {{ getToken: () => string | null, onExpired: (token: string) => Promise<void> }} options.session */
  constructor({ apiUrl, network, session, timeoutMs = REQUEST_TIMEOUT_MS }) {
    this.#httpClient = createAxios({ baseURL: apiUrl, timeout: timeoutMs, transitional: { clarifyTimeoutError: true } })
    this.#network = network
    this.#session = session
  }

  /**
   * Resolves to the response body, or rejects with an ApiError.
   * @param {import('axios').AxiosRequestConfig} config
   */
  async sendRequest(config) {
    if (!(await this.#network.isConnected())) throw new ApiError('offline')

    const token = this.#session.getToken()
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) }
    try {
      const response = await this.#httpClient.request({ ...config, headers })
      return response.data
    } catch (axiosError) {
      const error = toApiError(axiosError)
      if (error.status === 401) await this.#session.onExpired(token)
      throw error
    }
  }
}
