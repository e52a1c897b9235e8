import { afterAll, beforeAll, expect, test } from 'vitest'
import { advanceClock, DAY_MS } from './support/testClock.js'
import { dumpDatabase } from './support/testDatabase.js'
import { startTestServer } from './support/testServer.js'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

test('a token is not stored in plain text', async () => {
  const { token } = await server.signIn()

  expect(JSON.stringify(await dumpDatabase())).not.toContain(token)
})

test('signing out revokes the token', async () => {
  const { client } = await server.signIn()

  await client.delete('/auth/sessions/current').expect(204)

  expect((await client.get('/account')).status).toBe(401)
})

test("signing out keeps the account's other sessions", async () => {
  const phone = await server.signIn()
  const tablet = await server.signIn({ email: phone.account.email })

  await phone.client.delete('/auth/sessions/current').expect(204)

  expect((await tablet.client.get('/account')).body).toEqual(phone.account)
})

test('a session expires after 180 days without use', async () => {
  const { client } = await server.signIn()
  advanceClock(180 * DAY_MS)

  expect((await client.get('/account')).status).toBe(401)
})

test('use extends a session', async () => {
  const { client } = await server.signIn()
  advanceClock(179 * DAY_MS)
  await client.get('/account').expect(200)
  advanceClock(179 * DAY_MS)

  expect((await client.get('/account')).status).toBe(200)
})
