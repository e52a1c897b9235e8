import { migrateDatabase } from './database/migrateDatabase.js'
import { databaseSettingsSchema, parseSettings } from './settings/settings.js'

try {
  await migrateDatabase(parseSettings(process.env, databaseSettingsSchema).DATABASE_URL)
} catch (error) {
  // Drizzle wraps the driver's error, and a refused dual-stack connection has a code but no message.
  const { message, code } = error.cause ?? error
  console.error(`Cannot migrate the database at DATABASE_URL. ${message || code}`)
  process.exitCode = 1
}
