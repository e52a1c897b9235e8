import { fetchAccount } from '../app/api/accountApi'
import { createAccountBilling } from '../app/services/billing'
import { fakeServerClient } from './fakeServerClient'

/**
 * Buys from the fake server, which plays the store and tells the real server.
 * @returns {import('../app/services/billing').Billing}
 */
export function createFakeBilling(apiClient) {
  const accountBilling = createAccountBilling(apiClient)
  return {
    ...accountBilling,
    plans: [
      { id: 'yearly', title: 'Yearly', price: '$39.99' },
      { id: 'monthly', title: 'Monthly', price: '$4.99' },
    ],
    canPurchase: true,
    async purchase(planId) {
      const { email } = await fetchAccount(apiClient)
      await fakeServerClient.post('/store/purchases', { email, planId })
      return accountBilling.getEntitlement()
    },
  }
}
