import { Dependencies, Global, Logger, Module } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import { isTable } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import { describeDatabaseError } from './databaseErrors.js'
import * as schema from './schema.js'

/** Injection token of the Drizzle database. */
export const DATABASE = Symbol('DATABASE')

const POOL_SIZE = 10
const TIMEOUT_MS = 10_000
const KEEP_ALIVE_DELAY_MS = 60_000

function createDatabase(config) {
  const logger = new Logger('Database')
  const pool = new pg.Pool({
    connectionString: config.get('DATABASE_URL'),
    max: POOL_SIZE,
    connectionTimeoutMillis: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
    // Also bounds a query on a connection that has gone silent.
    query_timeout: TIMEOUT_MS + 1000,
    // Idle connections stay open; otherwise a burst of requests after a quiet period waits for new ones.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  })
  // An 'error' event without a listener ends the process. A dropped connection emits one on its client and,
  // if the client was idle, a duplicate on the pool.
  pool.on('connect', client => client.on('error', error => logger.warn(error)))
  pool.on('error', () => {})
  return drizzle(pool)
}

@Global()
@Module({
  providers: [{ provide: DATABASE, inject: [ConfigService], useFactory: createDatabase }],
  exports: [DATABASE],
})
@Dependencies(DATABASE)
export class DatabaseModule {
  constructor(database) {
    this.database = database
  }

  async onModuleInit() {
    try {
      // Selecting every column fails on a database that lacks a migration.
      const tables = Object.values(schema).filter(isTable)
      for (const table of tables) await this.database.select().from(table).limit(0)
    } catch (cause) {
      throw new Error(`DATABASE_URL must name a reachable, migrated database: ${describeDatabaseError(cause)}`, {
        cause,
      })
    }
  }

  async onApplicationShutdown() {
    await this.database.$client.end()
  }
}
