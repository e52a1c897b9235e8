import pg from 'pg'
import { migrateDatabase } from '../../src/database/migrateDatabase.js'

const { DATABASE_URL, TEST_SLOT = '0', VITEST_POOL_ID } = process.env

// Each Vitest worker runs one file at a time, so every test file has a database to itself.
export const TEST_DATABASE_NAME = `saltbox_server_test_${TEST_SLOT}_${VITEST_POOL_ID}`

function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL || 'postgres://postgres:postgres@localhost:5432')
  url.pathname = databaseName
  return url.href
}

export const TEST_DATABASE_URL = getDatabaseUrl(TEST_DATABASE_NAME)

async function runQuery(databaseUrl, text, values) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

/** Runs SQL in the test file's database and returns the rows. */
export const queryDatabase = (text, values) => runQuery(TEST_DATABASE_URL, text, values)

export const queryMaintenanceDatabase = (text, values) => runQuery(getDatabaseUrl('postgres'), text, values)

async function recreateDatabase() {
  await queryMaintenanceDatabase(`drop database if exists ${pg.escapeIdentifier(TEST_DATABASE_NAME)} with (force)`)
  await queryMaintenanceDatabase(`create database ${pg.escapeIdentifier(TEST_DATABASE_NAME)}`)
  await migrateDatabase(TEST_DATABASE_URL)
}

let preparation

/** Recreates the database on the first call in a test file. */
export function prepareDatabase() {
  preparation ??= recreateDatabase()
  return preparation
}

/** Returns every row except the rate-limit counters, to compare before and after a request. */
export async function dumpDatabase() {
  const tables = ['accounts', 'sessions', 'sign_in_codes', 'photos']
  const columns = tables.map(table => `(select coalesce(json_agg(t order by t), '[]') from ${table} t) as ${table}`)
  const [dump] = await queryDatabase(`select ${columns.join(', ')}`)
  return dump
}
