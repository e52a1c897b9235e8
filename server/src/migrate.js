import { describeDatabaseError } from './database/databaseErrors.js'
import { migrateDatabase } from './database/migrateDatabase.js'
import { databaseSettingsSchema, parseSettings } from './settings/settings.js'

try {
  await migrateDatabase(parseSettings(process.env, databaseSettingsSchema).DATABASE_URL)
} catch (error) {
  console.error(`Cannot migrate the database at DATABASE_URL: ${describeDatabaseError(error)}`)
  process.exitCode = 1
}
