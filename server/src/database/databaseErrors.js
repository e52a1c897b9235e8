import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_CLASSES = ['08', '53', '57']

/** Whether `error` means that PostgreSQL could not answer, as opposed to rejecting a faulty query. */
export function isDatabaseUnavailableError(error) {
  if (!(error instanceof DrizzleQueryError)) return false
  return !(error.cause instanceof pg.DatabaseError) || UNAVAILABLE_CLASSES.includes(error.cause.code.slice(0, 2))
}
