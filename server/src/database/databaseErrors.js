import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'

// SQLSTATE prefixes: connection exception, insufficient resources, connections disallowed, operator intervention.
const UNAVAILABLE_CODE_PREFIXES = ['08', '53', '55000', '57']

export class DatabaseConnectionError extends Error {}

/** Whether `error` means that PostgreSQL could not answer, as opposed to rejecting a faulty query. */
export function isDatabaseUnavailableError(error) {
  if (error instanceof DatabaseConnectionError) return true
  if (!(error instanceof DrizzleQueryError)) return false
  if (!(error.cause instanceof pg.DatabaseError)) return true
  return UNAVAILABLE_CODE_PREFIXES.some(prefix => error.cause.code.startsWith(prefix))
}

/** Returns the driver's one-line reason for a failure at start-up. */
export function describeDatabaseError(error) {
  // A refused dual-stack connection has a code but no message.
  const { message, code } = error instanceof DrizzleQueryError ? error.cause : error
  return message || code
}
