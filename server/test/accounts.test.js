import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from './support/testServer.js'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

test.each(['free', 'premium'])('GET /account returns the email and the %s entitlement', async plan => {
  const { client, account } = await server.signIn({ email: `${plan}@saltbox.test`, plan })

  const { body } = await client.get('/account')

  expect(body).toEqual({ id: account.id, email: `${plan}@saltbox.test`, entitlement: { plan, expiresAt: null } })
})
