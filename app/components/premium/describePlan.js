import { formatLocalDate, toLocalDate } from '../../lib/localDate'

function formatInstant(instant) {
  return formatLocalDate(toLocalDate(new Date(instant)))
}

/** @param {import('../../store/AccountStore').AccountStore} accountStore Must have an account. */
export function describePlan({ account, isPremium, premiumEndedAt }) {
  if (premiumEndedAt) return `Premium ended on ${formatInstant(premiumEndedAt)}`
  if (!isPremium) return 'Free plan'
  const { expiresAt } = account.entitlement
  return expiresAt ? `Premium until ${formatInstant(expiresAt)}` : 'Premium'
}
