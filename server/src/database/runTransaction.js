import { drizzle } from 'drizzle-orm/node-postgres'
import { DatabaseConnectionError } from './databaseErrors.js'

/**
 * Use this in place of `database.transaction`, which never returns its client to the pool when BEGIN fails, so that
 * dropped connections eventually exhaust the pool.
 */
export async function runTransaction(database, callback) {
  const client = await database.$client.connect().catch(cause => {
    throw new DatabaseConnectionError('Cannot acquire a connection for a transaction.', { cause })
  })
  try {
    const result = await drizzle(client).transaction(callback)
    client.release()
    return result
  } catch (error) {
    // Passing the error closes the connection, whose transaction may still be open.
    client.release(error)
    throw error
  }
}
