import { recreateDatabase } from '../../dev/environment/database.mjs'
import { SETTINGS } from './settings.mjs'

try {
  await recreateDatabase(SETTINGS.DATABASE_URL)
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
