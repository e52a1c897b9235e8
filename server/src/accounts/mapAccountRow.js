/** Converts a row of `accounts` to the API's Account, applying the plan's expiry. */
export function mapAccountRow({ id, email, plan, planExpiresAt }) {
  const isExpired = planExpiresAt !== null && planExpiresAt <= new Date()
  return {
    id,
    email,
    entitlement: { plan: isExpired ? 'free' : plan, expiresAt: planExpiresAt?.toISOString() ?? null },
  }
}
