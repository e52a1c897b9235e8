import { FAKE_SERVER_URL } from './settings.mjs'

/** Reads and controls dev/fakeServer from a test. */
export class FakeServerClient {
  /** @param {import('@playwright/test').APIRequestContext} requestContext */
  constructor(requestContext) {
    this.requestContext = requestContext
  }

  /** @param {'with-markup' | 'without-markup' | 'browsers-only' | 'empty'} pageName */
  getPageUrl(pageName) {
    return `${FAKE_SERVER_URL}/pages/${pageName}`
  }

  /** Call this once the app asks for the code. Before that, it may return the code of an earlier sign-in. */
  async getLatestCode(email) {
    const response = await this.sendRequest('GET', '/mail/latest-code', { params: { email } })
    return (await response.json()).code
  }

  /** `mode` is one of MODES in dev/fakeServer/model/modes.mjs. `delayMs` applies to the `slow` mode. */
  async setModelMode(mode, { delayMs } = {}) {
    await this.sendRequest('PUT', '/model/mode', { data: { mode, delayMs } })
  }

  /** Returns the requests that reached the model during this test, oldest first. */
  async getModelRequests() {
    const response = await this.sendRequest('GET', '/model/requests')
    return response.json()
  }

  async resetModel() {
    await this.setModelMode('normal')
    await this.sendRequest('DELETE', '/model/requests')
  }

  sendRequest(method, path, options) {
    return this.requestContext.fetch(FAKE_SERVER_URL + path, { ...options, method, failOnStatusCode: true })
  }
}
