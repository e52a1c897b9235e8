import { createAccountBilling } from './billing'

const ENTITLEMENT = { plan: 'premium', expiresAt: null }

const billing = createAccountBilling({ sendRequest: async () => ({ entitlement: ENTITLEMENT }) })

test("restore reads the account's entitlement", async () => {
  expect(await billing.restore()).toEqual(ENTITLEMENT)
})

test('purchase says that purchases are unavailable', async () => {
  await expect(billing.purchase('yearly')).rejects.toThrow("Purchases aren't available")
})
