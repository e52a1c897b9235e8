import { Dependencies, Injectable } from '@nestjs/common'
import { AccountsRepository } from './accounts.repository.js'

@Injectable()
@Dependencies(AccountsRepository)
export class AccountsService {
  constructor(accountsRepository) {
    this.accountsRepository = accountsRepository
  }

  /**
   * Granting Premium creates the account if necessary, so a purchase may precede the first sign-in. Revoking it
   * does not, so a store's cancellation never restores a deleted account.
   */
  async setEntitlement({ email, plan, expiresAt }) {
    const columns = { plan, planExpiresAt: expiresAt === null ? null : new Date(expiresAt) }
    if (plan === 'premium') await this.accountsRepository.upsertPlan(email, columns)
    else await this.accountsRepository.updatePlan(email, columns)
  }

  async deleteAccount(accountId) {
    await this.accountsRepository.deleteAccount(accountId)
  }
}
