import { expect, test } from 'vitest'
import { dumpDatabase } from './support/testDatabase.js'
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

test("a failed delivery does not count against the email's limit", async () => {
  const server = await startScopedServer({ SIGN_IN_HOURLY_LIMIT_PER_EMAIL: '1' })
  const email = generateEmail()
  await server.smtp.close()
  await server.client.post('/auth/codes').send({ email }).expect(503)

  server.smtp = await startSmtpServer(server.smtp.port)

  expect((await server.signIn({ email })).account.email).toBe(email)
})
