/** Calls the real server over HTTP, as the app and a store's webhook do. */
export class ApiClient {
  #baseUrl
  #billingWebhookSecret

  constructor({ baseUrl, billingWebhookSecret }) {
    this.#baseUrl = baseUrl
    this.#billingWebhookSecret = billingWebhookSecret
  }

  async requestSignInCode(email) {
    await this.#sendRequest('POST', '/auth/codes', { email })
  }

  async createSession(email, code) {
    const response = await this.#sendRequest('POST', '/auth/sessions', { email, code })
    return response.json()
  }

  async setEntitlement(email, entitlement) {
    const headers = { Authorization: `Bearer ${this.#billingWebhookSecret}` }
    await this.#sendRequest('PUT', '/entitlements', { email, ...entitlement }, headers)
  }

  async getAccount(token) {
    const response = await this.#sendRequest('GET', '/account', undefined, { Authorization: `Bearer ${token}` })
    return response.json()
  }

  async #sendRequest(method, path, body, headers) {
    const response = await fetch(this.#baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    })
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`)
    return response
  }
}
