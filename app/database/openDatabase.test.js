import { countRows, createSqliteConnection } from '../../test/sqliteConnection'
import { MIGRATIONS } from './migrations'
import { openDatabase } from './openDatabase'

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')"
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN author TEXT'

async function getSchemaVersion(connection) {
  const row = await connection.getFirstAsync('PRAGMA user_version', [])
  return row.user_version
}

test('applies every migration to a new database', async () => {
  const connection = await createSqliteConnection()

  await openDatabase(connection)

  expect(await getSchemaVersion(connection)).toBe(MIGRATIONS.length)
})

test('applies only the missing migrations and keeps stored rows', async () => {
  const connection = await createSqliteConnection()
  await openDatabase(connection, { migrations: [CREATE_NOTES] })

  const database = await openDatabase(connection, { migrations: [CREATE_NOTES, ADD_COLUMN] })

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'kept', author: null }])
})

test('rolls back a migration that fails midway', async () => {
  const connection = await createSqliteConnection()
  const database = await openDatabase(connection, { migrations: [CREATE_NOTES] })

  await expect(
    openDatabase(connection, { migrations: [CREATE_NOTES, 'DELETE FROM notes; INVALID SQL'] }),
  ).rejects.toThrow()

  expect(await countRows(database, 'notes')).toBe(1)
  expect(await getSchemaVersion(connection)).toBe(1)
})

test('refuses a database from a newer version of the app', async () => {
  const connection = await createSqliteConnection()
  await openDatabase(connection, { migrations: [CREATE_NOTES, ADD_COLUMN] })

  await expect(openDatabase(connection, { migrations: [CREATE_NOTES] })).rejects.toThrow('saved by a newer Saltbox')
})
