import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { advanceClock, DAY_MS, MINUTE_MS } from './support/testClock.js'
import { queryDatabase } from './support/testDatabase.js'
import { generateEmail, startScopedServer } from './support/testServer.js'

const TABLES = ['accounts', 'sessions', 'rate_limits', 'sign_in_codes']

let server
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] })
  server = await startScopedServer()
  await queryDatabase(`truncate ${TABLES.join(', ')} cascade`)
  await server.signIn()
  await server.requestCode(generateEmail())
})
afterEach(() => vi.useRealTimers())

async function listNonEmptyTables() {
  const [hasRows] = await queryDatabase(
    `select ${TABLES.map(table => `exists (table ${table}) as ${table}`).join(', ')}`,
  )
  return TABLES.filter(table => hasRows[table])
}

test.each([
  ['9 minutes', 9 * MINUTE_MS, TABLES],
  ['10 minutes', 10 * MINUTE_MS, ['accounts', 'sessions', 'rate_limits']],
  ['1 hour', 60 * MINUTE_MS, ['accounts', 'sessions']],
  ['180 days', 180 * DAY_MS, ['accounts']],
])('a start after %s deletes only the expired rows', async (_, elapsedMs, expectedTables) => {
  advanceClock(elapsedMs)

  await startScopedServer()

  expect(await listNonEmptyTables()).toEqual(expectedTables)
})

test('a running instance deletes expired rows every 15 minutes', async () => {
  vi.advanceTimersByTime(15 * MINUTE_MS)

  await expect.poll(listNonEmptyTables, { timeout: 10_000 }).not.toContain('sign_in_codes')
})
