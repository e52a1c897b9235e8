import { UserFacingError } from '../lib/errors'
import { Database } from './Database'
import { MIGRATIONS } from './migrations'

// Holds the search index of 10,000 recipes. SQLite allocates it only as pages are read.
const CACHE_SIZE_KIB = 32_000

/** Configures `connection` and applies the migrations that it lacks, each in its own transaction. */
export async function openDatabase(connection, { migrations = MIGRATIONS, onListenerError } = {}) {
  const database = new Database(connection, onListenerError)
  await database.runScript(
    `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${CACHE_SIZE_KIB}`,
  )

  const { user_version: schemaVersion } = await database.getFirst('PRAGMA user_version')
  if (schemaVersion > migrations.length) {
    throw new UserFacingError('Your recipes were saved by a newer Saltbox. Update the app to open them.')
  }
  for (let index = schemaVersion; index < migrations.length; index++) {
    const migration = migrations[index]
    await database.runTransaction(async transaction => {
      await (typeof migration === 'string' ? transaction.runScript(migration) : migration(transaction))
      await transaction.runScript(`PRAGMA user_version = ${index + 1}`)
    })
  }
  return database
}
