import { readFile } from 'node:fs/promises'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { migrateDatabase } from '../src/database/migrateDatabase.js'
import { prepareDatabase, queryDatabase, TEST_DATABASE_URL } from './support/testDatabase.js'
import { startScopedServer } from './support/testServer.js'

// The values that the clients of fixtures/version1.0.sql hold.
const DUMP_TIME = '2027-01-08T10:27:55.766Z'
const AUTH_SECRET = 'auth-secret-of-the-version-1.0-fixture'
const SESSION_TOKEN = 'X32mxeXIioy2ssr4g3WbeBbvl4QsI5WXaBdmTYQmiQ0'
const PHOTO_ID = '1884b72e-abbe-4540-894b-64cd060e0162'
const SIGN_IN_CODE = '302716'

let server
beforeEach(async () => {
  vi.setSystemTime(DUMP_TIME)
  await prepareDatabase()
  await queryDatabase('drop schema if exists public, drizzle cascade; create schema public')
  await queryDatabase(await readFile(new URL('fixtures/version1.0.sql', import.meta.url), 'utf8'))
  await migrateDatabase(TEST_DATABASE_URL)
  server = await startScopedServer({ AUTH_SECRET })
})
afterEach(() => vi.useRealTimers())

test('a session from version 1.0 still opens its account and entitlement', async () => {
  const { body } = await server.createClient(SESSION_TOKEN).get('/account').expect(200)

  expect(body).toMatchObject({ email: 'maya@saltbox.test', entitlement: { plan: 'premium' } })
})

test('a photo from version 1.0 is served under its id', async () => {
  const response = await server.createClient(SESSION_TOKEN).get(`/media/${PHOTO_ID}`).expect(200)

  expect(response.type).toBe('image/jpeg')
})

test('a code sent by version 1.0 still signs in', async () => {
  const { body } = await server.submitCode('ines@saltbox.test', SIGN_IN_CODE).expect(201)

  expect(body.account.email).toBe('ines@saltbox.test')
})
