import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { countConcurrentStatuses } from './support/countConcurrentStatuses.js'
import { advanceClock, MINUTE_MS } from './support/testClock.js'
import { dumpDatabase, queryDatabase } from './support/testDatabase.js'
import { generateEmail, startTestServer } from './support/testServer.js'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

const getWrongCode = code => (code === '000000' ? '000001' : '000000')

async function requestCodeForNewEmail() {
  const email = generateEmail()
  return { email, code: await server.requestCode(email) }
}

describe('POST /auth/codes', () => {
  test('responds identically for a known and an unknown email', async () => {
    const { account } = await server.signIn()

    const responses = await Promise.all(
      [account.email, generateEmail()].map(email => server.client.post('/auth/codes').send({ email })),
    )

    const [known, unknown] = responses.map(({ status, text, headers: { date, ...headers } }) => ({
      status,
      text,
      headers,
    }))
    expect(known).toEqual(unknown)
  })

  test('stores neither the email nor the code in plain text', async () => {
    const { email, code } = await requestCodeForNewEmail()

    expect(JSON.stringify(await dumpDatabase())).not.toMatch(new RegExp(`${email}|\\b${code}\\b`))
  })

  test.each([
    ['is missing', undefined],
    ['is empty', ''],
    ['has no domain', 'maya@'],
    ['has no top-level domain', 'maya.lee@saltbox'],
    ['lists two recipients', 'maya@saltbox.test, lee@saltbox.test'],
    ['contains a header', 'maya@saltbox.test\r\nBcc: lee@saltbox.test'],
    ['contains a NUL', 'maya\0@saltbox.test'],
    ['has 255 characters', '@saltbox.test'.padStart(255, 'a')],
  ])('refuses an email that %s', async (_, email) => {
    const rowsBefore = await dumpDatabase()
    const messageCount = server.smtp.messages.length

    const { body } = await server.client.post('/auth/codes').send({ email }).expect(400)

    expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining('email address') })
    expect(server.smtp.messages).toHaveLength(messageCount)
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })
})

describe('POST /auth/sessions', () => {
  test.each(['maya@saltbox.test', "o'neil+recipes@mail.saltbox.test"])('creates a free account for %s', async email => {
    const { body } = await server.submitCode(email, await server.requestCode(email)).expect(201)

    expect(body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      account: { id: expect.any(String), email, entitlement: { plan: 'free', expiresAt: null } },
    })
  })

  test.each([
    ['capitals', email => email.toUpperCase()],
    ['surrounding white space', email => `\u00a0 ${email} \r\n`],
    ['invisible characters', email => `\ufeff\u202a${email}\u200b`],
    ['a full-width at sign', email => email.replace('@', '＠')],
  ])('finds the same account for an email typed with %s', async (_, formatEmail) => {
    const { account } = await server.signIn()
    await server.client
      .post('/auth/codes')
      .send({ email: formatEmail(account.email) })
      .expect(204)

    const { body } = await server.submitCode(formatEmail(account.email), server.smtp.getLatestCode(account.email))

    expect(body.account).toEqual(account)
  })

  test.each([
    ['spaces', code => ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`],
    ['a dash', code => `${code.slice(0, 3)}-${code.slice(3)}`],
    ['full-width digits', code => code.replace(/\d/g, digit => '０１２３４５６７８９'[digit])],
  ])('accepts a code typed with %s', async (_, formatCode) => {
    const { email, code } = await requestCodeForNewEmail()

    expect((await server.submitCode(email, formatCode(code))).status).toBe(201)
  })

  test.each(['', '12345', '1234567', 'abcdef', 123456])(
    'refuses the malformed code %j without counting an attempt',
    async code => {
      const { email } = await requestCodeForNewEmail()
      const rowsBefore = await dumpDatabase()

      const { body } = await server.submitCode(email, code).expect(400)

      expect(body).toEqual({ code: 'invalid_request', message: 'Enter the 6-digit code from the email.' })
      expect(await dumpDatabase()).toEqual(rowsBefore)
    },
  )

  test('creates neither an account nor a session for a wrong code', async () => {
    const { email, code } = await requestCodeForNewEmail()
    const { accounts, sessions } = await dumpDatabase()

    const { body } = await server.submitCode(email, getWrongCode(code)).expect(400)

    expect(body.code).toBe('invalid_code')
    expect(await dumpDatabase()).toMatchObject({ accounts, sessions })
  })

  test("refuses another email's code", async () => {
    const { code } = await requestCodeForNewEmail()
    const rowsBefore = await dumpDatabase()

    expect((await server.submitCode(generateEmail(), code)).body.code).toBe('invalid_code')
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })

  test('accepts a code after 9 minutes', async () => {
    const { email, code } = await requestCodeForNewEmail()
    advanceClock(9 * MINUTE_MS)

    expect((await server.submitCode(email, code)).status).toBe(201)
  })

  test.each([
    ['is 10 minutes old', () => advanceClock(10 * MINUTE_MS)],
    ['has been used', ({ email, code }) => server.submitCode(email, code).expect(201)],
    [
      'has had 5 wrong attempts',
      ({ email, code }) => countConcurrentStatuses(5, () => server.submitCode(email, getWrongCode(code))),
    ],
  ])('refuses a code that %s', async (_, invalidateCode) => {
    const { email, code } = await requestCodeForNewEmail()
    await invalidateCode({ email, code })
    const rowsBefore = await dumpDatabase()

    expect((await server.submitCode(email, code)).body.code).toBe('invalid_code')
    expect(await dumpDatabase()).toEqual(rowsBefore)
  })

  test('refuses a code once a newer one has been sent', async () => {
    const { email, code } = await requestCodeForNewEmail()
    await server.requestCode(email)
    const { accounts, sessions } = await dumpDatabase()

    expect((await server.submitCode(email, code)).body.code).toBe('invalid_code')
    expect(await dumpDatabase()).toMatchObject({ accounts, sessions })
  })

  test('accepts the code on the fifth attempt', async () => {
    const { email, code } = await requestCodeForNewEmail()
    await countConcurrentStatuses(4, () => server.submitCode(email, getWrongCode(code)))

    expect((await server.submitCode(email, code)).status).toBe(201)
  })

  test('accepts a new code after the attempts ran out', async () => {
    const { email, code } = await requestCodeForNewEmail()
    await countConcurrentStatuses(5, () => server.submitCode(email, getWrongCode(code)))

    expect((await server.submitCode(email, await server.requestCode(email))).status).toBe(201)
  })

  test('compares only 5 of 30 concurrent attempts', async () => {
    await queryDatabase('delete from sign_in_codes')
    const { email, code } = await requestCodeForNewEmail()

    await countConcurrentStatuses(30, () => server.submitCode(email, getWrongCode(code)))

    expect((await dumpDatabase()).sign_in_codes).toMatchObject([{ failed_attempt_count: 5 }])
  })

  test('creates one session for 20 concurrent uses of a code', async () => {
    const { email, code } = await requestCodeForNewEmail()

    expect(await countConcurrentStatuses(20, () => server.submitCode(email, code))).toEqual({ 201: 1, 400: 19 })
  })
})
