import { Dependencies, Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { DATABASE } from '../database/database.module.js'
import { accounts } from '../database/schema.js'

@Injectable()
@Dependencies(DATABASE)
export class AccountsRepository {
  constructor(database) {
    this.database = database
  }

  async upsertPlan(email, { plan, planExpiresAt }) {
    await this.database
      .insert(accounts)
      .values({ email, plan, planExpiresAt })
      .onConflictDoUpdate({ target: accounts.email, set: { plan, planExpiresAt } })
  }

  async updatePlan(email, { plan, planExpiresAt }) {
    await this.database.update(accounts).set({ plan, planExpiresAt }).where(eq(accounts.email, email))
  }

  /** Foreign keys cascade the deletion to the account's sessions and photos. */
  async deleteAccount(accountId) {
    await this.database.delete(accounts).where(eq(accounts.id, accountId))
  }
}
