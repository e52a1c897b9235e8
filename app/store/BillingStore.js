/** Keeps the cached entitlement in step with the Billing service. Every method needs a signed-in account. */
export class BillingStore {
  constructor({ apiClient, services, accountStore }) {
    this.billing = services.createBilling(apiClient)
    this.accountStore = accountStore
  }

  get plans() {
    return this.billing.plans
  }

  get canPurchase() {
    return this.billing.canPurchase
  }

  async purchasePlan(planId) {
    await this.accountStore.setEntitlement(await this.billing.purchase(planId))
  }

  async restorePurchase() {
    await this.accountStore.setEntitlement(await this.billing.restore())
  }
}
