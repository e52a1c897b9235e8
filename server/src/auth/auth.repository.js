import { Dependencies, Injectable } from '@nestjs/common'
import { and, eq, gt, sql } from 'drizzle-orm'
import { DATABASE } from '../database/database.module.js'
import { runTransaction } from '../database/runTransaction.js'
import { accounts, sessions, signInCodes } from '../database/schema.js'
import { MAX_CODE_ATTEMPTS, MAX_OTHER_NETWORK_ATTEMPTS } from './auth.constants.js'

function hasAttemptsLeft(code, networkHash) {
  return code.networkHash === networkHash
    ? code.failedAttemptCount < MAX_CODE_ATTEMPTS
    : code.otherNetworkAttemptCount < MAX_OTHER_NETWORK_ATTEMPTS
}

function matchCode({ emailHash, networkHash }) {
  return and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.networkHash, networkHash))
}

/**
 * Deletes the email's code that matches `codeHash`, or else counts a failed attempt on each code that was compared.
 * The row locks serialize concurrent attempts.
 */
async function consumeCode(transaction, { emailHash, networkHash, codeHash }) {
  const storedCodes = await transaction
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.expiresAt, new Date())))
    .orderBy(signInCodes.networkHash)
    .for('update')
  const comparedCodes = storedCodes.filter(code => hasAttemptsLeft(code, networkHash))

  const matchingCode = comparedCodes.find(code => code.codeHash === codeHash)
  if (matchingCode) {
    await transaction.delete(signInCodes).where(matchCode(matchingCode))
    return true
  }
  for (const code of comparedCodes) {
    const counter = code.networkHash === networkHash ? 'failedAttemptCount' : 'otherNetworkAttemptCount'
    await transaction
      .update(signInCodes)
      .set({ [counter]: code[counter] + 1 })
      .where(matchCode(code))
  }
  return false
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

  /** Replaces the code that the same network requested for the email, if any. */
  async saveCode({ emailHash, networkHash, codeHash, expiresAt }) {
    await this.database
      .insert(signInCodes)
      .values({ emailHash, networkHash, codeHash, expiresAt })
      .onConflictDoUpdate({
        target: [signInCodes.emailHash, signInCodes.networkHash],
        set: { codeHash, expiresAt, failedAttemptCount: 0, otherNetworkAttemptCount: 0 },
      })
  }

  /** Returns the account's row, or null if the code is invalid. A failure midway leaves the code usable. */
  exchangeCodeForSession({ email, ...attempt }, { tokenHash, expiresAt }) {
    return runTransaction(this.database, async transaction => {
      if (!(await consumeCode(transaction, attempt))) return null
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
