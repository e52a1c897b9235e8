import { fetchAccount } from '../api/accountApi'
import { UserFacingError } from '../lib/errors'

/** @import { Entitlement } from '../api/types' */

/**
 * What the Paywall needs from a store. The server alone grants Premium; these methods report its decision.
 * @typedef {object} Billing
 * @property {{ id: string, title: string, price: string | null }[]} plans
 * @property {boolean} canPurchase
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {(planId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 */

/**
 * Billing without a store: it reads the entitlement that a webhook or an operator set on the account.
 * @returns {Billing}
 */
export function createAccountBilling(apiClient) {
  async function getEntitlement() {
    const account = await fetchAccount(apiClient)
    return account.entitlement
  }

  return {
    plans: [
      { id: 'yearly', title: 'Yearly', price: null },
      { id: 'monthly', title: 'Monthly', price: null },
    ],
    canPurchase: false,
    getEntitlement,
    restore: getEntitlement,
    async purchase() {
      throw new UserFacingError("Purchases aren't available in this version of Saltbox.")
    },
  }
}
