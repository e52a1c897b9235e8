import { beforeEach, expect, onTestFinished, test } from 'vitest'
import { queryDatabase } from './support/testDatabase.js'
import { generateEmail, startScopedServer, TEST_ENVIRONMENT } from './support/testServer.js'

let server
beforeEach(async () => {
  server = await startScopedServer()
})

const getLogText = () => server.logLines.join('')
const getLastEntry = () => JSON.parse(server.logLines.at(-1))

test("a request's entry names the route pattern and nothing that the client sent", async () => {
  await server.client.get('/media/tahini?allergy=sesame').set('User-Agent', 'Maya')

  const { level, time, pid, hostname, ...fields } = getLastEntry()
  expect(fields).toEqual({
    method: 'GET',
    route: '/media/:id',
    status: 401,
    durationMs: expect.any(Number),
    errorCode: 'unauthorized',
  })
})

test('signing in logs no email, code, token or secret', async () => {
  const { client, token, account } = await server.signIn({ plan: 'premium' })
  await client.get('/account').expect(200)

  const { AUTH_SECRET, BILLING_WEBHOOK_SECRET } = TEST_ENVIRONMENT
  const codePattern = `\\b${server.smtp.getLatestCode(account.email)}\\b`
  expect(getLastEntry().route).toBe('/account')
  expect(getLogText()).not.toMatch(
    new RegExp([account.email, codePattern, token, AUTH_SECRET, BILLING_WEBHOOK_SECRET].join('|')),
  )
})

test.each([
  ['an unknown path', client => client.get('/tahini?query=tahini'), 404],
  ['malformed JSON', client => client.post('/auth/codes').type('json').send('{tahini'), 400],
  ['an invalid field', client => client.post('/auth/codes').send({ email: 'tahini' }), 400],
])('%s is logged without its content', async (_, sendRequest, expectedStatus) => {
  await sendRequest(server.client)

  expect(getLastEntry().status).toBe(expectedStatus)
  expect(getLogText()).not.toContain('tahini')
})

test('a failed query is logged with its SQLSTATE and without its parameters', async () => {
  await queryDatabase('alter table accounts add constraint reject_writes check (false) not valid')
  onTestFinished(() => queryDatabase('alter table accounts drop constraint reject_writes'))
  const email = generateEmail()

  const { text } = await server.setEntitlement({ email, plan: 'premium', expiresAt: null }).expect(500)

  expect(getLastEntry()).toMatchObject({ errorCode: 'internal_error', error: { cause: { code: '23514' } } })
  expect(getLogText() + text).not.toContain(email)
})

test('a failed delivery is logged with its cause and without the recipient', async () => {
  await server.smtp.close()
  const email = generateEmail()

  await server.client.post('/auth/codes').send({ email })

  expect(getLastEntry()).toMatchObject({ errorCode: 'mail_unavailable', error: { cause: { code: 'ESOCKET' } } })
  expect(getLogText()).not.toContain(email)
})
