import { randomUUID } from 'node:crypto'
import supertest from 'supertest'
import { onTestFinished } from 'vitest'
import { createApp } from '../../src/createApp.js'
import { parseSettings } from '../../src/settings/settings.js'
import { prepareDatabase, TEST_DATABASE_URL } from './testDatabase.js'
import { startSmtpServer } from './testSmtpServer.js'

export const TEST_ENVIRONMENT = {
  DATABASE_URL: TEST_DATABASE_URL,
  MAIL_FROM: 'Saltbox <hello@saltbox.test>',
  AUTH_SECRET: randomUUID(),
  BILLING_WEBHOOK_SECRET: randomUUID(),
  // A test that calls the model overrides this with the URL of a server that it starts.
  MODEL_BASE_URL: 'http://model.invalid/v1',
  MODEL_API_KEY: 'test-api-key',
  MODEL_NAME: 'test-model',
  LOG_LEVEL: 'debug',
  SIGN_IN_HOURLY_LIMIT_PER_ADDRESS: '10000',
}

export const generateEmail = () => `cook-${randomUUID()}@saltbox.test`

class TestServer {
  logLines = []

  async start(environment) {
    await prepareDatabase()
    this.smtp = await startSmtpServer()
    const settings = parseSettings({
      ...TEST_ENVIRONMENT,
      SMTP_URL: `smtp://127.0.0.1:${this.smtp.port}`,
      ...environment,
    })
    this.app = await createApp(settings, { write: line => this.logLines.push(line) })
    await this.app.listen(0, '127.0.0.1')
    this.url = await this.app.getUrl()
    /** A supertest client that sends no token. */
    this.client = supertest(this.url)
  }

  /** Returns a supertest client that sends `token` with every request. */
  createClient(token) {
    return supertest.agent(this.url).auth(token, { type: 'bearer' })
  }

  /** Requests a sign-in code and returns it as read from the email. */
  async requestCode(email) {
    await this.client.post('/auth/codes').send({ email }).expect(204)
    return this.smtp.getLatestCode(email)
  }

  submitCode(email, code) {
    return this.client.post('/auth/sessions').send({ email, code })
  }

  setEntitlement(entitlement) {
    return this.createClient(TEST_ENVIRONMENT.BILLING_WEBHOOK_SECRET).put('/entitlements').send(entitlement)
  }

  /** Signs in through the public routes, by default to a new free account. Returns `{ token, account, client }`. */
  async signIn({ email = generateEmail(), plan, expiresAt = null } = {}) {
    if (plan) await this.setEntitlement({ email, plan, expiresAt }).expect(204)
    const { body } = await this.submitCode(email, await this.requestCode(email)).expect(201)
    return { ...body, client: this.createClient(body.token) }
  }

  async close() {
    await this.app.close()
    await this.smtp.close()
  }
}

/**
 * Starts the application and an SMTP server on free ports. The servers of one test file share a database.
 * @param {Record<string, string>} [environment] Overrides TEST_ENVIRONMENT.
 */
export async function startTestServer(environment) {
  const server = new TestServer()
  await server.start(environment)
  return server
}

/** Like `startTestServer`, and closes the server when the current test finishes. */
export async function startScopedServer(environment) {
  const server = new TestServer()
  onTestFinished(() => server.close())
  await server.start(environment)
  return server
}
