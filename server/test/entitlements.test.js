import { afterAll, beforeAll, expect, test } from 'vitest'
import { advanceClock, DAY_MS } from './support/testClock.js'
import { dumpDatabase } from './support/testDatabase.js'
import { generateEmail, startTestServer } from './support/testServer.js'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

const getEntitlement = async client => (await client.get('/account')).body.entitlement

test('granting Premium applies to an existing session', async () => {
  const { client, account } = await server.signIn()

  await server
    .setEntitlement({ email: account.email.toUpperCase(), plan: 'premium', expiresAt: '2999-01-01T02:00:00+02:00' })
    .expect(204)

  expect(await getEntitlement(client)).toEqual({ plan: 'premium', expiresAt: '2999-01-01T00:00:00.000Z' })
})

test('Premium lapses at expiresAt, which stays readable', async () => {
  const expiresAt = new Date(Date.now() + DAY_MS).toISOString()
  const { client } = await server.signIn({ plan: 'premium', expiresAt })
  advanceClock(DAY_MS)

  expect(await getEntitlement(client)).toEqual({ plan: 'free', expiresAt })
})

test('setting the free plan revokes Premium', async () => {
  const { client, account } = await server.signIn({ plan: 'premium' })

  await server.setEntitlement({ email: account.email, plan: 'free', expiresAt: null }).expect(204)

  expect(await getEntitlement(client)).toEqual({ plan: 'free', expiresAt: null })
})

test('setting the free plan creates no account', async () => {
  const rowsBefore = await dumpDatabase()

  await server.setEntitlement({ email: generateEmail(), plan: 'free', expiresAt: null }).expect(204)

  expect(await dumpDatabase()).toEqual(rowsBefore)
})

test('a session token cannot grant Premium', async () => {
  const { client, account } = await server.signIn()
  const rowsBefore = await dumpDatabase()

  await client.put('/entitlements').send({ email: account.email, plan: 'premium', expiresAt: null }).expect(401)

  expect(await dumpDatabase()).toEqual(rowsBefore)
})

test.each([
  ['plan', 'gold'],
  ['expiresAt', undefined],
  ['expiresAt', '2999-01-01'],
  ['expiresAt', '2999-02-30T00:00:00Z'],
  ['expiresAt', '0001-01-01T00:00:00Z'],
  ['expiresAt', '9999-12-31T23:59:59-10:00'],
])('refuses %s = %s and names the field', async (field, value) => {
  const rowsBefore = await dumpDatabase()

  const { body } = await server.setEntitlement({
    email: generateEmail(),
    plan: 'premium',
    expiresAt: null,
    [field]: value,
  })

  expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(field) })
  expect(await dumpDatabase()).toEqual(rowsBefore)
})
