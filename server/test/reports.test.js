import { expect, test } from 'vitest'
import { REPORT_POLICY } from '../src/reports/reports.service.js'
import { dumpDatabase } from './support/testDatabase.js'
import { startScopedServer } from './support/testServer.js'

const REPORT = { reason: 'breaks_rule', replyText: 'Finish it with tahini.' }

async function startSession(environment) {
  const server = await startScopedServer(environment)
  const { client, account } = await server.signIn()
  return { server, account, postReport: (report = REPORT) => client.post('/ai/reports').send(report) }
}

test.each([
  [{ REPORT_EMAIL: 'reports@saltbox.test' }, 'reports@saltbox.test'],
  [{}, 'hello@saltbox.test'],
])('with the settings %j, a report is emailed to %s', async (environment, expectedRecipient) => {
  const { server, postReport } = await startSession(environment)

  await postReport().expect(204)

  expect(server.smtp.messages.at(-1)).toEqual({
    recipients: [expectedRecipient],
    source: expect.stringContaining(REPORT.replyText),
  })
})

test('the email does not identify the account', async () => {
  const { server, account, postReport } = await startSession()

  await postReport().expect(204)

  expect(server.smtp.messages.at(-1).source).not.toMatch(new RegExp(`${account.email}|${account.id}`))
})

test('a report is neither stored nor logged', async () => {
  const { server, postReport } = await startSession()
  const rowsBefore = await dumpDatabase()

  await postReport().expect(204)

  expect(await dumpDatabase()).toEqual(rowsBefore)
  expect(server.logLines.join('')).not.toContain('tahini')
})

test('an unknown reason is refused', async () => {
  const { postReport } = await startSession()

  expect((await postReport({ ...REPORT, reason: 'too salty' })).status).toBe(400)
})

test('a report past the daily limit is refused', async () => {
  const { postReport } = await startSession()
  await Promise.all(Array.from({ length: REPORT_POLICY.limit }, () => postReport().expect(204)))

  expect((await postReport()).status).toBe(429)
})

test('an SMTP outage is mail_unavailable', async () => {
  const { server, postReport } = await startSession()
  await server.smtp.close()

  expect((await postReport()).body.code).toBe('mail_unavailable')
})
