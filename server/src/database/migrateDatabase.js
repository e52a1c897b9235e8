import { fileURLToPath } from 'node:url'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))

/** Applies the pending migrations. An advisory lock serializes concurrent runs. */
export async function migrateDatabase(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  await client.connect()
  try {
    await client.query("select pg_advisory_lock(hashtext('saltbox_migrations'))")
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY })
  } finally {
    await client.end()
  }
}
