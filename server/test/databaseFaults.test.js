import pg from 'pg'
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest'
import { DATABASE } from '../src/database/database.module.js'
import { runTransaction } from '../src/database/runTransaction.js'
import {
  dumpDatabase,
  queryMaintenanceDatabase,
  TEST_DATABASE_NAME,
  TEST_DATABASE_URL,
} from './support/testDatabase.js'
import { createJpeg, uploadPhoto } from './support/testImages.js'
import { generateEmail, startScopedServer } from './support/testServer.js'

const UNAVAILABLE_BODY = { code: 'database_unavailable', message: expect.stringContaining('database') }
const IS_BLOCKED = "wait_event_type = 'Lock'"

let server
let client
beforeEach(async () => {
  server = await startScopedServer()
  client = (await server.signIn()).client
})

/** Evaluates `expression` for the test database's backends that match `condition`. */
function queryBackends(expression, condition = 'true') {
  return queryMaintenanceDatabase(
    `select ${expression} from pg_stat_activity where datname = $1 and backend_type = 'client backend' and ${condition}`,
    [TEST_DATABASE_NAME],
  )
}

const terminateBackends = condition => queryBackends('pg_terminate_backend(pid, 10000)', condition)

const waitUntilBlocked = () => vi.waitUntil(async () => (await queryBackends('pid', IS_BLOCKED)).length > 0, 10_000)

const setConnectionsAllowed = isAllowed =>
  queryMaintenanceDatabase(`alter database ${pg.escapeIdentifier(TEST_DATABASE_NAME)} allow_connections ${isAllowed}`)

/** Runs `statement` in a transaction that holds its locks until the returned function commits it. */
async function openTransaction(statement) {
  const connection = new pg.Client(TEST_DATABASE_URL)
  await connection.connect()
  onTestFinished(() => connection.end())
  await connection.query(`begin; ${statement}`)
  return () => connection.query('commit')
}

/** Sends `request`, drops its connection while it waits to write to `table`, and returns the response. */
async function dropConnectionDuringWrite(table, request) {
  const commitTransaction = await openTransaction(`lock table ${table} in share mode`)
  const [response] = await Promise.all([request, waitUntilBlocked().then(() => terminateBackends(IS_BLOCKED))])
  await commitTransaction()
  return response
}

test('requests succeed after PostgreSQL drops the idle connections', async () => {
  expect(await terminateBackends()).not.toHaveLength(0)

  expect((await client.get('/account')).status).toBe(200)
})

test('a connection dropped during sign-in leaves the code usable', async () => {
  const email = generateEmail()
  const code = await server.requestCode(email)
  const rowsBefore = await dumpDatabase()

  const { body } = await dropConnectionDuringWrite('sessions', server.submitCode(email, code))

  expect(body).toEqual(UNAVAILABLE_BODY)
  expect(await dumpDatabase()).toEqual(rowsBefore)
  expect((await server.submitCode(email, code)).status).toBe(201)
})

test('a connection dropped during an upload stores nothing', async () => {
  const rowsBefore = await dumpDatabase()

  const { body } = await dropConnectionDuringWrite('photos', uploadPhoto(client, await createJpeg()))

  expect(body).toEqual(UNAVAILABLE_BODY)
  expect(await dumpDatabase()).toEqual(rowsBefore)
})

test('an upload that races with the deletion of its account stores nothing', async () => {
  const content = await createJpeg()
  const commitDeletion = await openTransaction('delete from accounts')

  const [{ status }] = await Promise.all([uploadPhoto(client, content), waitUntilBlocked().then(commitDeletion)])

  expect(status).toBe(401)
  expect((await dumpDatabase()).photos).toEqual([])
})

test('a connection that closes before BEGIN frees its slot in the pool', async () => {
  const database = server.app.get(DATABASE)
  const pool = database.$client
  pool.once('acquire', connection => connection.end())

  await expect(runTransaction(database, () => {})).rejects.toThrow('begin')

  expect(pool.totalCount).toBe(pool.idleCount)
})

describe('while PostgreSQL refuses connections', () => {
  beforeEach(async () => {
    await setConnectionsAllowed(false)
    await terminateBackends()
    return () => setConnectionsAllowed(true)
  })

  test.each(['/health', '/account'])('GET %s responds with 503', async path => {
    expect((await client.get(path).expect(503)).body).toEqual(UNAVAILABLE_BODY)
  })

  test('no sign-in code is emailed', async () => {
    const messageCount = server.smtp.messages.length

    await client.post('/auth/codes').send({ email: generateEmail() }).expect(503)

    expect(server.smtp.messages).toHaveLength(messageCount)
  })

  test('the instance recovers without a restart', async () => {
    await client.get('/health').expect(503)

    await setConnectionsAllowed(true)

    expect((await server.client.get('/health')).body).toEqual({ status: 'ok' })
  })
})
