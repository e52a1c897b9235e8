import { once } from 'node:events'
import { request as createRequest } from 'node:http'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { queryDatabase } from './support/testDatabase.js'
import { startScopedServer, startTestServer } from './support/testServer.js'

const POLL_OPTIONS = { timeout: 10_000 }

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

async function countAdmittedRequests({ id }) {
  const [row] = await queryDatabase('select points from rate_limits where key like $1', [`%${id}`])
  return row?.points
}

describe.each([
  { path: '/import', contentType: 'application/json', maxPerAccount: 2, maxPerInstance: 16 },
  { path: '/media', contentType: 'multipart/form-data; boundary=x', maxPerAccount: 3, maxPerInstance: 12 },
])('POST $path', ({ path, contentType, maxPerAccount, maxPerInstance }) => {
  /** Signs in, and fills the account's slots with requests whose bodies never arrive. */
  async function createBusySession() {
    const session = await server.signIn()
    const headers = { Authorization: `Bearer ${session.token}`, 'Content-Type': contentType, 'Content-Length': 100 }
    const requests = Array.from({ length: maxPerAccount }, () =>
      createRequest(server.url + path, { method: 'POST', headers }),
    )
    const abortRequests = () => Promise.all(requests.splice(0).map(request => once(request.destroy(), 'error')))
    onTestFinished(abortRequests)
    for (const request of requests) request.flushHeaders()
    await expect.poll(() => countAdmittedRequests(session.account), POLL_OPTIONS).toBe(maxPerAccount)
    return { ...session, abortRequests }
  }

  // A request without a body gives 400 once it has been admitted.
  const postEmptyRequest = ({ client }) => client.post(path)

  test("refuses a request past the account's limit with Retry-After", async () => {
    const { status, headers } = await postEmptyRequest(await createBusySession())

    expect([status, headers['retry-after']]).toEqual([429, '2'])
  })

  test('admits another account meanwhile', async () => {
    await createBusySession()

    expect((await postEmptyRequest(await server.signIn())).status).toBe(400)
  })

  test('frees the slot of an aborted request', async () => {
    const session = await createBusySession()

    await session.abortRequests()

    await expect.poll(async () => (await postEmptyRequest(session)).status, POLL_OPTIONS).toBe(400)
  })

  test("refuses a request past the instance's limit", async () => {
    for (let count = 0; count < maxPerInstance; count += maxPerAccount) await createBusySession()

    expect((await postEmptyRequest(await server.signIn())).status).toBe(429)
  })
})

test.each([
  ['/import', 'IMPORT_HOURLY_LIMIT'],
  ['/media', 'UPLOAD_HOURLY_LIMIT'],
])('an invalid body for %s counts against %s', async (path, settingName) => {
  const { client } = await (await startScopedServer({ [settingName]: '1' })).signIn()
  await client.post(path).send({}).expect(400)

  expect((await client.post(path).send({})).body.code).toBe('rate_limited')
})
