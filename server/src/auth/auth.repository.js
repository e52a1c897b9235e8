import { Dependencies, Injectable } from '@nestjs/common'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { DATABASE } from '../database/database.module.js'
import { runTransaction } from '../database/runTransaction.js'
import { accounts, sessions, signInCodes } from '../database/schema.js'
import { MAX_CODE_ATTEMPTS } from './auth.constants.js'

/** Deletes the code if it matches, and counts a failed attempt otherwise. The row lock serializes concurrent attempts. */
async function consumeCode(transaction, { emailHash, codeHash }) {
  const matchesEmail = eq(signInCodes.emailHash, emailHash)
  const [storedCode] = await transaction
    .select()
    .from(signInCodes)
    .where(
      and(matchesEmail, gt(signInCodes.expiresAt, new Date()), lt(signInCodes.failedAttemptCount, MAX_CODE_ATTEMPTS)),
    )
    .for('update')
  if (!storedCode) return false

  if (storedCode.codeHash !== codeHash) {
    await transaction
      .update(signInCodes)
      .set({ failedAttemptCount: sql`${signInCodes.failedAttemptCount} + 1` })
      .where(matchesEmail)
    return false
  }
  await transaction.delete(signInCodes).where(matchesEmail)
  return true
}

async function findOrCreateAccount(transaction, email) {
  // DO NOTHING would return no row for an existing account.
  const [account] = await transaction
    .insert(accounts)
    .values({ email })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning()
  return account
}

/** Every authenticated request runs this query, so it is built and planned once. */
function prepareSessionQuery(database) {
  return database
    .select({ account: accounts, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql.placeholder('now'))))
    .prepare('find_unexpired_session')
}

@Injectable()
@Dependencies(DATABASE)
export class AuthRepository {
  constructor(database) {
    this.database = database
    this.sessionQuery = prepareSessionQuery(database)
  }

  /** Replaces the email's previous code, if any. */
  async saveCode({ emailHash, codeHash, expiresAt }) {
    await this.database
      .insert(signInCodes)
      .values({ emailHash, codeHash, expiresAt })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: { codeHash, expiresAt, failedAttemptCount: 0 } })
  }

  /** Returns the account's row, or null if the code is invalid. A failure midway leaves the code usable. */
  exchangeCodeForSession({ email, emailHash, codeHash }, { tokenHash, expiresAt }) {
    return runTransaction(this.database, async transaction => {
      if (!(await consumeCode(transaction, { emailHash, codeHash }))) return null
      const account = await findOrCreateAccount(transaction, email)
      await transaction.insert(sessions).values({ tokenHash, accountId: account.id, expiresAt })
      return account
    })
  }

  async findUnexpiredSession(tokenHash) {
    const [session] = await this.sessionQuery.execute({ tokenHash, now: new Date() })
    return session ?? null
  }

  async extendSession(tokenHash, expiresAt) {
    await this.database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash))
  }

  async deleteSession(tokenHash) {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash))
  }
}
