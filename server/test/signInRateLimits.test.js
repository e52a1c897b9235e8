import { beforeEach, describe, expect, test } from 'vitest'
import { countConcurrentStatuses } from './support/countConcurrentStatuses.js'
import { advanceClock, MINUTE_MS } from './support/testClock.js'
import { dumpDatabase, prepareDatabase, queryDatabase } from './support/testDatabase.js'
import { generateEmail, startScopedServer } from './support/testServer.js'

const EMAIL = 'maya@saltbox.test'

beforeEach(async () => {
  await prepareDatabase()
  await queryDatabase('delete from rate_limits')
})

const postCode = (server, email = generateEmail()) => server.client.post('/auth/codes').send({ email })

describe.each([
  ['SIGN_IN_HOURLY_LIMIT_PER_EMAIL', () => EMAIL],
  ['SIGN_IN_HOURLY_LIMIT_PER_ADDRESS', generateEmail],
])('%s', (settingName, getEmail) => {
  test('holds under concurrent requests', async () => {
    const server = await startScopedServer({ [settingName]: '3' })

    expect(await countConcurrentStatuses(12, () => postCode(server, getEmail()))).toEqual({ 204: 3, 429: 9 })
    expect(server.smtp.messages).toHaveLength(3)
  })

  test('refuses with Retry-After and stores no code', async () => {
    const server = await startScopedServer({ [settingName]: '1' })
    await server.requestCode(getEmail())
    const rowsBefore = await dumpDatabase()

    const { body, headers } = await postCode(server, getEmail().toUpperCase()).expect(429)

    expect(body.code).toBe('rate_limited')
    expect(Number(headers['retry-after'])).toBeGreaterThan(3000)
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })

  test('resets after an hour', async () => {
    const server = await startScopedServer({ [settingName]: '1' })
    await server.requestCode(getEmail())
    advanceClock(60 * MINUTE_MS)

    expect((await postCode(server, getEmail())).status).toBe(204)
  })
})

test('one address gets 5 attempts per allowed code, across all emails', async () => {
  const server = await startScopedServer({ SIGN_IN_HOURLY_LIMIT_PER_ADDRESS: '2' })

  const statusCounts = await countConcurrentStatuses(12, () => server.submitCode(generateEmail(), '000000'))

  expect(statusCounts).toEqual({ 400: 10, 429: 2 })
})

// The addresses are header values from the documentation ranges. Nothing connects to them.
test.each([
  ['is ignored without a trusted proxy', '0', ['192.0.2.1', '192.0.2.2'], 429],
  ['separates clients behind a trusted proxy', '1', ['192.0.2.1', '192.0.2.2'], 204],
  ['is read only as far as the trusted hops', '1', ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'], 429],
  ['treats an IPv4-mapped address as IPv4', '1', ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], 204],
  ['treats an IPv6 /64 as one client', '1', ['2001:db8::1', '2001:db8::2'], 429],
  ['separates IPv6 networks', '1', ['2001:db8:0:1::1', '2001:db8:0:2::1'], 204],
])('X-Forwarded-For %s', async (_, hopCount, [firstHeader, secondHeader], expectedStatus) => {
  const server = await startScopedServer({ SIGN_IN_HOURLY_LIMIT_PER_ADDRESS: '1', TRUST_PROXY_HOPS: hopCount })
  await postCode(server).set('X-Forwarded-For', firstHeader).expect(204)

  expect((await postCode(server).set('X-Forwarded-For', secondHeader)).status).toBe(expectedStatus)
})
