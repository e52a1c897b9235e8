import pg from 'pg'

const CONNECTION_TIMEOUT_MS = 10_000
const MAINTENANCE_DATABASE_NAME = 'postgres'
const UNKNOWN_DATABASE_ERROR_CODE = '3D000'

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl)
  url.pathname = `/${databaseName}`
  return url.href
}

function getDatabaseIdentifier(databaseUrl) {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)))
}

/** Runs one statement on its own connection. A failure is rethrown as one line that omits the password. */
async function runQuery(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  try {
    await client.connect()
    return await client.query(statement)
  } catch (error) {
    // When every address of a host refuses the connection, the AggregateError has a code but no message.
    const reason = error.message || error.code
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or set DATABASE_URL.`,
      { cause: error },
    )
  } finally {
    await client.end()
  }
}

function runMaintenanceQuery(databaseUrl, statement) {
  return runQuery(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement)
}

function createDatabase(databaseUrl) {
  return runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)}`)
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1')
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE_ERROR_CODE) throw error
    await createDatabase(databaseUrl)
  }
}

export async function recreateDatabase(databaseUrl) {
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`)
  await createDatabase(databaseUrl)
}

/** Deletes the rows of every table in the `public` schema. The migration journal has its own schema. */
export async function truncateTables(databaseUrl) {
  const { rows } = await runQuery(databaseUrl, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
  await runQuery(databaseUrl, `TRUNCATE ${rows.map(row => pg.escapeIdentifier(row.tablename)).join(', ')}`)
}
