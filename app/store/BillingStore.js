/** Keeps the cached entitlement in step with the Billing service. Every method needs a signed-in account. */
export class BillingStore {
  pendingPurchase = null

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

  /** Joins a purchase that is still running, as after the Paywall was closed and opened again. */
  async purchasePlan(planId) {
    this.pendingPurchase ??= this.billing.purchase(planId).finally(() => (this.pendingPurchase = null))
    await this.accountStore.setEntitlement(await this.pendingPurchase)
  }

  async restorePurchase() {
    await this.accountStore.setEntitlement(await this.billing.restore())
  }
}
