import { readFile } from 'node:fs/promises'
import { beforeEach, expect, test } from 'vitest'
import { migrateDatabase } from '../src/database/migrateDatabase.js'
import { dumpDatabase, prepareDatabase, queryDatabase, TEST_DATABASE_URL } from './support/testDatabase.js'
import { startScopedServer } from './support/testServer.js'

beforeEach(async () => {
  await prepareDatabase()
  await queryDatabase('drop schema if exists public, drizzle cascade; create schema public')
})

test('the server refuses to start on an unmigrated database', async () => {
  await expect(startScopedServer()).rejects.toThrow('DATABASE_URL must name a reachable, migrated database')
})

test('the server refuses to start on the schema of an earlier release', async () => {
  await queryDatabase(await readFile(new URL('fixtures/version1.0.sql', import.meta.url), 'utf8'))

  await expect(startScopedServer()).rejects.toThrow('DATABASE_URL must name a reachable, migrated database')
})

test('concurrent runs all succeed', async () => {
  await Promise.all(Array.from({ length: 3 }, () => migrateDatabase(TEST_DATABASE_URL)))

  expect(await dumpDatabase()).toEqual({ accounts: [], sessions: [], sign_in_codes: [], photos: [] })
})

test('a repeated run keeps the data', async () => {
  await migrateDatabase(TEST_DATABASE_URL)
  await queryDatabase("insert into accounts (email) values ('maya@saltbox.test')")

  await migrateDatabase(TEST_DATABASE_URL)

  expect((await dumpDatabase()).accounts).toMatchObject([{ email: 'maya@saltbox.test' }])
})
