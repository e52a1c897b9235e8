import { once } from 'node:events'
import { createServer } from 'node:net'
import { expect, onTestFinished, test, vi } from 'vitest'
import { SEND_TIMEOUT_MS } from '../src/mail/mailer.js'
import { dumpDatabase, queryDatabase } from './support/testDatabase.js'
import { generateEmail, startScopedServer } from './support/testServer.js'
import { startSmtpServer } from './support/testSmtpServer.js'

test('a failed delivery responds with 503 and stores nothing', async () => {
  const server = await startScopedServer()
  await server.smtp.close()
  const rowsBefore = await dumpDatabase()

  const { body } = await server.client.post('/auth/codes').send({ email: generateEmail() }).expect(503)

  expect(body).toEqual({ code: 'mail_unavailable', message: expect.stringContaining("couldn't send the email") })
  expect(await dumpDatabase()).toEqual(rowsBefore)
})

test('a failed delivery leaves the previous code valid', async () => {
  const server = await startScopedServer()
  const email = generateEmail()
  const code = await server.requestCode(email)
  await server.smtp.close()

  await server.client.post('/auth/codes').send({ email }).expect(503)

  expect((await server.submitCode(email, code)).status).toBe(201)
})

test.each(['SIGN_IN_HOURLY_LIMIT_PER_EMAIL', 'SIGN_IN_HOURLY_LIMIT_PER_ADDRESS'])(
  'a failed delivery does not count against %s',
  async settingName => {
    const server = await startScopedServer({ [settingName]: '1' })
    await queryDatabase('delete from rate_limits')
    const email = generateEmail()
    await server.smtp.close()
    await server.client.post('/auth/codes').send({ email }).expect(503)

    server.smtp = await startSmtpServer(server.smtp.port)

    expect((await server.signIn({ email })).account.email).toBe(email)
  },
)

test('an SMTP server that never finishes its reply fails at the deadline', async () => {
  const smtpServer = createServer().listen(0, '127.0.0.1')
  await once(smtpServer, 'listening')
  const server = await startScopedServer({ SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}` })
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => {
    vi.useRealTimers()
    smtpServer.close()
  })

  const statusPromise = server.client
    .post('/auth/codes')
    .send({ email: generateEmail() })
    .then(({ status }) => status)
  const [socket] = await once(smtpServer, 'connection')
  socket.write('220 ready\r\n')
  await once(socket, 'data')
  socket.write('250-still')
  socket.on('error', () => {})
  vi.advanceTimersByTime(SEND_TIMEOUT_MS)

  expect(await statusPromise).toBe(503)
})
